import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

export default function Card({isPadded, style, ...viewProps}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        styles.first,
        styles.last,
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A card with a divider between its children. */
export function RowGroup({children, ...cardProps}) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({isFirst, isLast, style, ...viewProps}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst ? styles.first : styles.following,
        isLast && styles.last,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  // Stands in for the top border: FlashList ignores a one-point change in a recycled row's height.
  following: {paddingTop: 1},
  last: {
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  padded: {padding: spacing.lg},
  divider: {height: 1, backgroundColor: colors.border},
}));
