import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatNumber, joinDetails} from '../../i18n/formatters';
import {TASK_GROUP_NAMES} from '../../stores/models/task_record';
import {sizes, spacing} from '../../theme';
import {useStore} from '../app_context';
import {CardSegment} from '../card';
import TaskCell from '../cells/task_cell';
import EmptyState from '../empty_state';
import Icon from '../icon';
import {useSyncRefresh} from '../sync_refresh';
import Text from '../text';
import Touchable from '../touchable';
import VirtualList from '../virtual_list';

/** Returns each group's header, followed by its task records unless it is collapsed. */
function buildListItems(groups, collapsedGroups) {
  return TASK_GROUP_NAMES.filter(name => groups[name].length > 0).flatMap(
    name => {
      const isCollapsed = Boolean(collapsedGroups[name]);
      const header = {
        id: name,
        isHeader: true,
        isCollapsed,
        taskCount: groups[name].length,
      };
      return isCollapsed ? [header] : [header, ...groups[name]];
    },
  );
}

function GroupHeader({header: {id, taskCount, isCollapsed}, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.header}>
      <Text
        variant="captionStrong"
        color={id === 'overdue' ? 'danger' : 'textSecondary'}
        style={styles.headerLabel}>
        {joinDetails([t(`tasks.groups.${id}`), formatNumber(taskCount)])}
      </Text>
      <Icon
        name={isCollapsed ? 'chevronDown' : 'chevronUp'}
        size={16}
        color="textSecondary"
      />
    </Touchable>
  );
}

/** `tasks` in collapsible groups by due date. `emptyState` is shown when there are none. */
export default observer(function TaskList({
  tasks,
  showsBrief,
  header,
  footer,
  emptyState,
  listRef,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshProps = useSyncRefresh();
  const [collapsedGroups, setCollapsedGroups] = useState({done: true});
  const groups = useStore().tasks.groupTasks(tasks);
  const items = buildListItems(groups, collapsedGroups);
  const isAllDone = tasks.length > 0 && groups.done.length === tasks.length;

  function renderItem({item, index}) {
    return item.isHeader ? (
      <GroupHeader
        header={item}
        onPress={() =>
          setCollapsedGroups({...collapsedGroups, [item.id]: !item.isCollapsed})
        }
      />
    ) : (
      <CardSegment
        isFirst={items[index - 1].isHeader}
        isLast={index === items.length - 1 || items[index + 1].isHeader}>
        <TaskCell task={item} showsBrief={showsBrief} />
      </CardSegment>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => (item.isHeader ? 'header' : 'task')}
      renderItem={renderItem}

      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.gutter},
      ]}
      ListHeaderComponent={
        isAllDone ? (
          <EmptyState
            icon="check"
            title={t('tasks.allDoneTitle')}
            message={t('tasks.allDoneMessage')}
            style={styles.allDone}
          />
        ) : (
          header
        )
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      {...refreshProps}
    />
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
  headerLabel: {flexShrink: 1},
  allDone: {paddingVertical: 56},
});
