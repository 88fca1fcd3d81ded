import {createFakeBilling} from '../dev/fake_billing';
import {createFakePlayer, createFakeRecorder} from './fakes/audio';
import {
  createFakeFiles,
  createFakeKeychain,
  createFakeStorage,
} from './fakes/storage';
import {
  createFakeAppState,
  createFakeNetwork,
  createFakeNotifications,
  createFakePermissions,
} from './fakes/system';
import {createFakeWebSocketClass} from './fakes/web_socket';

/**
 * In-memory services that run in plain Node.
 * To restart the app on the same device, pass the earlier
 * `storage`, `keychain` and `files` as `overrides`. Without a `fetch` override
 * the server is unreachable.
 */
export function createHeadlessServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    apiUrl: 'http://api.test',
    fetch: jest.fn().mockRejectedValue(new TypeError('Network request failed')),
    WebSocket: createFakeWebSocketClass(),
    storage: createFakeStorage(),
    keychain: createFakeKeychain(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    locale: {
      getLanguageTags: jest.fn(() => ['en-US']),
      getTimeZone: jest.fn(() => 'UTC'),
      uses24HourClock: jest.fn(() => false),
      setRightToLeft: jest.fn(isRightToLeft => isRightToLeft),
    },
    files,
    recorder: createFakeRecorder(files),
    player: createFakePlayer(),
    permissions: createFakePermissions(),
    pickers: {
      pickFile: jest.fn(async () => null),
      pickPhotos: jest.fn(async () => []),
    },
    textRecognizer: {recognizeText: jest.fn(async () => '')},
    sharing: {
      shareText: jest.fn(async () => ({wasCopied: false})),
      sharePdf: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    notifications: createFakeNotifications(),
    backgroundTasks: {
      runInBackground: jest.fn((notification, runTask) => runTask()),
    },
    billing: createFakeBilling(),
    ...overrides,
  };
}
