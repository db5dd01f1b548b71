// Only these answers are final. After any other failure the receipt is submitted again.
const REJECTION_CODES = ['receipt_invalid', 'receipt_already_used'];

/**
 * @typedef {object} ReceiptOutcome
 * @property {'credited' | 'rejected' | 'deferred'} status
 * @property {string} productId
 * @property {import('./api/schema').components['schemas']['User']} [account] When credited.
 * @property {import('./api/ApiError').ApiError} [error]
 */

/** Keeps each receipt on the device until the server has answered for it, as its buyer. */
export const createReceiptQueue = ({ api, session, store, onCredited }) => {
  const activeReceipts = new Set();

  const isSignedInAs = accountId => {
    const signedInId = session.getState().accountId;
    return signedInId !== null && signedInId === (accountId ?? signedInId);
  };

  // A full disk must not stop a paid receipt from reaching the server. It stays queued in memory.
  const updateReceipts = getReceipts =>
    store
      .updateRecords(({ receipts }) => ({ receipts: getReceipts(receipts) }))
      .catch(() => {});

  /** @returns {Promise<ReceiptOutcome>} */
  const verifyPurchase = async ({ accountId, purchase }) => {
    const { productId } = purchase;
    if (!isSignedInAs(accountId)) {
      return { status: 'deferred', productId };
    }
    try {
      const account = await api.credits.verifyReceipt(purchase);
      if (isSignedInAs(account.id)) {
        await onCredited(account);
      }
      return { status: 'credited', productId, account };
    } catch (error) {
      const isFinal = REJECTION_CODES.includes(error.code);
      return { status: isFinal ? 'rejected' : 'deferred', productId, error };
    }
  };

  /** Stores `entry`, submits it, and removes it after a final answer. */
  const submitReceipt = async entry => {
    const { receipt } = entry.purchase;
    const isSameReceipt = other => other.purchase.receipt === receipt;
    activeReceipts.add(receipt);
    try {
      await updateReceipts(receipts =>
        receipts.some(isSameReceipt) ? receipts : [...receipts, entry],
      );
      const outcome = await verifyPurchase(entry);
      if (outcome.status !== 'deferred') {
        await updateReceipts(receipts =>
          receipts.filter(other => !isSameReceipt(other)),
        );
      }
      return outcome;
    } finally {
      activeReceipts.delete(receipt);
    }
  };

  /** Submits the signed-in account's stored receipts that are not being submitted already. */
  const submitStoredReceipts = async () => {
    const { receipts } = await store.loadRecords();
    return Promise.all(
      receipts
        .filter(({ accountId }) => isSignedInAs(accountId))
        .filter(({ purchase }) => !activeReceipts.has(purchase.receipt))
        .map(submitReceipt),
    );
  };

  return { verifyPurchase, submitReceipt, submitStoredReceipts };
};
