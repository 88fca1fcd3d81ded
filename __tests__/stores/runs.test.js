import {AppError} from '../../src/utils/errors';
import {
  buildBrief,
  buildGuestAccount,
  buildJobResult,
  buildTask,
} from '../../test/records';
import {
  flushPromises,
  importAudio,
  restartStore,
  signIn,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

const RETRY_DELAY_MS = 2000;
const NETWORK_ERROR = new AppError('server_unreachable');

async function finishJob(store, jobFields) {
  const result = buildJobResult(
    {status: 'ready', ...jobFields},
    {briefs: [buildBrief()], tasks: [buildTask()]},
  );
  store.api.getJob.mockResolvedValueOnce(result);
  store.api.emitEvent({type: 'job', job: result.job});
  await flushPromises();
}

async function importAudioWithoutQuota(store) {
  store.api.getAccount.mockResolvedValue(buildGuestAccount(3));
  store.api.uploadFile.mockRejectedValueOnce(
    new AppError('quota_exceeded', {status: 402}),
  );
  return importAudio(store);
}

test('a run queued offline starts after a restart and a reconnect', async () => {
  const store = await startStore();
  store.services.network.setOnline(false);
  await importAudio(store);
  await restartStore(store);
  expect(store.api.uploadFile).not.toHaveBeenCalled();

  store.services.network.setOnline(true);
  await flushPromises();

  expect(store.api.startJob).toHaveBeenCalledTimes(1);
});

test('an upload cut off by a kill resumes under the same media key', async () => {
  const store = await startStore();
  store.api.uploadFile.mockImplementationOnce(
    ({onCreate}) => new Promise(() => onCreate('media-7')),
  );
  await importAudio(store);

  await restartStore(store);

  expect(store.api.uploadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({mediaKey: 'media-7'}),
  );
});

test('an expired upload starts again from the beginning', async () => {
  const store = await startStore();
  store.api.startJob.mockRejectedValueOnce(NETWORK_ERROR);
  await importAudio(store);

  store.api.uploadFile.mockRejectedValueOnce(
    new AppError('not_found', {status: 404}),
  );
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(store.api.uploadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({mediaKey: null}),
  );
});

test('a request whose response was lost is repeated with the same job id', async () => {
  const store = await startStore();
  store.api.startJob.mockRejectedValueOnce(NETWORK_ERROR);
  const runId = await importAudio(store);

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(store.api.startJob.mock.calls.map(([run]) => run.id)).toEqual([
    runId,
    runId,
  ]);
});

test('a refused recording waits with its file, and opens the paywall', async () => {
  const store = await startStore();

  const runId = await importAudioWithoutQuota(store);

  expect(store.runs.getRun(runId).status).toBe('waiting');
  expect(store.services.files.contents.size).toBe(1);
  expect(store.account.quotaRefusal).toEqual({runId, kind: 'create'});
});

test('a waiting recording goes on after sign-in', async () => {
  const store = await startStore();
  const runId = await importAudioWithoutQuota(store);

  await signIn(store);

  expect(store.runs.getRun(runId).isSubmitted).toBe(true);
});

test('progress arrives over the socket', async () => {
  const store = await startStore();
  const runId = await importAudio(store);

  store.api.emitEvent({
    type: 'job',
    job: {id: runId, status: 'transcribing', progress: 0.62},
  });

  expect(store.runs.getProgress(runId).fraction).toBe(0.62);
});

test('the result is found by polling when the socket is down', async () => {
  const store = await startStore();
  const runId = await importAudio(store);

  store.api.getJob.mockResolvedValue(
    buildJobResult({id: runId, status: 'ready'}, {briefs: [buildBrief()]}),
  );
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(store.briefs.sortedBriefs).toHaveLength(1);
});

test('a merged run leads to its target brief', async () => {
  const store = await startStore();
  const runId = await importAudio(store);

  await finishJob(store, {id: runId, targetBriefId: 'brief-1'});

  expect(store.runs.getRun(runId).resultBriefId).toBe('brief-1');
});

test('a guest confirms receipt of a stored result', async () => {
  const store = await startStore();
  const runId = await importAudio(store);

  await finishJob(store, {id: runId});

  expect(store.api.confirmReceipt).toHaveBeenCalledWith([runId]);
});

test('a guest does not confirm receipt while the result cannot be stored', async () => {
  const store = await startStoreWithBrief();
  const runId = await importAudio(store);
  store.services.storage.setMany.mockRejectedValue(new Error('SQLITE_FULL'));

  await finishJob(store, {id: runId});

  expect(store.api.confirmReceipt).not.toHaveBeenCalled();
});

test('a result that was purged before receipt is processed again', async () => {
  const store = await startStore();
  const runId = await importAudio(store);

  await finishJob(store, {
    id: runId,
    status: 'failed',
    errorCode: 'result_expired',
  });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS * 3);

  expect(store.api.startJob).toHaveBeenCalledTimes(2);
});

test('a guest sends the brief with a question about it', async () => {
  const store = await startStoreWithBrief();

  store.runs.enqueueQuestion('brief-1', 'When is the report due?');
  await flushPromises();

  const [, {snapshot}] = store.api.putBrief.mock.lastCall;
  expect(snapshot).toMatchObject({
    tasks: [{id: 'task-1'}],
    transcripts: [{sessionId: 'session-1'}],
  });
});

test('a question asked offline is not sent on reconnect', async () => {
  const store = await startStoreWithBrief();
  store.services.network.setOnline(false);
  store.runs.enqueueQuestion('brief-1', 'When is the report due?');

  store.services.network.setOnline(true);
  await flushPromises();

  expect(store.api.startJob).not.toHaveBeenCalled();
});

test('discarding a run cancels its job and deletes its file', async () => {
  const store = await startStore();
  const run = store.runs.getRun(await importAudio(store));

  store.runs.discardRun(run.id);
  await flushPromises();

  expect(store.api.deleteBrief).toHaveBeenCalledWith(run.briefId, [
    run.request.sessionId,
  ]);
  expect(store.services.files.contents.size).toBe(0);
});
