import {AppError} from '../../utils/errors';
import {createMutex} from '../../utils/mutex';

/**
 * Writes all the values that changed in one turn of the event loop in one call. Values of a
 * failed write stay queued for the next flush. `onResult(hasFailed)` follows each write.
 */
export function createWriteQueue(storage, onResult) {
  const runExclusive = createMutex();
  let queuedValues = new Map();
  let isFlushScheduled = false;

  async function writeQueuedValues() {
    isFlushScheduled = false;
    const entries = [...queuedValues];
    if (entries.length === 0) {
      return;
    }
    queuedValues = new Map();
    try {
      // A deletion is first written as null, so that it is part of the transaction.
      await storage.setMany(
        Object.fromEntries(
          entries.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
      const deletedKeys = entries
        .filter(([, value]) => value === null)
        .map(([key]) => key);
      if (deletedKeys.length > 0) {
        await storage.removeMany(deletedKeys);
      }
    } catch (error) {
      const unchangedEntries = entries.filter(
        ([key]) => !queuedValues.has(key),
      );
      queuedValues = new Map([...unchangedEntries, ...queuedValues]);
      onResult(true);
      throw new AppError('device_storage_full', {detail: error.message});
    }
    onResult(false);
  }

  const flushWrites = () => runExclusive(writeQueuedValues);

  function scheduleFlush() {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      // `onResult` reports the failure.
      flushWrites().catch(() => {});
    }
  }

  return {
    flushWrites,
    scheduleFlush,

    /** Queues `value` for `key`; null deletes the key. */
    enqueueWrite(key, value) {
      // A large write is split in order, so the sync cursor must follow the records that it covers.
      queuedValues.delete(key);
      queuedValues.set(key, value);
      scheduleFlush();
    },
  };
}
