import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {buildMentionExcerpts} from '../../stores/models/task_evidence';
import {sizes, spacing} from '../../theme';
import Card, {Divider} from '../card';
import {useClipPlayback} from '../evidence/clip_playback';
import SegmentHeading from '../evidence/segment_heading';
import {useOpenTranscript, useTranscript} from '../evidence/transcript_access';
import HighlightedText from '../highlighted_text';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';
import BriefLink from './brief_link';
import {explainDueDate} from './labels';

function Excerpt({session, excerpt: {segment, text, ranges}}) {
  const {t} = useTranslation();
  const quote = t('evidence.quote', {text});
  const shift = quote.indexOf(text);
  return (
    <View style={styles.excerpt}>
      <SegmentHeading session={session} segment={segment} />
      <HighlightedText
        variant="quote"
        text={quote}
        ranges={ranges.map(({start, end}) => ({
          start: start + shift,
          end: end + shift,
        }))}
      />
    </View>
  );
}

function FooterButton({icon, label, onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name={icon} color="accent" />
      <Text variant="calloutStrong" color="accent" style={styles.buttonLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const ClipButton = observer(({session, startMs, endMs}) => {
  const clip = useClipPlayback(session, {startMs, endMs});
  return (
    <FooterButton
      icon={clip.icon}
      label={clip.message ?? clip.label}
      onPress={clip.togglePlayback}
    />
  );
});

/** The words in which one session states a task, and how its date follows from them. */
export default observer(function MentionCard({brief, session, mention}) {
  const {t} = useTranslation();
  const openTranscript = useOpenTranscript(brief.id);
  const {segmentsById} = useTranscript(session.id);
  const excerpts = buildMentionExcerpts(mention, segmentsById);
  const explanation = explainDueDate(mention, session);
  const showSource = () => openTranscript(session.id, mention.segmentIds[0]);
  return (
    <Card>
      <View style={styles.content}>
        {excerpts.map(excerpt => (
          <Excerpt
            key={excerpt.segment.id}
            session={session}
            excerpt={excerpt}
          />
        ))}
        {excerpts.length === 0 && <Text>{mention.text}</Text>}
        {explanation && (
          <Text variant="caption" color="textSecondary">
            {explanation}
          </Text>
        )}
      </View>
      <Divider />
      <View style={styles.footer}>
        {brief.kind === 'meeting' && excerpts.length > 0 && (
          <ClipButton
            session={session}
            startMs={excerpts[0].segment.startMs}
            endMs={excerpts.at(-1).segment.endMs}
          />
        )}
        {brief.kind === 'document' && (
          <FooterButton
            icon="document"
            label={t('evidence.showSource')}
            onPress={showSource}
          />
        )}
        <BriefLink title={brief.title} onPress={showSource} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  excerpt: {gap: spacing.sm},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.xxs,
  },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  buttonLabel: {flexShrink: 1},
});
