import i18next from 'i18next';

const CHECK_INTERVAL_MS = 1500;
// Checks are counted, because elapsed time also grows while JavaScript is suspended.
const CHECKS_UNTIL_INTERRUPTED = 2;
const CHECKS_UNTIL_NOTIFICATION = 3;
const NOTIFICATION_ID = 'recording-interrupted';

/**
 * The recorder reports no interruption: when a call takes the microphone, its progress events just
 * stop. This detects that, keeps trying to resume, and notifies the user if the first attempt fails.
 */
export function createInterruptionMonitor(
  {notifications, recorder},
  onInterruption,
) {
  let intervalId = null;
  let missedCheckCount = 0;

  async function attemptResume() {
    // This rejects for as long as the call holds the microphone.
    await recorder.resumeRecording().catch(() => {});
    // A recorder that was capturing all along has reported progress by now.
    if (missedCheckCount >= CHECKS_UNTIL_INTERRUPTED) {
      onInterruption();
    }
  }

  function checkProgress() {
    missedCheckCount += 1;
    if (missedCheckCount >= CHECKS_UNTIL_INTERRUPTED) {
      attemptResume();
    }
    if (missedCheckCount === CHECKS_UNTIL_NOTIFICATION) {
      notifications.showNotification({
        id: NOTIFICATION_ID,
        title: i18next.t('notifications.interruptedTitle'),
        body: i18next.t('notifications.interruptedBody'),
      });
    }
  }

  function resetChecks() {
    if (missedCheckCount >= CHECKS_UNTIL_NOTIFICATION) {
      notifications.cancelNotification(NOTIFICATION_ID);
    }
    missedCheckCount = 0;
  }

  return {
    reportProgress: resetChecks,

    startMonitoring() {
      clearInterval(intervalId);
      intervalId = setInterval(checkProgress, CHECK_INTERVAL_MS);
    },

    stopMonitoring() {
      clearInterval(intervalId);
      resetChecks();
    },
  };
}
