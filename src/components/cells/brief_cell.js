import {useNavigation} from '@react-navigation/native';
import {compareStructural, computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration, joinDetails} from '../../i18n/formatters';
import {getLatestSession} from '../../stores/models/brief_record';
import {useStore} from '../app_context';
import {useBriefActions} from '../brief_actions';
import {describeDocument} from '../evidence/labels';
import SourceCell from './source_cell';

function describeSource(t, brief) {
  const session = getLatestSession(brief);
  if (brief.kind === 'document') {
    return describeDocument(session);
  }
  return brief.sessions.length > 1
    ? t('common.sessionCount', {count: brief.sessions.length})
    : formatDuration(session.durationSec);
}

/** The counts are compared by value, so that a tick renders only its own brief's row. */
function useTaskCounts(briefId) {
  const {tasks} = useStore();
  return useMemo(
    () =>
      computed(
        () => {
          const briefTasks = tasks.getBriefTasks(briefId);
          return {
            done: briefTasks.filter(task => task.done).length,
            total: briefTasks.length,
          };
        },
        {equals: compareStructural},
      ),
    [tasks, briefId],
  ).get();
}

function buildTaskBadge(t, counts) {
  if (counts.total === 0) {
    return null;
  }
  return {
    icon: 'checkCircle',
    label: t('briefs.taskProgress', counts),
    description: t('briefs.taskProgressLabel', counts),
  };
}

export default observer(function BriefCell({brief, dateLabel, isSelected}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const taskCounts = useTaskCounts(brief.id);
  const {renameBrief, deleteBrief} = useBriefActions();
  return (
    <SourceCell
      itemId={brief.id}
      sourceType={getLatestSession(brief).sourceType}
      title={brief.title}
      details={joinDetails([dateLabel, describeSource(t, brief)])}
      badge={buildTaskBadge(t, taskCounts)}
      actions={[
        {
          name: 'rename',
          label: t('common.rename'),
          icon: 'edit',
          onPress: () => renameBrief(brief),
        },
        {
          name: 'delete',
          label: t('common.delete'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => deleteBrief(brief),
        },
      ]}
      isSelected={isSelected}
      onPress={() =>
        navigation.navigate('Brief', {briefId: brief.id}, {pop: true})
      }
    />
  );
});
