import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const PERMISSION_IDS = {
  microphone: {
    ios: PERMISSIONS.IOS.MICROPHONE,
    android: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
  camera: {ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA},
};

function toStatus(result) {
  return result === RESULTS.GRANTED || result === RESULTS.LIMITED
    ? 'granted'
    : 'denied';
}

export const permissions = {
  async getStatus(name) {
    const result =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(PERMISSION_IDS[name][Platform.OS]);
    // DENIED means "can be requested". Android reveals a refusal only to `request`.
    return result === RESULTS.DENIED ? 'undetermined' : toStatus(result);
  },

  async requestPermission(name) {
    const result =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(PERMISSION_IDS[name][Platform.OS]);
    return toStatus(result);
  },

  openSettings: () => openSettings('application'),
};
