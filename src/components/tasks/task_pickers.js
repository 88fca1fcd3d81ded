import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_LENGTHS} from '../../utils/limits';
import {useServices, useStore} from '../app_context';
import {openSheet} from '../sheets/sheet';

/** Returns functions that each ask for one field of `task`, and pass the changes to `onChange`. */
export function useTaskPickers(task, onChange) {
  const {t} = useTranslation();
  const store = useStore();
  const {permissions} = useServices();

  async function pickText() {
    const text = await openSheet('textPrompt', {
      title: t('tasks.edit'),
      label: t('tasks.textLabel'),
      initialValue: task.text,
      maxLength: MAX_TEXT_LENGTHS.task,
      multiline: true,
    });
    if (text && text !== task.text) {
      onChange({text});
    }
  }

  async function pickOwner() {
    const currentOwner = store.tasks.getOwner(task);
    const owner = await openSheet('owner', {
      briefId: task.briefId,
      currentOwner,
    });
    if (owner === null || (owner && owner !== currentOwner?.name)) {
      onChange({owner});
    }
  }

  /** Resolves with whether a date was picked. */
  async function pickDueDate() {
    const today = parseISO(store.today);
    const date = await openSheet('dateTime', {
      title: t('tasks.dueDate'),
      initialValue: task.dueDate ? parseISO(task.dueDate) : today,
      presets: [
        {label: t('common.today'), value: today},
        {label: t('tasks.tomorrow'), value: addDays(today, 1)},
        {label: t('tasks.inOneWeek'), value: addDays(today, 7)},
      ],
      removeLabel: task.dueDate && t('tasks.removeDate'),
    });
    if (date) {
      onChange({dueDate: lightFormat(date, 'yyyy-MM-dd')});
    } else if (date === null) {
      onChange({dueDate: null, reminderTime: null});
    }
    return Boolean(date);
  }

  /** Resolves with whether notifications are allowed, and offers the settings when they are not. */
  async function requestNotifications() {
    if ((await permissions.requestPermission('notifications')) === 'granted') {
      return true;
    }
    const opensSettings = await openSheet('confirm', {
      title: t('tasks.notificationsOffTitle'),
      message: t('tasks.notificationsOffMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (opensSettings) {
      permissions.openSettings();
    }
    return false;
  }

  async function pickReminder() {
    const hasDueDate = task.dueDate || (await pickDueDate());
    if (!hasDueDate) {
      return;
    }
    const initialTime = task.reminderTime ?? store.settings.activeReminderTime;
    const time = await openSheet('dateTime', {
      title: t('tasks.reminder'),
      message: t('tasks.reminderMessage'),
      mode: 'time',
      initialValue: parseISO(`${store.today}T${initialTime}`),
      removeLabel: task.reminderTime && t('tasks.removeReminder'),
    });
    if (time === null) {
      onChange({reminderTime: null});
    } else if (time && (await requestNotifications())) {
      onChange({reminderTime: lightFormat(time, 'HH:mm')});
    }
  }

  return {pickText, pickOwner, pickDueDate, pickReminder};
}
