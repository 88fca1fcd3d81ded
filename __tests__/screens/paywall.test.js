import {screen} from '@testing-library/react-native';
import {AppError} from '../../src/utils/errors';
import {createPickedFile} from '../../test/fake_services';
import {buildAccount, buildGuestAccount} from '../../test/records';
import {pressControl, renderApp} from '../../test/render_app';

function renderPaywall(outcome = 'succeed') {
  return renderApp({
    path: '/upgrade',
    account: buildAccount(),
    prepare: ({services}) => Object.assign(services.billing, {outcome}),
  });
}

async function uploadWithoutQuota(account) {
  const {api, services} = await renderApp({account});
  services.pickers.pickFile.mockResolvedValue(createPickedFile(services.files));
  api.uploadFile.mockRejectedValue(
    new AppError('quota_exceeded', {status: 402}),
  );
  await pressControl('Upload audio');
  await pressControl('Create brief');
}

test('a refused run opens the Paywall', async () => {
  await uploadWithoutQuota(buildAccount());

  expect(
    screen.getByText('What you added is saved and waiting.'),
  ).toBeOnTheScreen();
});

test('a guest without runs is offered sign-in instead of a purchase', async () => {
  await uploadWithoutQuota(buildGuestAccount(3));
  expect(screen.getByText('You have used your free runs.')).toBeOnTheScreen();

  await pressControl('Sign in for 10 runs a month');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('the yearly product is preselected and shows its saving', async () => {
  await renderPaywall();

  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
    /Yearly.*\$5.00 a month · save 37%/,
  );
});

test('Continue buys the selected product', async () => {
  const {api} = await renderPaywall();

  await pressControl(/Monthly/, 'radio');
  await pressControl('Continue');

  expect(api.submitPurchase).toHaveBeenCalledWith({
    store: 'fake',
    receipt: 'monthly',
  });
  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
});

test.each([
  ['Continue', 'cancel', /You were not charged/],
  ['Continue', 'fail', /did not go through/],
  ['Restore', 'subscribed', /Pro is restored/],
  ['Restore', 'succeed', /no subscription to restore/],
  ['Retry', 'unavailable', /The store is not available/],
])(
  '%s with the store outcome %s shows %s',
  async (buttonName, outcome, expectedMessage) => {
    await renderPaywall(outcome);

    await pressControl(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);
