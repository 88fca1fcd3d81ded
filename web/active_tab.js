const RESUME_EVENT_NAMES = ['focus', 'pointerdown', 'keydown'];

/** Replaces the app with an inert copy of its page, which reloads when the user returns to it. */
function suspendTab(unmountApp) {
  const container = document.getElementById('root');
  const pageCopy = container.cloneNode(true);
  unmountApp();
  container.replaceWith(Object.assign(pageCopy, {inert: true}));
  for (const eventName of RESUME_EVENT_NAMES) {
    window.addEventListener(eventName, () => location.reload());
  }
}

/**
 * Suspends the app in every other tab, and in this one when another tab opens. Tabs share one storage but
 * not their stores, so a second running tab would write back stale records, even after a sign-out.
 */
export function claimActiveTab(unmountApp) {
  const channel = new BroadcastChannel('afterword.activeTab');
  channel.onmessage = () => {
    channel.close();
    suspendTab(unmountApp);
  };
  channel.postMessage('opened');
}
