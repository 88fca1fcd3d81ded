import {AppState} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {createBackgroundTasks} from '../../src/services/background_tasks';

jest.mock('react-native-background-actions', () => ({
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOTIFICATION = {title: 'Uploading', body: 'Your recording'};

let backgroundTasks;

function runTask(durationMs) {
  return backgroundTasks.runInBackground(
    NOTIFICATION,
    () => new Promise(resolve => setTimeout(resolve, durationMs)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  BackgroundService.start.mockImplementation(async task => {
    task().then(BackgroundService.stop);
  });
  backgroundTasks = createBackgroundTasks();
});

test('the service lasts until the last of two overlapping tasks ends', async () => {
  runTask(1000);
  runTask(10000);

  await jest.advanceTimersByTimeAsync(9000);
  expect(BackgroundService.stop).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
});

test('consecutive tasks share one service', async () => {
  runTask(1000).then(() => runTask(5000));

  await jest.runAllTimersAsync();

  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
});

test('a task runs when the system refuses the service', async () => {
  BackgroundService.start.mockRejectedValue(
    new Error('ForegroundServiceStartNotAllowedException'),
  );

  expect(
    await backgroundTasks.runInBackground(NOTIFICATION, async () => 'result'),
  ).toBe('result');
});

test('a failed task rejects and releases the service', async () => {
  const task = backgroundTasks.runInBackground(NOTIFICATION, () =>
    Promise.reject(new Error('upload failed')),
  );

  await expect(task).rejects.toThrow('upload failed');
  await jest.runAllTimersAsync();
  expect(BackgroundService.stop).toHaveBeenCalled();
});

test('expired background time is requested again in the foreground', () => {
  runTask(60000);
  const [, emitExpiration] = BackgroundService.on.mock.lastCall;
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitExpiration();
  emitAppState('active');

  expect(BackgroundService.start).toHaveBeenCalledTimes(2);
});
