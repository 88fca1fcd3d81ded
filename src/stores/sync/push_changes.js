import {isMissingRecordError} from '../../utils/errors';

/** The time of the change on the server's clock, and always later than the version that it changed. */
function getUpdatedAt({sync}, {changedAtMs, baseUpdatedAt}) {
  const earliestMs = baseUpdatedAt ? Date.parse(baseUpdatedAt) + 1 : 0;
  return new Date(
    Math.max(changedAtMs + sync.clockOffsetMs, earliestMs),
  ).toISOString();
}

/** Sends a brief that only this device holds. The server ignores it if it has the brief. */
export async function pushSnapshot({api, tasks, transcripts}, brief) {
  const snapshot = {
    brief,
    tasks: tasks.getBriefRecords(brief.id),
    transcripts: await Promise.all(
      brief.sessions.map(async ({id}) => ({
        sessionId: id,
        segments: await transcripts.fetchSegments(id),
      })),
    ),
  };
  return api.putBrief(brief.id, {updatedAt: brief.updatedAt, snapshot});
}

async function pushImport(root, entry) {
  const {briefs, outbox} = root;
  const localBrief = briefs.getBrief(entry.recordId);
  if (localBrief) {
    const brief = await pushSnapshot(root, localBrief);
    briefs.receiveBriefs([brief]);
    if (brief.kind === 'meeting') {
      brief.sessions
        .filter(({mediaKey}) => !mediaKey)
        .forEach(session => outbox.enqueueChanges('audio', session));
    }
  }
  outbox.completeEntry(entry);
}

async function pushSettings(root, entry) {
  const profile = await root.api.putSettings({
    ...entry.changes,
    updatedAt: getUpdatedAt(root, entry),
  });
  root.outbox.completeEntry(entry);
  root.account.receiveProfile(profile);
}

/** Sends the entry of a brief or a task, and returns the server's record, or null after a delete. */
export async function sendRecordChanges(root, entry) {
  const {api} = root;
  const {deleted, sessionIds, ...fields} = entry.changes;
  if (deleted) {
    await (entry.type === 'brief'
      ? api.deleteBrief(entry.recordId, sessionIds)
      : api.deleteTask(entry.recordId));
    return null;
  }
  const putRecord = entry.type === 'brief' ? api.putBrief : api.putTask;
  return putRecord(entry.recordId, {
    ...fields,
    updatedAt: getUpdatedAt(root, entry),
  });
}

export function ignoreMissingRecord(error) {
  if (!isMissingRecordError(error)) {
    throw error;
  }
  return null;
}

async function pushBrief(root, entry) {
  const brief = await sendRecordChanges(root, entry).catch(ignoreMissingRecord);
  root.outbox.completeEntry(entry);
  if (brief) {
    root.briefs.receiveBriefs([brief]);
  }
}

async function pushTask(root, entry) {
  const task = await sendRecordChanges(root, entry).catch(ignoreMissingRecord);
  root.outbox.completeEntry(entry);
  if (task) {
    root.tasks.receiveTasks([task]);
  } else {
    root.tasks.removeRecords([entry.recordId]);
  }
}

const PUSH_FUNCTIONS = {
  import: pushImport,
  settings: pushSettings,
  brief: pushBrief,
  task: pushTask,
};

function isReadyToSend({outbox, tasks}, {type, recordId}) {
  if (type === 'brief') {
    return !outbox.getEntry('import', recordId);
  }
  if (type === 'task') {
    return (
      !tasks.undoTimeoutIds.has(recordId) &&
      !outbox.getEntry('import', tasks.records.get(recordId)?.briefId)
    );
  }
  return type !== 'audio';
}

/** Sends the current state of one outbox entry, and stores the server's reply. */
export async function pushEntry(root, entryId) {
  const entry = root.outbox.records.get(entryId);
  if (entry && isReadyToSend(root, entry)) {
    await PUSH_FUNCTIONS[entry.type](root, entry);
  }
}
