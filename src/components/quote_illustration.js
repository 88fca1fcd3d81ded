import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from './card';
import {MarkedText} from './highlighted_text';
import {createThemedStyles, radii, shadows, spacing} from '../theme';

// prettier-ignore
const BAR_HEIGHTS = [
  4, 38, 10, 34, 16, 18, 8, 4, 12, 10, 32, 6, 40, 4, 32, 10, 14,
  4, 8, 18, 16, 34, 12, 38, 4, 22, 4, 4, 6, 18, 20, 24, 34, 18, 32, 4,
];

export default function QuoteIllustration() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card aria-hidden isPadded style={styles.card}>
      <View style={styles.waveform}>
        {BAR_HEIGHTS.map((height, index) => (
          <View key={index} style={[styles.bar, {height}]} />
        ))}
      </View>
      <MarkedText
        variant="quote"
        allowFontScaling={false}
        markup={t('briefs.empty.quote')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    width: 260,
    gap: spacing.md,
    marginBottom: spacing.md,
    transform: [{rotate: '-2deg'}],
    ...shadows.floating,
  },
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {width: 3, borderRadius: radii.pill, backgroundColor: colors.accent},
}));
