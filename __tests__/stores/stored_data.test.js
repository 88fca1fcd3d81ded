import {getVisibleSections} from '../../src/stores/models/brief_record';
import {createFakeServices} from '../../test/fake_services';
// What a device held under format version 1. Never edit it: add a migration, and a file for the new version.
import storedValues from '../../test/fixtures/storage_v1.json';
import {flushPromises, startStore} from '../../test/store_setup';

async function openStoredData() {
  const services = createFakeServices();
  Object.entries(storedValues).forEach(([key, value]) =>
    services.storage.values.set(key, JSON.stringify(value)),
  );
  await services.keychain.setSecret(
    'tokens',
    '{"accessToken":"access","refreshToken":"refresh"}',
  );
  services.network.setOnline(false);
  return startStore(services);
}

describe('data of format version 1', () => {
  test('keeps the user signed in', async () => {
    const {account} = await openStoredData();

    expect(account).toMatchObject({
      needsSignIn: false,
      profile: {email: 'priya@example.com'},
    });
  });

  test('keeps the settings', async () => {
    const {settings} = await openStoredData();

    expect(settings).toMatchObject({
      displayName: 'Priya',
      reminderTime: '08:30',
    });
  });

  test('opens the brief', async () => {
    const [brief] = (await openStoredData()).briefs.searchBriefs('Launch call');

    expect(getVisibleSections(brief).decisions).toMatchObject([
      {text: 'Move the launch to March.'},
    ]);
  });

  test('keeps the answers', async () => {
    const [brief] = (await openStoredData()).briefs.sortedBriefs;

    expect(brief.answers).toMatchObject([{question: 'What was decided?'}]);
  });

  test('opens the transcript', async () => {
    const {briefs, transcripts} = await openStoredData();
    const [sessionId] = briefs.sessionsById.keys();

    const [segment] = await transcripts.fetchSegments(sessionId);

    expect(segment.text).toContain('get started');
  });

  test('keeps the tasks with their owners, dates and ticks', async () => {
    const {tasks} = await openStoredData();

    expect(tasks.groupTasks(tasks.visibleTasks)).toMatchObject({
      overdue: [
        {text: 'Send the report', owner: 'Anna', dueDate: '2027-01-08'},
        {text: 'Call the caterer', owner: null, dueDate: '2027-01-20'},
      ],
      done: [{text: 'Book the venue', owner: 'Marcus', dueDate: '2027-01-15'}],
    });
  });

  test('keeps the queued upload', async () => {
    const {runs} = await openStoredData();

    expect(runs.briefRuns).toMatchObject([
      {status: 'queued', request: {fileName: 'Supplier call.wav'}},
    ]);
  });

  test('offers the recording that was cut off', async () => {
    const {recorder} = await openStoredData();

    expect(recorder.recoveredDrafts).toHaveLength(1);
  });

  test('sends the pending changes on reconnecting', async () => {
    const {api, services} = await openStoredData();

    services.network.setOnline(true);
    await flushPromises();

    expect(api.putBrief.mock.lastCall[1].title).toBe('Launch call');
  });
});
