import {v4 as createUuid} from 'uuid';

export const RUN_STAGES = ['uploading', 'transcribing', 'briefing'];
const INACTIVE_STATUSES = ['ready', 'failed', 'waiting'];
// An estimate from less progress than this is mostly start-up time.
const MIN_PROGRESS_FOR_ESTIMATE = 0.1;

/**
 * A run is one request for the server to process something. Its id is the job's idempotency key.
 *
 * @typedef {object} Run
 * @property {'create' | 'regenerate' | 'ask' | 'plan' | 'split' | 'redate'} kind
 * @property {'queued' | 'uploading' | 'transcribing' | 'briefing' | 'ready' | 'failed' | 'waiting'} status
 *   `waiting` means that the quota is used up.
 * @property {object} request The body of the request that starts the job.
 * @property {?{fileName: string, fileType: string, sizeBytes: number}} file
 * @property {?string} errorCode Why it failed or, while it is active, why it is delayed.
 * @property {?string} resultBriefId The brief to open when it is ready: another one after a merge.
 */

/** @returns {Run} */
export function createRun(fields) {
  return {
    id: createUuid(),
    briefId: null,
    taskId: null,
    file: null,
    mediaKey: null,
    durationSec: null,
    status: 'queued',
    isSubmitted: false,
    errorCode: null,
    resultBriefId: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Returns the index in RUN_STAGES of the stage that an active or ready run is in or queued for. */
export function getStageIndex(run) {
  if (run.status === 'queued') {
    return run.isSubmitted ? 1 : 0;
  }
  return run.status === 'ready'
    ? RUN_STAGES.length
    : RUN_STAGES.indexOf(run.status);
}

export function isRunActive(run) {
  return !INACTIVE_STATUSES.includes(run.status);
}

/** Returns a stage's progress, `{status, fraction, secondsLeft}`, after a new report of `fraction`. */
export function advanceProgress(previous, {status, fraction}) {
  const start =
    previous?.status === status
      ? previous.start
      : {fraction, timeMs: Date.now()};
  const completedFraction = fraction - start.fraction;
  const elapsedSeconds = (Date.now() - start.timeMs) / 1000;
  const secondsLeft =
    completedFraction >= MIN_PROGRESS_FOR_ESTIMATE
      ? Math.ceil((elapsedSeconds * (1 - fraction)) / completedFraction)
      : null;
  return {status, fraction, secondsLeft, start};
}
