function addListener(target, eventNames, listener) {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    target.addEventListener(eventName, listener, {signal: controller.signal});
  }
  return () => controller.abort();
}

export const network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    return addListener(window, ['online', 'offline'], reportState);
  },
};

export const appState = {
  subscribe: listener =>
    addListener(document, ['visibilitychange'], () =>
      listener(!document.hidden),
    ),
};
