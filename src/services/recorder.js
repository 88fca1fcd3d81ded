import {Platform} from 'react-native';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import {convertDecibelsToLevel} from '../utils/audio_level';
import {prepareFilePath} from './files';
import {startMicrophoneService, stopMicrophoneService} from './notifications';

const PROGRESS_INTERVAL_SECONDS = 0.1;

// ADTS has no index to finish, so the file is readable after a kill.
// iOS selects that container from the file extension.
const FILE_EXTENSION = 'aac';
const AUDIO_SETTINGS = {
  // Mono at 22.05 kHz, on both platforms.
  AudioQuality: 'low',
  AudioEncodingBitRate: 48000,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

async function startCapture(sound, {fileName, onProgress}) {
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addRecordBackListener(({currentPosition, currentMetering}) =>
    onProgress({
      durationMs: Math.round(currentPosition),
      level: convertDecibelsToLevel(currentMetering),
    }),
  );
  const isMeteringEnabled = true;
  await sound.startRecorder(
    await prepareFilePath(fileName),
    AUDIO_SETTINGS,
    isMeteringEnabled,
  );
}

async function stopCapture(sound) {
  sound.removeRecordBackListener();
  await sound.stopRecorder();
}

/** A call pauses the recorder, and ends its progress events until `resumeRecorder`. */
function createIosRecorder(sound) {
  // It rejects only when the recorder is already paused, as it is during a call.
  const pauseRecording = () => sound.pauseRecorder().catch(() => {});
  return {
    startRecording: options => startCapture(sound, options),
    pauseRecording,
    async resumeRecording() {
      // If iOS resumed by itself, `resumeRecorder` alone would reject.
      await pauseRecording();
      await sound.resumeRecorder();
    },
    stopRecording: () => stopCapture(sound),
  };
}

/** A call does not pause the recorder: it gets silence until the call ends. */
function createAndroidRecorder(sound) {
  let isPaused = false;
  return {
    async startRecording({notification, ...options}) {
      isPaused = false;
      // Without the service, Android silences the microphone in the background.
      await startMicrophoneService(notification);
      try {
        await startCapture(sound, options);
      } catch (error) {
        await stopMicrophoneService();
        throw error;
      }
    },
    // A repeated pause or resume would shift the duration that the library reports.
    async pauseRecording() {
      if (!isPaused) {
        isPaused = true;
        await sound.pauseRecorder();
      }
    },
    async resumeRecording() {
      if (isPaused) {
        isPaused = false;
        await sound.resumeRecorder();
      }
    },
    stopRecording: () => stopCapture(sound).finally(stopMicrophoneService),
  };
}

export function createRecorder() {
  const createPlatformRecorder =
    Platform.OS === 'ios' ? createIosRecorder : createAndroidRecorder;
  return {
    fileExtension: FILE_EXTENSION,
    ...createPlatformRecorder(createSound()),
  };
}
