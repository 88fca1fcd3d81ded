import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {palettes} from '../theme';

const STROKE_COLOR = '#F2C938';
const STROKE_PATH =
  'M21 71.4 80.6 69.2Q82.4 69.1 82.1 70.9L80.7 78.2Q80.4 79.6 79 79.7L19.4 81.9Q17.6 82 17.9 80.2L19.3 72.9Q19.6 71.5 21 71.4Z';
const LETTER_PATH =
  'M37.04 48.23V44.3H60.75V48.23ZM70.68 61.25 76.12 63.18V65H56.44V63.18L62.47 61.32L46.72 23.21H48.72L33.95 61.32L39.7 63.18V65H23.88V63.18L29.35 61.32L47.32 17H52.02Z';

export default function AppIcon({size}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={22} fill={palettes.light.accent} />
        <Path d={STROKE_PATH} fill={STROKE_COLOR} />
        <Path d={LETTER_PATH} fill={palettes.light.onAccent} />
      </Svg>
    </View>
  );
}
