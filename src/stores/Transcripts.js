import {observable} from 'mobx';
import {flow} from 'mobx-state-tree';
import {AppError, getErrorCode} from '../utils/errors';
import {BaseStore} from './models/BaseStore';
import {
  deleteSegments,
  readSegments,
  selectStoredSessionIds,
  writeSegments,
} from './persistence/transcript_storage';

const MAX_LOADED_TRANSCRIPT_COUNT = 20;
const LOADING_TRANSCRIPT = {
  status: 'loading',
  segments: [],
  segmentsById: new Map(),
  errorCode: null,
};

/** Each session's segments. They never change, and are read from storage on demand. */
export const Transcripts = BaseStore.named('Transcripts')
  .volatile(() => ({
    loadedTranscripts: observable.map({}, {deep: false}),
    storedSessionIds: new Set(),
  }))
  .views(self => ({
    /**
     * Returns `{status: 'loading' | 'ready' | 'failed', segments, segmentsById, errorCode}`.
     * Call `loadTranscript` to load it.
     */
    getTranscript(sessionId) {
      return self.loadedTranscripts.get(sessionId) ?? LOADING_TRANSCRIPT;
    },

    isStored(sessionId) {
      return self.storedSessionIds.has(sessionId);
    },
  }))
  .actions(self => {
    const {storage} = self.services;

    async function storeSegments(sessionId, segments) {
      try {
        await writeSegments(storage, sessionId, segments);
      } catch (error) {
        throw new AppError('device_storage_full', {detail: error.message});
      }
      self.storedSessionIds.add(sessionId);
    }

    function cacheTranscript(sessionId, fields) {
      self.loadedTranscripts.set(sessionId, {...LOADING_TRANSCRIPT, ...fields});
      if (self.loadedTranscripts.size > MAX_LOADED_TRANSCRIPT_COUNT) {
        const [oldestSessionId] = self.loadedTranscripts.keys();
        self.loadedTranscripts.delete(oldestSessionId);
      }
    }

    return {
      restoreIndex(storageKeys) {
        self.storedSessionIds = new Set(selectStoredSessionIds(storageKeys));
      },

      async downloadTranscript(sessionId) {
        const {segments} = await self.api.getTranscript(sessionId);
        await storeSegments(sessionId, segments);
      },

      /** A brief can be deleted while its transcript is being downloaded. */
      async deleteIfOrphaned(sessionId) {
        if (!self.root.briefs.sessionsById.has(sessionId)) {
          await self.deleteTranscript(sessionId);
        }
      },

      async fetchSegments(sessionId) {
        if (self.isStored(sessionId)) {
          return readSegments(storage, sessionId);
        }
        const {segments} = await self.api.getTranscript(sessionId);
        return segments;
      },

      loadTranscript: flow(function* (sessionId) {
        const status = self.loadedTranscripts.get(sessionId)?.status;
        if (status === 'loading' || status === 'ready') {
          return;
        }
        cacheTranscript(sessionId, {status: 'loading'});
        try {
          const segments = yield self.fetchSegments(sessionId);
          const segmentsById = new Map(
            segments.map(segment => [segment.id, segment]),
          );
          cacheTranscript(sessionId, {status: 'ready', segments, segmentsById});
        } catch (error) {
          cacheTranscript(sessionId, {
            status: 'failed',
            errorCode: getErrorCode(error),
          });
        }
      }),

      deleteTranscript(sessionId) {
        self.loadedTranscripts.delete(sessionId);
        self.storedSessionIds.delete(sessionId);
        return deleteSegments(storage, sessionId);
      },
    };
  });
