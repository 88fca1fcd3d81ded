import {AppError, isMissingRecordError} from '../../utils/errors';
import {pushGuestContext} from './guest_context';

/** Uploads the run's file from the server's offset, or from the start if that upload has expired. */
export async function uploadRunFile(root, runId, signal) {
  const {api, runs, services} = root;
  const run = runs.getRun(runId);
  if (!run) {
    return;
  }
  if ((await services.files.getSize(run.file.fileName)) === null) {
    throw new AppError('file_missing', {
      detail: `fileName=${run.file.fileName} does not exist`,
    });
  }
  try {
    await api.uploadFile({
      file: run.file,
      mediaKey: run.mediaKey,
      metadata: {jobId: runId},
      signal,
      onCreate: mediaKey => runs.updateRun(runId, {mediaKey}),
      onProgress: fraction =>
        runs.reportProgress(runId, {status: 'uploading', fraction}),
    });
  } catch (error) {
    if (!run.mediaKey || !isMissingRecordError(error)) {
      throw error;
    }
    runs.updateRun(runId, {mediaKey: null});
    await uploadRunFile(root, runId, signal);
  }
}

function buildRequestBody({briefs, tasks}, run) {
  if (run.kind !== 'create') {
    return run.request;
  }
  const {followUpBriefId, ...request} = run.request;
  return {
    ...request,
    ...(run.mediaKey && {mediaKey: run.mediaKey}),
    ...(briefs.getBrief(followUpBriefId) && {followUpBriefId}),
    knownNames: tasks.knownNames,
  };
}

/** Starts the run's job, after the server has every local record that the job reads. */
export async function submitRun(root, runId) {
  const {account, api, outbox, runs, sync} = root;
  if (account.isSignedIn && outbox.records.size > 0) {
    await sync.requestSync();
  }
  await sync.runExclusive(async () => {
    const run = runs.getRun(runId);
    if (!run) {
      return;
    }
    if (!account.isSignedIn) {
      await pushGuestContext(root, run);
    }
    await api.startJob(run, buildRequestBody(root, run));
    runs.updateRun(runId, {isSubmitted: true});
  });
}
