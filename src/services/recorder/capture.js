import {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import {convertDecibelsToLevel} from '../../utils/audio_level';

const PROGRESS_INTERVAL_SECONDS = 0.1;

// ADTS has no index to finish, so a file is readable after a kill, and two can be concatenated.
// iOS selects that container from the file extension.
export const FILE_EXTENSION = 'aac';
const AUDIO_SETTINGS = {
  // Mono at 22.05 kHz, on both platforms.
  AudioQuality: 'low',
  AudioEncodingBitRate: 48000,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

export async function startCapture(sound, path, onProgress) {
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addRecordBackListener(({currentPosition, currentMetering}) =>
    onProgress({
      durationMs: Math.round(currentPosition),
      level: convertDecibelsToLevel(currentMetering),
    }),
  );
  const isMeteringEnabled = true;
  await sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
}

export async function stopCapture(sound) {
  sound.removeRecordBackListener();
  await sound.stopRecorder();
}
