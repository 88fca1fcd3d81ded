export function buildSpeaker(fields) {
  return {
    id: 'speaker-1',
    number: 1,
    name: null,
    isNameEdited: false,
    isCurrentUser: false,
    ...fields,
  };
}

export function buildSession(fields) {
  return {
    id: 'session-1',
    title: 'Spring launch plan',
    sourceTitle: 'Spring launch plan',
    sourceType: 'recording',
    recordedAt: '2027-03-03T09:30:00Z',
    timeZone: 'UTC',
    durationSec: 60,
    pageCount: null,
    language: 'en',
    fileType: 'aac',
    mediaKey: null,
    mergedAt: null,
    speakers: [buildSpeaker(), buildSpeaker({id: 'speaker-2', number: 2})],
    ...fields,
  };
}

export function buildSegment(fields) {
  return {
    id: 'segment-1',
    speakerId: 'speaker-1',
    startMs: 0,
    endMs: 3000,
    page: null,
    isHeading: false,
    text: 'Ana to send the report by Friday.',
    englishText: null,
    ...fields,
  };
}

export function buildLine(fields) {
  return {
    id: 'line-1',
    sessionId: 'session-1',
    text: 'Move the launch to March.',
    label: null,
    sourceText: 'Move the launch to March.',
    sourceLabel: null,
    segmentIds: ['segment-1'],
    startMs: 0,
    page: null,
    supersededBySessionId: null,
    ...fields,
  };
}

export function buildContent(fields) {
  return {
    version: 1,
    language: 'en',
    isPlainLanguage: false,
    sourceVersion: null,
    summary: [],
    keyPoints: [],
    decisions: [buildLine()],
    followUps: [],
    keyNumbers: [],
    concerns: [],
    ...fields,
  };
}

const RECORD_HISTORY = {
  createdAt: '2027-03-03T09:31:00Z',
  updatedAt: '2027-03-03T09:31:00Z',
  revision: 1,
};

export function buildBrief(fields) {
  return {
    id: 'brief-1',
    kind: 'meeting',
    title: 'Spring launch plan',
    isTitleEdited: false,
    topicKey: 'launch',
    sourceLanguage: 'en',
    outputLanguage: 'en',
    unavailableLanguage: null,
    plainLanguage: false,
    showsOriginal: false,
    sessions: [buildSession()],
    content: buildContent(),
    plainContent: null,
    lineEdits: [],
    answers: [],
    ...RECORD_HISTORY,
    ...fields,
  };
}

export function buildTask(fields) {
  return {
    id: 'task-1',
    briefId: 'brief-1',
    source: 'extracted',
    text: 'Send the report',
    owner: 'Ana',
    ownerSpeakerId: null,
    dueDate: '2027-03-05',
    deadlineExpression: 'by Friday',
    editedFields: [],
    done: false,
    doneAt: null,
    reminderTime: null,
    plan: null,
    mentions: [],
    deleted: false,
    ...RECORD_HISTORY,
    ...fields,
  };
}

export function buildAccount(fields) {
  return {
    id: 'user-1',
    email: 'priya@example.com',
    plan: 'free',
    proExpiresAt: null,
    quota: {runsUsed: 0, limit: 10, resetsOn: '2027-04-01'},
    settings: {
      uiLanguage: null,
      briefLanguage: null,
      displayName: null,
      reminderTime: null,
    },
    ...fields,
  };
}

export function buildGuestAccount(runsUsed = 0) {
  return buildAccount({
    id: 'guest-1',
    email: null,
    plan: 'guest',
    quota: {runsUsed, limit: 3, resetsOn: null},
  });
}

export function buildSyncPage(fields) {
  return {
    briefs: [],
    deletedBriefIds: [],
    tasks: [],
    account: buildAccount(),
    since: '1',
    hasMore: false,
    serverTime: new Date().toISOString(),
    ...fields,
  };
}

/** A reply of `GET /jobs/:id`. */
export function buildJobResult(jobFields, fields) {
  return {
    job: {
      status: 'queued',
      progress: 0,
      errorCode: null,
      targetBriefId: null,
      durationSec: null,
      ...jobFields,
    },
    briefs: [],
    tasks: [],
    account: buildGuestAccount(),
    ...fields,
  };
}
