import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {
  buildAccount,
  buildBrief,
  buildSegment,
  buildSession,
  buildTask,
} from '../../test/records';

function buildListedBrief(id, title, kind, ...sessions) {
  return buildBrief({
    id,
    title,
    kind,
    sessions: sessions.map((fields, index) =>
      buildSession({id: `${id}-${index}`, ...fields}),
    ),
  });
}

function buildListedTasks(briefId, doneStates) {
  return doneStates.map((done, index) =>
    buildTask({id: `${briefId}-${index}`, briefId, done}),
  );
}

export function buildFreeAccount(runsUsed = 3) {
  const {quota, settings} = buildAccount();
  return buildAccount({
    quota: {...quota, runsUsed},
    settings: {...settings, displayName: 'Priya'},
  });
}

/** A free account with enough briefs to fill the list. */
export const SAMPLE_LIST = {
  account: buildFreeAccount(),
  briefs: [
    buildListedBrief(
      'listed-launch',
      'Spring launch plan',
      'meeting',
      {recordedAt: '2027-02-24T09:30:00Z'},
      {recordedAt: '2027-03-03T09:30:00Z'},
    ),
    buildListedBrief('listed-lease', 'Office lease renewal', 'document', {
      recordedAt: '2027-03-02T16:45:00Z',
      sourceType: 'pdf',
      pageCount: 12,
    }),
    buildListedBrief('listed-hiring', 'Hiring check-in', 'meeting', {
      recordedAt: '2027-03-02T11:00:00Z',
      durationSec: 1560,
    }),
    buildListedBrief('listed-catering', 'Catering quote', 'document', {
      recordedAt: '2027-02-24T13:00:00Z',
      sourceType: 'photo',
      pageCount: 1,
    }),
    buildListedBrief(
      'listed-review',
      'Quarterly review of customer onboarding and support costs',
      'meeting',
      {recordedAt: '2027-02-17T10:00:00Z', durationSec: 4500},
    ),
  ],
  tasks: [
    ...buildListedTasks('listed-launch', [true, false, false, false]),
    ...buildListedTasks('listed-hiring', [false, false]),
    ...buildListedTasks('listed-review', [true, true, true]),
  ],
};

const HOUR_MS = 3600000;
const TASKS_PER_STAND_UP = 5;
const OWNER_NAMES = ['Ana', 'Marcus', 'Priya', 'Tom'];
const STAND_UPS = Array.from({length: 2000}, (_, index) =>
  buildListedBrief(`stand-up-${index}`, `Stand-up ${2000 - index}`, 'meeting', {
    recordedAt: new Date(Date.now() - index * 8 * HOUR_MS).toISOString(),
    durationSec: index === 0 ? 10800 : 900,
  }),
);

function buildStandUpTask(briefId, index) {
  return buildTask({
    id: `task-${index}`,
    briefId,
    text: `Close ticket ${index + 1}`,
    owner: OWNER_NAMES[index % OWNER_NAMES.length],
    dueDate: lightFormat(addDays(Date.now(), (index * 7) % 90), 'yyyy-MM-dd'),
    done: index % TASKS_PER_STAND_UP < 3,
  });
}

function buildStandUpSegment(index) {
  return buildSegment({
    id: `segment-${index}`,
    speakerId: `speaker-${(index % 2) + 1}`,
    startMs: index * 3600,
    endMs: (index + 1) * 3600,
    text: `Ticket ${index + 1} is in review, and the fix should go out with the next release.`,
  });
}

/** 2,000 briefs and 10,000 tasks. The latest brief has 3,000 segments. */
export const LARGE_LIST = {
  briefs: STAND_UPS,
  tasks: Array.from(
    {length: STAND_UPS.length * TASKS_PER_STAND_UP},
    (_, index) =>
      buildStandUpTask(
        STAND_UPS[Math.floor(index / TASKS_PER_STAND_UP)].id,
        index,
      ),
  ),
  segmentsBySessionId: {
    [STAND_UPS[0].sessions[0].id]: Array.from({length: 3000}, (_, index) =>
      buildStandUpSegment(index),
    ),
  },
};
