import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, createThemedStyles, radii} from '../theme';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({progress, label, style}) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(
    () => ({
      width: withTiming(`${percent}%`, {duration: ANIMATION_DURATION_MS}),
    }),
    [percent],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
