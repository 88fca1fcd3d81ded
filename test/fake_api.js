import {createCredentials} from '../src/api/credentials';
import {
  buildAccount,
  buildBrief,
  buildGuestAccount,
  buildJobResult,
  buildSegment,
  buildSyncPage,
  buildTask,
} from './records';

/** An API whose every call succeeds, and whose jobs stay queued. `emitEvent` sends a WebSocket event. */
export function createFakeApi({files, keychain}) {
  let handleEvent = () => {};
  const createSuccessMock = () => jest.fn(async () => {});

  return {
    credentials: createCredentials(keychain),
    requestCode: createSuccessMock(),
    verifyCode: jest.fn(async () => ({
      accessToken: 'access',
      refreshToken: 'refresh',
      account: buildAccount(),
    })),
    revokeToken: createSuccessMock(),
    getAccount: jest.fn(async () => buildGuestAccount()),
    deleteAccount: createSuccessMock(),
    putSettings: jest.fn(async changes =>
      buildAccount({settings: {...buildAccount().settings, ...changes}}),
    ),
    submitPurchase: jest.fn(async () =>
      buildAccount({
        plan: 'pro',
        quota: {runsUsed: 0, limit: null, resetsOn: null},
      }),
    ),
    getLanguages: jest.fn(async () => ({spoken: ['en'], output: ['en', 'es']})),
    getChanges: jest.fn(async () => buildSyncPage()),
    putBrief: jest.fn(
      async (id, {snapshot}) => snapshot?.brief ?? buildBrief({id}),
    ),
    deleteBrief: createSuccessMock(),
    putTask: jest.fn(async (id, changes) => buildTask({id, ...changes})),
    deleteTask: createSuccessMock(),
    getTranscript: jest.fn(async sessionId => ({
      sessionId,
      segments: [buildSegment()],
    })),
    startJob: createSuccessMock(),
    getJob: jest.fn(async id => buildJobResult({id})),
    confirmReceipt: createSuccessMock(),
    uploadFile: jest.fn(async ({mediaKey, onCreate}) => {
      if (!mediaKey) {
        onCreate('media-1');
      }
    }),
    downloadAudio: jest.fn((sessionId, options) => files.downloadFile(options)),
    connectEvents: jest.fn(listener => {
      handleEvent = listener;
      return () => {};
    }),
    emitEvent: event => handleEvent(event),
  };
}
