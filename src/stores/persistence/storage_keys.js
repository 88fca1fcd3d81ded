// A change to any stored shape raises FORMAT_VERSION and migrates the keys of the earlier versions.
const FORMAT_VERSION = 1;

export function buildStorageKey(collection, id) {
  return `v${FORMAT_VERSION}/${collection}/${id}`;
}

/** Returns the ids of the keys that belong to `collection`. */
export function selectStoredIds(keys, collection) {
  const prefix = buildStorageKey(collection, '');
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
