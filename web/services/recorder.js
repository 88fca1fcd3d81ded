import {convertDecibelsToLevel} from '../../src/utils/audio_level';
import {writePart} from './blob_store';

const BIT_RATE = 64000;
const PART_DURATION_MS = 1000;
const PROGRESS_INTERVAL_MS = 100;

function createLevelMeter(stream) {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  audioContext.createMediaStreamSource(stream).connect(analyser);
  return {
    readLevel() {
      analyser.getFloatTimeDomainData(samples);
      const rms = Math.hypot(...samples) / Math.sqrt(samples.length);
      return convertDecibelsToLevel(20 * Math.log10(rms));
    },
    close: () => audioContext.close(),
  };
}

/** Calls `onProgress` while audio is captured. Returns a function that stops. */
function reportProgress(mediaRecorder, onProgress) {
  const levelMeter = createLevelMeter(mediaRecorder.stream);
  let durationMs = 0;
  let previousTime = performance.now();
  const intervalId = setInterval(() => {
    const time = performance.now();
    if (mediaRecorder.state === 'recording') {
      durationMs += time - previousTime;
      onProgress({
        durationMs: Math.round(durationMs),
        level: levelMeter.readLevel(),
      });
    }
    previousTime = time;
  }, PROGRESS_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    levelMeter.close();
  };
}

/** Resolves when the recorder has stopped and its last part is on disk. */
function writeParts(mediaRecorder, fileName) {
  let partCount = 0;
  let pendingWrites = Promise.resolve();
  mediaRecorder.ondataavailable = ({data}) => {
    const partIndex = partCount++;
    // A failed write skips all later ones, which keeps the file decodable.
    pendingWrites = pendingWrites.then(() =>
      writePart(fileName, partIndex, data),
    );
    pendingWrites.catch(() => mediaRecorder.stop());
  };
  return new Promise(resolve => {
    mediaRecorder.onstop = () => resolve(Promise.allSettled([pendingWrites]));
  });
}

export function closeStream(stream) {
  stream.getTracks().forEach(track => track.stop());
}

export function openMicrophone() {
  // Call processing would remove the far end of a meeting played on speakers.
  return navigator.mediaDevices.getUserMedia({
    audio: {channelCount: 1, echoCancellation: false, noiseSuppression: false},
  });
}

/** @param {() => Promise<MediaStream>} openStream */
export function createRecorder(openStream) {
  const supportsWebm = MediaRecorder.isTypeSupported('audio/webm');
  let mediaRecorder = null;
  let completion = null;

  return {
    fileExtension: supportsWebm ? 'webm' : 'm4a',

    async startRecording({fileName, onProgress}) {
      const stream = await openStream();
      mediaRecorder = new MediaRecorder(stream, {
        mimeType: supportsWebm ? 'audio/webm' : 'audio/mp4',
        audioBitsPerSecond: BIT_RATE,
      });
      const stopReporting = reportProgress(mediaRecorder, onProgress);
      completion = writeParts(mediaRecorder, fileName).then(() => {
        stopReporting();
        closeStream(stream);
      });
      mediaRecorder.start(PART_DURATION_MS);
    },

    pauseRecording: async () => mediaRecorder.pause(),
    resumeRecording: async () => mediaRecorder.resume(),

    async stopRecording() {
      mediaRecorder?.stop();
      await completion;
    },
  };
}
