import {reaction} from 'mobx';
import {MAX_RECORDING_MS} from '../../src/utils/limits';
import {flushPromises, restartStore, startStore} from '../../test/store_setup';

async function startRecording() {
  const store = await startStore();
  await store.recorder.openRecorder();
  return store;
}

test('the first use explains the microphone before the system asks', async () => {
  const store = await startStore();
  store.services.permissions.statuses.microphone = 'undetermined';

  await store.recorder.openRecorder();

  expect(store.recorder.status).toBe('needsPermission');
  expect(store.services.permissions.requestPermission).not.toHaveBeenCalled();
});

test('the microphone stays closed when the recording cannot be registered on disk', async () => {
  const store = await startStore();
  store.services.storage.setMany.mockRejectedValue(new Error('SQLITE_FULL'));

  await store.recorder.openRecorder();

  expect(store.recorder.status).toBe('storageFull');
  expect(store.services.recorder.startRecording).not.toHaveBeenCalled();
});

test('stopping moves the recording to the run queue', async () => {
  const store = await startRecording();
  store.services.recorder.emitProgress({durationMs: 61000});

  const runId = await store.recorder.stopRecording();

  expect(store.runs.getRun(runId)).toMatchObject({
    durationSec: 61,
    request: {sourceType: 'recording'},
  });
  expect(store.recorder.drafts).toEqual([]);
});

test('a recording cut off by a kill is offered at the next launch', async () => {
  const store = await startRecording();
  store.services.recorder.emitProgress({durationMs: 20000});

  const restartedStore = await restartStore(store);

  expect(restartedStore.recorder.recoveredDrafts).toMatchObject([
    {durationMs: 20000},
  ]);
});

test('submitting a recovered recording twice makes one run', async () => {
  const store = await restartStore(await startRecording());
  const [draft] = store.recorder.recoveredDrafts;

  await Promise.all([
    store.recorder.submitDraft(draft),
    store.recorder.submitDraft(draft),
  ]);

  expect(store.runs.briefRuns).toHaveLength(1);
});

test('the duration limit stops and saves the recording', async () => {
  const store = await startRecording();

  store.services.recorder.emitProgress({durationMs: MAX_RECORDING_MS});
  await flushPromises();

  expect(store.recorder.lastResult.reason).toBe('durationLimit');
  expect(store.runs.briefRuns).toHaveLength(1);
});

test('a disk that fills up stops and saves the recording', async () => {
  const store = await startRecording();
  store.services.files.getFreeBytes.mockResolvedValue(1024);

  store.services.recorder.emitProgress({durationMs: 10000});
  await flushPromises();

  expect(store.recorder.lastResult.reason).toBe('storageFull');
});

test('ten quiet seconds are reported as silence', async () => {
  const store = await startRecording();

  store.services.recorder.emitProgress({durationMs: 10000, level: 0});

  expect(store.recorder.isSilent).toBe(true);
});

test('an interruption that cannot be resumed notifies the user', async () => {
  const store = await startRecording();
  store.services.recorder.resumeRecording.mockRejectedValue(
    new Error('Session activation failed'),
  );

  await jest.advanceTimersByTimeAsync(30000);

  expect(store.recorder.status).toBe('interrupted');
  expect(store.services.notifications.showNotification).toHaveBeenCalledTimes(
    1,
  );
});

test('recording goes on when the interruption ends', async () => {
  const store = await startRecording();
  const {recorder} = store.services;
  await jest.advanceTimersByTimeAsync(30000);

  recorder.resumeRecording.mockImplementation(async () =>
    recorder.emitProgress({durationMs: 100}),
  );
  await jest.advanceTimersByTimeAsync(1500);

  expect(store.recorder.status).toBe('recording');
});

test('a paused recording is never resumed automatically', async () => {
  const store = await startRecording();

  await store.recorder.pauseRecording();
  await jest.advanceTimersByTimeAsync(30000);

  expect(store.services.recorder.resumeRecording).not.toHaveBeenCalled();
});

test('a recorder that only stopped its progress events is never shown as interrupted', async () => {
  const store = await startRecording();
  const {recorder} = store.services;
  const onStatusChange = jest.fn();
  reaction(() => store.recorder.status, onStatusChange);
  recorder.resumeRecording.mockImplementation(async () =>
    recorder.emitProgress({durationMs: 100}),
  );

  await jest.advanceTimersByTimeAsync(30000);

  expect(onStatusChange).not.toHaveBeenCalled();
});

test('a recording whose file cannot be finished is kept as a draft', async () => {
  const store = await startRecording();
  store.services.recorder.finalizeFile = () =>
    Promise.reject(new Error('ENOSPC'));

  await store.recorder.stopRecording();

  expect(store.recorder.status).toBe('storageFull');
  expect(store.recorder.recoveredDrafts).toHaveLength(1);
});
