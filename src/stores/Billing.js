import {flow} from 'mobx-state-tree';
import {sortByKey} from '../utils/sorting';
import {BaseStore} from './models/BaseStore';

const MONTHS_PER_PERIOD = {month: 1, year: 12};

/** The Paywall's state. Only the server, after verifying a receipt, changes the plan. */
export const Billing = BaseStore.named('Billing')
  .volatile(() => ({
    /**
     * @type {'loading' | 'ready' | 'unavailable' | 'purchasing' | 'purchased' | 'cancelled' | 'failed'
     *   | 'restoring' | 'restored' | 'nothingToRestore'}
     */
    status: 'loading',
    products: [],
  }))
  .views(self => ({
    get isBusy() {
      return self.status === 'purchasing' || self.status === 'restoring';
    },

    /** The products, cheapest a month first, with `monthlyPrice` and `savingFraction` against the dearest. */
    get offers() {
      const getMonthlyPrice = ({price, period}) =>
        price / MONTHS_PER_PERIOD[period];
      const maxMonthlyPrice = Math.max(...self.products.map(getMonthlyPrice));
      return sortByKey(self.products, getMonthlyPrice).map(product => {
        const monthlyPrice = getMonthlyPrice(product);
        // Rounded down to a whole percent, so that the saving is never overstated.
        const savingFraction =
          Math.floor(100 * (1 - monthlyPrice / maxMonthlyPrice)) / 100;
        return {...product, monthlyPrice, savingFraction};
      });
    },
  }))
  .actions(self => {
    const {billing} = self.services;

    /** Returns whether there was a purchase to submit. */
    async function submitPurchase(purchase) {
      if (purchase) {
        const {account, sync} = self.root;
        await sync.runExclusive(async () =>
          account.receiveProfile(await self.api.submitPurchase(purchase)),
        );
      }
      return Boolean(purchase);
    }

    return {
      loadProducts: flow(function* () {
        self.status = 'loading';
        self.products = yield billing.getProducts().catch(() => []);
        self.status = self.products.length > 0 ? 'ready' : 'unavailable';
      }),

      purchaseProduct: flow(function* (productId) {
        self.status = 'purchasing';
        try {
          self.status = (yield submitPurchase(
            yield billing.purchase(productId),
          ))
            ? 'purchased'
            : 'cancelled';
        } catch {
          self.status = 'failed';
        }
      }),

      restorePurchase: flow(function* () {
        self.status = 'restoring';
        try {
          self.status = (yield submitPurchase(yield billing.restore()))
            ? 'restored'
            : 'nothingToRestore';
        } catch {
          self.status = 'failed';
        }
      }),

      /** Submits a renewal, or a purchase whose receipt never reached the server. */
      async submitEntitlement() {
        if (self.root.account.profile.plan === 'free') {
          // A failure needs no message: this runs again on the next connection.
          await billing
            .getEntitlement()
            .then(submitPurchase)
            .catch(() => {});
        }
      },
    };
  });
