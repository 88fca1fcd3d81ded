import {files} from '../../src/services/files';
import {createRecorder} from '../../src/services/recorder';
import {simulateAvAudioRecorder} from '../../test/native_mocks/av_audio_recorder';
import * as fs from '../../test/native_mocks/file_system';
import {getLatestSound} from '../../test/native_mocks/nitro_sound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native_mocks/file_system'),
);
jest.mock('react-native-nitro-sound', () =>
  require('../../test/native_mocks/nitro_sound'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const MEDIA_PATH = '/documents/media/a.aac';
const onProgress = jest.fn();

let recorder;
let phone;

async function recordAfterCall(audio) {
  phone.startCall();
  phone.endCall();
  await recorder.resumeRecording();
  phone.captureAudio(audio);
}

async function finishRecording() {
  await recorder.stopRecording();
  await recorder.finalizeFile('a.aac');
  return Object.fromEntries(fs.contents);
}

beforeEach(async () => {
  fs.resetFileSystem();
  recorder = createRecorder();
  phone = simulateAvAudioRecorder(getLatestSound());
  await recorder.startRecording({fileName: 'a.aac', onProgress});
  phone.captureAudio('first ');
  onProgress.mockClear();
});

test('the audio around several calls ends up in one file, in order', async () => {
  await recordAfterCall('second ');
  await recordAfterCall('third');

  expect(await finishRecording()).toEqual({[MEDIA_PATH]: 'first second third'});
});

test('a call during a pause loses no audio', async () => {
  await recorder.pauseRecording();

  await recordAfterCall('second');

  expect(await finishRecording()).toEqual({[MEDIA_PATH]: 'first second'});
});

test('resuming during a call rejects and loses no audio', async () => {
  phone.startCall();

  await expect(recorder.resumeRecording()).rejects.toThrow('session');

  expect(await finishRecording()).toEqual({[MEDIA_PATH]: 'first '});
});

test('the duration continues across parts', async () => {
  await recordAfterCall('next');

  expect(onProgress).toHaveBeenLastCalledWith({durationMs: 10000, level: 1});
});

test('resuming a recorder that is capturing reports progress', async () => {
  await recorder.resumeRecording();

  expect(onProgress).toHaveBeenCalledWith({durationMs: 6000, level: 1});
  expect(phone.getState()).toBe('recording');
});

test('stopping during an attempt to resume closes the microphone', async () => {
  await recorder.pauseRecording();

  await Promise.all([recorder.resumeRecording(), recorder.stopRecording()]);

  expect(phone.getState()).toBe('stopped');
});

test('the parts left by a kill are joined after the next launch', async () => {
  await recordAfterCall('second');

  await createRecorder().finalizeFile('a.aac');

  expect(fs.contents.get(MEDIA_PATH)).toBe('first second');
});

test('a join that failed halfway can be repeated', async () => {
  const longAudio = 'abcdefg'.repeat(200000);
  await recordAfterCall(longAudio);
  fs.write
    .mockImplementationOnce(fs.write.getMockImplementation())
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(finishRecording()).rejects.toThrow('ENOSPC');

  expect(await finishRecording()).toEqual({[MEDIA_PATH]: `first ${longAudio}`});
});

test('deleting a recording deletes its parts', async () => {
  await recordAfterCall('second');

  await files.deleteFile('a.aac');

  expect(fs.contents.size).toBe(0);
});
