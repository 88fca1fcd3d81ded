import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import RunBanner from '../../components/run_banner';
import {getRunStatusLabel} from '../../components/run_labels';
import {joinDetails} from '../../i18n/formatters';
import {getLanguageName} from '../../i18n/languages';

function describeRun(t, {kind, request}) {
  if (kind !== 'regenerate') {
    return t(`brief.runs.${kind}`);
  }
  return request.plainLanguage
    ? t('brief.runs.plainLanguage')
    : t('brief.runs.translate', {
        language: getLanguageName(request.outputLanguage),
      });
}

/** One banner for each run that is changing the brief, or failed to. */
export default observer(function UpdateBanners({brief}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runs} = useStore();
  return runs
    .getBriefUpdateRuns(brief.id)
    .map(run =>
      run.kind === 'create' ? (
        <Banner
          key={run.id}
          icon="microphone"
          message={joinDetails([
            t('brief.runs.followUp'),
            getRunStatusLabel(run),
          ])}
          actionLabel={t('common.open')}
          onAction={() => navigation.navigate('Processing', {runId: run.id})}
        />
      ) : (
        <RunBanner key={run.id} run={run} label={describeRun(t, run)} />
      ),
    );
});
