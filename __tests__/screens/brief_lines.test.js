import {screen} from '@testing-library/react-native';
import {fillField, pressControl} from '../../test/render_app';
import {renderSample} from '../../test/samples/render_sample';

const LINE = 'Move the launch to 22 March.';

async function openLine() {
  await renderSample('/briefs/launch', {isOnline: false});
  await pressControl(LINE);
}

async function correctLine() {
  await openLine();
  await fillField('Decisions', 'Launch on 23 March.');
  await pressControl('Save');
}

test('a line opens with the words that it came from', async () => {
  await openLine();

  expect(
    screen.getByText(/^“The pricing test needs two more weeks/),
  ).toBeOnTheScreen();
});

test('a line is corrected offline and marked as edited', async () => {
  await correctLine();

  expect(screen.getByText('Launch on 23 March. Edited')).toBeOnTheScreen();
});

test('Restore original brings back the generated line', async () => {
  await correctLine();

  await pressControl(/Launch on 23 March/);
  await pressControl('Restore original');

  expect(screen.getByText(LINE)).toBeOnTheScreen();
});

test('a blank line cannot be saved', async () => {
  await openLine();

  await fillField('Decisions', '  ');

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('closing the sheet asks before it discards typed text', async () => {
  await openLine();
  await fillField('Decisions', 'Launch on 23 March.');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Remove line hides the line', async () => {
  await openLine();

  await pressControl('Remove line');

  expect(screen.queryByText(LINE)).toBeNull();
});

test('Undo restores a removed line', async () => {
  await openLine();
  await pressControl('Remove line');

  await pressControl('Undo');

  expect(screen.getByText(LINE)).toBeOnTheScreen();
});
