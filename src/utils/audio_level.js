const SILENT_DECIBELS = -55;
const LOUD_DECIBELS = -5;

/** Maps a power in dBFS to a meter level from 0 to 1. */
export function convertDecibelsToLevel(decibels) {
  const level =
    (decibels - SILENT_DECIBELS) / (LOUD_DECIBELS - SILENT_DECIBELS);
  return Math.min(1, Math.max(0, level));
}
