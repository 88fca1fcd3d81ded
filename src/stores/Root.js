import {lightFormat} from 'date-fns/lightFormat';
import {flow, types} from 'mobx-state-tree';
import {createApi} from '../api/AfterwordApi';
import {Account} from './Account';
import {Billing} from './Billing';
import {Briefs} from './Briefs';
import {watchMidnight} from './effects/midnight';
import {watchQuota} from './effects/quota';
import {watchReminders} from './effects/reminders';
import {watchServerConnection} from './effects/server_connection';
import {Imports} from './Imports';
import {BaseStore} from './models/BaseStore';
import {Outbox} from './Outbox';
import {persistStores, restoreStores} from './persistence/store_persistence';
import {createWriteQueue} from './persistence/write_queue';
import {Player} from './Player';
import {Recorder} from './Recorder';
import {Runs} from './Runs';
import {RunScheduler} from './RunScheduler';
import {Settings} from './Settings';
import {Sync} from './Sync';
import {Tasks} from './Tasks';
import {Transcripts} from './Transcripts';

const getLocalDate = () => lightFormat(new Date(), 'yyyy-MM-dd');

const Root = BaseStore.named('Root')
  .props({
    account: types.optional(Account, {}),
    billing: types.optional(Billing, {}),
    briefs: types.optional(Briefs, {}),
    imports: types.optional(Imports, {}),
    outbox: types.optional(Outbox, {}),
    player: types.optional(Player, {}),
    recorder: types.optional(Recorder, {}),
    runs: types.optional(Runs, {}),
    runScheduler: types.optional(RunScheduler, {}),
    settings: types.optional(Settings, {}),
    sync: types.optional(Sync, {}),
    tasks: types.optional(Tasks, {}),
    transcripts: types.optional(Transcripts, {}),
  })
  .volatile(() => ({
    isReady: false,
    // Stored data could not be read. Nothing is written until `start` succeeds.
    hasLoadFailed: false,
    // The last write failed. Its values are kept in memory and written with the next one.
    hasSaveFailed: false,
    isOnline: true,
    today: getLocalDate(),
    disposers: [],
  }))
  .views(self => ({
    get canReachServer() {
      return self.isReady && self.isOnline && !self.account.needsSignIn;
    },
  }))
  .actions(self => {
    const {appState, network, storage} = self.services;
    const writeQueue = createWriteQueue(storage, hasFailed =>
      self.setSaveFailed(hasFailed),
    );

    function handleAppState(isActive) {
      if (isActive) {
        self.updateToday();
        writeQueue.scheduleFlush();
        self.refreshFromServer();
      }
    }

    return {
      start: flow(function* () {
        self.hasLoadFailed = false;
        try {
          yield restoreStores(self, storage);
          yield self.account.restoreCredentials();
        } catch {
          self.hasLoadFailed = true;
          return;
        }
        self.disposers = [
          ...persistStores(self, writeQueue),
          network.subscribe(self.setOnline),
          appState.subscribe(handleAppState),
          watchMidnight(self.updateToday),
          watchQuota(self),
          watchReminders(self),
          watchServerConnection(self),
          self.recorder.stopMonitoring,
          self.tasks.cancelUndoTimers,
        ];
        self.runs.removeFinishedRuns();
        self.runScheduler.suspendUploads();
        self.isReady = true;
      }),

      stop() {
        self.disposers.forEach(dispose => dispose());
        self.disposers = [];
        self.isReady = false;
      },

      /** Resolves when every change so far is on disk, and rejects if it cannot be written. */
      flushWrites: writeQueue.flushWrites,

      /** Resolves when the sync has ended, for pull to refresh. */
      refreshFromServer() {
        self.runScheduler.advanceRuns();
        return self.sync.requestSync();
      },

      removeAccountRecords() {
        self.sync.resetSync();
        self.outbox.clearRecords();
        self.tasks.clearRecords();
        return self.briefs.removeBriefs([...self.briefs.records.keys()]);
      },

      setOnline(isOnline) {
        self.isOnline = isOnline;
      },

      setSaveFailed(hasSaveFailed) {
        self.hasSaveFailed = hasSaveFailed;
      },

      updateToday() {
        self.today = getLocalDate();
      },
    };
  });

export function createRootStore(services, api = createApi(services)) {
  return Root.create({}, {services, api});
}
