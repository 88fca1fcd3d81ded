import {startOfTomorrow} from 'date-fns/startOfTomorrow';

/** Calls `onMidnight` at each local midnight. Returns a function that stops. */
export function watchMidnight(onMidnight) {
  let timeoutId;

  function scheduleTimer() {
    timeoutId = setTimeout(() => {
      onMidnight();
      scheduleTimer();
    }, startOfTomorrow().getTime() - Date.now());
  }

  scheduleTimer();
  return () => clearTimeout(timeoutId);
}
