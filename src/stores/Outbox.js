import {sortByKey} from '../utils/sorting';
import {RecordStore} from './models/RecordStore';

// Entries are sent in this order: a brief must exist on the server before anything refers to it.
const ENTRY_TYPES = ['import', 'settings', 'brief', 'task', 'audio'];

const buildEntryId = (type, recordId) => `${type}.${recordId}`;

/**
 * The local changes that the account does not have yet, one entry per record. A guest's entries
 * stay until sign-in, because the server keeps nothing for a guest.
 */
export const Outbox = RecordStore.named('Outbox')
  .views(self => ({
    get sortedEntries() {
      return sortByKey(self.allRecords, entry =>
        ENTRY_TYPES.indexOf(entry.type),
      );
    },

    getEntry(type, recordId) {
      return self.records.get(buildEntryId(type, recordId)) ?? null;
    },

    getChanges(type, recordId) {
      return self.getEntry(type, recordId)?.changes ?? null;
    },
  }))
  .actions(self => ({
    enqueueChanges(type, record, changes = {}) {
      self.putRecords([
        {
          id: buildEntryId(type, record.id),
          type,
          recordId: record.id,
          changes: {...self.getChanges(type, record.id), ...changes},
          changedAtMs: Date.now(),
          baseUpdatedAt: record.revision ? record.updatedAt : null,
        },
      ]);
      self.root.sync.requestSync();
    },

    /** Removes an entry that the server has accepted, unless the user has added to it since. */
    completeEntry(entry) {
      if (self.records.get(entry.id) === entry) {
        self.removeRecords([entry.id]);
      }
    },

    removeEntries(recordIds) {
      self.removeRecords(
        recordIds.flatMap(recordId =>
          ENTRY_TYPES.map(type => buildEntryId(type, recordId)),
        ),
      );
    },
  }));
