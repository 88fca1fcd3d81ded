import {isTransientError} from '../../utils/errors';

/**
 * Awaits `transferItem` for each of `items`. An error that concerns one item does not block the
 * later items, and is thrown after them. Any other error, such as a lost connection, is thrown at once.
 */
export async function transferEach(items, transferItem) {
  let itemError = null;
  for (const item of items) {
    try {
      await transferItem(item);
    } catch (error) {
      if (isTransientError(error) && error.code !== 'server_error') {
        throw error;
      }
      itemError = error;
    }
  }
  if (itemError) {
    throw itemError;
  }
}
