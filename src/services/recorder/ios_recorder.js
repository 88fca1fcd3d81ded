import {createMutex} from '../../utils/mutex';
import {prepareFilePath} from '../files';
import {startCapture, stopCapture} from './capture';
import {joinParts, prepareNextPartPath} from './recording_parts';

/**
 * A call can stop AVAudioRecorder, even a paused one, and resuming a stopped one erases its file.
 * So a recording continues in a new part after each pause or interruption, and `finalizeFile`
 * must run before its file is read.
 */
export function createIosRecorder(sound) {
  const runExclusive = createMutex();
  let recording;
  let lastProgress;

  function startPart(path) {
    const startMs = lastProgress.durationMs;
    return startCapture(sound, path, ({durationMs, level}) => {
      lastProgress = {durationMs: startMs + durationMs, level};
      recording.onProgress(lastProgress);
    });
  }

  async function startRecording(options) {
    recording = options;
    lastProgress = {durationMs: 0, level: 0};
    await startPart(await prepareFilePath(recording.fileName));
  }

  async function resumeRecording() {
    // The library has no status call, but it refuses to pause unless it is capturing.
    const isCapturing = await sound.pauseRecorder().then(
      () => true,
      () => false,
    );
    if (isCapturing) {
      await sound.resumeRecorder();
      // Only the progress events had stopped, as they do while a list scrolls.
      recording.onProgress(lastProgress);
    } else {
      await stopCapture(sound);
      await startPart(await prepareNextPartPath(recording.fileName));
    }
  }

  const closePart = () => runExclusive(() => stopCapture(sound));

  return {
    startRecording: options => runExclusive(() => startRecording(options)),
    pauseRecording: closePart,
    resumeRecording: () => runExclusive(resumeRecording),
    stopRecording: closePart,
    finalizeFile: fileName => runExclusive(() => joinParts(fileName)),
  };
}
