import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Icon from '../../src/components/icon';
import {ICONS} from '../../src/components/icon_registry';
import Text from '../../src/components/text';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../src/theme';

const MENU_WIDTH = 264;
const FOCUS_STEPS = {ArrowDown: 1, ArrowUp: -1};

/** Opens from `anchorRect` towards the middle of the window, and stays inside it. */
function getPosition({left, right, top, bottom}, {width, height}) {
  const preferredLeft = left < width / 2 ? left : right - MENU_WIDTH;
  const maxLeft = width - MENU_WIDTH - spacing.sm;
  const opensDownwards = top < height / 2;
  const offset = (opensDownwards ? bottom : height - top) + spacing.xs;
  return {
    left: Math.max(spacing.sm, Math.min(preferredLeft, maxLeft)),
    [opensDownwards ? 'top' : 'bottom']: offset,
    maxHeight: height - offset - spacing.sm,
  };
}

function moveFocus(event) {
  const step = FOCUS_STEPS[event.key];
  if (step) {
    const items = [
      ...event.currentTarget.querySelectorAll('[role="menuitem"]'),
    ];
    items.at((items.indexOf(event.target) + step) % items.length).focus();
  }
}

function MenuItem({action: {title, systemImage, isDestructive}, onPress}) {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  const iconName = Object.keys(ICONS).find(
    name => ICONS[name].symbolName === systemImage,
  );
  return (
    <Pressable
      role="menuitem"
      style={({hovered, pressed}) => [
        styles.item,
        (hovered || pressed) && styles.activeItem,
      ]}
      onPress={onPress}>
      <Text color={color} style={styles.title}>
        {title}
      </Text>
      {iconName && <Icon name={iconName} color={color} />}
    </Pressable>
  );
}

export default function MenuPopover({
  anchorRect,
  actions,
  label,
  onSelect,
  onClose,
}) {
  const styles = useStyles();
  const position = getPosition(anchorRect, useWindowDimensions());
  return (
    <Modal transparent onRequestClose={onClose}>
      <View style={StyleSheet.absoluteFill} onPointerDown={onClose} />
      <ScrollView
        role="menu"
        aria-label={label}
        style={[styles.menu, position]}
        onKeyDown={moveFocus}>
        {actions.map(action => (
          <MenuItem
            key={action.id}
            action={action}
            onPress={() => onSelect(action.id)}
          />
        ))}
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {
    ...shadows.floating,
    position: 'absolute',
    width: MENU_WIDTH,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    userSelect: 'none',
  },
  activeItem: {backgroundColor: colors.surfaceMuted},
  title: {flex: 1},
}));
