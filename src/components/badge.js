import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';

export default function Badge({label, icon, tone = 'neutral', style}) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={1.6}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
});
