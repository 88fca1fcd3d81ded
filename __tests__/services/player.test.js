import {createPlayer} from '../../src/services/player';
import {getLatestSound} from '../../test/native_mocks/nitro_sound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native_mocks/file_system'),
);
jest.mock('react-native-nitro-sound', () =>
  require('../../test/native_mocks/nitro_sound'),
);

const PLAYBACK = {fileName: 'a.m4a', positionMs: 9000, rate: 1.5};

let player;
let sound;

function emitPosition(currentPosition) {
  sound.addPlayBackListener.mock.lastCall[0]({
    currentPosition,
    duration: 60000,
  });
}

beforeEach(() => {
  player = createPlayer();
  sound = getLatestSound();
});

test('plays the local file from the position at the rate', async () => {
  await player.startPlayback(PLAYBACK);

  expect(sound.startPlayer).toHaveBeenCalledWith('/documents/media/a.m4a');
  expect(sound.seekToPlayer).toHaveBeenCalledWith(9000);
  expect(sound.setPlaybackSpeed).toHaveBeenCalledWith(1.5);
});

test('reports only the positions after the first seek', async () => {
  const onProgress = jest.fn();
  sound.startPlayer.mockImplementation(async () => emitPosition(0));

  await player.startPlayback({...PLAYBACK, onProgress});
  emitPosition(9200);

  expect(onProgress.mock.calls).toEqual([
    [{positionMs: 9200, durationMs: 60000}],
  ]);
});

test('reports the end of the file', async () => {
  const onEnd = jest.fn();
  await player.startPlayback({...PLAYBACK, onEnd});

  sound.addPlaybackEndListener.mock.lastCall[0]({duration: 60000});

  expect(onEnd).toHaveBeenCalledWith();
});

test('a rate set while paused applies only on resume', async () => {
  await player.startPlayback(PLAYBACK);
  await player.pausePlayback();

  await player.setRate(2);
  expect(sound.setPlaybackSpeed).not.toHaveBeenCalledWith(2);

  await player.resumePlayback();
  expect(sound.setPlaybackSpeed).toHaveBeenLastCalledWith(2);
});
