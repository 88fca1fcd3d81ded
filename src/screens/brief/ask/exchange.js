import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import CitationList from '../../../components/evidence/citation_list';
import {useOpenTranscript} from '../../../components/evidence/transcript_access';
import Icon from '../../../components/icon';
import RunBanner from '../../../components/run_banner';
import Text from '../../../components/text';
import {createThemedStyles, spacing, useTheme} from '../../../theme';

const LIST_MARKER = '• ';

function StatusLine({indicator, message}) {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      {indicator}
      <Text color="textSecondary" style={styles.shrinkable}>
        {message}
      </Text>
    </View>
  );
}

function PendingAnswer({run}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return run.errorCode ? (
    <RunBanner run={run} label={t('ask.answering')} />
  ) : (
    <StatusLine
      indicator={<ActivityIndicator aria-hidden color={colors.accent} />}
      message={t('ask.answering')}
    />
  );
}

/** The server writes a list as lines that start with LIST_MARKER. */
function AnswerText({text}) {
  const styles = useStyles();
  return text.split(/\n+/).map((line, index) => {
    const isListItem = line.startsWith(LIST_MARKER);
    return (
      <View key={index} style={styles.line}>
        {isListItem && (
          <Text aria-hidden color="textSecondary">
            {LIST_MARKER}
          </Text>
        )}
        <Text selectable style={styles.shrinkable}>
          {isListItem ? line.slice(LIST_MARKER.length) : line}
        </Text>
      </View>
    );
  });
}

function Answer({brief, answer}) {
  const {t} = useTranslation();
  const openTranscript = useOpenTranscript(brief.id);
  return answer.isAnswerable ? (
    <>
      <AnswerText text={answer.answer} />
      <CitationList
        brief={brief}
        citations={answer.citations}
        onOpen={openTranscript}
      />
    </>
  ) : (
    <StatusLine
      indicator={<Icon name="searchOff" color="textSecondary" />}
      message={t('ask.notCovered')}
    />
  );
}

/** A question with its `answer`, or with the `run` that has not produced one. */
export default function Exchange({brief, question, answer, run, onLayout}) {
  const styles = useStyles();
  return (
    <View aria-live="polite" onLayout={onLayout} style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable color="onAccent">
          {question}
        </Text>
      </View>
      {answer ? (
        <Answer brief={brief} answer={answer} />
      ) : (
        <PendingAnswer run={run} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  exchange: {gap: 10},
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    marginBottom: spacing.xxs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 20,
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  line: {flexDirection: 'row', gap: spacing.xs},
  shrinkable: {flexShrink: 1},
}));
