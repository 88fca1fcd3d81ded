import {buildStorageKey} from '../src/stores/persistence/storage_keys';
import {createFakeApi} from './fake_api';
import {createFakeServices} from './fake_services';
import {buildGuestAccount, buildJobResult, buildSyncPage} from './records';

/** Stands in for a call that is still in progress. */
export const neverResolve = () => new Promise(() => {});

function seedDevice({storage, keychain}, {account, drafts, collections}) {
  const writeValue = (collection, id, value) =>
    storage.values.set(buildStorageKey(collection, id), JSON.stringify(value));
  const isSignedIn = account.plan !== 'guest';
  writeValue('state', 'account', {
    [isSignedIn ? 'memberProfile' : 'guestProfile']: account,
  });
  writeValue('state', 'settings', account.settings);
  writeValue('state', 'recorder', {drafts});
  Object.entries(collections).forEach(([name, records]) =>
    records.forEach(record => writeValue(name, record.id, record)),
  );
  if (isSignedIn) {
    writeValue('state', 'sync', {lastSyncedAt: new Date().toISOString()});
    keychain.secrets.set(
      'tokens',
      JSON.stringify({accessToken: 'access', refreshToken: 'refresh'}),
    );
  }
}

/** Returns the fake `services` and `api` of a device that already holds these records. */
export function createFakeEnvironment({
  account = buildGuestAccount(),
  briefs = [],
  tasks = [],
  runs = [],
  drafts = [],
  segmentsBySessionId,
  isOnline = true,
} = {}) {
  const services = createFakeServices();
  const api = createFakeApi(services);
  seedDevice(services, {account, drafts, collections: {briefs, tasks, runs}});
  services.network.setOnline(isOnline);
  api.getAccount.mockResolvedValue(account);
  api.getChanges.mockResolvedValue(
    buildSyncPage(account.plan === 'guest' ? {} : {account}),
  );
  api.getJob.mockImplementation(async id => buildJobResult({id}, {account}));
  if (segmentsBySessionId) {
    api.getTranscript.mockImplementation(async sessionId => ({
      sessionId,
      segments: segmentsBySessionId[sessionId] ?? [],
    }));
  }
  return {services, api};
}
