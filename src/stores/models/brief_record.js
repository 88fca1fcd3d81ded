/** @typedef {import('../../api/schema').components['schemas']['Brief']} Brief */

export const SECTION_NAMES = [
  'summary',
  'decisions',
  'keyPoints',
  'followUps',
  'keyNumbers',
  'concerns',
];

export function getLatestSession(brief) {
  return brief.sessions[brief.sessions.length - 1];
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
