import {flow, types} from 'mobx-state-tree';
import {BaseStore} from './models/BaseStore';

const NEW_GUEST_PROFILE = {
  id: null,
  email: null,
  plan: 'guest',
  proExpiresAt: null,
  quota: {runsUsed: 0, limit: 3, resetsOn: null},
};

/** Who is signed in, and their quota. `requestCode`, `signIn` and `deleteAccount` reject with an AppError. */
export const Account = BaseStore.named('Account')
  .props({
    guestProfile: types.frozen(NEW_GUEST_PROFILE),
    memberProfile: types.frozen(null),
    // The refresh token was refused. The data stays on the device until the user signs in again or out.
    needsSignIn: false,
  })
  .volatile(() => ({
    // A new `{runId, kind}` each time that the server answers 402. The Paywall opens on it.
    quotaRefusal: null,
  }))
  .views(self => ({
    get isSignedIn() {
      return self.memberProfile !== null;
    },

    /** `{id, email, plan, proExpiresAt, quota: {runsUsed, limit, resetsOn}}` */
    get profile() {
      return self.memberProfile ?? self.guestProfile;
    },

    /** Null when the plan has no limit. */
    get runsLeft() {
      const {limit, runsUsed} = self.profile.quota;
      return limit === null ? null : Math.max(limit - runsUsed, 0);
    },
  }))
  .actions(self => {
    const {api, root} = self;

    function enqueueGuestData() {
      const {briefs, outbox, tasks} = root;
      briefs.allRecords.forEach(brief =>
        outbox.enqueueChanges('import', brief),
      );
      tasks.visibleTasks
        .filter(task => !task.briefId && task.plan)
        .forEach(task =>
          outbox.enqueueChanges('task', task, {plan: task.plan}),
        );
    }

    return {
      receiveProfile({settings, ...profile}) {
        if (profile.plan === 'guest') {
          self.guestProfile = profile;
        } else if (self.isSignedIn) {
          self.memberProfile = profile;
          root.settings.receiveSettings(settings);
        }
      },

      refreshProfile: flow(function* () {
        self.receiveProfile(yield api.getAccount());
      }),

      /** The Keychain outlives an uninstall and is not in every backup, so it can disagree with storage. */
      restoreCredentials: flow(function* () {
        yield api.credentials.loadSecrets();
        const hasTokens = api.credentials.getRefreshToken() !== null;
        if (hasTokens && !self.isSignedIn) {
          yield api.credentials.clearTokens();
        }
        self.needsSignIn = self.isSignedIn && !hasTokens;
      }),

      handleRequestError(error) {
        if (error.status === 401 && self.isSignedIn) {
          self.needsSignIn = true;
        }
      },

      reportQuotaRefusal(run) {
        self.quotaRefusal = {runId: run.id, kind: run.kind};
        root.sync.requestSync();
      },

      requestCode(email) {
        return api.requestCode(email.trim());
      },

      signIn(email, code) {
        return root.sync.runExclusive(async () => {
          const {account, ...tokens} = await api.verifyCode(email.trim(), code);
          if (self.isSignedIn && self.profile.id !== account.id) {
            root.runs.resetRuns();
            await root.removeAccountRecords();
          }
          await api.credentials.saveTokens(tokens);
          self.startSession(account);
        });
      },

      startSession(account) {
        if (!self.isSignedIn) {
          root.sync.resetSync();
          enqueueGuestData();
        }
        // An upload in progress carries the previous credentials.
        root.runScheduler.suspendUploads();
        self.needsSignIn = false;
        self.memberProfile = account;
        self.receiveProfile(account);
      },

      /** Removes the account's data from the device. Warn first when `sync.pendingCount` is not zero. */
      signOut() {
        // Signing out works offline too; the token then expires by itself.
        api.revokeToken(api.credentials.getRefreshToken()).catch(() => {});
        return root.sync.runExclusive(self.endSession);
      },

      deleteAccount() {
        return root.sync.runExclusive(async () => {
          await api.deleteAccount();
          await self.endSession();
        });
      },

      endSession: flow(function* () {
        yield root.recorder.discardAllRecordings();
        root.runs.allRecords.forEach(run => root.runs.removeRun(run.id));
        root.settings.clearDisplayName();
        self.memberProfile = null;
        self.needsSignIn = false;
        yield Promise.all([
          api.credentials.clearTokens(),
          root.removeAccountRecords(),
        ]);
        const {files} = self.services;
        const fileNames = yield files.listFiles();
        yield Promise.all(
          fileNames.map(fileName => files.deleteFile(fileName)),
        );
        yield root.flushWrites();
      }),
    };
  });
