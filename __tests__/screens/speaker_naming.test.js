import {screen} from '@testing-library/react-native';
import {fillField, pressControl} from '../../test/render_app';
import {buildMeeting} from '../../test/samples/meeting';
import {renderSample} from '../../test/samples/render_sample';

const renderUnnamedSpeaker = (tab, state) =>
  renderSample(`/briefs/launch?tab=${tab}`, {
    briefs: [buildMeeting({}, {name: null})],
    ...state,
  });

test('the brief asks about an unnamed speaker who owns tasks', async () => {
  await renderUnnamedSpeaker('brief');

  expect(screen.getByText('Speaker 3 has 2 tasks')).toBeOnTheScreen();
});

test('the brief does not ask about an unnamed speaker without tasks', async () => {
  await renderUnnamedSpeaker('brief', {tasks: []});

  expect(screen.queryByText('Who is this?')).toBeNull();
});

test('the sheet plays a clip of the speaker', async () => {
  const {services} = await renderUnnamedSpeaker('brief');
  await pressControl(/Who is this/);

  await pressControl('Play from 11:42');

  expect(services.player.startPlayback.mock.lastCall[0].positionMs).toBe(
    702000,
  );
});

test('a typed name becomes the owner of the speaker’s tasks', async () => {
  await renderUnnamedSpeaker('tasks');
  await pressControl(/Who is this/);

  await fillField('Name', 'Tom');
  await pressControl('Save');

  expect(
    screen.getByLabelText('Send Ana the last chart, Tom, Today'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Who is this?')).toBeNull();
});

test('This is me puts the speaker’s tasks under Mine', async () => {
  const {store} = await renderUnnamedSpeaker('tasks');
  await pressControl(/Who is this/);

  await pressControl('This is me');

  expect(store.tasks.filterTasks('mine').map(({id}) => id)).toEqual([
    'chart',
    'venue',
    'page',
  ]);
});

test('a known name relabels every turn of the speaker', async () => {
  await renderUnnamedSpeaker('transcript');
  await pressControl(/Speaker 3/);

  await pressControl(/^Ana$/);

  expect(screen.queryByText('Speaker 3')).toBeNull();
});
