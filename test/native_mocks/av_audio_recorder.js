import {contents} from './file_system';

/** Makes a nitro-sound mock record as it does on iOS, and returns the events that a test can cause. */
export function simulateAvAudioRecorder(sound) {
  let path;
  let state = 'stopped';
  let isCallActive = false;

  function openFile() {
    contents.set(path, '');
    state = 'recording';
  }

  sound.startRecorder.mockImplementation(async newPath => {
    if (isCallActive) {
      throw new Error('Audio session setup failed');
    }
    path = newPath;
    openFile();
  });
  sound.pauseRecorder.mockImplementation(async () => {
    if (state !== 'recording') {
      throw new Error('Recorder is not recording');
    }
    state = 'paused';
  });
  sound.resumeRecorder.mockImplementation(async () => {
    if (state === 'paused') {
      state = 'recording';
    } else if (state === 'stopped' && !isCallActive) {
      openFile();
    }
  });
  sound.stopRecorder.mockImplementation(async () => {
    state = 'stopped';
  });

  return {
    getState: () => state,

    /** Each character of `audio` lasts one second. */
    captureAudio(audio) {
      if (state === 'recording') {
        contents.set(path, contents.get(path) + audio);
        sound.addRecordBackListener.mock.lastCall[0]({
          currentPosition: contents.get(path).length * 1000,
          currentMetering: 0,
        });
      }
    },

    startCall() {
      isCallActive = true;
      state = 'stopped';
    },

    endCall() {
      isCallActive = false;
    },
  };
}
