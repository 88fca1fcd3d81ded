import {sortByKey} from '../../utils/sorting';

export const ALL_OWNERS_FILTER = 'all';
export const CURRENT_USER_FILTER = 'mine';

// The server writes these in English whatever the brief's language is.
export const EVERYONE_OWNER = 'Everyone';
const NAME_SEPARATOR = /,? and |, /;

/** Splits "Ana and Tom" into its names. */
export function splitOwnerNames(ownerName) {
  return ownerName.split(NAME_SEPARATOR);
}

/** "Priya" and "Priya Nair" are one person; "Priya Nair" and "Priya Shah" are two. */
function isSamePerson(firstName, secondName) {
  const first = `${firstName.toLowerCase()} `;
  const second = `${secondName.toLowerCase()} `;
  return first.startsWith(second) || second.startsWith(first);
}

function findSpeaker(brief, speakerId) {
  for (const session of brief?.sessions ?? []) {
    const speaker = session.speakers.find(({id}) => id === speakerId);
    if (speaker) {
      return {speaker, session};
    }
  }
  return {speaker: null, session: null};
}

/** The speaker of a solo memo is the user, unless the user has said who it is. */
function isCurrentUserSpeaker(speaker, session) {
  return (
    speaker.isCurrentUser ||
    (session.speakers.length === 1 && !speaker.isNameEdited)
  );
}

/**
 * Returns null for a task with no owner, else `{name, speaker, isCurrentUser}`. `name` is null for
 * an unnamed speaker, and `speaker` is null for an owner who did not speak.
 */
export function resolveTaskOwner(task, {brief, displayName}) {
  const {speaker, session} = findSpeaker(brief, task.ownerSpeakerId);
  const name = speaker?.name ?? task.owner;
  if (!name && !speaker) {
    return null;
  }
  const isUserNamed =
    Boolean(name && displayName) &&
    splitOwnerNames(name).some(part => isSamePerson(part, displayName));
  const isUserSpeaking =
    Boolean(speaker) && isCurrentUserSpeaker(speaker, session);
  return {name, speaker, isCurrentUser: isUserNamed || isUserSpeaking};
}

/**
 * Returns one filter, `{key, name, speaker}`, for each person in `owner`. An unnamed speaker's key is
 * their id, because "Speaker 1" of two sessions are different people.
 */
export function getOwnerFilters(owner) {
  if (!owner.name) {
    return [{key: owner.speaker.id, name: null, speaker: owner.speaker}];
  }
  return splitOwnerNames(owner.name).map(name => ({
    key: `name:${name.toLowerCase()}`,
    name,
    speaker: null,
  }));
}

/** Returns the filters of the open `tasks`, each with `briefId` and `taskCount`, busiest first. */
export function countOwnerFilters(tasks, getTaskFilters) {
  const filtersByKey = new Map();
  for (const task of tasks.filter(({done}) => !done)) {
    for (const filter of getTaskFilters(task)) {
      if (!filtersByKey.has(filter.key)) {
        filtersByKey.set(filter.key, {
          ...filter,
          briefId: task.briefId,
          taskCount: 0,
        });
      }
      filtersByKey.get(filter.key).taskCount += 1;
    }
  }
  return sortByKey([...filtersByKey.values()], filter =>
    filter.name ? -filter.taskCount : 0,
  );
}

export function matchesOwnerFilter(owner, filterKey) {
  if (!owner) {
    return false;
  }
  if (filterKey === CURRENT_USER_FILTER) {
    return owner.isCurrentUser;
  }
  return getOwnerFilters(owner).some(({key}) => key === filterKey);
}
