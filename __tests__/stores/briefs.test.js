import {getVisibleSections} from '../../src/stores/models/brief_record';
import {
  buildBrief,
  buildContent,
  buildLine,
  buildSession,
} from '../../test/records';
import {startStoreWithBrief} from '../../test/store_setup';

const TWO_SESSION_BRIEF = buildBrief({
  sessions: [
    buildSession(),
    buildSession({id: 'session-2', recordedAt: '2027-03-10T09:00:00Z'}),
  ],
  content: buildContent({
    decisions: [
      buildLine({id: 'reversed', supersededBySessionId: 'session-2'}),
      buildLine({id: 'earlier'}),
      buildLine({id: 'later', sessionId: 'session-2'}),
    ],
  }),
});

const listIds = records => records.map(({id}) => id);
const getDecisions = store =>
  getVisibleSections(store.briefs.getBrief('brief-1')).decisions;

test('a whole brief leads with the latest session and hides reversed decisions', () => {
  expect(listIds(getVisibleSections(TWO_SESSION_BRIEF).decisions)).toEqual([
    'later',
    'earlier',
  ]);
});

test('one session shows everything that it decided', () => {
  expect(
    listIds(getVisibleSections(TWO_SESSION_BRIEF, 'session-1').decisions),
  ).toEqual(['reversed', 'earlier']);
});

test('a brief sorts by its latest session', async () => {
  const store = await startStoreWithBrief({brief: TWO_SESSION_BRIEF});

  store.briefs.receiveBriefs([
    buildBrief({
      id: 'brief-2',
      sessions: [buildSession({recordedAt: '2027-03-05T09:00:00Z'})],
    }),
  ]);

  expect(listIds(store.briefs.sortedBriefs)).toEqual(['brief-1', 'brief-2']);
});

test('search ignores case, accents and word order', async () => {
  const store = await startStoreWithBrief({
    brief: buildBrief({title: 'Café lease'}),
  });

  expect(store.briefs.searchBriefs('LEASE cafe')).toHaveLength(1);
});

test('a corrected line shows the correction', async () => {
  const store = await startStoreWithBrief();

  store.briefs.editLine('brief-1', 'line-1', 'Move the launch to April.');

  expect(getDecisions(store)).toMatchObject([
    {text: 'Move the launch to April.', isEdited: true},
  ]);
});

test('a removed line is hidden', async () => {
  const store = await startStoreWithBrief();

  store.briefs.editLine('brief-1', 'line-1', null);

  expect(getDecisions(store)).toEqual([]);
});

test('a brief deleted offline is not restored by a later copy from the server', async () => {
  const store = await startStoreWithBrief();
  store.services.network.setOnline(false);
  await store.briefs.deleteBrief('brief-1');

  store.briefs.receiveBriefs([buildBrief()]);

  expect(store.briefs.sortedBriefs).toEqual([]);
});
