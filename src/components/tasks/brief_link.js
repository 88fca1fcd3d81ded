import {StyleSheet} from 'react-native';
import {sizes, spacing, useIsLargeText} from '../../theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';

/** Fills the rest of a wrapping row, and takes its own line when too little is left. */
export default function BriefLink({title, style, ...touchableProps}) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="link"
      style={[styles.link, isLargeText && styles.fullWidth, style]}
      {...touchableProps}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      <Icon name="chevronForward" size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    minWidth: 92,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
  },
  fullWidth: {minWidth: '100%'},
  title: {flexShrink: 1},
});
