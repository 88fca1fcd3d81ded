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
            <View style={[styles.labels, isCompact && styles.fullWidth]}>
              <Text
                variant="bodyStrong"
                numberOfLines={isLargeText ? 4 : 2}
                style={styles.title}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {details}
              </Text>
            </View>
            {badge && <Badge {...badge} />}
          </View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // A badge that would leave the labels less than this width wraps beneath them.
  labels: {flexGrow: 1, flexBasis: 116, alignItems: 'flex-start'},
  fullWidth: {flexBasis: '100%'},
  title: {maxWidth: '100%'},
}));
