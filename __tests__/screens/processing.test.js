import {act, screen} from '@testing-library/react-native';
import {buildBrief, buildJobResult} from '../../test/records';
import {
  finishTransitions,
  pressControl,
  renderApp,
} from '../../test/render_app';
import {buildRun} from '../../test/run_records';

function renderRun(runFields, state) {
  const run = buildRun(runFields);
  return renderApp({
    path: `/processing/${run.id}`,
    runs: [run],
    prepare: ({services}) =>
      services.files.contents.set(run.file.fileName, Buffer.from('audio')),
    ...state,
  });
}

test('a damaged file offers to choose another', async () => {
  const {services} = await renderRun({
    status: 'failed',
    errorCode: 'corrupt_file',
  });

  await pressControl('Choose another');

  expect(services.pickers.pickFile).toHaveBeenCalledWith('audio');
});

test('progress follows the events of the job', async () => {
  const {api} = await renderRun();

  act(() =>
    api.emitEvent({
      type: 'job',
      job: {id: 'run-1', status: 'transcribing', progress: 0.62},
    }),
  );

  expect(
    screen.getByRole('progressbar', {name: 'Transcribing'}),
  ).toHaveAccessibilityValue({now: 62});
});

test('a merged run opens the brief that it joined', async () => {
  const {api} = await renderRun();
  const result = buildJobResult(
    {id: 'run-1', status: 'ready', targetBriefId: 'brief-1'},
    {briefs: [buildBrief()]},
  );
  api.getJob.mockResolvedValue(result);

  act(() => api.emitEvent({type: 'job', job: result.job}));
  await finishTransitions();

  expect(
    screen.getByRole('heading', {name: 'Spring launch plan'}),
  ).toBeOnTheScreen();
});

test('an offline run says that it continues on reconnection', async () => {
  await renderRun({}, {isOnline: false});

  expect(
    screen.getByText(/continues automatically when you reconnect/),
  ).toBeOnTheScreen();
});

test('Retry submits a failed run under the same id', async () => {
  const {api} = await renderRun({status: 'failed', errorCode: 'no_speech'});
  expect(screen.getByText(/No speech was heard/)).toBeOnTheScreen();

  await pressControl('Retry');

  expect(api.startJob.mock.calls[0][0].id).toBe('run-1');
});

test('audio refused for its language can be retried as English', async () => {
  const {api} = await renderRun({
    status: 'failed',
    errorCode: 'language_unavailable',
  });

  await pressControl('Try again as English');

  expect(api.startJob.mock.calls[0][1].sourceLanguage).toBe('en');
});

test('an unknown error code shows a generic message', async () => {
  await renderRun({status: 'failed', errorCode: 'code_of_a_newer_server'});

  expect(
    screen.getByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});

test('a failed run can be deleted', async () => {
  await renderRun({status: 'failed', errorCode: 'corrupt_file'});

  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen.getByText('No briefs yet')).toBeOnTheScreen();
});
