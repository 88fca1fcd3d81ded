import {
  buildAccount,
  buildBrief,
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
const STAND_UPS = Array.from({length: 2000}, (_, index) =>
  buildListedBrief(`stand-up-${index}`, `Stand-up ${2000 - index}`, 'meeting', {
    recordedAt: new Date(Date.now() - index * 8 * HOUR_MS).toISOString(),
    durationSec: 900,
  }),
);

/** 2,000 briefs and 10,000 tasks. */
export const LARGE_LIST = {
  briefs: STAND_UPS,
  tasks: STAND_UPS.flatMap(({id}) =>
    buildListedTasks(id, [true, true, true, false, false]),
  ),
};
