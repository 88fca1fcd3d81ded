import {observable, runInAction} from 'mobx';

/** The page's writing direction, which the root view observes. */
export const writingDirection = observable.box('ltr');

function getTimeOptions() {
  return new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
}

export const locale = {
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => getTimeOptions().timeZone,
  uses24HourClock: () => !getTimeOptions().hour12,

  /** Returns whether a restart is needed, which in a browser it never is. */
  setRightToLeft(isRightToLeft) {
    document.dir = isRightToLeft ? 'rtl' : 'ltr';
    runInAction(() => writingDirection.set(document.dir));
    return false;
  },
};
