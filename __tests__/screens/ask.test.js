import {screen} from '@testing-library/react-native';
import i18next from '../../src/i18n';
import {AppError} from '../../src/utils/errors';
import {fillField, pressControl} from '../../test/render_app';
import {buildMeetingRun} from '../../test/samples';
import {buildMeeting, MEETING_ANSWERS} from '../../test/samples/meeting';
import {listStartedJobs, renderSample} from '../../test/samples/render_sample';

const FIELD = 'Ask about this meeting';

const renderAsk = state => renderSample('/briefs/launch?tab=ask', state);
const renderHistory = (answers = MEETING_ANSWERS) =>
  renderAsk({briefs: [buildMeeting({answers})]});

test('a suggested question is asked with one press', async () => {
  const {api} = await renderAsk();

  await pressControl('What does Ana have to do?');

  expect(listStartedJobs(api)).toMatchObject([
    {kind: 'ask', question: 'What does Ana have to do?'},
  ]);
});

test('a suggestion in a language that the server lacks is sent in English', async () => {
  const {api} = await renderAsk({
    prepare: ({services}) =>
      services.locale.getLanguageTags.mockReturnValue(['de-DE']),
  });

  await pressControl(i18next.t('ask.suggestions.decisions', {lng: 'de'}));

  expect(listStartedJobs(api)).toMatchObject([{question: 'What was decided?'}]);
});

test('a sent question leaves the field and waits for its answer', async () => {
  await renderAsk();

  await fillField(FIELD, 'When is the launch?');
  await pressControl('Send question');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
  expect(screen.getByText('When is the launch?')).toBeOnTheScreen();
  expect(screen.getByText('Looking for the answer')).toBeOnTheScreen();
});

test('a blank question cannot be sent', async () => {
  await renderAsk();

  await fillField(FIELD, '  ');

  expect(screen.getByLabelText('Send question')).toBeDisabled();
});

test('a draft survives a visit to another tab', async () => {
  await renderAsk();
  await fillField(FIELD, 'When is');

  await pressControl('Brief', 'tab');
  await pressControl('Ask', 'tab');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('When is');
});

test('a citation opens the transcript at its segment', async () => {
  await renderHistory();

  await pressControl(/go with the twenty-second/, 'link');

  expect(screen.getByRole('button', {selected: true})).toHaveTextContent(
    /go with the twenty-second/,
  );
});

test('each item of a listed answer has its own line', async () => {
  await renderHistory([
    {...MEETING_ANSWERS[0], answer: '• Move the launch.\n• Keep the budget.'},
  ]);

  expect(screen.getByText('Keep the budget.')).toBeOnTheScreen();
});

test('a question without support is answered from the catalog', async () => {
  await renderHistory([{...MEETING_ANSWERS[1], answer: ''}]);

  expect(screen.getByText('Not covered in this content')).toBeOnTheScreen();
});

test('offline, a question needs a connection', async () => {
  await renderAsk({isOnline: false});

  await fillField(FIELD, 'When is the launch?');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send question')).toBeDisabled();
});

test('Retry sends a failed question under the same id', async () => {
  const run = buildMeetingRun(
    'ask',
    {question: 'When is the launch?'},
    {status: 'failed', errorCode: 'processing_failed'},
  );
  const {api} = await renderAsk({runs: [run]});

  await pressControl('Retry');

  expect(api.startJob.mock.lastCall[0].id).toBe(run.id);
});

test('a question over the quota opens the Paywall', async () => {
  const {api} = await renderAsk();
  api.startJob.mockRejectedValue(new AppError('quota_exceeded', {status: 402}));

  await pressControl('What was decided?');

  expect(
    screen.getByText('You have used this month’s runs.'),
  ).toBeOnTheScreen();
});
