import {screen} from '@testing-library/react-native';
import {palettes} from '../../src/theme';
import {fillField, pressControl} from '../../test/render_app';
import {MEETING_TASKS} from '../../test/samples/meeting';
import {listStartedJobs, renderSample} from '../../test/samples/render_sample';

async function openTask(name = /^Send the report/, state = {}) {
  const app = await renderSample('/tasks', state);
  await pressControl(name);
  return app;
}

async function setReminder() {
  await pressControl(/Reminder/);
  await pressControl('Save');
}

test('the quote highlights the deadline', async () => {
  await openTask();

  expect(screen.getByText('by Friday')).toHaveStyle({
    backgroundColor: palettes.light.highlight,
  });
});

test.each([
  [/^Send the report/, 'Said on Wed, Mar 3, so “by Friday” is Mar 5.'],

  [/^Update the pricing/, /“as soon as possible” gives no exact day/],
])('the date of the task %s is explained', async (name, expected) => {
  await openTask(name);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a date that is given with its year is not explained', async () => {
  await openTask(/^Pay the security/);

  expect(screen.getByText('by 31 March 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/^Added on/)).toBeNull();
});

test('the moment of the quote is played', async () => {
  const {services} = await openTask();

  await pressControl('Play from 12:04');

  expect(services.player.startPlayback.mock.lastCall[0].positionMs).toBe(
    724000,
  );
});

test('closing the sheet stops its clip', async () => {
  const {services} = await openTask();
  await pressControl('Play from 12:04');

  await pressControl('Close');

  expect(services.player.stopPlayback).toHaveBeenCalled();
});

test('the link opens the transcript at the quote', async () => {
  await openTask();

  await pressControl('Spring launch plan', 'link');

  expect(screen.getByRole('button', {selected: true})).toHaveTextContent(
    /can you send the report/,
  );
});

test('the text is edited', async () => {
  const {store} = await openTask();

  await pressControl('Send the report to the board');
  await fillField('Task', 'Send the slides');
  await pressControl('Save');

  expect(store.tasks.getTask('report').text).toBe('Send the slides');
});

test.each([
  ['Marcus', 'Marcus'],
  ['Me', 'Priya'],
  ['Remove owner', null],
])('the owner choice %s sets the owner %s', async (choice, expected) => {
  const {store} = await openTask();

  await pressControl(/Owner/);
  await pressControl(choice);

  expect(store.tasks.getTask('report')).toMatchObject({
    owner: expected,
    ownerSpeakerId: null,
  });
});

test.each([
  ['Tomorrow', '2027-03-04'],
  ['Remove date', null],
])('the date choice %s sets the due date %s', async (choice, expected) => {
  const {store} = await openTask();

  await pressControl(/^Due/);
  await pressControl(choice);

  expect(store.tasks.getTask('report').dueDate).toBe(expected);
});

test('a reminder is scheduled on the due date', async () => {
  const {services} = await openTask();

  await setReminder();

  expect([...services.notifications.scheduled.values()]).toMatchObject([
    {timestamp: new Date(2027, 2, 5, 9).getTime()},
  ]);
});

test('a reminder without the notification permission offers the settings', async () => {
  const {services} = await openTask();
  services.permissions.statuses.notifications = 'denied';

  await setReminder();

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  expect(services.notifications.scheduled.size).toBe(0);
});

test('Help me plan starts one run and shows its progress', async () => {
  const {api} = await openTask();

  await pressControl('Help me plan · 1 run');

  expect(listStartedJobs(api)).toMatchObject([
    {kind: 'plan', taskId: 'report'},
  ]);
  expect(screen.getByText('Drafting your plan')).toBeOnTheScreen();
});

test('a plan is shown as numbered steps', async () => {
  const plan = ['Get the chart.', 'Write the draft.', 'Send it.'];

  await openTask(/^Send the report/, {tasks: [{...MEETING_TASKS[0], plan}]});

  expect(screen.getAllByRole('listitem')[1]).toHaveTextContent(
    '2Write the draft.',
  );
});

test('Delete task closes the sheet and offers Undo', async () => {
  await openTask();

  await pressControl('Delete task');

  expect(screen.queryByText('Send the report to the board')).toBeNull();
  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});
