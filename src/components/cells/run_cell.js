import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  formatDuration,
  formatPercent,
  joinDetails,
} from '../../i18n/formatters';
import {useStore} from '../app_context';
import {useBriefActions} from '../brief_actions';
import {getRunStatusLabel, getRunTitle} from '../run_labels';
import SourceCell from './source_cell';

const STATUS_TONES = {queued: 'neutral', waiting: 'neutral', failed: 'danger'};

/** A recording or document that is not a brief yet. */
export default observer(function RunCell({run, dateLabel, isSelected}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runs} = useStore();
  const {deleteRun} = useBriefActions();
  const {fraction} = runs.getProgress(run.id);
  const stage = getRunStatusLabel(run);
  return (
    <SourceCell
      itemId={run.id}
      sourceType={run.request.sourceType}
      title={getRunTitle(run)}
      details={joinDetails([
        dateLabel,
        run.durationSec && formatDuration(run.durationSec),
      ])}
      badge={{
        tone: STATUS_TONES[run.status] ?? 'accent',
        label:
          fraction > 0
            ? t('runStatus.withProgress', {
                stage,
                percent: formatPercent(fraction),
              })
            : stage,
      }}
      actions={[
        {
          name: 'delete',
          label: t('common.delete'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => deleteRun(run),
        },
      ]}
      isSelected={isSelected}
      onPress={() =>
        navigation.navigate('Processing', {runId: run.id}, {pop: true})
      }
    />
  );
});
