import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useStore} from '../../components/app_context';
import {LEVEL_HISTORY_LENGTH} from '../../stores/Recorder';
import {spacing, useIsShortLayout, useTheme} from '../../theme';

const HEIGHT = 136;
const SHORT_HEIGHT = 72;
const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const WIDTH = LEVEL_HISTORY_LENGTH * BAR_PITCH;

// The last quarter stays a dotted line, which the levels appear to move along.
const MAX_LEVEL_COUNT = LEVEL_HISTORY_LENGTH * 0.75;

function buildBarsPath(levels, firstIndex, meterHeight) {
  return levels
    .map((level, index) => {
      // Squaring spreads out speech, which sits near the top of a decibel scale.
      const height = Math.max(level ** 2 * (meterHeight - BAR_WIDTH), 1);
      return `M${(firstIndex + index + 0.5) * BAR_PITCH} ${(meterHeight - height) / 2}v${height}`;
    })
    .join('');
}

export default observer(function LevelMeter({color}) {
  const {colors} = useTheme();
  const {recorder} = useStore();
  const height = useIsShortLayout() ? SHORT_HEIGHT : HEIGHT;
  const levels = recorder.isActive
    ? recorder.levels.slice(-MAX_LEVEL_COUNT)
    : [];
  const emptyLevels = new Array(LEVEL_HISTORY_LENGTH - levels.length).fill(0);
  return (
    <View aria-hidden style={styles.meter}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${WIDTH} ${height}`}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round">
        <Path d={buildBarsPath(levels, 0, height)} stroke={colors[color]} />
        <Path
          d={buildBarsPath(emptyLevels, levels.length, height)}
          stroke={colors.border}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  meter: {alignSelf: 'stretch', marginTop: spacing.xxl + spacing.lg},
});
