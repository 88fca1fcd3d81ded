import i18next from 'i18next';
import {flow} from 'mobx-state-tree';
import {
  getErrorCode,
  isMissingRecordError,
  isTransientError,
} from '../utils/errors';
import {createMutex} from '../utils/mutex';
import {BaseStore} from './models/BaseStore';
import {isRunActive} from './models/run_record';
import {submitRun, uploadRunFile} from './runs/submit_run';

// The server no longer has the media or the result, and takes the run again free of charge.
const RESUBMIT_ERROR_CODES = ['result_expired', 'upload_missing'];

/** Takes each run through upload, submission and result. Every step is safe to repeat. */
export const RunScheduler = BaseStore.named('RunScheduler')
  .volatile(() => ({
    controllersByRunId: new Map(),
    runUploadExclusive: createMutex(),
  }))
  .actions(self => {
    const {root} = self;

    async function startJob(run, signal) {
      // A job must not outlive the record of its id, or a restart would pay for it again.
      await root.flushWrites();
      if (!run.file) {
        return submitRun(root, run.id);
      }
      const notification = {
        title: i18next.t('notifications.uploadingTitle'),
        body: i18next.t('notifications.uploadingBody'),
      };
      return self.services.backgroundTasks.runInBackground(
        notification,
        async () => {
          await self.runUploadExclusive(() =>
            uploadRunFile(root, run.id, signal),
          );
          await submitRun(root, run.id);
        },
      );
    }

    async function fetchResult(runId) {
      const run = root.runs.getRun(runId);
      if (!run?.isSubmitted || !isRunActive(run)) {
        return;
      }
      const result = await self.api.getJob(runId);
      // The server moves a merged session out of a brief when it receives that brief's delete.
      if (root.outbox.getChanges('brief', result.job.targetBriefId)?.deleted) {
        return;
      }
      const newSessions = result.briefs
        .flatMap(brief => brief.sessions)
        .filter(({id}) => !root.transcripts.isStored(id));
      await Promise.all(
        newSessions.map(({id}) => root.transcripts.downloadTranscript(id)),
      );
      self.receiveResult(run, result);
      await Promise.all(
        newSessions.map(({id}) => root.transcripts.deleteIfOrphaned(id)),
      );
    }

    function finishRun(run, job) {
      root.runs.updateRun(run.id, {
        status: 'ready',
        errorCode: null,
        resultBriefId: job.targetBriefId ?? run.briefId,
      });
      root.sync.enqueueReceipt(run.id);
      if (run.file && run.request.kind === 'document') {
        self.services.files.deleteFile(run.file.fileName);
      }
    }

    function failRun(runId, errorCode) {
      if (RESUBMIT_ERROR_CODES.includes(errorCode)) {
        root.runs.updateRun(runId, {
          status: 'queued',
          isSubmitted: false,
          mediaKey: null,
        });
        return;
      }
      root.runs.updateRun(runId, {
        status: 'failed',
        isSubmitted: false,
        errorCode,
      });
      root.sync.enqueueReceipt(runId);
    }

    function reportJobProgress(job) {
      root.runs.reportProgress(job.id, {
        status: job.status,
        fraction: job.progress,
      });
      if (job.durationSec) {
        root.runs.updateRun(job.id, {durationSec: job.durationSec});
      }
    }

    /** A recording or a document waits for quota; the user asks for any other run again. */
    function refuseRun(run) {
      failRun(run.id, 'quota_exceeded');
      if (run.kind === 'create') {
        root.runs.updateRun(run.id, {status: 'waiting'});
      } else if (run.kind !== 'ask') {
        root.runs.removeRun(run.id);
      }
      root.account.reportQuotaRefusal(run);
    }

    function handleRunError(runId, error) {
      const run = root.runs.getRun(runId);
      if (!run || error.code === 'cancelled') {
        return;
      }
      root.account.handleRequestError(error);
      if (error.status === 402) {
        refuseRun(run);
      } else if (run.isSubmitted && isMissingRecordError(error)) {
        failRun(runId, 'result_expired');
      } else if (
        isTransientError(error) &&
        (run.isSubmitted || run.kind !== 'ask')
      ) {
        root.runs.updateRun(runId, {
          status: run.isSubmitted ? run.status : 'queued',
          errorCode: error.code,
        });
      } else {
        failRun(runId, getErrorCode(error));
      }
    }

    return {
      advanceRuns() {
        if (root.canReachServer) {
          root.runs.unfinishedRuns
            .filter(
              run => isRunActive(run) && !self.controllersByRunId.has(run.id),
            )
            .forEach(run => self.advanceRun(run));
        }
      },

      advanceRun: flow(function* (run) {
        const controller = new AbortController();
        self.controllersByRunId.set(run.id, controller);
        try {
          if (!run.isSubmitted) {
            yield startJob(run, controller.signal);
          }
          yield self.refreshRun(run.id);
        } catch (error) {
          handleRunError(run.id, error);
        }
        self.controllersByRunId.delete(run.id);
      }),

      refreshRun: flow(function* (runId) {
        try {
          yield root.sync.runExclusive(() => fetchResult(runId));
        } catch (error) {
          handleRunError(runId, error);
        }
      }),

      receiveResult(run, {job, briefs, tasks, account}) {
        root.account.receiveProfile(account);
        root.briefs.receiveBriefs(briefs);
        root.tasks.receiveTasks(tasks);
        if (job.status === 'ready') {
          finishRun(run, job);
        } else if (job.status === 'failed') {
          failRun(run.id, job.errorCode);
        } else {
          reportJobProgress(job);
        }
      },

      receiveJobEvent(job) {
        const run = root.runs.getRun(job.id);
        if (!run?.isSubmitted || !isRunActive(run)) {
          return;
        }
        if (isRunActive(job)) {
          reportJobProgress(job);
        } else {
          self.refreshRun(run.id);
        }
      },

      abortRun(runId) {
        self.controllersByRunId.get(runId)?.abort();
      },

      /** Stops the uploads in progress. They resume on the next `advanceRuns`. */
      suspendUploads() {
        self.controllersByRunId.forEach(controller => controller.abort());
        root.runs
          .findRuns({status: 'uploading'})
          .forEach(run => root.runs.updateRun(run.id, {status: 'queued'}));
      },
    };
  });
