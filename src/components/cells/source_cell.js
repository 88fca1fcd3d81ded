import {View} from 'react-native';
import {
  createThemedStyles,
  spacing,
  useIsCompactLayout,
  useIsLargeText,
} from '../../theme';
import {useServices} from '../app_context';
import Badge from '../badge';
import IconTile from '../icon_tile';
import {ICONS} from '../icon_registry';
import SwipeableRow, {getAccessibilityActionProps} from '../swipeable_row';
import Text from '../text';
import Touchable from '../touchable';

const MEETING_TILE = {icon: 'waveform', tone: 'accent'};
const DOCUMENT_TILE = {icon: 'document', tone: 'highlight'};
const TILES = {
  recording: MEETING_TILE,
  audio: MEETING_TILE,
  photo: {icon: 'scan', tone: 'highlight'},
};

// Without a long-press handler, releasing the press that opened the menu would also open the row.
function ignoreLongPress() {}

/** A row of the Briefs list. `actions` are offered on swipe, on long press and to screen readers. */
export default function SourceCell({
  itemId,
  sourceType,
  title,
  details,
  badge,
  actions,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const {Menu} = useServices().components;
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const menuActions = actions.map(({name, label, icon, isDestructive}) => ({
    id: name,
    title: label,
    systemImage: ICONS[icon].symbolName,
    isDestructive,
  }));
  return (
    <SwipeableRow itemId={itemId} actions={actions}>
      <Menu
        opensOnLongPress
        actions={menuActions}
        onSelect={id => actions.find(({name}) => name === id).onPress()}>
        <Touchable
          aria-label={[title, details, badge?.description ?? badge?.label]
            .filter(Boolean)
            .join(', ')}
          aria-selected={isSelected}
          onPress={onPress}
          onLongPress={ignoreLongPress}
          style={[styles.cell, isSelected && styles.active]}
          pressedStyle={styles.active}
          {...getAccessibilityActionProps(actions)}>
          <IconTile {...(TILES[sourceType] ?? DOCUMENT_TILE)} />
          <View style={styles.content}>
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
            {badge && isCompact && (
              <Badge {...badge} style={styles.stackedBadge} />
            )}
          </View>
          {badge && !isCompact && (
            <Badge {...badge} style={styles.trailingBadge} />
          )}
        </Touchable>
      </Menu>
    </SwipeableRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  active: {backgroundColor: colors.surfaceMuted},
  content: {flex: 1, alignItems: 'flex-start'},
  stackedBadge: {marginTop: spacing.xs},
  trailingBadge: {maxWidth: '45%'},
}));
