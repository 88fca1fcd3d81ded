import BackgroundService from 'react-native-background-actions';
import {appState} from './app_state';
import {ANDROID_ICON} from './notifications';

// Keeps the service between consecutive tasks, since Android refuses to start
// it again from the background.
const IDLE_TIMEOUT_MS = 1000;

function buildServiceOptions({title, body}) {
  return {
    taskName: 'upload',
    taskTitle: title,
    taskDesc: body,
    taskIcon: {name: ANDROID_ICON.name, type: 'drawable'},
    color: ANDROID_ICON.color,
    foregroundServiceType: ['dataSync'],
  };
}

/**
 * The library holds one service at a time (a foreground service on Android,
 * about 30 s of background time on iOS), so overlapping tasks share it.
 */
export function createBackgroundTasks() {
  const notificationsByTask = new Map();
  let isServiceRequested = false;

  function markServiceEnded() {
    isServiceRequested = false;
  }

  async function waitUntilIdle() {
    do {
      await Promise.allSettled([...notificationsByTask.keys()]);
      await new Promise(resolve => setTimeout(resolve, IDLE_TIMEOUT_MS));
    } while (notificationsByTask.size > 0);
    markServiceEnded();
  }

  function requestService() {
    const [notification] = notificationsByTask.values();
    if (notification && !isServiceRequested) {
      isServiceRequested = true;
      // The library stops the service when `waitUntilIdle` resolves. A direct
      // `stop()` could precede the service's start, which crashes Android.
      BackgroundService.start(
        waitUntilIdle,
        buildServiceOptions(notification),
      ).catch(markServiceEnded);
    }
  }

  BackgroundService.on('expiration', markServiceEnded);
  appState.subscribe(isActive => isActive && requestService());

  return {
    /** Runs `runTask` even when the system refuses background time. */
    async runInBackground(notification, runTask) {
      const task = runTask();
      notificationsByTask.set(task, notification);
      requestService();
      try {
        return await task;
      } finally {
        notificationsByTask.delete(task);
      }
    },
  };
}
