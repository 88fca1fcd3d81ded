import {View} from 'react-native';
import Card from './card';
import {createThemedStyles, radii, shadows, spacing} from '../theme';

const LINE_WIDTHS = ['100%', '86%', '100%', '72%', '94%'];
const HIGHLIGHTED_LINE_INDEX = 2;

export default function PageIllustration() {
  const styles = useStyles();
  return (
    <Card aria-hidden isPadded style={styles.page}>
      <View style={[styles.line, styles.heading]} />
      {LINE_WIDTHS.map((width, index) => (
        <View
          key={index}
          style={[
            styles.line,
            {width},
            index === HIGHLIGHTED_LINE_INDEX && styles.highlighted,
          ]}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    width: 130,
    height: 160,
    justifyContent: 'center',
    gap: spacing.md,
    transform: [{rotate: '-4deg'}],
    ...shadows.floating,
  },
  line: {height: 7, borderRadius: radii.pill, backgroundColor: colors.border},
  heading: {width: '62%', height: 10, backgroundColor: colors.accent},
  highlighted: {backgroundColor: colors.highlightStrong},
}));
