import {View} from 'react-native';
import {createThemedStyles, radii, sizes, spacing} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

export default function Chip({
  label,
  icon,
  isSelected,
  color = 'textSecondary',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const foreground = isSelected ? 'background' : color;
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="captionStrong"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.text},
  label: {flexShrink: 1},
}));
