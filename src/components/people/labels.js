import i18next from 'i18next';
import {markDirection} from '../../i18n/formatters';
import {EVERYONE_OWNER, splitOwnerNames} from '../../stores/models/task_owner';

export function getSpeakerLabel({name, number, isCurrentUser}) {
  return (
    name ??
    (isCurrentUser
      ? i18next.t('people.me')
      : i18next.t('people.speaker', {number}))
  );
}

/** Translates the words that the server writes in English: "Everyone", "and" and speaker labels. */
export function getOwnerLabel({name, speaker}) {
  if (!name) {
    return getSpeakerLabel(speaker);
  }
  if (name === EVERYONE_OWNER) {
    return i18next.t('people.everyone');
  }
  const names = splitOwnerNames(name);
  const last = names.pop();
  return names.length > 0
    ? markDirection(
        i18next.t('people.pair', {first: names.join(', '), second: last}),
      )
    : last;
}
