import '../src/i18n';
import {createRootStore} from '../src/stores/Root';
import {createFakeApi} from './fake_api';
import {createFakeServices, createPickedFile} from './fake_services';
import {buildBrief, buildJobResult, buildTask} from './records';

// Importing this module gives each test fake timers at noon on Wednesday 3 March 2027.
const startedStores = [];

beforeEach(() => {
  // mobx-state-tree ends each flow in a microtask.
  jest.useFakeTimers({
    now: new Date(2027, 2, 3, 12),
    doNotFake: ['queueMicrotask'],
  });
});

afterEach(() => {
  startedStores.splice(0).forEach(store => store.stop());
  jest.useRealTimers();
});

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export async function startStore(
  services = createFakeServices(),
  api = createFakeApi(services),
) {
  const store = createRootStore(services, api);
  startedStores.push(store);
  await store.start();
  await flushPromises();
  return store;
}

/** Starts a store that holds one brief and `tasks`. */
export async function startStoreWithBrief({
  brief = buildBrief(),
  tasks = [buildTask()],
  isSignedIn = false,
} = {}) {
  const store = await startStore();
  if (isSignedIn) {
    await signIn(store);
  }
  await Promise.all(
    brief.sessions.map(({id}) => store.transcripts.downloadTranscript(id)),
  );
  store.briefs.receiveBriefs([brief]);
  store.tasks.receiveTasks(tasks);
  return store;
}

/** Simulates a kill and a new launch on the same device and server. */
export async function restartStore(store) {
  await flushPromises();
  store.stop();
  return startStore(store.services, store.api);
}

export async function signIn(store) {
  await store.account.signIn('priya@example.com', '123456');
  await flushPromises();
}

export async function importAudio(store) {
  const runId = await store.imports.importAudio(
    createPickedFile(store.services.files),
    {recordedAt: new Date()},
  );
  await flushPromises();
  return runId;
}

/** Reports a job's end over the socket. Its result has one brief and one task. */
export async function finishJob(store, jobFields) {
  const result = buildJobResult(
    {status: 'ready', ...jobFields},
    {briefs: [buildBrief()], tasks: [buildTask()]},
  );
  store.api.getJob.mockResolvedValueOnce(result);
  store.api.emitEvent({type: 'job', job: result.job});
  await flushPromises();
}
