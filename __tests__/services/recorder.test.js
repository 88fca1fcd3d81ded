import {Platform} from 'react-native';
import notifee, {AndroidForegroundServiceType} from 'react-native-notify-kit';
import {createRecorder} from '../../src/services/recorder';
import {
  getLatestSound,
  OutputFormatAndroidType,
} from '../../test/native_mocks/nitro_sound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native_mocks/file_system'),
);
jest.mock('react-native-nitro-sound', () =>
  require('../../test/native_mocks/nitro_sound'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

function setUpRecorder(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const recorder = createRecorder();
  const onProgress = jest.fn();
  const startRecording = () =>
    recorder.startRecording({
      fileName: 'a.aac',
      notification: {title: 'Recording', body: 'Tap to open'},
      onProgress,
    });
  return {recorder, sound: getLatestSound(), onProgress, startRecording};
}

afterEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('on %s', platform => {
  test('records metered ADTS to the media directory', async () => {
    const {sound, startRecording} = setUpRecorder(platform);

    await startRecording();

    expect(sound.startRecorder).toHaveBeenCalledWith(
      '/documents/media/a.aac',
      expect.objectContaining({
        OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
      }),
      true,
    );
  });

  test.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (currentMetering, level) => {
    const {sound, onProgress, startRecording} = setUpRecorder(platform);
    await startRecording();

    sound.addRecordBackListener.mock.lastCall[0]({
      currentPosition: 1500.4,
      currentMetering,
    });

    expect(onProgress).toHaveBeenCalledWith({durationMs: 1500, level});
  });
});

test('recording on iOS shows no notification', async () => {
  await setUpRecorder('ios').startRecording();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

describe('on Android only', () => {
  test('starts a microphone foreground service', async () => {
    await setUpRecorder('android').startRecording();

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Recording',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ],
      },
    });
  });

  test('stops the service when the recorder fails to start', async () => {
    const {sound, startRecording} = setUpRecorder('android');
    sound.startRecorder.mockRejectedValue(new Error('start failed'));

    await expect(startRecording()).rejects.toThrow('start failed');
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('stops the service when the recorder fails to stop', async () => {
    const {recorder, sound} = setUpRecorder('android');
    sound.stopRecorder.mockRejectedValue(new Error('stop failed'));

    await expect(recorder.stopRecording()).rejects.toThrow('stop failed');
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('passes on neither a repeated pause nor a repeated resume', async () => {
    const {recorder, sound} = setUpRecorder('android');

    await recorder.pauseRecording();
    await recorder.pauseRecording();
    await recorder.resumeRecording();
    await recorder.resumeRecording();

    expect(sound.pauseRecorder).toHaveBeenCalledTimes(1);
    expect(sound.resumeRecorder).toHaveBeenCalledTimes(1);
  });
});
