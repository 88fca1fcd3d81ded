import {CURRENT_USER_FILTER} from '../../src/stores/models/task_owner';
import {
  buildBrief,
  buildSession,
  buildSpeaker,
  buildTask,
} from '../../test/records';
import {
  flushPromises,
  restartStore,
  startStore,
  startStoreWithBrief,
} from '../../test/store_setup';

const buildSpeakerTask = (id, ownerSpeakerId) =>
  buildTask({id, owner: null, ownerSpeakerId});
const listMyTaskIds = ({tasks}) =>
  tasks.filterTasks(CURRENT_USER_FILTER).map(({id}) => id);

function findGroupName({tasks}) {
  return Object.entries(tasks.groupTasks(tasks.visibleTasks)).find(
    ([, group]) => group.length > 0,
  )[0];
}

test.each([
  [{dueDate: '2027-03-02'}, 'overdue'],
  [{dueDate: '2027-03-03'}, 'today'],
  [{dueDate: '2027-03-04'}, 'upcoming'],
  [{dueDate: null}, 'noDate'],
  [{done: true}, 'done'],
])('a task with %j is in the group %s', async (fields, expectedGroupName) => {
  const store = await startStoreWithBrief({tasks: [buildTask(fields)]});

  expect(findGroupName(store)).toBe(expectedGroupName);
});

test('tasks regroup at local midnight', async () => {
  const store = await startStoreWithBrief({
    tasks: [buildTask({dueDate: '2027-03-03'})],
  });
  store.services.network.setOnline(false);

  await jest.advanceTimersByTimeAsync(12 * 60 * 60 * 1000);

  expect(findGroupName(store)).toBe('overdue');
});

test('a ticked task moves after half a second', async () => {
  const store = await startStoreWithBrief();

  store.tasks.toggleTask('task-1');
  expect(findGroupName(store)).toBe('upcoming');

  await jest.advanceTimersByTimeAsync(500);
  expect(findGroupName(store)).toBe('done');
});

test('a task added offline survives a restart', async () => {
  const store = await startStore();
  store.services.network.setOnline(false);
  const taskId = store.tasks.addTask({text: 'Call the venue'});

  const restartedStore = await restartStore(store);

  expect(restartedStore.tasks.getTask(taskId).text).toBe('Call the venue');
});

test.each([
  ['Priya', ['task-1']],
  ['Tom and Priya', ['task-1']],
  ['Priya Shah', []],
  ['Priyanka', []],
])(
  'for the user Priya Nair, owner "%s" gives my tasks %j',
  async (owner, expectedIds) => {
    const store = await startStoreWithBrief({tasks: [buildTask({owner})]});

    store.settings.updateSettings({displayName: 'Priya Nair'});

    expect(listMyTaskIds(store)).toEqual(expectedIds);
  },
);

test('the tasks of a speaker marked as the user are mine', async () => {
  const store = await startStoreWithBrief({
    tasks: [
      buildSpeakerTask('first', 'speaker-1'),
      buildSpeakerTask('second', 'speaker-2'),
    ],
  });

  store.briefs.nameSpeaker('brief-1', 'speaker-2', {
    name: null,
    isCurrentUser: true,
  });

  expect(listMyTaskIds(store)).toEqual(['second']);
});

test('the tasks of a solo memo are mine', async () => {
  const brief = buildBrief({
    sessions: [buildSession({speakers: [buildSpeaker()]})],
  });
  const store = await startStoreWithBrief({
    brief,
    tasks: [buildSpeakerTask('memo', 'speaker-1')],
  });

  expect(listMyTaskIds(store)).toEqual(['memo']);
});

test('unnamed speakers of two sessions have separate filters', async () => {
  const laterSession = buildSession({
    id: 'session-2',
    speakers: [
      buildSpeaker({id: 'speaker-3'}),
      buildSpeaker({id: 'speaker-4', number: 2}),
    ],
  });
  const store = await startStoreWithBrief({
    brief: buildBrief({sessions: [buildSession(), laterSession]}),
    tasks: [
      buildSpeakerTask('first', 'speaker-1'),
      buildSpeakerTask('second', 'speaker-3'),
    ],
  });

  expect(store.tasks.ownerFilters).toHaveLength(2);
});

test('two speakers given one name share a filter', async () => {
  const store = await startStoreWithBrief({
    tasks: [
      buildSpeakerTask('first', 'speaker-1'),
      buildSpeakerTask('second', 'speaker-2'),
    ],
  });

  store.briefs.nameSpeaker('brief-1', 'speaker-1', {name: 'Marcus'});
  store.briefs.nameSpeaker('brief-1', 'speaker-2', {name: 'Marcus'});

  expect(store.tasks.ownerFilters).toMatchObject([
    {name: 'Marcus', taskCount: 2},
  ]);
});

test('only names that the user typed are known names', async () => {
  const store = await startStoreWithBrief({
    tasks: [
      buildTask({owner: 'Anna'}),
      buildTask({id: 'task-2', owner: 'Tom'}),
    ],
  });

  store.tasks.editTask('task-1', {owner: 'Ana'});

  expect(store.tasks.knownNames).toEqual(['Ana']);
});

test('a reminder is scheduled at the local time on the due date', async () => {
  const store = await startStoreWithBrief();

  store.tasks.editTask('task-1', {reminderTime: '09:00'});
  await flushPromises();

  expect([...store.services.notifications.scheduled.values()]).toMatchObject([
    {title: 'Send the report', timestamp: new Date(2027, 2, 5, 9).getTime()},
  ]);
});

test.each(['toggleTask', 'deleteTask'])(
  '%s cancels the reminder',
  async actionName => {
    const store = await startStoreWithBrief({
      tasks: [buildTask({reminderTime: '09:00'})],
    });
    await flushPromises();

    store.tasks[actionName]('task-1');
    await flushPromises();

    expect(
      store.services.notifications.cancelNotification,
    ).toHaveBeenCalledWith('task-task-1');
  },
);

test.each([
  ['brief-1', ['Ana']],
  ['lease', ['Tenant', 'Ana']],
])(
  "a document's roles are suggested only for that document: %s",
  async (briefId, expectedNames) => {
    const {briefs, tasks} = await startStoreWithBrief();
    briefs.receiveBriefs([buildBrief({id: 'lease', kind: 'document'})]);
    tasks.receiveTasks([
      buildTask({id: 'task-2', briefId: 'lease', owner: 'Tenant'}),
    ]);

    expect(tasks.getSuggestedNames(briefId)).toEqual(expectedNames);
  },
);
