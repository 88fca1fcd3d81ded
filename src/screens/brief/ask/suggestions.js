import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../../components/app_context';
import {RowGroup} from '../../../components/card';
import Row from '../../../components/cells/row';
import EmptyState from '../../../components/empty_state';
import Icon from '../../../components/icon';
import {listSuggestedQuestions} from '../../../stores/models/suggested_questions';

export default observer(function Suggestions({brief, onAsk}) {
  const {t} = useTranslation();
  const {canReachServer, tasks} = useStore();
  const questions = listSuggestedQuestions(
    brief,
    tasks.getBriefTasks(brief.id),
  ).map(({key, name}) => t(`ask.suggestions.${key}`, {name}));
  return (
    <EmptyState
      isFlush
      icon="question"
      title={t('ask.emptyTitle')}
      message={t('ask.emptyMessage')}>
      {questions.length > 0 && (
        <RowGroup>
          {questions.map(question => (
            <Row
              key={question}
              title={question}
              accessory={<Icon name="arrowUp" size={18} color="accent" />}
              disabled={!canReachServer}
              onPress={() => onAsk(question)}
            />
          ))}
        </RowGroup>
      )}
    </EmptyState>
  );
});
