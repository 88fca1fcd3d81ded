import {Platform} from 'react-native';
import {check, request, requestNotifications} from 'react-native-permissions';
import {permissions} from '../../src/services/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'camera', 'android.permission.CAMERA'],
])('on %s the %s is requested as %s', async (platform, name, permissionId) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestPermission(name);

  expect(request).toHaveBeenLastCalledWith(permissionId);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('a check that returns %s has the status %s', async (result, status) => {
  check.mockResolvedValueOnce(result);

  expect(await permissions.getStatus('microphone')).toBe(status);
});

test('a refused request is denied even when it could be repeated', async () => {
  request.mockResolvedValueOnce('denied');

  expect(await permissions.requestPermission('microphone')).toBe('denied');
});

test('notifications are requested through their own call', async () => {
  requestNotifications.mockResolvedValueOnce({status: 'blocked'});

  expect(await permissions.requestPermission('notifications')).toBe('denied');
});
