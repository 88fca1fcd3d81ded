export function createFakeRecorder(files) {
  let recording = null;
  return {
    fileExtension: 'aac',
    startRecording: jest.fn(async options => {
      recording = options;
      files.contents.set(options.fileName, Buffer.from('recorded audio'));
    }),
    pauseRecording: jest.fn(async () => {}),
    resumeRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {
      recording = null;
    }),
    emitProgress: ({durationMs, level = 0.5}) =>
      recording.onProgress({durationMs, level}),
  };
}

export function createFakePlayer() {
  let playback = null;
  return {
    startPlayback: jest.fn(async options => {
      playback = options;
    }),
    pausePlayback: jest.fn(async () => {}),
    resumePlayback: jest.fn(async () => {}),
    seekTo: jest.fn(async () => {}),
    setRate: jest.fn(async () => {}),
    stopPlayback: jest.fn(async () => {
      playback = null;
    }),
    emitProgress: progress => playback.onProgress(progress),
    emitEnd: () => playback.onEnd(),
  };
}
