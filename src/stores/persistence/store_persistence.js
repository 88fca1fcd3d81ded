import {observe} from 'mobx';
import {applySnapshot, onSnapshot} from 'mobx-state-tree';
import {buildStorageKey, selectStoredIds} from './storage_keys';

// Each of these stores is one value.
const STATE_STORE_NAMES = ['account', 'settings', 'sync', 'recorder'];
// Each record of these stores is one value.
const RECORD_STORE_NAMES = ['briefs', 'tasks', 'runs', 'outbox'];

async function readCollection(storage, keys, collection) {
  const ids = selectStoredIds(keys, collection);
  const values = await storage.getMany(
    ids.map(id => buildStorageKey(collection, id)),
  );
  return ids
    .map(id => [id, JSON.parse(values[buildStorageKey(collection, id)])])
    .filter(([, value]) => value !== null);
}

export async function restoreStores(root, storage) {
  const keys = await storage.getAllKeys();
  const [states, ...collections] = await Promise.all(
    ['state', ...RECORD_STORE_NAMES].map(name =>
      readCollection(storage, keys, name),
    ),
  );
  states.forEach(([name, snapshot]) => applySnapshot(root[name], snapshot));
  RECORD_STORE_NAMES.forEach((name, index) =>
    root[name].putRecords(collections[index].map(([, record]) => record)),
  );
  root.transcripts.restoreIndex(keys);
}

/** Queues a write for every later change, and returns the functions that stop observing. */
export function persistStores(root, {enqueueWrite}) {
  return [
    ...STATE_STORE_NAMES.map(name =>
      onSnapshot(root[name], snapshot =>
        enqueueWrite(buildStorageKey('state', name), snapshot),
      ),
    ),
    ...RECORD_STORE_NAMES.map(name =>
      observe(root[name].records, change =>
        enqueueWrite(
          buildStorageKey(name, change.name),
          change.newValue ?? null,
        ),
      ),
    ),
  ];
}
