import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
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

function buildTaskBadge(t, tasks) {
  if (tasks.length === 0) {
    return null;
  }
  const counts = {
    done: tasks.filter(task => task.done).length,
    total: tasks.length,
  };
  return {
    icon: 'checkCircle',
    label: t('briefs.taskProgress', counts),
    description: t('briefs.taskProgressLabel', counts),
  };
}

export default observer(function BriefCell({brief, dateLabel, isSelected}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tasks} = useStore();
  const {renameBrief, deleteBrief} = useBriefActions();
  return (
    <SourceCell
      itemId={brief.id}
      sourceType={getLatestSession(brief).sourceType}
      title={brief.title}
      details={joinDetails([dateLabel, describeSource(t, brief)])}
      badge={buildTaskBadge(t, tasks.getBriefTasks(brief.id))}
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
