import {readExistingBlob} from './blob_store';

const audio = new Audio();

async function stopPlayback() {
  audio.ontimeupdate = null;
  audio.onended = null;
  audio.pause();
  URL.revokeObjectURL(audio.src);
}

function getProgress() {
  return {
    positionMs: audio.currentTime * 1000,
    // MediaRecorder writes no duration, so it is unknown until the end is read.
    durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
  };
}

export const player = {
  async startPlayback({fileName, positionMs, rate, onProgress, onEnd}) {
    const blob = await readExistingBlob(fileName);
    await stopPlayback();
    audio.src = URL.createObjectURL(blob);
    audio.currentTime = positionMs / 1000;
    audio.playbackRate = rate;
    audio.ontimeupdate = () => onProgress(getProgress());
    audio.onended = () => onEnd();
    await audio.play();
  },

  pausePlayback: async () => audio.pause(),
  resumePlayback: () => audio.play(),

  async seekTo(positionMs) {
    audio.currentTime = positionMs / 1000;
  },

  async setRate(rate) {
    audio.playbackRate = rate;
  },

  stopPlayback,
};
