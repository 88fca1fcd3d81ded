import {sortByKey} from '../../utils/sorting';

/** @typedef {import('../../api/schema').components['schemas']['Brief']} Brief */

export const SECTION_NAMES = [
  'summary',
  'decisions',
  'keyPoints',
  'followUps',
  'keyNumbers',
  'concerns',
];

const EXPECTED_SECTION_NAMES = {
  meeting: ['summary', 'decisions', 'keyPoints', 'followUps'],
  document: ['summary', 'keyNumbers', 'concerns'],
};

export function getLatestSession(brief) {
  return brief.sessions[brief.sessions.length - 1];
}

export function findSession(brief, sessionId) {
  return brief.sessions.find(({id}) => id === sessionId) ?? null;
}

/** Sessions are numbered from 1, in the order of `recordedAt`. */
export function getSessionNumber(brief, session) {
  return brief.sessions.indexOf(session) + 1;
}

/** Returns the session that joined the brief last, or null when there is nothing to split out. */
export function findLastMergedSession(brief) {
  const mergedSessions = brief.sessions.filter(session => session.mergedAt);
  const [session = null] = sortByKey(
    mergedSessions,
    ({mergedAt}) => -Date.parse(mergedAt),
  );
  return brief.sessions.length > 1 ? session : null;
}

/** Returns one speaker for each person in a session, since two labels can be given one name. */
export function listParticipants({speakers}) {
  return [
    ...new Map(
      speakers.map(speaker => [speaker.name ?? speaker.id, speaker]),
    ).values(),
  ];
}

/** The name of a session's recording or document in the app's private directory. */
export function getMediaFileName({id, fileType}) {
  return `${id}.${fileType}`;
}

function mergeByKey(key, earlierItems = [], laterItems = []) {
  return [
    ...new Map(
      [...earlierItems, ...laterItems].map(item => [item[key], item]),
    ).values(),
  ];
}

/** Combines two sets of changes, in the shape of `PUT /briefs/:id`, into one. */
export function mergeBriefChanges(earlier, later) {
  return {
    ...earlier,
    ...later,
    lineEdits: mergeByKey('lineId', earlier.lineEdits, later.lineEdits),
    speakers: mergeByKey('id', earlier.speakers, later.speakers),
  };
}

function applySpeakerChanges(session, speakerChanges) {
  const speakers = session.speakers.map(speaker => {
    const changes = speakerChanges.find(({id}) => id === speaker.id);
    return changes ? {...speaker, ...changes, isNameEdited: true} : speaker;
  });
  return {...session, speakers};
}

/** @returns {Brief} */
export function applyBriefChanges(brief, changes) {
  const {
    title,
    showsOriginal = brief.showsOriginal,
    lineEdits,
    speakers = [],
  } = changes;
  return {
    ...brief,
    ...(title !== undefined && {title, isTitleEdited: true}),
    showsOriginal,
    plainLanguage: Boolean(brief.plainContent) && !showsOriginal,
    lineEdits: mergeByKey('lineId', brief.lineEdits, lineEdits),
    sessions: brief.sessions.map(session =>
      applySpeakerChanges(session, speakers),
    ),
  };
}

/**
 * Returns the lines to show or share, by section name, with the user's edits applied. Without a
 * `sessionId` it is the whole brief: the latest session's summary, then every line that still
 * holds, latest session first.
 *
 * @param {Brief} brief
 */
export function getVisibleSections(brief, sessionId = null) {
  const content = brief.plainLanguage ? brief.plainContent : brief.content;
  const editedTexts = new Map(
    brief.lineEdits.map(edit => [edit.lineId, edit.text]),
  );
  const sessionIds = sessionId
    ? [sessionId]
    : brief.sessions.map(({id}) => id).reverse();

  function applyEdit(line) {
    const text = editedTexts.has(line.id)
      ? editedTexts.get(line.id)
      : line.text;
    return {
      ...line,
      text,
      generatedText: line.text,
      isEdited: text !== line.text,
    };
  }

  function selectLines(sectionName) {
    return (sectionName === 'summary' ? sessionIds.slice(0, 1) : sessionIds)
      .flatMap(id => content[sectionName].filter(line => line.sessionId === id))
      .filter(line => sessionId || !line.supersededBySessionId)
      .map(applyEdit)
      .filter(line => line.text !== null);
  }

  return Object.fromEntries(
    SECTION_NAMES.map(name => [name, selectLines(name)]),
  );
}

/** Returns the sections that this kind of brief has, and that hold no line in `sections`. */
export function listEmptySectionNames(brief, sections) {
  return EXPECTED_SECTION_NAMES[brief.kind].filter(
    name => sections[name].length === 0,
  );
}
