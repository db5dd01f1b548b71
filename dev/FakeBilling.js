import { createEmitter } from '../src/utils/createEmitter';
import { createUuid } from '../src/utils/random';

const SUBSCRIPTION_ID = 'monthly_120';

export const FAKE_PRODUCTS = [
  { id: 'pack_30', title: '30 credits', price: '$2.99' },
  { id: 'pack_80', title: '80 credits', price: '$6.99' },
  { id: 'pack_200', title: '200 credits', price: '$14.99' },
  { id: SUBSCRIPTION_ID, title: 'Moonquill Monthly', price: '$7.99' },
];

/**
 * A `Billing` for the server's sandbox verifier. `purchase` waits until `FakeStoreSheet` or a
 * test calls `finishPurchase`. As in the real stores, `restore` returns the subscription's latest
 * receipt and no consumed pack. The store's state lasts until the app is reloaded.
 */
export const createFakeBilling = () => {
  const updates = createEmitter();
  const stateChanges = createEmitter();
  let state = { openProductId: null, pendingProductIds: [] };
  let resolvePurchase = null;
  let subscriptionPurchase = null;

  const setState = changes => {
    state = { ...state, ...changes };
    stateChanges.emit();
  };

  const createResult = (status, productId) => {
    if (status !== 'success') {
      return { status, productId };
    }
    const receipt = `sandbox:${createUuid()}`;
    const purchase = { platform: 'sandbox', productId, receipt };
    if (productId === SUBSCRIPTION_ID) {
      subscriptionPurchase = purchase;
    }
    return { status, productId, purchase };
  };

  return {
    getProducts: async () => FAKE_PRODUCTS,

    purchase: productId =>
      new Promise(resolve => {
        resolvePurchase = resolve;
        setState({ openProductId: productId });
      }),

    restore: async () => (subscriptionPurchase ? [subscriptionPurchase] : []),

    onUpdate: updates.subscribe,

    simulator: {
      getState: () => state,
      subscribe: stateChanges.subscribe,

      /** @param {'success' | 'cancelled' | 'pending' | 'failed'} status */
      finishPurchase: status => {
        const { openProductId, pendingProductIds } = state;
        resolvePurchase(createResult(status, openProductId));
        setState({
          openProductId: null,
          pendingProductIds:
            status === 'pending'
              ? [...pendingProductIds, openProductId]
              : pendingProductIds,
        });
      },

      /** Approves (`success`) or declines (`failed`) the oldest pending purchase. */
      finishPendingPurchase: status => {
        const [productId, ...pendingProductIds] = state.pendingProductIds;
        setState({ pendingProductIds });
        updates.emit(createResult(status, productId));
      },

      /** Issues a new subscription receipt without an update, like a renewal while the app is closed. */
      renewSubscription: () => createResult('success', SUBSCRIPTION_ID),
    },
  };
};
