import {normalizeSearchText} from '../utils/search_text';
import {sortByKey} from '../utils/sorting';
import {
  applyBriefChanges,
  getLatestSession,
  getMediaFileName,
  mergeBriefChanges,
} from './models/brief_record';
import {RecordStore} from './models/RecordStore';

/** The finished briefs. One that is still being made is a run in the Runs store. */
export const Briefs = RecordStore.named('Briefs')
  .views(self => ({
    /** Every brief, latest session first. */
    get sortedBriefs() {
      return sortByKey(
        self.allRecords,
        brief => -Date.parse(getLatestSession(brief).recordedAt),
      );
    },

    /** True when there is neither a brief nor a recording or document that will become one. */
    get isListEmpty() {
      return self.records.size === 0 && self.root.runs.briefRuns.length === 0;
    },

    get searchIndex() {
      return self.sortedBriefs.map(brief => ({
        brief,
        title: normalizeSearchText(brief.title),
      }));
    },

    get sessionsById() {
      return new Map(
        self.sortedBriefs.flatMap(brief =>
          brief.sessions.map(session => [session.id, session]),
        ),
      );
    },

    getBrief(briefId) {
      return self.records.get(briefId) ?? null;
    },

    /** Returns the briefs whose title has every word of `query`. */
    searchBriefs(query) {
      const words = normalizeSearchText(query).split(/\s+/);
      return self.searchIndex
        .filter(({title}) => words.every(word => title.includes(word)))
        .map(({brief}) => brief);
    },

    /** @returns {'local' | 'pending' | 'synced'} */
    getSyncState(briefId) {
      const {account, outbox} = self.root;
      if (!account.isSignedIn) {
        return 'local';
      }
      return outbox.getEntry('import', briefId) ||
        outbox.getEntry('brief', briefId)
        ? 'pending'
        : 'synced';
    },
  }))
  .actions(self => {
    function editBrief(briefId, changes) {
      const {outbox} = self.root;
      const brief = self.getBrief(briefId);
      if (brief) {
        self.putRecords([applyBriefChanges(brief, changes)]);
        outbox.enqueueChanges(
          'brief',
          brief,
          mergeBriefChanges(outbox.getChanges('brief', briefId) ?? {}, changes),
        );
      }
    }

    async function deleteSessionData(session) {
      await self.root.player.releaseSession(session.id);
      await self.root.transcripts.deleteTranscript(session.id);
      await self.services.files.deleteFile(getMediaFileName(session));
    }

    return {
      /** Stores the server's records, with the changes that it has not seen yet on top. */
      receiveBriefs(briefs) {
        for (const brief of briefs) {
          const changes = self.root.outbox.getChanges('brief', brief.id);
          if (!changes?.deleted) {
            self.putRecords([
              changes ? applyBriefChanges(brief, changes) : brief,
            ]);
          }
        }
      },

      /** Removes briefs from this device, with their tasks, runs, transcripts and audio. */
      removeBriefs(briefIds) {
        const {runs, tasks} = self.root;
        const briefs = briefIds.map(self.getBrief).filter(Boolean);
        tasks.removeRecords(
          briefs
            .flatMap(brief => tasks.getBriefRecords(brief.id))
            .map(({id}) => id),
        );
        briefs.forEach(brief => runs.removeBriefRuns(brief.id));
        self.removeRecords(briefIds);
        const sessions = briefs.flatMap(brief => brief.sessions);
        // A session that was split out first now belongs to another brief.
        const remainingSessions =
          sessions.length > 0 ? self.sessionsById : new Map();
        return Promise.all(
          sessions
            .filter(({id}) => !remainingSessions.has(id))
            .map(deleteSessionData),
        );
      },

      deleteBrief(briefId) {
        const {outbox, tasks} = self.root;
        const brief = self.getBrief(briefId);
        const sessionIds = brief.sessions.map(({id}) => id);
        outbox.removeEntries([
          briefId,
          ...sessionIds,
          ...tasks.getBriefRecords(briefId).map(({id}) => id),
        ]);
        outbox.enqueueChanges('brief', brief, {deleted: true, sessionIds});
        return self.removeBriefs([briefId]);
      },

      renameBrief(briefId, title) {
        editBrief(briefId, {title: title.trim()});
      },

      /** Corrects a line, or removes it when `text` is null. */
      editLine(briefId, lineId, text) {
        editBrief(briefId, {lineEdits: [{lineId, text}]});
      },

      /** Switches between the plain-language content and the original, free of charge. */
      setShowsOriginal(briefId, showsOriginal) {
        editBrief(briefId, {showsOriginal});
      },

      /** Only the first switch to plain language starts a run. */
      togglePlainLanguage(briefId) {
        const {plainContent, plainLanguage} = self.getBrief(briefId);
        if (plainContent) {
          self.setShowsOriginal(briefId, plainLanguage);
        } else {
          self.root.runs.enqueuePlainLanguage(briefId);
        }
      },

      nameSpeaker(briefId, speakerId, {name, isCurrentUser = false}) {
        editBrief(briefId, {
          speakers: [
            {id: speakerId, name: name?.trim() || null, isCurrentUser},
          ],
        });
      },
    };
  });
