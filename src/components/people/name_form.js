import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {MAX_TEXT_LENGTHS} from '../../utils/limits';
import {useStore} from '../app_context';
import Button from '../button';
import Chip from '../chip';
import {useDiscardGuard} from '../sheets/discard_guard';
import Sheet from '../sheets/sheet';
import TextField from '../text_field';

/**
 * A sheet in which the user taps a known name or types one. `onSubmit` gets the name, or null for
 * `removeLabel`. `presetChips` come before the known names, and `children` above them.
 */
export default observer(function NameForm({
  title,
  message,
  briefId,
  currentName,
  presetChips,
  removeLabel,
  onSubmit,
  children,
}) {
  const {t} = useTranslation();
  const {tasks} = useStore();
  const initialValue = currentName ?? '';
  const [value, setValue] = useState(initialValue);
  const typedName = value.trim();
  const handleCloseRequest = useDiscardGuard(typedName !== initialValue);
  const canSave = typedName !== '' && typedName !== initialValue;
  const saveName = () => canSave && onSubmit(typedName);
  return (
    <Sheet title={title} message={message} onRequestClose={handleCloseRequest}>
      {children}
      <View style={styles.chips}>
        {presetChips}
        {tasks.getSuggestedNames(briefId).map(name => (
          <Chip
            key={name}
            label={name}
            color="text"
            isSelected={name === currentName}
            onPress={() => onSubmit(name)}
            style={styles.chip}
          />
        ))}
      </View>
      <TextField
        label={t('me.nameLabel')}
        value={value}
        onChangeText={setValue}
        maxLength={MAX_TEXT_LENGTHS.name}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <Button title={t('common.save')} disabled={!canSave} onPress={saveName} />
      {removeLabel && (
        <Button
          title={removeLabel}
          variant="plain"
          onPress={() => onSubmit(null)}
        />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  chip: {maxWidth: '100%'},
});
