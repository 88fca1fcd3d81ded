import {observer} from 'mobx-react';
import {findSession} from '../../stores/models/brief_record';
import ExpandableList from '../expandable_list';
import SegmentCard from './segment_card';
import {useTranscript} from './transcript_access';

const Citation = observer(({session, segmentId, onOpen}) => {
  const segment = useTranscript(session.id).segmentsById.get(segmentId);
  return segment ? (
    <SegmentCard
      session={session}
      segment={segment}
      onPress={() => onOpen(session.id, segmentId)}
    />
  ) : null;
});

/** `citations` is [{sessionId, segmentId}]. Those of a session that was split out are omitted. */
export default function CitationList({brief, citations, onOpen}) {
  return (
    <ExpandableList
      items={citations.filter(({sessionId}) => findSession(brief, sessionId))}
      renderItem={({sessionId, segmentId}) => (
        <Citation
          key={segmentId}
          session={findSession(brief, sessionId)}
          segmentId={segmentId}
          onOpen={onOpen}
        />
      )}
    />
  );
}
