import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildAccount, buildTask} from '../../test/records';
import {
  fillField,
  finishTransitions,
  pressControl,
} from '../../test/render_app';
import {renderSample} from '../../test/samples/render_sample';

const REPORT = 'Send the report to the board';

const renderTasks = state => renderSample('/tasks', state);
const listTaskTexts = () =>
  screen.queryAllByRole('checkbox').map(({props}) => props.accessibilityLabel);
const listGroupLabels = () =>
  screen.getAllByText(/ · \d$/).map(({props}) => props.children);

test('tasks are grouped by due date', async () => {
  await renderTasks();

  expect(listGroupLabels()).toEqual([
    'Today · 1',
    'Upcoming · 3',
    'No date · 1',
  ]);
});

test('a task due today is overdue on the next day', async () => {
  const {services} = await renderTasks();

  jest.setSystemTime(new Date(2027, 2, 4, 8));
  await act(async () => services.appState.setActive(true));

  expect(listGroupLabels()[0]).toBe('Overdue · 1');
});

test('a pressed group header hides its tasks', async () => {
  await renderTasks();

  await pressControl('Upcoming · 3');

  expect(listTaskTexts()).toEqual([
    'Send Ana the last chart',
    'Update the pricing page',
  ]);
});

test('a ticked task stays in its group before it moves to Done', async () => {
  await renderTasks();

  await pressControl(REPORT, 'checkbox');
  expect(screen.getByRole('checkbox', {name: REPORT})).toBeChecked();
  await finishTransitions();

  expect(listGroupLabels()).toContain('Done · 1');
  expect(listTaskTexts()).not.toContain(REPORT);
});

test.each([
  ['Mine', ['Book the venue']],
  ['Marcus', ['Send Ana the last chart', 'Update the pricing page']],
])('the filter %s lists %j', async (name, expected) => {
  await renderTasks();

  await pressControl(name);

  expect(listTaskTexts()).toEqual(expected);
});

test('an empty Mine filter lets the user give their name', async () => {
  await renderTasks({account: buildAccount()});
  await pressControl('Mine');

  await pressControl('Set my name');
  await fillField('Name', 'Ana');
  await pressControl('Save');

  expect(listTaskTexts()).toEqual([REPORT]);
});

test('a row links to its brief', async () => {
  await renderTasks();

  await pressControl('Office lease renewal', 'link');

  expect(screen.getByRole('heading', {name: 'Gist'})).toBeOnTheScreen();
});

test('a task is added offline', async () => {
  await renderTasks({tasks: [], isOnline: false});

  await pressControl('Add task');
  await fillField('Task', 'Call the printer');
  await pressControl('Add task');

  expect(listTaskTexts()).toEqual(['Call the printer']);
});

test('a task added under an owner’s filter gets that owner', async () => {
  await renderTasks();
  await pressControl('Marcus');

  await pressControl('New task');
  await fillField('Task', 'Call the printer');
  await pressControl('Add task');

  expect(screen.getByLabelText('Call the printer, Marcus')).toBeOnTheScreen();
});

test('Undo restores a deleted task', async () => {
  await renderTasks();
  fireEvent(
    screen.getByLabelText(`${REPORT}, Ana, Fri, Mar 5`),
    'accessibilityAction',
    {nativeEvent: {actionName: 'delete'}},
  );
  expect(listTaskTexts()).not.toContain(REPORT);

  await pressControl('Undo');

  expect(listTaskTexts()).toContain(REPORT);
});

test('a list of done tasks says All done', async () => {
  await renderTasks({tasks: [buildTask({done: true})]});

  expect(screen.getByText('All done')).toBeOnTheScreen();
});
