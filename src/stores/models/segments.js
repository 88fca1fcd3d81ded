import {sortByKey} from '../../utils/sorting';

// A player can report a position slightly before the one that it was asked to seek to.
const SEEK_TOLERANCE_MS = 100;

/** Returns the index of the last segment that starts by `positionMs`, or -1 before the first. */
export function findSegmentIndex(segments, positionMs) {
  return segments.findLastIndex(
    segment => segment.startMs <= positionMs + SEEK_TOLERANCE_MS,
  );
}

/** Returns the speaker's longest segment, which is the best one to recognise a voice by. */
export function findVoiceSample(segments, speakerId) {
  const [segment = null] = sortByKey(
    segments.filter(candidate => candidate.speakerId === speakerId),
    ({startMs, endMs}) => startMs - endMs,
  );
  return segment;
}
