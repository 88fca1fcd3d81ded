import {fireEvent, screen} from '@testing-library/react-native';
import {AppError} from '../../src/utils/errors';
import {buildAccount, buildBrief} from '../../test/records';
import {fillField, pressControl, renderApp} from '../../test/render_app';
import {buildRun} from '../../test/run_records';

const renderMe = state =>
  renderApp({path: '/me', account: buildAccount(), ...state});

async function submitDeletion(confirmation) {
  await pressControl('Account');
  await pressControl('Delete account');
  await fillField('Type DELETE to confirm', confirmation);
  await pressControl('Delete everything');
}

test('a free member sees the quota and Upgrade', async () => {
  await renderMe();

  expect(screen.getByText('0 of 10 runs used')).toBeOnTheScreen();
  expect(screen.getByText('Resets April 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
});

test('a Pro member sees neither the quota nor Upgrade', async () => {
  await renderMe({
    account: buildAccount({plan: 'pro', quota: {runsUsed: 42, limit: null}}),
  });

  expect(screen.getByText(/Pro plan/)).toBeOnTheScreen();
  expect(screen.queryByText(/runs used|Upgrade/)).toBeNull();
});

test('a right-to-left interface language sets the platform direction', async () => {
  const {services} = await renderApp({path: '/me'});
  await pressControl(/Interface/);

  await fillField('Search languages', 'arab');
  await pressControl('العربية', 'radio');

  expect(services.locale.setRightToLeft).toHaveBeenLastCalledWith(true);
});

test('a brief language that the server lacks cannot be picked', async () => {
  await renderMe();

  await pressControl(/^Briefs/);

  expect(screen.getByLabelText('Español')).toBeEnabled();
  expect(screen.getByLabelText('Français')).toBeDisabled();
});

test('the picked reminder time is shown', async () => {
  await renderApp({path: '/me'});
  await pressControl(/Reminders/);

  fireEvent(
    screen.getByTestId('time-picker'),
    'change',
    new Date(2027, 2, 3, 17, 30),
  );
  await pressControl('Save');

  expect(screen.getByText('5:30 PM')).toBeOnTheScreen();
});

test('signing out warns about changes that have not synced', async () => {
  await renderMe({runs: [buildRun()], isOnline: false});

  await pressControl('Sign out');

  expect(
    screen.getByText(/1 change has not reached your account/),
  ).toBeOnTheScreen();
});

test('the account is not deleted without the confirmation word', async () => {
  const {api} = await renderMe();

  await submitDeletion('DELET');

  expect(api.deleteAccount).not.toHaveBeenCalled();
});

test('deleting the account returns to an empty list in guest mode', async () => {
  await renderMe({briefs: [buildBrief()]});

  await submitDeletion('DELETE');

  expect(screen.getByText('3 free runs, no account needed')).toBeOnTheScreen();
});

test('a failed deletion is shown and keeps the user signed in', async () => {
  const {api, store} = await renderMe();
  api.deleteAccount.mockRejectedValue(new AppError('server_unreachable'));

  await submitDeletion('DELETE');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /cannot reach the server/,
  );
  expect(store.account.isSignedIn).toBe(true);
});
