import {prepareFilePath} from '../files';
import {startMicrophoneService, stopMicrophoneService} from '../notifications';
import {startCapture, stopCapture} from './capture';

/** A call does not pause the recorder: it gets silence until the call ends. */
export function createAndroidRecorder(sound) {
  let isPaused = false;
  return {
    async startRecording({fileName, notification, onProgress}) {
      isPaused = false;
      // Without the service, Android silences the microphone in the background.
      await startMicrophoneService(notification);
      try {
        await startCapture(sound, await prepareFilePath(fileName), onProgress);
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
