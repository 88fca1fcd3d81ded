import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import {useTaskActions} from '../../components/tasks/task_actions';
import TaskList from '../../components/tasks/task_list';
import {spacing} from '../../theme';
import {UnnamedOwnerPrompt} from './speaker_naming';

export default function TasksTab({brief, tasks, onAdded}) {
  const {t} = useTranslation();
  const {addTask} = useTaskActions();

  async function addBriefTask() {
    if (await addTask({briefId: brief.id})) {
      onAdded();
    }
  }

  const buttonProps = {
    icon: 'add',
    title: t('tasks.add'),
    onPress: addBriefTask,
  };
  return (
    <TaskList
      tasks={tasks}
      header={<UnnamedOwnerPrompt brief={brief} style={styles.prompt} />}
      footer={
        tasks.length > 0 ? (
          <Button variant="plain" style={styles.add} {...buttonProps} />
        ) : null
      }
      emptyState={
        <EmptyState
          isFlush
          icon="checkCircle"
          title={t('tasks.emptyTitle')}
          message={t('tasks.emptyBriefMessage')}>
          <Button {...buttonProps} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  prompt: {marginTop: 10},
  add: {marginTop: spacing.md},
});
