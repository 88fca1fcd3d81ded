import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, Platform} from 'react-native';
import {createFakeServices} from '../test/fake_services';
import {getFSInfo} from '../test/native_mocks/file_system';
import {createSound} from '../test/native_mocks/nitro_sound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../test/native_mocks/file_system'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-background-actions', () => ({on: jest.fn()}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () =>
  require('../test/native_mocks/keychain'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-nitro-sound', () =>
  require('../test/native_mocks/nitro_sound'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

function loadEntryPoint() {
  const {fetch, WebSocket} = createFakeServices();
  Object.assign(globalThis, {fetch, WebSocket});
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [appName, getComponent] = registerComponent.mock.lastCall;
  return {appName, PhoneApp: getComponent()};
}

// The entry point's store never stops, and its real timers would outlive this file.
jest.useFakeTimers();
const {appName, PhoneApp} = loadEntryPoint();

// jest.config.js runs this file once for each platform.
test(`the registered component opens the empty Briefs list on ${Platform.OS}`, async () => {
  render(<PhoneApp />);

  expect(appName).toBe('Afterword');
  expect(await screen.findByText('No briefs yet')).toBeOnTheScreen();
});

test('a recording goes on when the system mounts the app again', async () => {
  getFSInfo.mockResolvedValue({freeSpace: 1e9});
  const [{value: sound}] = createSound.mock.results;
  async function openRecorder() {
    render(<PhoneApp />);
    fireEvent.press(
      await screen.findByRole('button', {name: /^Record a meeting|^Record$/}),
    );
    await screen.findByRole('button', {name: 'Pause', disabled: false});
  }
  await openRecorder();
  screen.unmount();

  await openRecorder();

  expect(sound.startRecorder).toHaveBeenCalledTimes(1);
});
