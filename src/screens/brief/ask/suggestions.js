import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../../components/app_context';
import {RowGroup} from '../../../components/card';
import Row from '../../../components/cells/row';
import EmptyState from '../../../components/empty_state';
import Icon from '../../../components/icon';
import {DEFAULT_LANGUAGE} from '../../../i18n/languages';
import {listSuggestedQuestions} from '../../../stores/models/suggested_questions';

export default observer(function Suggestions({brief, onAsk}) {
  const {t, i18n} = useTranslation();
  const {canReachServer, settings, tasks} = useStore();
  // The server reads a question only in English or in a language that it translates.
  const questionLanguage = settings.serverLanguages?.output.includes(
    i18n.language,
  )
    ? i18n.language
    : DEFAULT_LANGUAGE;
  const questions = listSuggestedQuestions(
    brief,
    tasks.getBriefTasks(brief.id),
  );
  const formatQuestion = ({key, name}, lng) =>
    t(`ask.suggestions.${key}`, {name, lng});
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
              key={question.key}
              title={formatQuestion(question, i18n.language)}
              accessory={<Icon name="arrowUp" size={18} color="accent" />}
              disabled={!canReachServer}
              onPress={() => onAsk(formatQuestion(question, questionLanguage))}
            />
          ))}
        </RowGroup>
      )}
    </EmptyState>
  );
});
