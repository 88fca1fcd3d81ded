import {observer} from 'mobx-react';
import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from '../../../components/app_context';
import {spacing} from '../../../theme';
import {sortByKey} from '../../../utils/sorting';
import Composer from './composer';
import Exchange from './exchange';
import Suggestions from './suggestions';

/** Returns the answered and the unanswered questions as one history, oldest first. */
function buildHistory(answers, unansweredRuns) {
  return sortByKey(
    [
      ...answers.map(answer => ({
        record: answer,
        question: answer.question,
        answer,
      })),
      ...unansweredRuns.map(run => ({
        record: run,
        question: run.request.question,
        run,
      })),
    ],
    ({record}) => Date.parse(record.createdAt),
  );
}

export default observer(function AskTab({brief, draft, onChangeDraft}) {
  const {runs} = useStore();
  const scrollViewRef = useRef(null);
  const history = buildHistory(brief.answers, runs.getUnansweredRuns(brief));
  const askQuestion = question => runs.enqueueQuestion(brief.id, question);

  // Scrolling to the question, not to the end, keeps the start of a long answer in view.
  function scrollToExchange({nativeEvent}) {
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.lg,
      animated: false,
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {history.length === 0 && (
          <Suggestions brief={brief} onAsk={askQuestion} />
        )}
        {history.map(({record, ...exchange}, index) => (
          <Exchange
            key={record.id}
            brief={brief}
            onLayout={
              index === history.length - 1 ? scrollToExchange : undefined
            }
            {...exchange}
          />
        ))}
      </ScrollView>
      <Composer
        brief={brief}
        draft={draft}
        onChangeDraft={onChangeDraft}
        onAsk={askQuestion}
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
});
