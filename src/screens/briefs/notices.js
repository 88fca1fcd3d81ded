import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import {confirmDiscardRecording} from '../../components/brief_actions';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import Card from '../../components/card';
import SummaryCell from '../../components/cells/summary_cell';
import IconTile from '../../components/icon_tile';
import SessionExpiredBanner from '../../components/session_expired_banner';
import Text from '../../components/text';
import {useToast} from '../../components/toast';
import {getErrorMessage} from '../../i18n/errors';
import {
  formatDate,
  formatDuration,
  formatTime,
  joinDetails,
} from '../../i18n/formatters';
import {spacing} from '../../theme';
import {getErrorCode} from '../../utils/errors';

function RecoveredRecording({draft}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {recorder} = useStore();
  const showToast = useToast();

  async function submitDraft() {
    try {
      const runId = await recorder.submitDraft(draft);
      if (runId) {
        navigation.navigate('Processing', {runId});
      } else {
        showToast({message: t('briefs.recovered.empty')});
      }
    } catch (error) {
      showToast({message: getErrorMessage(getErrorCode(error))});
    }
  }

  async function discardDraft() {
    if (await confirmDiscardRecording()) {
      recorder.discardDraft(draft);
    }
  }

  return (
    <Card isPadded style={[styles.notice, styles.card]}>
      <SummaryCell
        leading={<IconTile icon="waveform" />}
        title={t('briefs.recovered.title')}
        details={joinDetails([
          formatDate(draft.recordedAt),
          formatTime(draft.recordedAt),
          draft.durationMs > 0 && formatDuration(draft.durationMs / 1000),
        ])}
      />
      <Text variant="callout" color="textSecondary">
        {t('briefs.recovered.message')}
      </Text>
      <ButtonRow>
        <Button
          title={t('common.discard')}
          variant="secondary"
          onPress={discardDraft}
        />
        <Button title={t('add.createBrief')} onPress={submitDraft} />
      </ButtonRow>
    </Card>
  );
}

export default observer(function Notices({style}) {
  const {t} = useTranslation();
  const {account, isOnline, recorder} = useStore();
  return (
    <View style={style}>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="offline"
          message={t('briefs.offline')}
          style={styles.notice}
        />
      )}
      {account.needsSignIn && <SessionExpiredBanner style={styles.notice} />}
      {recorder.recoveredDrafts.map(draft => (
        <RecoveredRecording key={draft.id} draft={draft} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {marginTop: spacing.sm},
  card: {gap: spacing.md},
});
