import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createManualTask} from '../../stores/models/task_record';
import {MAX_TEXT_LENGTHS} from '../../utils/limits';
import Button from '../button';
import TaskFields from '../tasks/task_fields';
import TextField from '../text_field';
import {useDiscardGuard} from './discard_guard';
import Sheet, {useCloseSheet} from './sheet';

/** Resolves with the fields of a new task. `initialFields` may hold its `briefId` and `owner`. */
export default function NewTaskSheet({initialFields}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [value, setValue] = useState('');
  const [fields, setFields] = useState(initialFields);
  const text = value.trim();
  const handleCloseRequest = useDiscardGuard(text !== '');
  const submitTask = () => text !== '' && closeSheet({...fields, text});
  return (
    <Sheet title={t('tasks.new')} onRequestClose={handleCloseRequest}>
      <TextField
        autoFocus
        label={t('tasks.textLabel')}
        placeholder={t('tasks.textPlaceholder')}
        value={value}
        onChangeText={setValue}
        maxLength={MAX_TEXT_LENGTHS.task}
        enterKeyHint="done"
        onSubmitEditing={submitTask}
      />
      <TaskFields
        task={{...createManualTask(null), ...fields}}
        onChange={changes => setFields(current => ({...current, ...changes}))}
      />
      <Button
        title={t('tasks.add')}
        disabled={text === ''}
        onPress={submitTask}
      />
    </Sheet>
  );
}
