import {act, fireEvent, screen} from '@testing-library/react-native';
import {shouldFollowPlayback} from '../../src/screens/brief/transcript/playback_following';
import {palettes} from '../../src/theme';
import {AppError} from '../../src/utils/errors';
import {
  fillField,
  finishTransitions,
  pressControl,
} from '../../test/render_app';
import {renderSample} from '../../test/samples/render_sample';

const REQUEST = /can you send the report/;
const HIGHLIGHT = {backgroundColor: palettes.light.highlight};

const renderTranscript = state =>
  renderSample('/briefs/launch?tab=transcript', state);
const getActiveSegment = () => screen.getByRole('button', {selected: true});

async function playRequest() {
  const app = await renderTranscript();
  await pressControl(REQUEST);
  return app;
}

test('a line’s timestamp opens the transcript at its segment', async () => {
  await renderSample('/briefs/launch');

  await pressControl('Show source · 4:12', 'link');

  expect(getActiveSegment()).toHaveTextContent(/The pricing test needs/);
});

test('the words that state a task are highlighted', async () => {
  await renderTranscript();

  expect(
    screen.getByText('Ana, can you send the report to the board by Friday'),
  ).toHaveStyle(HIGHLIGHT);
});

test('a pressed segment plays from its start', async () => {
  const {services} = await playRequest();

  expect(services.player.startPlayback.mock.lastCall[0].positionMs).toBe(
    724000,
  );
});

test('the marked segment follows playback', async () => {
  const {services} = await playRequest();

  act(() => services.player.emitProgress({positionMs: 730000}));

  expect(getActiveSegment()).toHaveTextContent(
    'Sure, I just need the last chart.',
  );
});

test.each([
  ['reaches the last rows in view', 8, 9, true],
  ['is still well in view', 3, 4, false],
  ['is out of view', 20, 21, false],
])(
  'playback that %s, from %d to %d, scrolls: %s',
  (_, previousIndex, activeIndex, expected) => {
    expect(
      shouldFollowPlayback({
        previousIndex,
        activeIndex,
        startIndex: 2,
        endIndex: 10,
      }),
    ).toBe(expected);
  },
);

test('a screen reader moves the position by 15 seconds', async () => {
  const {services} = await playRequest();

  fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  await finishTransitions();

  expect(services.player.seekTo).toHaveBeenCalledWith(739000);
});

test('playback can be paused from another tab', async () => {
  const {services} = await playRequest();
  await pressControl('Brief', 'tab');

  await pressControl('Pause');

  expect(services.player.pausePlayback).toHaveBeenCalled();
});

test('leaving the brief stops playback', async () => {
  const {services} = await playRequest();

  await pressControl('Back');

  expect(services.player.stopPlayback).toHaveBeenCalled();
});

test('missing audio is explained', async () => {
  const {api} = await renderTranscript();
  api.downloadAudio.mockRejectedValue({status: 404});

  await pressControl(REQUEST);

  expect(
    screen.getByText(/audio of this meeting is not available/),
  ).toBeOnTheScreen();
});

test('Retry loads a transcript whose download failed', async () => {
  const {api} = await renderSample('/briefs/launch', {isOnline: false});
  api.getTranscript.mockRejectedValueOnce(new AppError('server_unreachable'));
  await pressControl('Transcript', 'tab');

  await pressControl('Retry');

  expect(screen.getByText(REQUEST)).toBeOnTheScreen();
});

test('a search counts and highlights its matches', async () => {
  await renderTranscript();
  await pressControl('Search transcript');

  await fillField('Search transcript', 'PRICING');

  expect(screen.getByText('3 results')).toBeOnTheScreen();
  expect(screen.getAllByText('pricing')[0]).toHaveStyle(HIGHLIGHT);
});

test('a search result opens the transcript at its segment', async () => {
  await renderTranscript();
  await pressControl('Search transcript');
  await fillField('Search transcript', 'nobody');

  await pressControl(/nobody outside/);

  expect(getActiveSegment()).toHaveTextContent(/The numbers are in/);
});

test('a document shows its text by page, without a player', async () => {
  await renderSample('/briefs/lease?tab=transcript');

  expect(screen.getByText('Page 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Play'})).toBeNull();
});
