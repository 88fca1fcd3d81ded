import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_TEXT_LENGTHS} from '../../utils/limits';
import Button from '../button';
import CitationList from '../evidence/citation_list';
import {useOpenTranscript} from '../evidence/transcript_access';
import Text from '../text';
import TextField from '../text_field';
import {useDiscardGuard} from './discard_guard';
import Sheet, {useCloseSheet} from './sheet';

/** Shows a line above its source. Resolves with the corrected text, or null to remove the line. */
export default function BriefLineSheet({brief, line, label}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const openTranscript = useOpenTranscript(brief.id);
  const [value, setValue] = useState(line.text);
  const text = value.trim();
  const hasChanges = text !== line.text;
  const handleCloseRequest = useDiscardGuard(hasChanges);
  return (
    <Sheet title={t('brief.editLine')} onRequestClose={handleCloseRequest}>
      <TextField
        multiline
        label={label}
        value={value}
        onChangeText={setValue}
        maxLength={MAX_TEXT_LENGTHS.line}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        inputStyle={styles.input}
      />
      <Button
        title={t('common.save')}
        disabled={!hasChanges || text === ''}
        onPress={() => closeSheet(text)}
      />
      {line.segmentIds.length > 0 && (
        <Text role="heading" variant="captionStrong" color="textSecondary">
          {t(`evidence.title.${brief.kind}`)}
        </Text>
      )}
      <CitationList
        brief={brief}
        citations={line.segmentIds.map(segmentId => ({
          sessionId: line.sessionId,
          segmentId,
        }))}
        onOpen={(sessionId, segmentId) =>
          handleCloseRequest() && openTranscript(sessionId, segmentId)
        }
      />
      {line.isEdited && (
        <Button
          title={t('brief.restoreLine')}
          variant="plain"
          onPress={() => closeSheet(line.generatedText)}
        />
      )}
      <Button
        title={t('brief.removeLine')}
        variant="plainDanger"
        onPress={() => closeSheet(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 104, verticalAlign: 'top'},
});
