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
  const updateListeners = new Set();
  const stateListeners = new Set();
  let state = { openProductId: null, pendingProductIds: [] };
  let resolvePurchase = null;
  let subscriptionPurchase = null;

  const setState = changes => {
    state = { ...state, ...changes };
    stateListeners.forEach(listener => listener());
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

  const emitUpdate = result =>
    updateListeners.forEach(listener => listener(result));

  const addListener = (listeners, listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    getProducts: async () => FAKE_PRODUCTS,

    purchase: productId =>
      new Promise(resolve => {
        resolvePurchase = resolve;
        setState({ openProductId: productId });
      }),

    restore: async () => (subscriptionPurchase ? [subscriptionPurchase] : []),

    onUpdate: listener => addListener(updateListeners, listener),

    simulator: {
      getState: () => state,
      subscribe: listener => addListener(stateListeners, listener),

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
        emitUpdate(createResult(status, productId));
      },

      /** Issues a new subscription receipt without an update, like a renewal while the app is closed. */
      renewSubscription: () => createResult('success', SUBSCRIPTION_ID),
    },
  };
};
