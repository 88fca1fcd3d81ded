import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../../components/app_context';
import Banner from '../../../components/banner';
import Button from '../../../components/button';
import EmptyState from '../../../components/empty_state';
import {useTranscript} from '../../../components/evidence/transcript_access';
import ScrollScreen from '../../../components/scroll_screen';
import {getErrorMessage} from '../../../i18n/errors';
import {spacing} from '../../../theme';
import SegmentList from './segment_list';
import TranscriptToolbar from './toolbar';
import TranscriptSearch from './transcript_search';

/** A session's transcript or a document's text, opened at `targetSegmentId` when that is given. */
export default observer(function TranscriptTab({
  brief,
  session,
  targetSegmentId,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {transcripts} = useStore();
  const [isSearching, setIsSearching] = useState(false);
  const {status, segments, errorCode} = useTranscript(session.id);

  function showSegment(segment) {
    navigation.setParams({segmentId: segment.id});
    setIsSearching(false);
  }

  if (status === 'loading') {
    return (
      <Banner
        isLoading
        tone="neutral"
        message={t('transcript.loading')}
        style={styles.loading}
      />
    );
  }
  if (status === 'failed') {
    return (
      <ScrollScreen>
        <EmptyState
          isFlush
          icon="offline"
          tone="neutral"
          title={t('transcript.failedTitle')}
          message={getErrorMessage(errorCode)}>
          <Button
            title={t('common.retry')}
            variant="secondary"
            onPress={() => transcripts.loadTranscript(session.id)}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (isSearching) {
    return (
      <TranscriptSearch
        brief={brief}
        session={session}
        segments={segments}
        onSelect={showSegment}
        onCancel={() => setIsSearching(false)}
      />
    );
  }
  return (
    <>
      <TranscriptToolbar
        brief={brief}
        session={session}
        onSearch={() => setIsSearching(true)}
      />
      <SegmentList
        key={targetSegmentId}
        brief={brief}
        session={session}
        segments={segments}
        targetSegmentId={targetSegmentId}
      />
    </>
  );
});

const styles = StyleSheet.create({
  loading: {marginHorizontal: spacing.gutter, marginTop: spacing.sm},
});
