import {sortByKey} from '../../utils/sorting';

// Every offset in this module counts Unicode code points, as the API does.
const SENTENCE_END = /[.!?؟।]\s|[。！？]./gu;
const MAX_CONTEXT_LENGTH = 90;

const countCodePoints = text => [...text].length;

/** Returns the offsets at which the sentences of `text` start, and the offset of its end. */
function listSentenceBoundaries(text) {
  const starts = [...text.matchAll(SENTENCE_END)].map(
    match => countCodePoints(text.slice(0, match.index)) + 1,
  );
  return [0, ...starts, countCodePoints(text)];
}

function getEnclosingRange(spans) {
  return {
    start: Math.min(...spans.map(span => span.start)),
    end: Math.max(...spans.map(span => span.end)),
  };
}

/** Widens `range` to whole sentences. Unpunctuated speech is cut at a word after MAX_CONTEXT_LENGTH. */
function findExcerptRange(text, range) {
  const characters = [...text];
  const boundaries = listSentenceBoundaries(text);
  const sentenceStart = boundaries.findLast(offset => offset <= range.start);
  const sentenceEnd = boundaries.find(offset => offset >= range.end);
  const wordStart = characters.lastIndexOf(
    ' ',
    Math.max(range.start - MAX_CONTEXT_LENGTH, 0),
  );
  const wordEnd = characters.indexOf(' ', range.end + MAX_CONTEXT_LENGTH);
  const isStartCut = wordStart > sentenceStart;
  const isEndCut = wordEnd !== -1 && wordEnd < sentenceEnd;
  const start = isStartCut ? wordStart : sentenceStart;
  return {
    start: characters[start] === ' ' ? start + 1 : start,
    end: isEndCut ? wordEnd : sentenceEnd,
    prefix: isStartCut ? '…' : '',
    suffix: isEndCut ? '…' : '',
  };
}

function buildExcerpt(segment, spans) {
  const {start, end, prefix, suffix} = findExcerptRange(
    segment.text,
    spans.length > 0 ? getEnclosingRange(spans) : {start: 0, end: 1},
  );
  const shift = prefix.length - start;
  return {
    segment,
    text: `${prefix}${[...segment.text].slice(start, end).join('')}${suffix}`,
    ranges: spans
      .filter(span => span.kind !== 'task')
      .map(span => ({start: span.start + shift, end: span.end + shift})),
  };
}

/** Returns `{segment, text, ranges}` for each segment of `mention`. `ranges` mark its owner and deadline. */
export function buildMentionExcerpts(mention, segmentsById) {
  const segments = mention.segmentIds
    .map(segmentId => segmentsById.get(segmentId))
    .filter(Boolean);
  return sortByKey(segments, segment => segment.startMs).map(segment =>
    buildExcerpt(
      segment,
      mention.spans.filter(span => span.segmentId === segment.id),
    ),
  );
}

/** Returns, by segment id, one range for each task: from the first to the last word that states it. */
export function getTaskRangesBySegmentId(tasks) {
  const rangesBySegmentId = new Map();
  for (const {spans} of tasks.flatMap(task => task.mentions)) {
    for (const segmentId of new Set(spans.map(span => span.segmentId))) {
      rangesBySegmentId.set(segmentId, [
        ...(rangesBySegmentId.get(segmentId) ?? []),
        getEnclosingRange(spans.filter(span => span.segmentId === segmentId)),
      ]);
    }
  }
  return rangesBySegmentId;
}
