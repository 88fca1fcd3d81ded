import {buildSegment} from '../../test/records';
import {
  flushPromises,
  restartStore,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

test('a failed write is reported and goes out with the next one', async () => {
  const store = await startStore();
  store.services.storage.setMany.mockRejectedValue(new Error('SQLITE_FULL'));
  const taskId = store.tasks.addTask({text: 'Call the venue'});
  await flushPromises();
  expect(store.hasSaveFailed).toBe(true);

  store.services.storage.setMany.mockResolvedValue();
  await store.flushWrites();

  expect(store.services.storage.setMany.mock.lastCall[0]).toHaveProperty([
    `v1/tasks/${taskId}`,
  ]);
});

test('nothing is written after storage could not be read', async () => {
  const store = await startStoreWithBrief();
  const {storage} = store.services;
  await flushPromises();
  storage.getAllKeys.mockRejectedValue(new Error('SQLITE_IOERR'));
  storage.setMany.mockClear();

  const restartedStore = await restartStore(store);

  expect(restartedStore.hasLoadFailed).toBe(true);
  expect(storage.setMany).not.toHaveBeenCalled();
});

test('a transcript of several parts reads back in order after a restart', async () => {
  const store = await startStore();
  const segments = Array.from({length: 1001}, (_, index) =>
    buildSegment({id: `segment-${index}`}),
  );
  store.api.getTranscript.mockResolvedValueOnce({segments});
  await store.transcripts.downloadTranscript('session-1');

  const {transcripts} = await restartStore(store);
  await transcripts.loadTranscript('session-1');

  expect(transcripts.getTranscript('session-1').segments).toEqual(segments);
});
