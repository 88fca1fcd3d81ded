import {act, fireEvent, screen} from '@testing-library/react-native';
import {neverResolve} from '../../test/fake_environment';
import {
  buildAccount,
  buildBrief,
  buildSession,
  buildTask,
} from '../../test/records';
import {
  fillField,
  finishTransitions,
  pressControl,
  renderApp,
} from '../../test/render_app';
import {buildDraft, buildRun} from '../../test/run_records';

function buildDatedBrief(title, date) {
  return buildBrief({
    id: title,
    title,
    sessions: [buildSession({id: title, recordedAt: date.toISOString()})],
  });
}

const BRIEFS = [
  buildDatedBrief('Café opening', new Date(2027, 2, 3, 0, 0)),
  buildDatedBrief('Hiring', new Date(2027, 2, 2, 23, 59)),
  buildDatedBrief('Budget', new Date(2027, 2, 1, 9)),
  buildDatedBrief('Kickoff', new Date(2026, 11, 14, 9)),
];

const queryRow = name => screen.queryByRole('button', {name});

async function runRowAction(name, actionName) {
  fireEvent(queryRow(name), 'accessibilityAction', {nativeEvent: {actionName}});
  await finishTransitions();
}

test('an empty list offers the three ways to add a brief', async () => {
  await renderApp();

  expect(screen.getByText('No briefs yet')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', {name: /Record|Upload audio|Add document/}),
  ).toHaveLength(3);
});

test('briefs are grouped by local day, then by month', async () => {
  await renderApp({briefs: BRIEFS});

  const headings = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);
  expect(headings).toEqual([
    'Briefs',
    'Today',
    'Yesterday',
    'March',
    'December 2026',
  ]);
});

test('a row counts the done tasks of its brief', async () => {
  await renderApp({
    briefs: [buildBrief()],
    tasks: [buildTask(), buildTask({id: 'task-2', done: true})],
  });

  expect(queryRow(/Spring launch plan.*Tasks done: 1 of 2/)).toBeOnTheScreen();
});

test('search matches titles without regard to case or accents', async () => {
  await renderApp({briefs: BRIEFS});

  await fillField('Search briefs', 'CAFE');

  expect(queryRow(/Café opening/)).toBeOnTheScreen();
  expect(queryRow(/Hiring/)).toBeNull();
});

test('a search with no result can be cleared', async () => {
  await renderApp({briefs: BRIEFS});
  await fillField('Search briefs', 'lease');
  expect(
    screen.getByText('No brief has “lease” in its title.'),
  ).toBeOnTheScreen();

  await pressControl('Clear search');

  expect(queryRow(/Hiring/)).toBeOnTheScreen();
});

test.each([
  ['Delete', 3],
  ['Cancel', 4],
])(
  'answering %s to the delete confirmation leaves %i briefs',
  async (answer, expectedCount) => {
    const {store} = await renderApp({briefs: BRIEFS});
    await runRowAction(/Hiring/, 'delete');

    await pressControl(answer);

    expect(store.briefs.sortedBriefs).toHaveLength(expectedCount);
  },
);

test('a renamed brief shows its new title', async () => {
  await renderApp({briefs: BRIEFS});
  await runRowAction(/Hiring/, 'rename');

  await fillField('Title', ' Interviews ');
  await pressControl('Save');

  expect(queryRow(/^Interviews/)).toBeOnTheScreen();
});

test('dismissing a prompt with typed text asks first', async () => {
  await renderApp({briefs: BRIEFS});
  await runRowAction(/Hiring/, 'rename');
  await fillField('Title', 'Interviews');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Interviews');
});

test('an upload shows as queued while offline', async () => {
  await renderApp({runs: [buildRun()], isOnline: false});

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(queryRow(/Supplier call.*Queued/)).toBeOnTheScreen();
});

test('a recovered recording can be turned into a brief', async () => {
  await renderApp({
    drafts: [buildDraft()],
    prepare: ({services}) =>
      services.files.contents.set('draft-1.aac', Buffer.from('audio')),
  });

  await pressControl('Create brief');

  expect(screen.getByText('12 min recording')).toBeOnTheScreen();
});

test('an account is not called empty before its first sync', async () => {
  const {store} = await renderApp({
    account: buildAccount(),
    prepare: ({api}) => api.getChanges.mockImplementation(neverResolve),
  });

  act(() => store.sync.resetSync());

  expect(screen.getByText('Getting your briefs')).toBeOnTheScreen();
});
