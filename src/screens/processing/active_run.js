import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import EmptyState from '../../components/empty_state';
import PageIllustration from '../../components/page_illustration';
import {getRunTitle} from '../../components/run_labels';
import ScrollScreen from '../../components/scroll_screen';
import SessionExpiredBanner from '../../components/session_expired_banner';
import Text from '../../components/text';
import {getErrorMessage} from '../../i18n/errors';
import {formatDuration, joinDetails} from '../../i18n/formatters';
import StageList from './stage_list';

const DelayBanner = observer(({run}) => {
  const {t} = useTranslation();
  const {account, isOnline} = useStore();
  if (account.needsSignIn) {
    return <SessionExpiredBanner />;
  }
  if (run.errorCode === 'device_storage_full') {
    return (
      <Banner
        tone="danger"
        icon="storage"
        message={getErrorMessage(run.errorCode)}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="offline"
      message={t(isOnline ? 'processing.delayed' : 'processing.offline')}
    />
  );
});

export default observer(function ActiveRun({run, backButton}) {
  const {t} = useTranslation();
  const {canReachServer, runs} = useStore();
  const {fraction, secondsLeft} = runs.getProgress(run.id);
  const isDelayed = !canReachServer || run.errorCode !== null;
  const details = joinDetails([
    run.durationSec
      ? t('processing.recordingLength', {
          duration: formatDuration(run.durationSec),
        })
      : getRunTitle(run),
    // During the upload the estimate would leave out the longer stage that follows.
    run.status === 'transcribing' &&
      !isDelayed &&
      secondsLeft &&
      t('processing.timeLeft', {duration: formatDuration(secondsLeft)}),
  ]);

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('processing.leaveHint')}
      </Text>
      {backButton}
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        illustration={<PageIllustration />}
        title={t(isDelayed ? 'processing.queuedTitle' : 'processing.title')}
        message={details}
        isFlush
        style={styles.header}
      />
      <StageList run={run} fraction={fraction} isDelayed={isDelayed} />
      {isDelayed && <DelayBanner run={run} />}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  header: {flexGrow: 0},
});
