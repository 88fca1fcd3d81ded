import {AppError} from '../../src/utils/errors';
import {createFakeServices} from '../../test/fake_services';
import {buildAccount} from '../../test/records';
import {
  flushPromises,
  importAudio,
  restartStore,
  signIn,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

test("signing in uploads the guest's brief, audio and manual task", async () => {
  const store = await startStoreWithBrief();
  store.services.files.contents.set('session-1.aac', Buffer.from('audio'));
  const taskId = store.tasks.addTask({text: 'Call the venue'});

  await signIn(store);

  expect(store.api.putBrief.mock.lastCall[1].snapshot.brief.id).toBe('brief-1');
  expect(store.api.uploadFile.mock.lastCall[0].metadata).toEqual({
    sessionId: 'session-1',
  });
  expect(store.api.putTask).toHaveBeenCalledWith(
    taskId,
    expect.objectContaining({text: 'Call the venue'}),
  );
  expect(store.sync.pendingCount).toBe(0);
});

test('an unreachable server leaves the user signed in', async () => {
  const store = await startStoreWithBrief({isSignedIn: true});
  store.api.getChanges.mockRejectedValue(new AppError('server_unreachable'));

  const {account} = await restartStore(store);

  expect(account).toMatchObject({isSignedIn: true, needsSignIn: false});
});

test('a refused token keeps unsent changes until the user signs in again', async () => {
  const store = await startStoreWithBrief({isSignedIn: true});
  store.api.getChanges.mockRejectedValueOnce(
    new AppError('unauthorized', {status: 401}),
  );
  store.tasks.toggleTask('task-1');
  await flushPromises();
  expect(store.account.needsSignIn).toBe(true);

  await signIn(store);

  expect(store.api.putTask).toHaveBeenCalledWith(
    'task-1',
    expect.objectContaining({done: true}),
  );
});

describe('signing in to another account after a refused token', () => {
  async function switchAccount(store) {
    store.account.handleRequestError({status: 401});
    store.api.verifyCode.mockResolvedValue({
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
      account: buildAccount({id: 'user-2'}),
    });
    await signIn(store);
  }

  test('removes a recording that the previous account is processing', async () => {
    const store = await startStoreWithBrief({isSignedIn: true});
    await importAudio(store);

    await switchAccount(store);

    expect(store.runs.allRecords).toEqual([]);
    expect(store.services.files.contents.size).toBe(0);
  });

  test('submits a failed recording under an id that the new account may use', async () => {
    const store = await startStoreWithBrief({isSignedIn: true});
    store.api.startJob.mockRejectedValueOnce(
      new AppError('conflict', {status: 409}),
    );
    const runId = await importAudio(store);

    await switchAccount(store);

    expect(store.runs.getRun(runId)).toBeNull();
    expect(store.runs.allRecords).toMatchObject([{isSubmitted: true}]);
  });
});

test.each(['signOut', 'deleteAccount'])(
  '%s leaves nothing of the account on the device',
  async actionName => {
    const store = await startStoreWithBrief({isSignedIn: true});
    const {files, keychain, storage} = store.services;
    files.contents.set('session-1.aac', Buffer.from('audio'));

    await store.account[actionName]();

    expect([...storage.values.values()].join()).not.toMatch(
      /report|launch|priya/i,
    );
    expect([...keychain.secrets.keys()]).toEqual(['deviceId']);
    expect(files.contents.size).toBe(0);
  },
);

test('a failed account deletion keeps the data', async () => {
  const store = await startStoreWithBrief({isSignedIn: true});
  store.api.deleteAccount.mockRejectedValue(new AppError('server_unreachable'));

  await expect(store.account.deleteAccount()).rejects.toThrow();

  expect(store.briefs.sortedBriefs).toHaveLength(1);
});

test('tokens are never written to storage', async () => {
  const store = await startStoreWithBrief({isSignedIn: true});
  await store.flushWrites();

  expect([...store.services.storage.values.values()].join()).not.toMatch(
    /access|refresh/,
  );
});

test('tokens left in the Keychain by an earlier install are removed', async () => {
  const {services} = await startStoreWithBrief({isSignedIn: true});

  await startStore(createFakeServices({keychain: services.keychain}));

  expect(services.keychain.secrets.has('tokens')).toBe(false);
});
