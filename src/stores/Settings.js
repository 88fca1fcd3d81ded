import {flow, types} from 'mobx-state-tree';
import {DEFAULT_LANGUAGE, matchLanguage} from '../i18n/languages';
import {BaseStore} from './models/BaseStore';

const DEFAULT_REMINDER_TIME = '09:00';
const SETTINGS_RECORD = {id: 'account'};

/** The user's choices. Each is null until it is chosen; the `active…` views apply the defaults. */
export const Settings = BaseStore.named('Settings')
  .props({
    uiLanguage: types.maybeNull(types.string),
    briefLanguage: types.maybeNull(types.string),
    displayName: types.maybeNull(types.string),
    reminderTime: types.maybeNull(types.string),
    // `{spoken, output}`: the language codes that the server offers, or null before it has answered.
    serverLanguages: types.frozen(null),
  })
  .views(self => ({
    get activeUiLanguage() {
      return (
        self.uiLanguage ?? matchLanguage(self.services.locale.getLanguageTags())
      );
    },
    /** The default is the device's language, unless the server cannot write it. */
    get activeBriefLanguage() {
      const deviceLanguage = matchLanguage(
        self.services.locale.getLanguageTags(),
      );
      const isOffered =
        self.serverLanguages?.output.includes(deviceLanguage) ?? true;
      return (
        self.briefLanguage ?? (isOffered ? deviceLanguage : DEFAULT_LANGUAGE)
      );
    },

    /** The time, HH:MM, that a new reminder is offered at. */
    get activeReminderTime() {
      return self.reminderTime ?? DEFAULT_REMINDER_TIME;
    },
  }))
  .actions(self => ({
    /** `changes` has any of `uiLanguage`, `briefLanguage`, `displayName` and `reminderTime`. */
    updateSettings(changes) {
      Object.assign(self, changes);
      self.root.outbox.enqueueChanges('settings', SETTINGS_RECORD, changes);
    },

    receiveSettings({uiLanguage, briefLanguage, displayName, reminderTime}) {
      const pendingChanges = self.root.outbox.getChanges(
        'settings',
        SETTINGS_RECORD.id,
      );
      Object.assign(self, {
        uiLanguage,
        briefLanguage,
        displayName,
        reminderTime,
        ...pendingChanges,
      });
    },

    clearDisplayName() {
      self.displayName = null;
    },

    loadServerLanguages: flow(function* () {
      self.serverLanguages = yield self.api
        .getLanguages()
        .catch(() => self.serverLanguages);
    }),
  }));
