import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, tones, useIsLargeText, useTheme} from '../theme';
import Icon from './icon';
import IconButton from './icon_button';
import Text from './text';
import Touchable from './touchable';

export default function Banner({
  message,
  icon,
  tone = 'accent',
  isLoading,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isStacked = useIsLargeText();
  const {background, foreground} = tones[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <View style={[styles.content, isStacked && styles.fullWidth]}>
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
      <View style={styles.controls}>
        {actionLabel && (
          <Touchable onPress={() => onAction()} style={styles.action}>
            <Text
              variant="calloutStrong"
              color={tone === 'neutral' ? 'accent' : foreground}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
        {onDismiss && (
          <IconButton
            icon="close"
            iconSize={17}
            color={foreground}
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.field,
  },
  // Controls that would leave the message less than this width wrap beneath it.
  content: {
    flexGrow: 1,
    flexBasis: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  fullWidth: {flexBasis: '100%'},
  flexible: {flex: 1},
  controls: {flexDirection: 'row', maxWidth: '100%'},
  action: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
