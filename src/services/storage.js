import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The library binds each key to an SQL variable, in writes too. Up to Android 11, SQLite allows 999.
const MAX_BATCH_SIZE = 999;

/** Calls `runBatch` on consecutive slices of `items`, and returns the results. */
async function runInBatches(items, runBatch) {
  const results = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_SIZE) {
    results.push(await runBatch(items.slice(start, start + MAX_BATCH_SIZE)));
  }
  return results;
}

export function createStorage() {
  const database = createAsyncStorage('afterword');
  return {
    getAllKeys: database.getAllKeys,
    getItem: database.getItem,

    getMany: async keys =>
      Object.assign({}, ...(await runInBatches(keys, database.getMany))),

    /** Each batch is one transaction, in the order of the keys of `values`. */
    async setMany(values) {
      await runInBatches(Object.entries(values), entries =>
        database.setMany(Object.fromEntries(entries)),
      );
    },

    async removeMany(keys) {
      await runInBatches(keys, database.removeMany);
    },
  };
}
