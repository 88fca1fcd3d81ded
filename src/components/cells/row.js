import {View} from 'react-native';
import {createThemedStyles, spacing} from '../../theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';

/** A settings-style row. `accessory` replaces the chevron of a pressable row; null removes it. */
export default function Row({
  icon,
  title,
  subtitle,
  value,
  valuePrefix,
  accessory,
  color,
  onPress,
  ...containerProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <View style={styles.content}>
        <View style={styles.shrinkable}>
          <Text color={color}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <View style={styles.value}>
            {valuePrefix}
            <Text color="textSecondary" style={styles.shrinkable}>
              {value}
            </Text>
          </View>
        ) : null}
      </View>
      {accessory === undefined && onPress ? (
        <Icon
          name="chevronForward"
          size={18}
          color="textSecondary"
          style={styles.chevron}
        />
      ) : (
        accessory
      )}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
      {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...containerProps}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 49,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: {backgroundColor: colors.surfaceMuted},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: {flexShrink: 1, alignItems: 'flex-start'},
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  chevron: {marginStart: -spacing.xs},
}));
