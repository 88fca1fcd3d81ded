import {Platform} from 'react-native';
import notifee, {TriggerType} from 'react-native-notify-kit';
import {
  notifications,
  registerNotificationHandlers,
  stopMicrophoneService,
} from '../../src/services/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const CONTENT = {id: 'task-1', title: 'Due today', body: 'Send the report'};

test('a notification is shown on a channel that was created with a translated name', async () => {
  await notifications.showNotification(CONTENT);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'alerts',
    name: 'Alerts',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...CONTENT,
    android: {channelId: 'alerts'},
  });
});

test('a scheduled notification is triggered at its timestamp', async () => {
  await notifications.scheduleNotification({
    ...CONTENT,
    timestamp: 1900000000000,
  });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(CONTENT),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: 1900000000000,
    },
  );
});

test.each([
  ['android', 'Fix the &lt;header&gt; tag'],
  ['ios', 'Fix the <header> tag'],
])('markup in a title stays text on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.showNotification({
    ...CONTENT,
    title: 'Fix the <header> tag',
  });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    expectedTitle,
  );
});

test('stopping the microphone service ends its task', async () => {
  registerNotificationHandlers();
  const serviceTask = notifee.registerForegroundService.mock.lastCall[0]();

  await stopMicrophoneService();

  await expect(serviceTask).resolves.toBeUndefined();
});
