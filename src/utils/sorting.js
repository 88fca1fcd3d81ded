function compareKeys(first, second) {
  if (first.key === second.key) {
    return 0;
  }
  return first.key < second.key ? -1 : 1;
}

/** Returns a copy of `items` in ascending order of `getKey(item)`, which is called once per item. */
export function sortByKey(items, getKey) {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort(compareKeys)
    .map(({item}) => item);
}
