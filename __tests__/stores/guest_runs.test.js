import {AppError} from '../../src/utils/errors';
import {buildBrief, buildJobResult, buildSession} from '../../test/records';
import {
  finishJob,
  flushPromises,
  importAudio,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

const RETRY_DELAY_MS = 2000;
const NETWORK_ERROR = new AppError('server_unreachable');

const listConfirmedJobIds = ({api}) => api.confirmReceipt.mock.calls.flat(2);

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

test('a question whose response was lost is not confirmed as received', async () => {
  const store = await startStoreWithBrief();
  store.api.startJob.mockRejectedValueOnce(NETWORK_ERROR);

  store.runs.enqueueQuestion('brief-1', 'When is the report due?');
  await flushPromises();

  expect(store.api.confirmReceipt.mock.calls).toEqual([[[]]]);
});

test("a failure's delayed receipt does not confirm the result of the retry", async () => {
  const store = await startStore();
  const runId = await importAudio(store);
  store.api.confirmReceipt.mockRejectedValueOnce(NETWORK_ERROR);
  await finishJob(store, {
    id: runId,
    status: 'failed',
    errorCode: 'processing_failed',
  });
  store.api.confirmReceipt.mockClear();

  store.runs.retryRun(runId);
  await store.sync.requestSync();

  expect(listConfirmedJobIds(store)).toEqual([]);
});

test('a discarded run is confirmed, so that it does not delay the purge', async () => {
  const store = await startStore();
  const runId = await importAudio(store);

  store.runs.discardRun(runId);
  await flushPromises();

  expect(listConfirmedJobIds(store)).toEqual([runId]);
});

test('an earlier brief that the server refuses does not block a new recording', async () => {
  const store = await startStoreWithBrief();
  store.api.putBrief.mockRejectedValue(
    new AppError('not_found', {status: 404}),
  );

  const runId = await importAudio(store);

  expect(store.runs.getRun(runId).isSubmitted).toBe(true);
});

test('a recording survives the offline deletion of the brief that it merged into', async () => {
  const store = await startStoreWithBrief();
  const {api, services} = store;
  await importAudio(store);
  const newSession = buildSession({id: 'session-2'});
  const mergedBrief = buildBrief({sessions: [buildSession(), newSession]});
  const preservedBrief = buildBrief({id: 'brief-2', sessions: [newSession]});
  api.getJob.mockImplementation(async id => {
    const brief = api.deleteBrief.mock.lastCall ? preservedBrief : mergedBrief;
    const job = {id, status: 'ready', targetBriefId: brief.id};
    return buildJobResult(job, {briefs: [brief]});
  });
  services.network.setOnline(false);
  await store.briefs.deleteBrief('brief-1');

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(store.briefs.sortedBriefs).toEqual([preservedBrief]);
});
