import {AppError} from '../../src/utils/errors';
import {restartStore, signIn, startStore} from '../../test/store_setup';

async function startSignedInStore(outcome = 'succeed') {
  const store = await startStore();
  await signIn(store);
  store.services.billing.outcome = outcome;
  return store;
}

test('the yearly offer comes first, with its saving rounded down', async () => {
  const {billing} = await startSignedInStore();

  await billing.loadProducts();

  expect(billing.offers[0]).toMatchObject({id: 'yearly', savingFraction: 0.37});
});

test('a receipt that the server refuses leaves the plan free', async () => {
  const {account, api, billing} = await startSignedInStore();
  api.submitPurchase.mockRejectedValue(new AppError('invalid_receipt'));

  await billing.purchaseProduct('monthly');

  expect([billing.status, account.profile.plan]).toEqual(['failed', 'free']);
});

test('a cancelled purchase sends no receipt', async () => {
  const {api, billing} = await startSignedInStore('cancel');

  await billing.purchaseProduct('monthly');

  expect(api.submitPurchase).not.toHaveBeenCalled();
});

test('a receipt that did not reach the server is sent at the next launch', async () => {
  const store = await startSignedInStore();
  store.api.submitPurchase.mockRejectedValueOnce(
    new AppError('server_unreachable'),
  );
  await store.billing.purchaseProduct('monthly');

  await restartStore(store);

  expect(store.api.submitPurchase).toHaveBeenCalledTimes(2);
});
