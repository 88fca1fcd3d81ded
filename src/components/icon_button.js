import {StyleSheet} from 'react-native';
import {radii, sizes, useTheme} from '../theme';
import Icon from './icon';
import Touchable from './touchable';

const VARIANTS = {
  plain: {foreground: 'text'},
  tinted: {background: 'accentMuted', foreground: 'accent'},
  primary: {background: 'accent', foreground: 'onAccent'},
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 22,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
