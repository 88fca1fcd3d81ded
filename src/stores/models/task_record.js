import {memoizeByRecord} from '../../utils/memoize';
import {sortByKey} from '../../utils/sorting';

/** @typedef {import('../../api/schema').components['schemas']['Task']} Task */

const EXTRACTED_FIELDS = ['text', 'owner', 'dueDate'];

export const TASK_GROUP_NAMES = [
  'overdue',
  'today',
  'upcoming',
  'noDate',
  'done',
];

/** @returns {Task} */
export function createManualTask(id) {
  const now = new Date().toISOString();
  return {
    id,
    briefId: null,
    source: 'manual',
    text: '',
    owner: null,
    ownerSpeakerId: null,
    dueDate: null,
    deadlineExpression: null,
    editedFields: [],
    done: false,
    doneAt: null,
    reminderTime: null,
    plan: null,
    mentions: [],
    createdAt: now,
    updatedAt: now,
    revision: 0,
    deleted: false,
  };
}

/** @returns {Task} */
export function applyTaskChanges(task, changes) {
  return {
    ...task,
    ...changes,
    ...('owner' in changes && {ownerSpeakerId: null}),
    editedFields: EXTRACTED_FIELDS.filter(
      field => field in changes || task.editedFields.includes(field),
    ),
  };
}

/** Returns a phrase such as "ASAP" that gave no date, unless the user has since edited the date. */
export function getVagueDeadline(task) {
  return task.dueDate || task.editedFields.includes('dueDate')
    ? null
    : task.deadlineExpression;
}

/** `today` and `dueDate` are calendar dates, YYYY-MM-DD, which compare as strings. */
export function getDueGroupName(dueDate, today) {
  if (!dueDate) {
    return 'noDate';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}

// By due date, and then in the order that the tasks were spoken.
const getSortKey = memoizeByRecord(({dueDate, createdAt, mentions}) => {
  const startMs = String(mentions[0]?.startMs ?? 0).padStart(9, '0');
  return [dueDate, createdAt, startMs].join();
});

/** Returns the tasks of each group: open ones by due date, and done ones latest first. */
export function groupTasksByDueDate(
  tasks,
  today,
  isListedAsDone = task => task.done,
) {
  const groups = Object.fromEntries(TASK_GROUP_NAMES.map(name => [name, []]));
  tasks.forEach(task =>
    groups[
      isListedAsDone(task) ? 'done' : getDueGroupName(task.dueDate, today)
    ].push(task),
  );
  const sortByDueDate = group => sortByKey(group, getSortKey);
  return {
    overdue: sortByDueDate(groups.overdue),
    today: sortByDueDate(groups.today),
    upcoming: sortByDueDate(groups.upcoming),
    noDate: sortByDueDate(groups.noDate),
    done: sortByKey(
      groups.done,
      task => task.doneAt ?? task.updatedAt,
    ).reverse(),
  };
}
