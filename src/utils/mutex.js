/** Returns a function that runs asynchronous operations one at a time, in call order. */
export function createMutex() {
  let lastOperation = Promise.resolve();

  return function runExclusive(operation) {
    const result = lastOperation.then(operation);
    // The caller handles the rejection through `result`.
    lastOperation = result.catch(() => {});
    return result;
  };
}
