import {isTransientError} from '../../utils/errors';
import {
  ignoreMissingRecord,
  pushSnapshot,
  sendRecordChanges,
} from '../sync/push_changes';

function selectBriefs({briefs}, run) {
  if (run.kind !== 'create') {
    return [briefs.getBrief(run.briefId)].filter(Boolean);
  }
  // A new recording can merge into any earlier meeting.
  return run.request.kind === 'meeting'
    ? briefs.sortedBriefs.filter(({kind}) => kind === 'meeting')
    : [];
}

/** A refused brief fails the run only when the run names it. Any other is only a merge candidate. */
async function pushContextBrief(root, brief, run) {
  try {
    await pushSnapshot(root, brief);
  } catch (error) {
    const requiredIds = [run.briefId, run.request.followUpBriefId];
    if (isTransientError(error) || requiredIds.includes(brief.id)) {
      throw error;
    }
  }
}

/** The server keeps nothing for a guest, so this sends it the briefs and tasks that `run` reads. */
export async function pushGuestContext(root, run) {
  const recordIds = new Set([run.taskId]);
  for (const brief of selectBriefs(root, run)) {
    await pushContextBrief(root, brief, run);
    [brief, ...root.tasks.getBriefRecords(brief.id)].forEach(({id}) =>
      recordIds.add(id),
    );
  }
  // A snapshot is ignored while the server has not purged the brief, so the edits follow it.
  for (const entry of root.outbox.sortedEntries) {
    const isBriefDelete = entry.type === 'brief' && entry.changes.deleted;
    const isUndoOffered = root.tasks.undoTimeoutIds.has(entry.recordId);
    if (isBriefDelete || (recordIds.has(entry.recordId) && !isUndoOffered)) {
      await sendRecordChanges(root, entry).catch(ignoreMissingRecord);
    }
  }
}
