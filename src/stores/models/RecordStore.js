import {observable} from 'mobx';
import {BaseStore} from './BaseStore';

/**
 * A store of immutable plain records by id. They are kept outside the tree's snapshot, which
 * would otherwise be rebuilt from every record on each change.
 */
export const RecordStore = BaseStore.volatile(() => ({
  records: observable.map({}, {deep: false}),
}))
  .views(self => ({
    get allRecords() {
      return [...self.records.values()];
    },
  }))
  .actions(self => ({
    putRecords(records) {
      records.forEach(record => self.records.set(record.id, record));
    },
    removeRecords(ids) {
      ids.forEach(id => self.records.delete(id));
    },
    clearRecords() {
      self.records.clear();
    },
  }));
