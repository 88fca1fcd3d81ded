import {FlashList} from '@shopify/flash-list';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../../components/app_context';
import PassageCell from '../../../components/cells/passage_cell';
import SegmentCell from '../../../components/cells/segment_cell';
import Chip from '../../../components/chip';
import {findSegmentIndex} from '../../../stores/models/segments';
import {getTaskRangesBySegmentId} from '../../../stores/models/task_evidence';
import {spacing} from '../../../theme';
import {askSpeakerName} from '../speaker_naming';
import {CONTEXT_OFFSET, usePlaybackFollowing} from './playback_following';
import PlayerBar, {PLAYER_OVERLAP} from './player_bar';

const INITIAL_SCROLL_PARAMS = {viewOffset: CONTEXT_OFFSET};

/** The props of every row keep their identity, so that only the rows whose `isActive` changes render. */
function useRowProps(brief, session) {
  const {briefs, player, tasks} = useStore();
  return {
    rangesBySegmentId: useMemo(
      () =>
        computed(() => getTaskRangesBySegmentId(tasks.getBriefTasks(brief.id))),
      [tasks, brief.id],
    ).get(),
    playSegment: useCallback(
      segment => player.playFrom(session, segment.startMs),
      [player, session],
    ),
    nameSpeaker: useCallback(
      speaker => askSpeakerName(briefs, brief, speaker),
      [briefs, brief],
    ),
  };
}

export default observer(function SegmentList({
  brief,
  session,
  segments,
  targetSegmentId,
}) {
  const {t} = useTranslation();
  const {player} = useStore();
  const insets = useSafeAreaInsets();
  const {rangesBySegmentId, playSegment, nameSpeaker} = useRowProps(
    brief,
    session,
  );
  const [viewableIndexes, setViewableIndexes] = useState(null);
  const isMeeting = brief.kind === 'meeting';
  const isInPlayer = player.sessionId === session.id;
  const targetIndex = segments.findIndex(({id}) => id === targetSegmentId);
  const activeIndex = isInPlayer ? player.segmentIndex : targetIndex;
  const [initialIndex] = useState(targetSegmentId ? targetIndex : activeIndex);
  const {listProps, scrollToSegment} = usePlaybackFollowing(activeIndex);
  const isPlayingOutOfView =
    player.status === 'playing' &&
    activeIndex >= 0 &&
    viewableIndexes?.includes(activeIndex) === false;

  // Earlier playback would take the marker from the segment or the session that the user opened.
  useLayoutEffect(() => {
    if (targetSegmentId || player.sessionId !== session.id) {
      player.stopPlayback();
    }
  }, [player, session.id, targetSegmentId]);

  function renderItem({item: segment, index}) {
    const cellProps = {
      segment,
      ranges: rangesBySegmentId.get(segment.id),
      isActive: index === activeIndex,
    };
    return isMeeting ? (
      <SegmentCell
        session={session}
        onPress={playSegment}
        onPressSpeaker={nameSpeaker}
        {...cellProps}
      />
    ) : (
      <PassageCell
        startsPage={
          segment.page !== null && segment.page !== segments[index - 1]?.page
        }
        {...cellProps}
      />
    );
  }

  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={segments}
          keyExtractor={segment => segment.id}
          renderItem={renderItem}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
          onViewableItemsChanged={({viewableItems}) =>
            setViewableIndexes(viewableItems.map(({index}) => index))
          }
          contentContainerStyle={{
            paddingBottom:
              (isMeeting ? PLAYER_OVERLAP : insets.bottom) + spacing.gutter,
          }}
          {...listProps}
        />
        {isPlayingOutOfView && (
          <Chip
            isSelected
            aria-selected={undefined}
            icon="waveform"
            label={t('player.follow')}
            onPress={() => scrollToSegment(activeIndex)}
            style={styles.follow}
          />
        )}
      </View>
      {isMeeting && (
        <PlayerBar
          session={session}
          idlePositionMs={segments[targetIndex]?.startMs ?? 0}
          onSeek={positionMs =>
            scrollToSegment(findSegmentIndex(segments, positionMs))
          }
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  list: {flex: 1},
  follow: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: PLAYER_OVERLAP + spacing.xs,
  },
});
