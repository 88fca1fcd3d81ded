import {flow, types} from 'mobx-state-tree';
import {getErrorCode} from '../utils/errors';
import {createMutex} from '../utils/mutex';
import {BaseStore} from './models/BaseStore';
import {pushEntry} from './sync/push_changes';
import {transferEach} from './sync/transfer_each';
import {transferMedia} from './sync/transfer_media';

/** Exchanges changes with the server: all of them for an account, deletes and receipts for a guest. */
export const Sync = BaseStore.named('Sync')
  .props({
    cursor: types.frozen(null),
    clockOffsetMs: 0,
    lastSyncedAt: types.maybeNull(types.string),
    // A guest's finished jobs, whose data the server purges once it has the receipt.
    receivedJobIds: types.array(types.string),
  })
  .volatile(() => ({
    isSyncing: false,
    errorCode: null,
    nextSync: null,
    mediaTransferController: null,
    runSyncExclusive: createMutex(),
    // Every request that returns records holds this lock, so that an older reply never overwrites a
    // newer one, and so that the signed-in user does not change during a request.
    runExclusive: createMutex(),
  }))
  .views(self => ({
    /** True from sign-in until the first page of the account's records has arrived. */
    get isFirstSyncPending() {
      return self.root.account.isSignedIn && self.lastSyncedAt === null;
    },

    /** How many changes and recordings signing out would lose. */
    get pendingCount() {
      const {outbox, recorder, runs} = self.root;
      const unsentRuns = runs.briefRuns.filter(run => !run.isSubmitted);
      return outbox.records.size + unsentRuns.length + recorder.drafts.length;
    },
  }))
  .actions(self => {
    const {root} = self;

    async function pullPage() {
      if (!root.account.isSignedIn) {
        return false;
      }
      const page = await self.api.getChanges(self.cursor);
      await self.receivePage(page);
      return page.hasMore;
    }

    /** An entry that the server refuses stays in the outbox. */
    function pushEntries(entries) {
      return transferEach(entries, ({id}) =>
        self.runExclusive(() => pushEntry(root, id)),
      );
    }

    /** A failed run's job can still succeed, after a lost response or a retry. */
    function isResultExpected(jobId) {
      return root.runs.findRuns({id: jobId}).length > 0;
    }

    async function syncAccount() {
      let hasMore = true;
      while (hasMore) {
        hasMore = await self.runExclusive(pullPage);
      }
      await pushEntries(root.outbox.sortedEntries).finally(() => {
        self.startMediaTransfer();
      });
    }

    async function syncGuest() {
      await pushEntries(
        root.outbox.sortedEntries.filter(
          ({type, changes}) => type === 'brief' && changes.deleted,
        ),
      );
      await self.runExclusive(self.sendReceipt);
      await self.runExclusive(root.account.refreshProfile);
    }

    return {
      receivePage(page) {
        root.account.receiveProfile(page.account);
        root.briefs.receiveBriefs(page.briefs);
        root.tasks.receiveTasks(page.tasks);
        self.cursor = page.since;
        self.clockOffsetMs = Date.parse(page.serverTime) - Date.now();
        self.lastSyncedAt = new Date().toISOString();
        return root.briefs.removeBriefs(page.deletedBriefIds);
      },

      sendReceipt: flow(function* () {
        const jobIds = [...self.receivedJobIds];
        if (jobIds.length > 0) {
          // After the receipt, this device holds the only copy.
          yield root.flushWrites();
          yield self.api.confirmReceipt(
            jobIds.filter(id => !isResultExpected(id)),
          );
          self.receivedJobIds.splice(0, jobIds.length);
        }
      }),

      enqueueReceipt(jobId) {
        if (!root.account.isSignedIn) {
          self.receivedJobIds.push(jobId);
          self.requestSync();
        }
      },

      /** Resolves, and never rejects, when a sync that started after this call has ended. */
      requestSync() {
        self.nextSync ??= self.runSyncExclusive(self.runSync);
        return self.nextSync;
      },

      runSync: flow(function* () {
        self.nextSync = null;
        if (!root.canReachServer) {
          return;
        }
        self.isSyncing = true;
        try {
          yield root.account.isSignedIn ? syncAccount() : syncGuest();
          self.errorCode = null;
        } catch (error) {
          self.errorCode = getErrorCode(error);
          root.account.handleRequestError(error);
        }
        self.isSyncing = false;
      }),

      startMediaTransfer: flow(function* () {
        if (self.mediaTransferController) {
          return;
        }
        const controller = new AbortController();
        self.mediaTransferController = controller;
        try {
          yield transferMedia(root, controller.signal);
        } catch (error) {
          self.errorCode = controller.signal.aborted
            ? null
            : getErrorCode(error);
        }
        self.mediaTransferController = null;
      }),

      resetSync() {
        self.mediaTransferController?.abort();
        self.cursor = null;
        self.lastSyncedAt = null;
        self.errorCode = null;
        self.receivedJobIds.clear();
      },
    };
  });
