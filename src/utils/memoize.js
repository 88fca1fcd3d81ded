/** Caches `computeValue(record)` for as long as the record lives. The record must be immutable. */
export function memoizeByRecord(computeValue) {
  const values = new WeakMap();
  return record => {
    if (!values.has(record)) {
      values.set(record, computeValue(record));
    }
    return values.get(record);
  };
}
