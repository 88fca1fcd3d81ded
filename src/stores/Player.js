import {flow} from 'mobx-state-tree';
import {AppError, isMissingRecordError} from '../utils/errors';
import {createMutex} from '../utils/mutex';
import {BaseStore} from './models/BaseStore';
import {getMediaFileName} from './models/brief_record';
import {findSegmentIndex} from './models/segments';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2];

/** Plays one session's audio at a time, from the device's own file or a downloaded copy. */
export const Player = BaseStore.named('Player')
  .volatile(() => ({
    sessionId: null,
    /** @type {'idle' | 'downloading' | 'playing' | 'paused' | 'unavailable'} */
    status: 'idle',
    /** @type {?('audio_missing' | 'server_unreachable' | 'recording_in_progress')} */
    errorCode: null,
    positionMs: 0,
    clipEndMs: null,
    downloadFraction: 0,
    rate: 1,
    // Rises with each request, so that a slow download does not start playing after a newer request.
    requestCount: 0,
    runDownloadExclusive: createMutex(),
  }))
  .views(self => ({
    get isLoaded() {
      return self.status === 'playing' || self.status === 'paused';
    },

    /** The index of the segment being played. Unlike `positionMs`, it changes only once a segment. */
    get segmentIndex() {
      const {segments} = self.root.transcripts.getTranscript(self.sessionId);
      return findSegmentIndex(segments, self.positionMs);
    },
  }))
  .actions(self => {
    const {files, player} = self.services;

    async function ensureAudioFile(session) {
      const fileName = getMediaFileName(session);
      if ((await files.getSize(fileName)) !== null) {
        return;
      }
      if (!session.mediaKey) {
        throw new AppError('audio_missing');
      }
      const onProgress = fraction => self.reportDownload(session.id, fraction);
      onProgress(0);
      try {
        await self.api.downloadAudio(session.id, {fileName, onProgress});
      } catch (error) {
        throw new AppError(
          isMissingRecordError(error) ? 'audio_missing' : 'server_unreachable',
        );
      }
      // The brief was deleted, or the user signed out, during the download.
      if (!self.root.briefs.sessionsById.has(session.id)) {
        await files.deleteFile(fileName);
      }
    }

    async function loadSession(session, isCurrentRequest) {
      // Playback takes over the audio session, which would end the recording.
      if (self.root.recorder.isActive) {
        throw new AppError('recording_in_progress');
      }
      await self.runDownloadExclusive(() => ensureAudioFile(session));
      if (isCurrentRequest()) {
        await player.startPlayback({
          fileName: getMediaFileName(session),
          positionMs: self.positionMs,
          rate: self.rate,
          onProgress: self.reportPosition,
          onEnd: self.stopPlayback,
        });
      }
    }

    return {
      /** Plays `session` from `positionMs`, and pauses at `clipEndMs` when that is given. */
      playFrom: flow(function* (session, positionMs, clipEndMs = null) {
        if (self.isLoaded && self.sessionId === session.id) {
          yield self.seekTo(positionMs);
          self.clipEndMs = clipEndMs;
          yield self.resumePlayback();
          return;
        }
        yield self.stopPlayback();
        const requestNumber = ++self.requestCount;
        const isCurrentRequest = () => requestNumber === self.requestCount;
        Object.assign(self, {sessionId: session.id, positionMs, clipEndMs});
        let outcome = {status: 'playing'};
        try {
          yield loadSession(session, isCurrentRequest);
        } catch (error) {
          outcome = {
            status: 'unavailable',
            errorCode: error instanceof AppError ? error.code : 'audio_missing',
          };
        }
        if (isCurrentRequest()) {
          Object.assign(self, outcome);
        } else if (self.sessionId === null) {
          yield player.stopPlayback();
        }
      }),

      /** Pauses, resumes or cancels a download. With nothing loaded, plays `session` from `positionMs`. */
      togglePlayback(session, positionMs) {
        switch (self.status) {
          case 'playing':
            return self.pausePlayback();
          case 'paused':
            return self.resumePlayback();
          case 'downloading':
            return self.stopPlayback();
          default:
            return self.playFrom(session, positionMs);
        }
      },

      pausePlayback() {
        self.status = 'paused';
        self.clipEndMs = null;
        return player.pausePlayback();
      },

      resumePlayback() {
        const wasPaused = self.status === 'paused';
        self.status = 'playing';
        return wasPaused ? player.resumePlayback() : Promise.resolve();
      },

      seekTo(positionMs) {
        self.positionMs = positionMs;
        self.clipEndMs = null;
        return player.seekTo(positionMs);
      },

      selectNextRate() {
        self.rate =
          PLAYBACK_RATES[
            (PLAYBACK_RATES.indexOf(self.rate) + 1) % PLAYBACK_RATES.length
          ];
        return self.isLoaded ? player.setRate(self.rate) : Promise.resolve();
      },

      stopPlayback() {
        const wasLoaded = self.isLoaded;
        self.requestCount += 1;
        Object.assign(self, {
          sessionId: null,
          status: 'idle',
          errorCode: null,
          positionMs: 0,
          clipEndMs: null,
        });
        return wasLoaded ? player.stopPlayback() : Promise.resolve();
      },

      async releaseSession(sessionId) {
        if (self.sessionId === sessionId) {
          await self.stopPlayback();
        }
      },

      async releaseClip(sessionId, clipEndMs) {
        if (self.clipEndMs === clipEndMs) {
          await self.releaseSession(sessionId);
        }
      },

      reportDownload(sessionId, fraction) {
        if (self.sessionId === sessionId) {
          self.status = 'downloading';
          self.downloadFraction = fraction;
        }
      },

      reportPosition({positionMs}) {
        if (self.status !== 'playing') {
          return;
        }
        self.positionMs = positionMs;
        if (self.clipEndMs !== null && positionMs >= self.clipEndMs) {
          self.pausePlayback();
        }
      },
    };
  });
