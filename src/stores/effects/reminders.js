import i18next from 'i18next';
import {compareStructural, reaction} from 'mobx';
import {createMutex} from '../../utils/mutex';
import {sortByKey} from '../../utils/sorting';

const ID_PREFIX = 'task-';
// iOS keeps 64 scheduled notifications. Later ones are scheduled as the earlier ones pass.
const MAX_REMINDER_COUNT = 60;

function listReminders({tasks, today}) {
  const reminders = tasks.visibleTasks
    .filter(
      task =>
        task.reminderTime &&
        !task.done &&
        task.dueDate &&
        task.dueDate >= today,
    )
    .map(task => ({
      id: `${ID_PREFIX}${task.id}`,
      title: task.text,
      // A date and time without an offset is parsed in the device's time zone.
      timestamp: Date.parse(`${task.dueDate}T${task.reminderTime}:00`),
    }))
    .filter(({timestamp}) => timestamp > Date.now());
  return sortByKey(reminders, ({timestamp}) => timestamp).slice(
    0,
    MAX_REMINDER_COUNT,
  );
}

async function replaceReminders(notifications, reminders) {
  const staleIds = (await notifications.getScheduledIds()).filter(
    id =>
      id.startsWith(ID_PREFIX) &&
      !reminders.some(reminder => reminder.id === id),
  );
  const body = i18next.t('notifications.reminderBody');
  await Promise.all([
    ...staleIds.map(id => notifications.cancelNotification(id)),
    ...reminders.map(reminder =>
      notifications.scheduleNotification({...reminder, body}),
    ),
  ]);
}

/** Keeps the scheduled notifications equal to the open tasks' reminders. Returns a function that stops. */
export function watchReminders(root) {
  const runExclusive = createMutex();
  return reaction(
    () => listReminders(root),
    reminders =>
      runExclusive(() =>
        replaceReminders(root.services.notifications, reminders),
      ),
    {equals: compareStructural, fireImmediately: true},
  );
}
