import {reaction} from 'mobx';

/** Sends the waiting recordings after a sign-in, an upgrade or a new month. Returns a function that stops. */
export function watchQuota({account, runs}) {
  return reaction(
    () => account.runsLeft ?? Infinity,
    (runsLeft, previousRunsLeft) => {
      if (runsLeft > previousRunsLeft) {
        runs.retryWaitingRuns();
      }
    },
  );
}
