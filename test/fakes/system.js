function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

export function createFakeNetwork() {
  const {subscribe, emit} = createEmitter();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

export function createFakeAppState() {
  const {subscribe, emit} = createEmitter();
  return {subscribe, setActive: emit};
}

/** A request grants any permission that `statuses` has as undetermined. */
export function createFakePermissions() {
  const statuses = {
    microphone: 'granted',
    camera: 'granted',
    notifications: 'granted',
  };
  return {
    statuses,
    getStatus: jest.fn(async name => statuses[name]),
    requestPermission: jest.fn(async name => {
      if (statuses[name] === 'undetermined') {
        statuses[name] = 'granted';
      }
      return statuses[name];
    }),
    openSettings: jest.fn(async () => {}),
  };
}

/** `scheduled` maps each pending notification's id to the notification. */
export function createFakeNotifications() {
  const scheduled = new Map();
  return {
    scheduled,
    showNotification: jest.fn(async () => {}),
    scheduleNotification: jest.fn(async notification => {
      scheduled.set(notification.id, notification);
    }),
    cancelNotification: jest.fn(async id => {
      scheduled.delete(id);
    }),
    getScheduledIds: jest.fn(async () => [...scheduled.keys()]),
  };
}
