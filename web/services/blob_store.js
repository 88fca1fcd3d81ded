import {openDB} from 'idb';

// A file is a run of blobs under the keys [fileName, partIndex], so that a
// recording can be committed to disk one part at a time.
const STORE_NAME = 'parts';

const databasePromise = openDB('afterword-files', 1, {
  upgrade: database => database.createObjectStore(STORE_NAME),
});

function getKeyRange(fileName) {
  return IDBKeyRange.bound([fileName, 0], [fileName, Infinity]);
}

/** Returns the whole file, which stays on disk until it is read, or null. */
export async function readBlob(fileName) {
  const database = await databasePromise;
  const parts = await database.getAll(STORE_NAME, getKeyRange(fileName));
  return parts.length > 0 ? new Blob(parts, {type: parts[0].type}) : null;
}

export async function readExistingBlob(fileName) {
  const blob = await readBlob(fileName);
  if (!blob) {
    throw new Error(`fileName=${fileName} does not exist`);
  }
  return blob;
}

export async function writeBlob(fileName, blob) {
  const database = await databasePromise;
  const {store, done} = database.transaction(STORE_NAME, 'readwrite');
  await Promise.all([
    store.delete(getKeyRange(fileName)),
    store.put(blob, [fileName, 0]),
    done,
  ]);
}

export async function writePart(fileName, partIndex, blob) {
  const database = await databasePromise;
  await database.put(STORE_NAME, blob, [fileName, partIndex]);
}

export async function deleteBlob(fileName) {
  const database = await databasePromise;
  await database.delete(STORE_NAME, getKeyRange(fileName));
}

export async function listFileNames() {
  const database = await databasePromise;
  const keys = await database.getAllKeys(STORE_NAME);
  return [...new Set(keys.map(([fileName]) => fileName))];
}
