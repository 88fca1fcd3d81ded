import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, tones, useIsLargeText, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

export default function Banner({
  message,
  icon,
  tone = 'accent',
  isLoading,
  actionLabel,
  onAction,
  style,
}) {
  const {colors} = useTheme();
  const isStacked = useIsLargeText();
  const {background, foreground} = tones[tone];
  return (
    <View
      style={[
        styles.banner,
        !isStacked && styles.inline,
        {backgroundColor: colors[background]},
        style,
      ]}>
      <View style={[styles.content, !isStacked && styles.flexible]}>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        )}
        {icon && !isLoading && (
          <Icon name={icon} size={17} color={foreground} />
        )}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          variant="callout"
          color={foreground}
          style={styles.flexible}>
          {message}
        </Text>
      </View>
      {actionLabel && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <Text variant="calloutStrong" color={foreground}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: radii.field},
  inline: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  flexible: {flex: 1},
  action: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
