import { createEmitter } from '../utils/createEmitter';
import { createPurchaseStore, isOrderCurrent } from './purchaseStore';
import { createReceiptQueue } from './receiptQueue';

/**
 * @typedef {import('./receiptQueue').ReceiptOutcome
 *   | {status: 'cancelled' | 'pending' | 'failed', productId: string}} PurchaseOutcome
 */

/** Takes purchases from the store's `billing` to the server, for the account that made them. */
export const createPurchases = ({
  api,
  billing,
  keyValueStore,
  session,
  onCredited,
}) => {
  const store = createPurchaseStore(keyValueStore);
  const queue = createReceiptQueue({ api, session, store, onCredited });
  const { subscribe: subscribeToOutcomes, emit: reportOutcome } =
    createEmitter();

  const getAccountId = () => session.getState().accountId;

  const setBuyerId = (productId, accountId) =>
    store.updateRecords(({ buyerIds }) => ({
      buyerIds: { ...buyerIds, [productId]: accountId },
    }));

  const removePendingOrder = order =>
    store.updateRecords(({ pendingOrders }) => ({
      pendingOrders: pendingOrders.filter(other => other !== order),
    }));

  /** @returns {Promise<PurchaseOutcome>} */
  const buyProduct = async productId => {
    const accountId = getAccountId();
    const { buyerIds } = await store.loadRecords();
    // Stored first: if the app closes during payment, the store reports it after the next launch.
    await setBuyerId(productId, accountId);
    const { status, purchase } = await billing
      .purchase(productId)
      .catch(() => ({ status: 'failed' }));

    if (status === 'success') {
      return queue.submitReceipt({ accountId, purchase });
    }
    if (status === 'pending') {
      const order = { accountId, productId, startTime: Date.now() };
      await store.updateRecords(({ pendingOrders }) => ({
        pendingOrders: [...pendingOrders.filter(isOrderCurrent), order],
      }));
    } else {
      await setBuyerId(productId, buyerIds[productId]);
    }
    return { status, productId };
  };

  const handleStoreUpdate = async ({ status, productId, purchase }) => {
    if (status === 'pending') {
      return;
    }
    const { buyerIds, pendingOrders } = await store.loadRecords();
    const order = pendingOrders
      .filter(isOrderCurrent)
      .find(candidate => candidate.productId === productId);
    const accountId = order?.accountId ?? buyerIds[productId] ?? getAccountId();
    const [outcome] = await Promise.all([
      status === 'success'
        ? queue.submitReceipt({ accountId, purchase })
        : { status: 'failed', productId },
      removePendingOrder(order),
    ]);
    if (accountId === getAccountId()) {
      reportOutcome(outcome);
    }
  };

  /** The store keeps these purchases, so they are verified without entering the queue. */
  const verifyRestoredPurchases = async isIncluded => {
    const accountId = getAccountId();
    const purchases = await billing.restore();
    const { receipts } = await store.loadRecords();
    const queuedReceipts = receipts.map(({ purchase }) => purchase.receipt);
    return Promise.all(
      purchases
        .filter(({ receipt }) => !queuedReceipts.includes(receipt))
        .filter(isIncluded)
        .map(purchase => queue.verifyPurchase({ accountId, purchase })),
    );
  };

  /** Submits stored receipts, and the renewals that another account on this device did not buy. */
  const syncPurchases = async () => {
    const accountId = getAccountId();
    (await queue.submitStoredReceipts()).forEach(reportOutcome);
    const { buyerIds } = store.getRecords();
    // If the store cannot be reached, the next sync asks it again.
    await verifyRestoredPurchases(
      ({ productId }) => (buyerIds[productId] ?? accountId) === accountId,
    ).catch(() => {});
  };

  /** Submits everything that the device and the store hold, and resolves to the outcomes. */
  const restorePurchases = async () => {
    const outcomes = [
      ...(await queue.submitStoredReceipts()),
      ...(await verifyRestoredPurchases(() => true)),
    ];
    for (const { status, productId, account } of outcomes) {
      if (status === 'credited') {
        await setBuyerId(productId, account.id);
      }
    }
    return outcomes;
  };

  /** Removes a deleted account's records, so that they do not hold back a later account. */
  const removeAccountRecords = accountId =>
    store.updateRecords(({ receipts, pendingOrders, buyerIds }) => ({
      receipts: receipts.filter(entry => entry.accountId !== accountId),
      pendingOrders: pendingOrders.filter(
        order => order.accountId !== accountId,
      ),
      buyerIds: Object.fromEntries(
        Object.entries(buyerIds).filter(([, buyerId]) => buyerId !== accountId),
      ),
    }));

  // Subscribed for the app's lifetime, because the store also reports while nobody is signed in.
  billing.onUpdate(handleStoreUpdate);

  return {
    buyProduct,
    syncPurchases,
    restorePurchases,
    removeAccountRecords,
    getRecords: store.getRecords,
    subscribeToRecords: store.subscribe,

    /** Reports the outcomes that `buyProduct` and `restorePurchases` do not return. */
    subscribeToOutcomes,
  };
};
