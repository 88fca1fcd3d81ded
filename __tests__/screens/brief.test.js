import {fireEvent, screen} from '@testing-library/react-native';
import {buildContent} from '../../test/records';
import {fillField, pressControl} from '../../test/render_app';
import {buildMeetingRun} from '../../test/samples';
import {buildCitedLine} from '../../test/samples/evidence';
import {buildMeeting, MEETING_SEGMENTS} from '../../test/samples/meeting';
import {
  listStartedJobs,
  renderSample,
  selectMenuItem,
} from '../../test/samples/render_sample';

const renderMeeting = state => renderSample('/briefs/launch', state);
const listHeadings = () =>
  screen.getAllByRole('heading').map(heading => heading.props.children);

test('a meeting shows its four sections and its tasks', async () => {
  await renderMeeting();

  expect(listHeadings()).toEqual([
    'Spring launch plan',
    'Summary',
    'Decisions',
    'Key points',
    'Follow-ups',
    'Tasks',
  ]);
});

test('a document shows its gist, key numbers and concerns', async () => {
  await renderSample('/briefs/lease');

  expect(listHeadings()).toEqual([
    'Office lease renewal',
    'Gist',
    'Key numbers',
    'Concerns',
    'Tasks',
  ]);
  expect(screen.getByLabelText('Monthly rent · $4,200')).toBeOnTheScreen();
});

test('Show all leads from the first tasks to the rest', async () => {
  await renderMeeting();
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);

  await pressControl(/Show all/, 'link');

  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('tabs whose labels do not fit stay reachable as icons', async () => {
  await renderMeeting();

  fireEvent(screen.getByText('Ask'), 'layout', {
    nativeEvent: {layout: {height: 88}},
  });

  expect(screen.queryByText('Ask')).toBeNull();
  expect(screen.getByRole('tab', {name: 'Ask'})).toBeOnTheScreen();
});

test('each empty section says that nothing was found', async () => {
  await renderMeeting({
    briefs: [buildMeeting({content: buildContent({decisions: []})})],
  });

  expect(screen.getAllByText('None found')).toHaveLength(4);
});

test('a link to a missing brief leads back to the list', async () => {
  await renderSample('/briefs/missing');

  await pressControl('Back to Briefs');

  expect(screen.getByLabelText('Search briefs')).toBeOnTheScreen();
});

test('Rename changes the title', async () => {
  await renderMeeting();

  await selectMenuItem('More actions', 'Rename');
  await fillField('Title', 'Launch review');
  await pressControl('Save');

  expect(
    screen.getByRole('heading', {name: 'Launch review'}),
  ).toBeOnTheScreen();
});

test('Delete returns to a list without the brief', async () => {
  await renderMeeting();

  await selectMenuItem('More actions', 'Delete');
  await pressControl('Delete');

  expect(screen.getByText('Office lease renewal')).toBeOnTheScreen();
  expect(screen.queryByText('Spring launch plan')).toBeNull();
});

test('Plain language starts one run and shows its progress', async () => {
  const {api} = await renderMeeting();

  await selectMenuItem('More actions', 'Plain language · 1 run');

  expect(listStartedJobs(api)).toEqual([
    {kind: 'regenerate', plainLanguage: true},
  ]);
  expect(screen.getByText('Rewriting in plain language')).toBeOnTheScreen();
});

test('the menu offers no run while one is active', async () => {
  await renderMeeting({
    runs: [buildMeetingRun('regenerate', {plainLanguage: true})],
  });

  await pressControl('More actions');

  expect(screen.queryByRole('menuitem', {name: /language/})).toBeNull();
});

test('Show original starts no run', async () => {
  const plainContent = buildContent({
    decisions: [buildCitedLine(MEETING_SEGMENTS.date, 'Launch later.')],
  });
  const {api} = await renderMeeting({
    briefs: [buildMeeting({plainLanguage: true, plainContent})],
  });

  await pressControl('Show original');

  expect(screen.getByText('Move the launch to 22 March.')).toBeOnTheScreen();
  expect(api.startJob).not.toHaveBeenCalled();
});

test('a brief with nothing to simplify says so and offers no retry', async () => {
  await renderMeeting({
    runs: [
      buildMeetingRun(
        'regenerate',
        {plainLanguage: true},
        {status: 'failed', errorCode: 'nothing_to_simplify'},
      ),
    ],
  });

  expect(
    screen.getByText(/already in plain language. This did not use a run/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

test('Change brief language starts a run with the picked language', async () => {
  const {api} = await renderMeeting();

  await selectMenuItem('More actions', 'Change brief language');
  await pressControl('Español', 'radio');

  expect(listStartedJobs(api)).toEqual([
    {kind: 'regenerate', outputLanguage: 'es'},
  ]);
});

test('a brief that could not be translated says so', async () => {
  await renderMeeting({briefs: [buildMeeting({unavailableLanguage: 'fr'})]});

  expect(
    screen.getByText(/Translation into Français is not available/),
  ).toBeOnTheScreen();
});

test('Change meeting date starts a run for the picked session', async () => {
  const {api} = await renderMeeting();
  const recordedAt = new Date(2027, 1, 22, 9, 30);

  await selectMenuItem('More actions', 'Change meeting date');
  await pressControl(/Session 1/, 'radio');
  fireEvent(screen.getByTestId('date-picker'), 'change', recordedAt);
  await pressControl('Save');

  expect(listStartedJobs(api)).toMatchObject([
    {
      kind: 'redate',
      sessionId: 'kickoff',
      recordedAt: recordedAt.toISOString(),
    },
  ]);
});
