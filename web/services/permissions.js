import i18next from 'i18next';
import {closeStream, openMicrophone} from './recorder';

function toStatus(state) {
  return state === 'granted' || state === 'denied' ? state : 'undetermined';
}

const PERMISSIONS = {
  microphone: {
    async getState() {
      const {state} = await navigator.permissions.query({name: 'microphone'});
      return state;
    },
    async requestState() {
      try {
        closeStream(await openMicrophone());
        return 'granted';
      } catch {
        return 'denied';
      }
    },
  },
  // The file chooser takes the photo, so the page needs no camera access.
  camera: {getState: () => 'granted', requestState: () => 'granted'},
  // Safari on iOS has no Notification outside an installed web app.
  notifications: {
    getState: () => window.Notification?.permission ?? 'denied',
    requestState: () => window.Notification?.requestPermission() ?? 'denied',
  },
};

export const permissions = {
  getStatus: async name => toStatus(await PERMISSIONS[name].getState()),
  requestPermission: async name =>
    toStatus(await PERMISSIONS[name].requestState()),
  // A page cannot open the browser's settings, so it says where they are.
  // eslint-disable-next-line no-alert
  openSettings: async () => window.alert(i18next.t('browser.siteSettings')),
};
