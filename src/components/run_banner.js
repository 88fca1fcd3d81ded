import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../i18n/errors';
import {joinDetails} from '../i18n/formatters';
import {useStore} from './app_context';
import Banner from './banner';

// The same request would give the same result, so Retry is not offered.
const PERMANENT_ERROR_CODES = ['nothing_to_simplify', 'language_unavailable'];

function describeFailure(t, {errorCode}) {
  const message = getErrorMessage(errorCode);
  return errorCode === 'quota_exceeded'
    ? message
    : `${message}\n${t('processing.notCharged')}`;
}

/** Reports a queued, active or failed run. `label` says what the run does. */
export default observer(function RunBanner({run, label}) {
  const {t} = useTranslation();
  const {canReachServer, isOnline, runs} = useStore();
  if (run.status === 'failed') {
    const canRetry = !PERMANENT_ERROR_CODES.includes(run.errorCode);
    return (
      <Banner
        tone="neutral"
        icon={canRetry ? 'alert' : 'info'}
        message={describeFailure(t, run)}
        actionLabel={canRetry ? t('common.retry') : null}
        onAction={() => runs.retryRun(run.id)}
        onDismiss={() => runs.discardRun(run.id)}
      />
    );
  }
  if (!canReachServer || run.errorCode) {
    return (
      <Banner
        tone="neutral"
        icon="offline"
        message={joinDetails([
          label,
          t(isOnline ? 'brief.runs.delayed' : 'brief.runs.queued'),
        ])}
        actionLabel={run.isSubmitted ? null : t('common.cancel')}
        onAction={() => runs.discardRun(run.id)}
      />
    );
  }
  return <Banner isLoading message={label} />;
});
