import {UNDO_TIMEOUT_MS} from '../../src/stores/Tasks';
import {AppError} from '../../src/utils/errors';
import {
  buildBrief,
  buildSession,
  buildSyncPage,
  buildTask,
} from '../../test/records';
import {
  flushPromises,
  signIn,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

const startMemberStore = options =>
  startStoreWithBrief({isSignedIn: true, ...options});

function pullPage(store, fields) {
  store.api.getChanges.mockResolvedValueOnce(buildSyncPage(fields));
  return store.sync.requestSync();
}

test('only the changed fields are sent', async () => {
  const store = await startMemberStore();

  store.tasks.editTask('task-1', {owner: 'Tom'});
  await flushPromises();

  expect(store.api.putTask).toHaveBeenCalledWith('task-1', {
    owner: 'Tom',
    updatedAt: expect.any(String),
  });
});

test('an offline change stays pending until the reconnect', async () => {
  const store = await startMemberStore();
  store.services.network.setOnline(false);
  store.briefs.renameBrief('brief-1', 'Launch');
  await flushPromises();
  expect(store.briefs.getSyncState('brief-1')).toBe('pending');

  store.services.network.setOnline(true);
  await flushPromises();

  expect(store.briefs.getSyncState('brief-1')).toBe('synced');
});

test('an unsent tick survives a new due date from the server', async () => {
  const store = await startMemberStore();
  store.api.putTask.mockRejectedValue(new AppError('server_unreachable'));
  store.tasks.toggleTask('task-1');

  await pullPage(store, {tasks: [buildTask({dueDate: '2027-03-09'})]});

  expect(store.tasks.getTask('task-1')).toMatchObject({
    done: true,
    dueDate: '2027-03-09',
  });
});

test('a change made on a slow clock is sent in server time', async () => {
  const store = await startMemberStore();
  const serverTime = '2028-01-01T00:00:00.000Z';

  store.tasks.editTask('task-1', {owner: 'Tom'});
  await pullPage(store, {serverTime});

  expect(store.api.putTask.mock.lastCall[1].updatedAt).toBe(serverTime);
});

test('a delete is sent only after Undo expires', async () => {
  const store = await startMemberStore();

  store.tasks.deleteTask('task-1');
  await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS - 1);
  expect(store.api.deleteTask).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(store.api.deleteTask).toHaveBeenCalledWith('task-1');
});

test('an undone delete is never sent', async () => {
  const store = await startMemberStore();

  store.tasks.deleteTask('task-1');
  store.tasks.undoDelete('task-1');
  await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);

  expect(store.api.deleteTask).not.toHaveBeenCalled();
  expect(store.tasks.getTask('task-1')).not.toBeNull();
});

test.each([
  ['invalid_request', 400],
  ['server_error', 500],
])(
  'a change that fails with %s does not block the others',
  async (code, status) => {
    const store = await startMemberStore({
      tasks: [buildTask(), buildTask({id: 'task-2'})],
    });
    store.api.putTask.mockRejectedValueOnce(new AppError(code, {status}));

    store.tasks.toggleTask('task-1');
    store.tasks.toggleTask('task-2');
    await flushPromises();

    expect(store.outbox.allRecords).toMatchObject([{recordId: 'task-1'}]);
  },
);

test('a tombstone removes the brief with its tasks, transcript and audio', async () => {
  const store = await startMemberStore();
  const {files, storage} = store.services;
  files.contents.set('session-1.aac', Buffer.from('audio'));

  await pullPage(store, {deletedBriefIds: ['brief-1']});
  await store.flushWrites();

  expect(
    [...storage.values.keys()].filter(key => !key.includes('/state/')),
  ).toEqual([]);
  expect(files.contents.size).toBe(0);
});

test('a tombstone keeps the transcript of a session that was split out', async () => {
  const store = await startMemberStore();

  await pullPage(store, {
    briefs: [buildBrief({id: 'brief-2'})],
    deletedBriefIds: ['brief-1'],
  });

  expect(store.transcripts.isStored('session-1')).toBe(true);
  expect(store.api.getTranscript).toHaveBeenCalledTimes(1);
});

test("a synced brief's transcript is stored for offline reading", async () => {
  const store = await startStore();
  await signIn(store);

  await pullPage(store, {briefs: [buildBrief()]});
  await flushPromises();

  expect(store.transcripts.isStored('session-1')).toBe(true);
});

test('a transcript that cannot be downloaded does not block the others', async () => {
  const store = await startStore();
  await signIn(store);
  store.api.getTranscript.mockRejectedValueOnce(
    new AppError('not_found', {status: 404}),
  );
  const sessions = [buildSession(), buildSession({id: 'session-2'})];

  await pullPage(store, {briefs: [buildBrief({sessions})]});
  await flushPromises();

  expect(store.transcripts.isStored('session-2')).toBe(true);
});
