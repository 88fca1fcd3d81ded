import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../../i18n/formatters';
import {useStore} from '../app_context';
import {RowGroup} from '../card';
import Row from '../cells/row';
import {getOwnerLabel} from '../people/labels';
import PersonAvatar from '../people/person_avatar';
import {getDueLabel} from './labels';
import {useTaskPickers} from './task_pickers';

/** The owner, due date and reminder of a stored task or of a draft. */
export default observer(function TaskFields({task, onChange}) {
  const {t} = useTranslation();
  const {tasks, today} = useStore();
  const {pickOwner, pickDueDate, pickReminder} = useTaskPickers(task, onChange);
  const owner = tasks.getOwner(task);
  const remindsAt =
    task.dueDate && task.reminderTime && `${task.dueDate}T${task.reminderTime}`;
  return (
    <RowGroup>
      <Row
        icon="person"
        title={t('tasks.owner')}
        value={owner ? getOwnerLabel(owner) : t('me.notSet')}
        valuePrefix={
          owner && <PersonAvatar name={owner.name} speaker={owner.speaker} />
        }
        onPress={pickOwner}
      />
      <Row
        icon="calendar"
        title={t('tasks.due')}
        value={getDueLabel(task, today) ?? t('me.notSet')}
        onPress={pickDueDate}
      />
      <Row
        icon="bell"
        title={t('tasks.reminder')}
        subtitle={
          remindsAt &&
          Date.parse(remindsAt) < Date.now() &&
          t('tasks.reminderPassed')
        }
        value={remindsAt ? formatTime(remindsAt) : t('me.notSet')}
        onPress={pickReminder}
      />
    </RowGroup>
  );
});
