import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import i18next from '../i18n';
import {palettes} from '../theme/tokens';

export const ANDROID_ICON = {
  name: 'ic_notification',
  color: palettes.light.accent,
};

const CHANNEL_IMPORTANCE = {
  alerts: AndroidImportance.HIGH,
  reminders: AndroidImportance.DEFAULT,
  recording: AndroidImportance.LOW,
};

let finishServiceTask = null;

/** On Android, the library parses a notification's text as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function buildNotification({id, title, body}, channelId, androidOptions) {
  // Creating an existing channel only renames it, to the current language.
  await notifee.createChannel({
    id: channelId,
    name: i18next.t(`notificationChannels.${channelId}`),
    importance: CHANNEL_IMPORTANCE[channelId],
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId,
      smallIcon: ANDROID_ICON.name,
      color: ANDROID_ICON.color,
      ...androidOptions,
    },
    ios: {sound: 'default'},
  };
}

/** The library requires both handlers to be set outside any component. */
export function registerNotificationHandlers() {
  // Android runs JS timers in the background only while such a task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );
  // A tap opens the app by itself.
  notifee.onBackgroundEvent(async () => {});
}

/** Android only. Must be called while the app is in the foreground. */
export async function startMicrophoneService(content) {
  await notifee.displayNotification(
    await buildNotification({id: 'recording', ...content}, 'recording', {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      ongoing: true,
    }),
  );
}

export async function stopMicrophoneService() {
  await notifee.stopForegroundService();
  // A pending task would keep the app polling in the background.
  finishServiceTask?.();
}

export const notifications = {
  async showNotification(content) {
    await notifee.displayNotification(
      await buildNotification(content, 'alerts'),
    );
  },

  async scheduleNotification({timestamp, ...content}) {
    await notifee.createTriggerNotification(
      await buildNotification(content, 'reminders'),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
      },
    );
  },

  cancelNotification: id => notifee.cancelNotification(id),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
};
