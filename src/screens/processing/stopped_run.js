import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Badge from '../../components/badge';
import {useBriefActions} from '../../components/brief_actions';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import {getRunTitle} from '../../components/run_labels';
import ScrollScreen from '../../components/scroll_screen';
import Text from '../../components/text';
import {getErrorMessage} from '../../i18n/errors';
import {formatDuration, joinDetails} from '../../i18n/formatters';
import {useAddActions} from '../add/add_actions';

const ERROR_ICONS = {
  no_speech: 'microphoneOff',
  no_text: 'scan',
  language_unavailable: 'languages',
};

// The fault is in the file or photo, so another one helps more than Retry.
const SOURCE_ERROR_CODES = [
  'audio_too_long',
  'corrupt_file',
  'document_too_long',
  'file_missing',
  'file_too_large',
  'legacy_format',
  'no_speech',
  'no_text',
  'password_protected',
  'too_many_pages',
  'unsupported_type',
];

function StoppedRun({run, children, ...stateProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deleteRun} = useBriefActions();

  async function deleteAndClose() {
    if (await deleteRun(run)) {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {children}
      <Button
        title={t('common.delete')}
        variant="plainDanger"
        onPress={deleteAndClose}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState isFlush {...stateProps}>
        <Badge
          icon={run.request.kind === 'meeting' ? 'waveform' : 'document'}
          label={joinDetails([
            getRunTitle(run),
            run.durationSec && formatDuration(run.durationSec),
          ])}
          style={styles.source}
        />
      </EmptyState>
    </ScrollScreen>
  );
}

export function FailedRun({run}) {
  const {t} = useTranslation();
  const {runs} = useStore();
  const {uploadAudio, addDocument} = useAddActions();
  const needsOtherSource =
    SOURCE_ERROR_CODES.includes(run.errorCode) &&
    run.request.sourceType !== 'recording';
  const mayBeEnglish =
    run.errorCode === 'language_unavailable' &&
    run.request.sourceLanguage !== 'en';
  return (
    <StoppedRun
      run={run}
      icon={ERROR_ICONS[run.errorCode] ?? 'alert'}
      tone="neutral"
      title={t('processing.failedTitle')}
      message={getErrorMessage(run.errorCode)}>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('processing.notCharged')}
      </Text>
      {needsOtherSource && (
        <Button
          title={t('add.chooseAnother')}
          onPress={run.request.kind === 'meeting' ? uploadAudio : addDocument}
        />
      )}
      <Button
        icon="refresh"
        variant={needsOtherSource ? 'secondary' : 'primary'}
        title={t('common.retry')}
        onPress={() => runs.retryRun(run.id)}
      />
      {mayBeEnglish && (
        <Button
          title={t('processing.retryInEnglish')}
          variant="secondary"
          onPress={() => runs.retryRun(run.id, {sourceLanguage: 'en'})}
        />
      )}
    </StoppedRun>
  );
}

export const WaitingRun = observer(({run}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useStore();
  return (
    <StoppedRun
      run={run}
      icon="clock"
      title={t('runStatus.waiting')}
      message={t('processing.waitingMessage')}>
      {account.isSignedIn ? (
        <Button
          title={t('me.upgrade')}
          onPress={() => navigation.navigate('Paywall', {reason: run.kind})}
        />
      ) : (
        <Button
          title={t('paywall.guestAction')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </StoppedRun>
  );
});

const styles = StyleSheet.create({
  source: {alignSelf: 'center'},
});
