const MAX_TIMEOUT_MS = 2 ** 31 - 1;

// Timers hold the schedule, so a notification needs the page to be open.
const timeoutIds = new Map();

async function showNotification({id, title, body}) {
  if (window.Notification?.permission === 'granted') {
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => window.focus();
  }
}

async function cancelNotification(id) {
  clearTimeout(timeoutIds.get(id));
  timeoutIds.delete(id);
}

async function scheduleNotification({timestamp, ...notification}) {
  cancelNotification(notification.id);
  const delayMs = timestamp - Date.now();
  if (delayMs > MAX_TIMEOUT_MS) {
    return;
  }
  const timeoutId = setTimeout(() => {
    timeoutIds.delete(notification.id);
    showNotification(notification);
  }, delayMs);
  timeoutIds.set(notification.id, timeoutId);
}

export const notifications = {
  showNotification,
  scheduleNotification,
  cancelNotification,
  getScheduledIds: async () => [...timeoutIds.keys()],
};
