import {getVisibleSections} from './brief_record';
import {EVERYONE_OWNER, resolveTaskOwner, splitOwnerNames} from './task_owner';

const MAX_SUGGESTION_COUNT = 3;

/** Returns `{key, name?}` for questions that this brief can answer, since each one costs a run. */
export function listSuggestedQuestions(brief, tasks) {
  const sections = getVisibleSections(brief);
  const suggestSection = key => sections[key].length > 0 && {key};
  const ownerName = tasks
    .filter(task => !task.done)
    .map(task => resolveTaskOwner(task, {brief})?.name)
    .find(name => name && name !== EVERYONE_OWNER);
  return [
    ...['decisions', 'keyNumbers', 'concerns'].map(suggestSection),
    brief.kind === 'meeting' &&
      ownerName && {key: 'owner', name: splitOwnerNames(ownerName)[0]},
    tasks.some(task => task.dueDate) && {key: 'tasks'},
    ...['followUps', 'keyPoints'].map(suggestSection),
  ]
    .filter(Boolean)
    .slice(0, MAX_SUGGESTION_COUNT);
}
