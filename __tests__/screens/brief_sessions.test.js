import {screen} from '@testing-library/react-native';
import {pressControl} from '../../test/render_app';
import {
  listStartedJobs,
  renderSample,
  selectMenuItem,
} from '../../test/samples/render_sample';

async function showFirstSession() {
  const app = await renderSample('/briefs/launch');
  await pressControl(/2 sessions/);
  await pressControl(/Session 1/, 'radio');
  return app;
}

test('a merged brief leads with the summary of its latest session', async () => {
  await renderSample('/briefs/launch');

  expect(screen.getByText(/^The launch moves to 22 March/)).toBeOnTheScreen();
  expect(screen.queryByText(/The team agreed/)).toBeNull();
});

test('the merge banner names the session and the day', async () => {
  await renderSample('/briefs/launch');

  expect(screen.getByText('Added session 2 on Mar 3')).toBeOnTheScreen();
});

test('one session is read without the lines of the others', async () => {
  await showFirstSession();

  expect(
    screen.getByText('Launch to existing customers first.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Keep the budget at $18,000.')).toBeNull();
});

test('Show all returns to every session', async () => {
  await showFirstSession();

  await pressControl('Show all');

  expect(screen.getByText('Keep the budget at $18,000.')).toBeOnTheScreen();
});

test('the transcript is that of the chosen session', async () => {
  await showFirstSession();

  await pressControl('Transcript', 'tab');

  expect(
    screen.getByText('We will launch to existing customers first.'),
  ).toBeOnTheScreen();
});

test('one session is shared without the lines and tasks of the others', async () => {
  const {services} = await showFirstSession();

  await selectMenuItem('Share', 'Copy');

  const [text] = services.sharing.copyText.mock.lastCall;
  expect(text).toContain('Launch to existing customers first.');
  expect(text).not.toMatch(/budget|venue/);
});

test('Split out starts a run for the merged session after a confirmation', async () => {
  const {api} = await renderSample('/briefs/launch');

  await pressControl('Split out');
  expect(api.startJob).not.toHaveBeenCalled();
  await pressControl('Split out');

  expect(listStartedJobs(api)).toMatchObject([
    {kind: 'split', sessionId: 'review'},
  ]);
});

test('Record follow-up records for this brief', async () => {
  const {store} = await renderSample('/briefs/launch');

  await selectMenuItem('More actions', 'Record follow-up');

  expect(store.recorder.activeDraft.followUpBriefId).toBe('launch');
});
