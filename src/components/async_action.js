import {useState} from 'react';
import {getErrorCode} from '../utils/errors';

/** Tracks one operation at a time. `runAction(operation)` turns a rejection into `errorCode`. */
export function useAsyncAction() {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function runAction(operation) {
    if (isPending) {
      return;
    }
    setIsPending(true);
    setErrorCode(null);
    try {
      await operation();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    setIsPending(false);
  }

  return {isPending, errorCode, setErrorCode, runAction};
}
