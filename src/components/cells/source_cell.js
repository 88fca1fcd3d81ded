import {View} from 'react-native';
import {
  createThemedStyles,
  spacing,
  useIsCompactLayout,
  useIsLargeText,
} from '../../theme';
import ActionMenu, {ignoreLongPress} from '../action_menu';
import Badge from '../badge';
import IconTile from '../icon_tile';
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

/** A row of the Briefs list. A long press offers all `actions`, and a swipe the destructive ones. */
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
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  return (
    <SwipeableRow
      itemId={itemId}
      actions={actions.filter(action => action.isDestructive)}>
      <ActionMenu opensOnLongPress actions={actions}>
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
      </ActionMenu>
    </SwipeableRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    width: '100%',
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
