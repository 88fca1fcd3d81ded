/**
 * @typedef {{store: string, receipt: string}} Entitlement
 * @typedef {{id: string, period: 'month'|'year', price: number, currency: string}} Product
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement|null>} purchase Null when cancelled.
 * @property {() => Promise<Entitlement|null>} restore
 * @property {() => Promise<Entitlement|null>} getEntitlement
 */

/**
 * The billing service of a build that has no store binding.
 * @type {Billing}
 */
export const unavailableBilling = {
  getProducts: async () => [],
  async purchase(productId) {
    throw new Error(`productId=${productId} is not sold by this build`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
