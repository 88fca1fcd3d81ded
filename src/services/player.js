import {createSound} from 'react-native-nitro-sound';
import {getFilePath} from './files';

const PROGRESS_INTERVAL_SECONDS = 0.2;

export function createPlayer() {
  const sound = createSound();
  let isPaused = false;
  let currentRate = 1;

  return {
    async startPlayback({fileName, positionMs, rate, onProgress, onEnd}) {
      isPaused = false;
      currentRate = rate;
      // The player always starts at 0, which the transcript must not follow.
      let hasSeeked = false;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(({currentPosition, duration}) => {
        if (hasSeeked) {
          onProgress({positionMs: currentPosition, durationMs: duration});
        }
      });
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(getFilePath(fileName));
      await sound.seekToPlayer(positionMs);
      await sound.setPlaybackSpeed(rate);
      hasSeeked = true;
    },

    async pausePlayback() {
      isPaused = true;
      await sound.pausePlayer();
    },

    async resumePlayback() {
      isPaused = false;
      await sound.resumePlayer();
      await sound.setPlaybackSpeed(currentRate);
    },

    seekTo: positionMs => sound.seekToPlayer(positionMs),

    async setRate(rate) {
      currentRate = rate;
      // On Android, setting the speed of a paused player starts it.
      if (!isPaused) {
        await sound.setPlaybackSpeed(rate);
      }
    },

    async stopPlayback() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
