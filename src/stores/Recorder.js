import i18next from 'i18next';
import {flow, types} from 'mobx-state-tree';
import {v4 as createUuid} from 'uuid';
import {AppError} from '../utils/errors';
import {MAX_RECORDING_MS} from '../utils/limits';
import {BaseStore} from './models/BaseStore';
import {getMediaFileName} from './models/brief_record';
import {createInterruptionMonitor} from './recorder/interruption_monitor';

export const LEVEL_HISTORY_LENGTH = 60;
const SILENCE_LEVEL = 0.1;
const SILENCE_WARNING_MS = 10000;
const CAP_WARNING_MS = 5 * 60 * 1000;
const CHECKPOINT_INTERVAL_MS = 10000;
const MIN_FREE_BYTES = 20 * 1024 * 1024;

export const Recorder = BaseStore.named('Recorder')
  .props({
    // Recordings that are not in the run queue yet, as `{id, fileType, recordedAt, timeZone,
    // sourceLanguage, followUpBriefId, durationMs}`. Each is stored before the microphone opens.
    drafts: types.frozen([]),
  })
  .volatile(() => ({
    /**
     * @type {'idle' | 'needsPermission' | 'denied' | 'storageFull' | 'failed' | 'starting' | 'recording'
     *   | 'paused' | 'interrupted' | 'stopping'}
     */
    status: 'idle',
    activeDraftId: null,
    sourceLanguage: 'auto',
    durationMs: 0,
    lastSoundMs: 0,
    // The latest microphone levels from 0 to 1, oldest first.
    levels: [],
    // `{runId, reason: 'user' | 'durationLimit' | 'storageFull'}` of the last recording that was saved.
    lastResult: null,
  }))
  .views(self => ({
    get isActive() {
      return self.activeDraftId !== null;
    },
    get isCapturing() {
      return ['recording', 'paused', 'interrupted'].includes(self.status);
    },
    get activeDraft() {
      return self.drafts.find(({id}) => id === self.activeDraftId) ?? null;
    },
    /** Recordings that were cut off when the app was killed. */
    get recoveredDrafts() {
      return self.drafts.filter(({id}) => id !== self.activeDraftId);
    },
    get isSilent() {
      return (
        self.status === 'recording' &&
        self.durationMs - self.lastSoundMs >= SILENCE_WARNING_MS
      );
    },
    get remainingMs() {
      return MAX_RECORDING_MS - self.durationMs;
    },
    get isNearLimit() {
      return self.isActive && self.remainingMs <= CAP_WARNING_MS;
    },
  }))
  .actions(self => {
    const {files, locale, notifications, permissions, recorder} = self.services;
    const monitor = createInterruptionMonitor(self.services, () =>
      self.reportInterruption(),
    );

    function updateActiveDraft(changes) {
      self.drafts = self.drafts.map(draft =>
        draft.id === self.activeDraftId ? {...draft, ...changes} : draft,
      );
    }

    function removeDraft(draftId) {
      self.drafts = self.drafts.filter(({id}) => id !== draftId);
      if (draftId === self.activeDraftId) {
        Object.assign(self, {activeDraftId: null, status: 'idle'});
      }
    }

    async function openMicrophone(draft) {
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES) {
        throw new AppError('device_storage_full');
      }
      await self.root.player.stopPlayback();
      await self.root.flushWrites();
      await recorder.startRecording({
        fileName: getMediaFileName(draft),
        notification: {
          title: i18next.t('notifications.recordingTitle'),
          body: i18next.t('notifications.recordingBody'),
        },
        onProgress: self.reportProgress,
      });
    }

    function closeMicrophone() {
      self.status = 'stopping';
      monitor.stopMonitoring();
      // The file is readable even when the recorder fails to close it.
      return recorder.stopRecording().catch(() => {});
    }

    /** Returns the size of the finished file. Only a recorder that writes parts has `finalizeFile`. */
    async function finalizeFile(fileName) {
      try {
        await recorder.finalizeFile?.(fileName);
      } catch (error) {
        throw new AppError('device_storage_full', {detail: error.message});
      }
      return files.getSize(fileName);
    }

    async function stopIfStorageIsFull() {
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES) {
        await self.stopRecording('storageFull');
      }
    }

    return {
      /** Starts recording if the microphone is allowed; else `status` says what to show. */
      openRecorder: flow(function* (options) {
        const permission = yield permissions.getStatus('microphone');
        if (permission === 'granted') {
          yield self.startRecording(options);
        } else if (!self.isActive) {
          self.status = permission === 'denied' ? 'denied' : 'needsPermission';
        }
      }),

      /** Shows the system's permission prompts, then starts recording. */
      requestMicrophone: flow(function* (options) {
        if ((yield permissions.requestPermission('microphone')) !== 'granted') {
          self.status = 'denied';
          return;
        }
        // Only a notification can report an interruption while the phone is locked.
        yield permissions.requestPermission('notifications');
        yield self.startRecording(options);
      }),

      startRecording: flow(function* ({followUpBriefId = null} = {}) {
        if (self.isActive) {
          return;
        }
        const draft = {
          id: createUuid(),
          fileType: recorder.fileExtension,
          recordedAt: new Date().toISOString(),
          timeZone: locale.getTimeZone(),
          sourceLanguage: self.sourceLanguage,
          followUpBriefId,
          durationMs: 0,
        };
        self.drafts = [...self.drafts, draft];
        Object.assign(self, {
          activeDraftId: draft.id,
          status: 'starting',
          durationMs: 0,
          lastSoundMs: 0,
          levels: [],
          lastResult: null,
        });
        try {
          yield openMicrophone(draft);
          self.status = 'recording';
          monitor.startMonitoring();
        } catch (error) {
          yield self.discardDraft(draft);
          self.status =
            error.code === 'device_storage_full' ? 'storageFull' : 'failed';
        }
      }),

      pauseRecording: flow(function* () {
        self.status = 'paused';
        monitor.stopMonitoring();
        try {
          yield recorder.pauseRecording();
        } catch {
          self.status = 'recording';
          monitor.startMonitoring();
        }
      }),

      resumeRecording: flow(function* () {
        self.status = 'recording';
        monitor.startMonitoring();
        yield recorder.resumeRecording().catch(self.reportInterruption);
      }),

      /** Saves the recording, and returns its run's id, or null if nothing was recorded. */
      stopRecording: flow(function* (reason = 'user') {
        if (!self.isCapturing) {
          return null;
        }
        updateActiveDraft({durationMs: self.durationMs});
        yield closeMicrophone();
        let runId;
        try {
          runId = yield self.submitDraft(self.activeDraft);
        } catch {
          // The draft stays, and is offered as a recovered recording.
          Object.assign(self, {activeDraftId: null, status: 'storageFull'});
          return null;
        }
        if (!runId) {
          self.status = 'failed';
          return null;
        }
        self.lastResult = {runId, reason};
        if (reason !== 'user') {
          notifications.showNotification({
            id: 'recording-stopped',
            title: i18next.t('notifications.savedTitle'),
            body: i18next.t(`notifications.${reason}Body`),
          });
        }
        return runId;
      }),

      discardRecording: flow(function* () {
        if (self.isCapturing) {
          yield closeMicrophone();
          yield self.discardDraft(self.activeDraft);
        }
      }),

      discardAllRecordings: flow(function* () {
        yield self.discardRecording();
        yield Promise.all(self.recoveredDrafts.map(self.discardDraft));
      }),

      /**
       * Moves a draft to the run queue, and returns the run's id, or null if its file is empty.
       * Rejects with `device_storage_full`, and keeps the draft, if the file cannot be finished.
       */
      submitDraft: flow(function* (draft) {
        const {id, fileType, durationMs, ...source} = draft;
        const fileName = getMediaFileName(draft);
        const sizeBytes = yield finalizeFile(fileName);
        const isAlreadySubmitted = !self.drafts.some(other => other.id === id);
        removeDraft(id);
        if (!sizeBytes || isAlreadySubmitted) {
          return null;
        }
        return self.root.runs.enqueueBrief(
          {...source, sessionId: id, kind: 'meeting', sourceType: 'recording'},
          {
            file: {fileName, fileType, sizeBytes},
            durationSec: Math.round(durationMs / 1000),
          },
        );
      }),

      discardDraft(draft) {
        removeDraft(draft.id);
        return files.deleteFile(getMediaFileName(draft));
      },

      setSourceLanguage(sourceLanguage) {
        self.sourceLanguage = sourceLanguage;
        updateActiveDraft({sourceLanguage});
      },

      reportInterruption() {
        if (self.status === 'recording') {
          self.status = 'interrupted';
        }
      },

      reportProgress({durationMs, level}) {
        if (self.status !== 'recording' && self.status !== 'interrupted') {
          return;
        }
        monitor.reportProgress();
        self.status = 'recording';
        self.durationMs = durationMs;
        self.levels = [...self.levels, level].slice(-LEVEL_HISTORY_LENGTH);
        if (level >= SILENCE_LEVEL) {
          self.lastSoundMs = durationMs;
        }
        if (durationMs >= MAX_RECORDING_MS) {
          self.stopRecording('durationLimit');
        } else if (
          durationMs - self.activeDraft.durationMs >=
          CHECKPOINT_INTERVAL_MS
        ) {
          updateActiveDraft({durationMs});
          stopIfStorageIsFull();
        }
      },

      stopMonitoring: monitor.stopMonitoring,
    };
  });
