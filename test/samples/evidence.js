import {buildLine, buildTask} from '../records';

/** A line that cites `segment`. */
export function buildCitedLine(segment, text, fields) {
  const {id, sessionId, startMs, page} = segment;
  return buildLine({
    id: text,
    sessionId,
    text,
    sourceText: text,
    segmentIds: [id],
    startMs,
    page,
    ...fields,
  });
}

function buildSpan(segment, [kind, phrase]) {
  const start = [...segment.text.slice(0, segment.text.indexOf(phrase))].length;
  return {kind, segmentId: segment.id, start, end: start + [...phrase].length};
}

/** `phrases` maps each kind of span (task, owner, deadline) to its words in `segment`. */
export function buildMention(segment, phrases, fields) {
  return {
    id: `mention-${segment.id}`,
    sessionId: segment.sessionId,
    deadlineExpression: phrases.deadline ?? null,
    segmentIds: [segment.id],
    startMs: segment.startMs,
    page: segment.page,
    spans: Object.entries(phrases).map(entry => buildSpan(segment, entry)),
    ...fields,
  };
}

/** A task with one mention, in `segment`. */
export function buildMentionedTask(segment, phrases, fields) {
  const {text, dueDate} = fields;
  const mention = buildMention(segment, phrases, {text, dueDate});
  return buildTask({
    deadlineExpression: mention.deadlineExpression,
    mentions: [mention],
    ...fields,
  });
}
