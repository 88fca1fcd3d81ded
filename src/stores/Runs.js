import {observable} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {sortByKey} from '../utils/sorting';
import {RecordStore} from './models/RecordStore';
import {advanceProgress, createRun, isRunActive} from './models/run_record';

const NO_PROGRESS = {fraction: 0, secondsLeft: null};
const UPDATE_RUN_KINDS = ['regenerate', 'split', 'redate'];

/** The persistent queue of runs. Each `enqueue…` action returns the run's id; RunScheduler sends them. */
export const Runs = RecordStore.named('Runs')
  .volatile(() => ({progressByRunId: observable.map({}, {deep: false})}))
  .views(self => ({
    /** Every run that has no result yet, oldest first. */
    get unfinishedRuns() {
      return sortByKey(
        self.allRecords.filter(run => run.status !== 'ready'),
        run => run.createdAt,
      );
    },

    /** The recordings and documents that are not briefs yet, newest first. */
    get briefRuns() {
      const {sessionsById} = self.root.briefs;
      // A sync can deliver the brief just before its run reads the result.
      return self.unfinishedRuns
        .filter(
          run =>
            run.kind === 'create' && !sessionsById.has(run.request.sessionId),
        )
        .reverse();
    },

    getRun(runId) {
      return self.records.get(runId) ?? null;
    },

    /** Returns the unfinished runs whose fields equal those of `filter`, such as `{kind: 'plan', taskId}`. */
    findRuns(filter) {
      return self.unfinishedRuns.filter(run =>
        Object.entries(filter).every(([field, value]) => run[field] === value),
      );
    },

    /** Returns the unfinished runs that will change a brief's content, follow-up recordings included. */
    getBriefUpdateRuns(briefId) {
      return self.unfinishedRuns.filter(run =>
        UPDATE_RUN_KINDS.includes(run.kind)
          ? run.briefId === briefId
          : run.request.followUpBriefId === briefId,
      );
    },

    isUpdatingBrief(briefId) {
      return self.getBriefUpdateRuns(briefId).some(isRunActive);
    },

    /** Returns the questions about `brief` with no answer yet. A sync can deliver one before its run ends. */
    getUnansweredRuns(brief) {
      return self
        .findRuns({kind: 'ask', briefId: brief.id})
        .filter(run => !brief.answers.some(({id}) => id === run.id));
    },

    /** Returns `{fraction, secondsLeft}` for the run's current stage. */
    getProgress(runId) {
      const progress = self.progressByRunId.get(runId);
      return progress && progress.status === self.getRun(runId)?.status
        ? progress
        : NO_PROGRESS;
    },
  }))
  .actions(self => {
    const {root} = self;

    function enqueueRun(fields) {
      const run = createRun(fields);
      self.putRecords([run]);
      root.runScheduler.advanceRuns();
      return run.id;
    }

    return {
      /** `source` is `{sessionId, kind, sourceType, recordedAt, timeZone, sourceLanguage, …}` of `POST /briefs`. */
      enqueueBrief(source, {file = null, durationSec = null} = {}) {
        const briefId = createUuid();
        const request = {
          ...source,
          id: briefId,
          outputLanguage: root.settings.activeBriefLanguage,
        };
        return enqueueRun({
          kind: 'create',
          briefId,
          request,
          file,
          durationSec,
        });
      },

      enqueuePlainLanguage(briefId) {
        root.briefs.setShowsOriginal(briefId, false);
        return enqueueRun({
          kind: 'regenerate',
          briefId,
          request: {plainLanguage: true},
        });
      },

      enqueueLanguageChange(briefId, outputLanguage) {
        return enqueueRun({
          kind: 'regenerate',
          briefId,
          request: {outputLanguage},
        });
      },

      /** The answer arrives in `brief.answers` under the run's id. A question that cannot be sent fails at once. */
      enqueueQuestion(briefId, question) {
        const failure = root.canReachServer
          ? {}
          : {status: 'failed', errorCode: 'server_unreachable'};
        return enqueueRun({
          kind: 'ask',
          briefId,
          request: {question: question.trim()},
          ...failure,
        });
      },

      enqueuePlan(taskId) {
        const {briefId} = root.tasks.getTask(taskId);
        const subject = briefId
          ? {taskId}
          : {outputLanguage: root.settings.activeBriefLanguage};
        return enqueueRun({
          kind: 'plan',
          briefId,
          taskId,
          request: {...subject, today: root.today},
        });
      },

      enqueueSplit(briefId, sessionId) {
        return enqueueRun({
          kind: 'split',
          briefId,
          request: {sessionId, newBriefId: createUuid()},
        });
      },

      /** `recordedAt` is a Date. */
      enqueueDateChange(briefId, sessionId, recordedAt) {
        const request = {
          sessionId,
          recordedAt: recordedAt.toISOString(),
          timeZone: self.services.locale.getTimeZone(),
        };
        return enqueueRun({kind: 'redate', briefId, request});
      },

      /** Sends a failed or waiting run again under the same id, so that it is charged at most once. */
      retryRun(runId, requestChanges = {}) {
        const request = {...self.getRun(runId).request, ...requestChanges};
        self.updateRun(runId, {
          request,
          status: 'queued',
          isSubmitted: false,
          errorCode: null,
        });
        root.runScheduler.advanceRuns();
      },

      retryWaitingRuns() {
        self
          .findRuns({status: 'waiting'})
          .forEach(run => self.retryRun(run.id));
      },

      /** Discards a run. For a recording or a document, this also deletes its file and cancels its job. */
      discardRun(runId) {
        const run = self.getRun(runId);
        if (run.kind === 'create' && run.status !== 'ready') {
          root.outbox.enqueueChanges(
            'brief',
            {id: run.briefId},
            {deleted: true, sessionIds: [run.request.sessionId]},
          );
          if (run.file) {
            self.services.files.deleteFile(run.file.fileName);
          }
        }
        self.removeRun(runId);
      },

      removeRun(runId) {
        root.runScheduler.abortRun(runId);
        self.progressByRunId.delete(runId);
        self.removeRecords([runId]);
        root.sync.enqueueReceipt(runId);
      },

      /**
       * For a change of account. The server refuses the previous account's ids, so each recording or
       * document that only this device holds gets a new run. All other runs are removed.
       */
      resetRuns() {
        for (const run of self.unfinishedRuns) {
          self.removeRun(run.id);
          if (run.kind === 'create' && !run.isSubmitted) {
            self.enqueueBrief(run.request, run);
          } else if (run.file) {
            self.services.files.deleteFile(run.file.fileName);
          }
        }
      },

      /** A merge deletes the provisional brief of a `create` run, which must go on to its target. */
      removeBriefRuns(briefId) {
        self
          .findRuns({briefId})
          .filter(run => run.kind !== 'create')
          .forEach(run => self.removeRun(run.id));
      },

      removeFinishedRuns() {
        self.removeRecords(
          self.allRecords
            .filter(run => run.status === 'ready')
            .map(run => run.id),
        );
      },

      updateRun(runId, changes) {
        const run = self.getRun(runId);
        if (
          run &&
          Object.entries(changes).some(([field, value]) => run[field] !== value)
        ) {
          self.putRecords([{...run, ...changes}]);
        }
      },

      reportProgress(runId, {status, fraction}) {
        self.updateRun(runId, {status, errorCode: null});
        self.progressByRunId.set(
          runId,
          advanceProgress(self.progressByRunId.get(runId), {status, fraction}),
        );
      },
    };
  });
