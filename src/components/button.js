import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const VARIANTS = {
  primary: {background: 'accent', border: 'accent', foreground: 'onAccent'},
  secondary: {background: 'surface', border: 'border', foreground: 'text'},
  danger: {background: 'danger', border: 'danger', foreground: 'onAccent'},
  plain: {foreground: 'accent'},
  plainDanger: {foreground: 'danger'},
};

/** A pill button. `detail` is a lighter suffix, such as the cost of the action. */
export default function Button({
  title,
  detail,
  icon,
  variant = 'primary',
  isLoading = false,
  maxFontSizeMultiplier,
  onPress,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, border, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        background && [
          styles.filled,
          {backgroundColor: colors[background], borderColor: colors[border]},
        ],
        style,
      ]}
      {...touchableProps}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.title}>
        {title}
        {detail && (
          <Text color={foreground} style={styles.detail}>{` · ${detail}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  filled: {minHeight: sizes.button, borderWidth: 1},
  title: {flexShrink: 1},
  detail: {fontWeight: '400'},
});
