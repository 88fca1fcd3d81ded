import {act, screen} from '@testing-library/react-native';
import {MAX_RECORDING_MS} from '../../src/utils/limits';
import {
  finishTransitions,
  pressControl,
  renderApp,
} from '../../test/render_app';

async function openRecorder(permission = 'granted') {
  const app = await renderApp();
  app.services.permissions.statuses.microphone = permission;
  await pressControl('Record');
  return app;
}

async function emitProgress(services, progress) {
  act(() => services.recorder.emitProgress(progress));
  await finishTransitions();
}

test('the first use explains the microphone before the system asks', async () => {
  const {services} = await openRecorder('undetermined');
  expect(services.permissions.requestPermission).not.toHaveBeenCalled();

  await pressControl('Allow microphone');

  expect(screen.getByRole('button', {name: 'Stop'})).toBeEnabled();
});

test('a denied microphone offers the system settings', async () => {
  const {services} = await openRecorder('denied');

  await pressControl('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('recording starts on return from the settings with the permission', async () => {
  const {services} = await openRecorder('denied');

  services.permissions.statuses.microphone = 'granted';
  act(() => services.appState.setActive(true));
  await finishTransitions();

  expect(screen.getByRole('button', {name: 'Stop'})).toBeEnabled();
});

test('Pause keeps the time and offers Resume', async () => {
  const {services} = await openRecorder();
  await emitProgress(services, {durationMs: 65000});

  await pressControl('Pause');

  expect(screen.getByRole('timer')).toHaveTextContent('1:05');
  expect(screen.getByRole('button', {name: 'Resume'})).toBeEnabled();
});

test('a silent microphone shows a warning', async () => {
  const {services} = await openRecorder();

  await emitProgress(services, {durationMs: 12000, level: 0});

  expect(screen.getByRole('alert')).toHaveTextContent(/No sound heard/);
});

test('Stop leads to Processing', async () => {
  await openRecorder();

  await pressControl('Stop');

  expect(screen.getByText('Writing your brief')).toBeOnTheScreen();
});

test('reaching the duration limit leads to Processing', async () => {
  const {services} = await openRecorder();

  await emitProgress(services, {durationMs: MAX_RECORDING_MS});

  expect(screen.getByText('3 h recording')).toBeOnTheScreen();
});

test('a hidden recorder reopens on the same recording', async () => {
  const {services} = await openRecorder();
  await pressControl('Hide recorder');
  await emitProgress(services, {durationMs: 8000});

  await pressControl('Open recorder');

  expect(screen.getByRole('timer')).toHaveTextContent('0:08');
});

test('a confirmed discard deletes the audio and closes the recorder', async () => {
  const {services} = await openRecorder();

  await pressControl('Discard recording');
  await pressControl('Discard');

  expect(services.files.contents.size).toBe(0);
  expect(screen.getByText('No briefs yet')).toBeOnTheScreen();
});
