import NetInfo from '@react-native-community/netinfo';
import {network} from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as isOnline=%s', (isConnected, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('the third-party reachability probe is off', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
