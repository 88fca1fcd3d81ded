import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutDirection} from '../i18n/direction';
import {useTheme} from '../theme';
import {useServices} from './app_context';
import {ICONS} from './icon_registry';

/** A decorative icon: an SF Symbol where the platform has them, else an SVG. */
export default memo(function Icon({
  name,
  size = 20,
  color = 'text',
  strokeWidth = 1.9,
  style,
}) {
  const {SystemIcon} = useServices().components;
  const tintColor = useTheme().colors[color];
  const direction = useLayoutDirection();
  const {SvgIcon, symbolName, isDirectional, isFilled} = ICONS[name];
  return (
    <View
      aria-hidden
      style={[isDirectional && direction === 'rtl' && styles.mirrored, style]}>
      {SystemIcon ? (
        <SystemIcon name={symbolName} size={size} color={tintColor} />
      ) : (
        <SvgIcon
          size={size}
          color={tintColor}
          fill={isFilled ? tintColor : 'none'}
          strokeWidth={strokeWidth}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
