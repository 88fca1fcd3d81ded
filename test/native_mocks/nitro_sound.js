const METHOD_NAMES = [
  'addPlayBackListener',
  'addPlaybackEndListener',
  'addRecordBackListener',
  'pausePlayer',
  'pauseRecorder',
  'removePlayBackListener',
  'removePlaybackEndListener',
  'removeRecordBackListener',
  'resumePlayer',
  'resumeRecorder',
  'seekToPlayer',
  'setPlaybackSpeed',
  'setSubscriptionDuration',
  'startPlayer',
  'startRecorder',
  'stopPlayer',
  'stopRecorder',
];

export const AudioEncoderAndroidType = {AAC: 3};
export const OutputFormatAndroidType = {AAC_ADTS: 6};

export const createSound = jest.fn(() =>
  Object.fromEntries(METHOD_NAMES.map(name => [name, jest.fn(async () => {})])),
);

export function getLatestSound() {
  return createSound.mock.results.at(-1).value;
}
