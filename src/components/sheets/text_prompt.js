import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../button';
import TextField from '../text_field';
import {useDiscardGuard} from './discard_guard';
import Sheet, {useCloseSheet} from './sheet';

/** Resolves with the trimmed text, or null when the user picks `removeLabel`. */
export default function TextPromptSheet({
  title,
  message,
  label,
  initialValue = '',
  removeLabel,
  ...inputProps
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [value, setValue] = useState(initialValue);
  const text = value.trim();
  const handleCloseRequest = useDiscardGuard(text !== initialValue.trim());
  const submitText = () => text !== '' && closeSheet(text);
  return (
    <Sheet title={title} message={message} onRequestClose={handleCloseRequest}>
      <TextField
        autoFocus
        label={label}
        value={value}
        onChangeText={setValue}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        {...inputProps}
      />
      <Button
        title={t('common.save')}
        disabled={text === ''}
        onPress={submitText}
      />
      {removeLabel && (
        <Button
          title={removeLabel}
          variant="plainDanger"
          onPress={() => closeSheet(null)}
        />
      )}
    </Sheet>
  );
}
