import {useScrollToTop} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import LargeTitle from '../../components/header/large_title';
import IconButton from '../../components/icon_button';
import {editDisplayName} from '../../components/people/display_name';
import {useTaskActions} from '../../components/tasks/task_actions';
import TaskList from '../../components/tasks/task_list';
import {
  ALL_OWNERS_FILTER,
  CURRENT_USER_FILTER,
} from '../../stores/models/task_owner';
import OwnerFilters from './owner_filters';

const DEFAULT_FILTER = {key: ALL_OWNERS_FILTER};

const NoTasks = observer(({isMine, onAdd}) => {
  const {t} = useTranslation();
  const {settings} = useStore();
  return (
    <EmptyState
      isFlush
      icon="checkCircle"
      title={t(isMine ? 'tasks.emptyMineTitle' : 'tasks.emptyTitle')}
      message={t(isMine ? 'tasks.emptyMineMessage' : 'tasks.emptyMessage')}>
      <Button icon="add" title={t('tasks.add')} onPress={onAdd} />
      {isMine && !settings.displayName && (
        <Button
          title={t('tasks.setName')}
          variant="secondary"
          onPress={() => editDisplayName(settings)}
        />
      )}
    </EmptyState>
  );
});

export default observer(function Tasks() {
  const {t} = useTranslation();
  const {tasks} = useStore();
  const {addTask} = useTaskActions();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const hasTasks = tasks.visibleTasks.length > 0;

  async function addVisibleTask() {
    const taskId = await addTask(filter.name ? {owner: filter.name} : {});
    if (
      taskId &&
      !tasks.filterTasks(filter.key).some(({id}) => id === taskId)
    ) {
      setFilter(DEFAULT_FILTER);
    }
  }

  return (
    <>
      <LargeTitle title={t('tabs.tasks')}>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('tasks.new')}
          onPress={addVisibleTask}
        />
      </LargeTitle>
      {(hasTasks || filter.key !== ALL_OWNERS_FILTER) && (
        <OwnerFilters selectedFilter={filter} onSelect={setFilter} />
      )}
      <TaskList
        key={filter.key}
        listRef={listRef}
        tasks={tasks.filterTasks(filter.key)}
        showsBrief
        emptyState={
          <NoTasks
            isMine={filter.key === CURRENT_USER_FILTER}
            onAdd={addVisibleTask}
          />
        }
      />
    </>
  );
});
