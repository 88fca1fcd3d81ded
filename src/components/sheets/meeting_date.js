import {min as getEarliestDate} from 'date-fns/min';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../i18n/errors';
import {formatFileSize} from '../../i18n/formatters';
import {useStore} from '../app_context';
import {useAsyncAction} from '../async_action';
import Banner from '../banner';
import Button from '../button';
import {RowGroup} from '../card';
import Row from '../cells/row';
import DateTimeField from '../date_time_field';
import {useSpokenLanguage} from '../spoken_language';
import Sheet, {useCloseSheet} from './sheet';

/** Confirms the date and language of a picked audio file, and resolves with its run's id. */
export default function MeetingDateSheet({pickedFile}) {
  const {t} = useTranslation();
  const {imports} = useStore();
  const closeSheet = useCloseSheet();
  const [now] = useState(() => new Date());
  const [recordedAt, setRecordedAt] = useState(() =>
    getEarliestDate([pickedFile.modifiedAt ?? now, now]),
  );
  const [sourceLanguage, setSourceLanguage] = useState('auto');
  const {languageName, pickLanguage} = useSpokenLanguage(
    sourceLanguage,
    setSourceLanguage,
  );
  const {isPending, errorCode, runAction} = useAsyncAction();

  async function importAudio() {
    closeSheet(
      await imports.importAudio(pickedFile, {recordedAt, sourceLanguage}),
    );
  }

  const footer = (
    <>
      {errorCode && (
        <Banner
          tone="danger"
          icon="alert"
          message={getErrorMessage(errorCode)}
        />
      )}
      <Button
        title={t('add.createBrief')}
        isLoading={isPending}
        onPress={() => runAction(importAudio)}
      />
    </>
  );
  return (
    <Sheet
      footer={footer}
      title={t('add.meetingDateTitle')}
      message={t('add.meetingDateMessage')}
      enableGesturesInScrollView={false}
      onRequestClose={() => !isPending}>
      <DateTimeField
        mode="date"
        value={recordedAt}
        maximumDate={now}
        onChange={setRecordedAt}
      />
      <RowGroup>
        <Row
          icon="waveform"
          title={pickedFile.name}
          value={pickedFile.size && formatFileSize(pickedFile.size)}
        />
        <Row
          icon="languages"
          title={t('recorder.spokenLanguage')}
          value={languageName}
          onPress={pickLanguage}
        />
      </RowGroup>
    </Sheet>
  );
}
