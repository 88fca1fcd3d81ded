const PRODUCTS = [
  {id: 'monthly', period: 'month', price: 7.99, currency: 'USD'},
  {id: 'yearly', period: 'year', price: 59.99, currency: 'USD'},
];

// Only the verifier in the server's dev settings accepts these receipts.
function createEntitlement(productId) {
  return {store: 'fake', receipt: productId};
}

/**
 * A store that charges nothing. Assign to `outcome` to change later calls.
 * `subscribed` has an earlier purchase for `restore` to find.
 *
 * @param {'succeed'|'cancel'|'fail'|'unavailable'|'subscribed'} outcome
 */
export function createFakeBilling(outcome = 'succeed') {
  let entitlement = null;

  function throwIfFailing() {
    if (billing.outcome === 'fail') {
      throw new Error('Fake billing has outcome=fail');
    }
  }

  const billing = {
    outcome,
    getProducts: async () =>
      billing.outcome === 'unavailable' ? [] : PRODUCTS,
    getEntitlement: async () => entitlement,

    async purchase(productId) {
      throwIfFailing();
      if (billing.outcome === 'cancel') {
        return null;
      }
      entitlement = createEntitlement(productId);
      return entitlement;
    },

    async restore() {
      throwIfFailing();
      if (billing.outcome === 'subscribed') {
        entitlement ??= createEntitlement('yearly');
      }
      return entitlement;
    },
  };
  return billing;
}
