import {useTranslation} from 'react-i18next';
import {UNDO_TIMEOUT_MS} from '../../stores/Tasks';
import {useStore} from '../app_context';
import {openSheet} from '../sheets/sheet';
import {useToast} from '../toast';

export function useTaskActions() {
  const {t} = useTranslation();
  const {tasks} = useStore();
  const showToast = useToast();

  /** Resolves with the new task's id, or undefined when the user cancels. */
  async function addTask(initialFields) {
    const fields = await openSheet('newTask', {initialFields});
    if (!fields) {
      return undefined;
    }
    showToast({message: t('tasks.added')});
    return tasks.addTask(fields);
  }

  function deleteTask(taskId) {
    tasks.deleteTask(taskId);
    showToast({
      message: t('tasks.deleted'),
      actionLabel: t('common.undo'),
      onAction: () => tasks.undoDelete(taskId),
      durationMs: UNDO_TIMEOUT_MS,
    });
  }

  // The deletion waits for the sheet to close, since a sheet covers the toast with Undo.
  async function openTask(taskId) {
    if ((await openSheet('task', {taskId})) === 'delete') {
      deleteTask(taskId);
    }
  }

  return {addTask, openTask, deleteTask};
}
