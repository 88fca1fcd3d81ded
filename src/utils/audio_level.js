const SILENCE_DECIBELS = -60;

/** Maps a power in dBFS to a meter level from 0 to 1. */
export function convertDecibelsToLevel(decibels) {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
