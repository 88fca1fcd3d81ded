import {AppError} from '../../src/utils/errors';
import {
  buildBrief,
  buildGuestAccount,
  buildJobResult,
} from '../../test/records';
import {
  finishJob,
  flushPromises,
  importAudio,
  restartStore,
  signIn,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

const RETRY_DELAY_MS = 2000;
const NETWORK_ERROR = new AppError('server_unreachable');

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

test('a result that arrives after its run was discarded leaves no transcript', async () => {
  const store = await startStore();
  const run = store.runs.getRun(await importAudio(store));
  store.api.getJob.mockImplementationOnce(async id => {
    store.runs.discardRun(id);
    const briefs = [buildBrief({id: run.briefId})];
    return buildJobResult({id, status: 'ready'}, {briefs});
  });

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(store.transcripts.isStored('session-1')).toBe(false);
});

test.each([
  ['es-MX', 'es'],
  ['de-DE', 'en'],
])(
  'a plan on a device in %s is requested in %s, which the server can write',
  async (languageTag, outputLanguage) => {
    const store = await startStore();
    store.services.locale.getLanguageTags.mockReturnValue([languageTag]);

    store.runs.enqueuePlan(store.tasks.addTask({text: 'Call the venue'}));
    await flushPromises();

    expect(store.api.startJob.mock.lastCall[1]).toMatchObject({outputLanguage});
  },
);
