const {expect, test} = require('@playwright/test');
const fc = require('fast-check');
const {startDevice} = require('./support/device');
const {createEmailAddress} = require('./support/mail');
const {runManageCommand} = require('./support/manage');

const SEED = 20270303;
const SCENARIO_COUNT = 8;
const STEP_COUNT = 80;

const OPERATIONS = {
  addTask: ({store, text}) => store.tasks.addTask({text}),
  addBriefTask: ({store, brief, text}) =>
    brief && store.tasks.addTask({text, briefId: brief.id}),
  editTaskText: ({store, task, text}) =>
    task && store.tasks.editTask(task.id, {text}),
  editTaskOwner: ({store, task, text}) =>
    task && store.tasks.editTask(task.id, {owner: text}),
  toggleTask: ({store, task}) => task && store.tasks.toggleTask(task.id),
  deleteTask: ({store, task}) => task && store.tasks.deleteTask(task.id),
  undoDeletes: ({store}) =>
    [...store.tasks.undoTimeoutIds.keys()].forEach(id =>
      store.tasks.undoDelete(id),
    ),
  renameBrief: ({store, brief, text}) =>
    brief && store.briefs.renameBrief(brief.id, text),
  editLine: ({store, brief, text}) =>
    brief && store.briefs.editLine(brief.id, brief.content.summary[0].id, text),
  nameSpeaker: ({store, brief, text}) =>
    brief &&
    store.briefs.nameSpeaker(brief.id, brief.sessions[0].speakers[0].id, {
      name: text,
    }),
  // Keeps the last brief, so that later steps still have one to edit.
  deleteBrief: ({store, brief}) =>
    store.briefs.records.size > 1 && store.briefs.deleteBrief(brief.id),
  editSettings: ({store, text}) =>
    store.settings.updateSettings({displayName: text}),
  disconnect: ({device}) => device.setOnline(false),
  dropResponses: ({device}) => {
    device.isDroppingResponses = true;
  },
  reconnect: ({device}) => reconnectDevice(device),
  restartApp: ({device}) => device.restartApp(),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  deviceIndex: fc.nat(1),
  // A small range makes both devices edit the same records.
  recordIndex: fc.nat(3),
});

function reconnectDevice(device) {
  device.isDroppingResponses = false;
  device.setOnline(true);
  return device.store.sync.requestSync();
}

function sortById(records) {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

function applyStep(device, {operationName, recordIndex}, text) {
  const {store} = device;
  const selectRecord = records =>
    sortById(records)[recordIndex % records.length];
  return OPERATIONS[operationName]({
    device,
    store,
    text,
    brief: selectRecord(store.briefs.allRecords),
    task: selectRecord(store.tasks.visibleTasks),
  });
}

function readState({store}) {
  return {
    briefs: sortById(store.briefs.allRecords),
    tasks: sortById(store.tasks.visibleTasks),
    displayName: store.settings.displayName,
    pendingEntries: store.outbox.allRecords,
  };
}

const scenarios = fc
  .sample(fc.array(stepArbitrary, {minLength: STEP_COUNT}), {
    seed: SEED,
    numRuns: SCENARIO_COUNT,
  })
  .map(steps => ({steps, email: createEmailAddress()}));

test.beforeAll(() => {
  runManageCommand('seed_accounts', ...scenarios.map(({email}) => email));
});

scenarios.forEach(({steps, email}, scenarioIndex) => {
  test(`two devices converge after random edits and disconnections, scenario ${scenarioIndex}`, async () => {
    const devices = [await startDevice(email), await startDevice(email)];
    for (const [stepIndex, step] of steps.entries()) {
      await applyStep(devices[step.deviceIndex], step, `Edit ${stepIndex}`);
    }

    // A restart ends Undo, and the second round reads what the other device sent in the first.
    for (const device of [...devices, ...devices]) {
      await device.restartApp();
      await reconnectDevice(device);
    }

    const newDevice = await startDevice(email);
    await Promise.all([...devices, newDevice].map(device => device.stopApp()));
    expect(readState(devices[0])).toEqual(readState(newDevice));
    expect(readState(devices[1])).toEqual(readState(newDevice));
  });
});
