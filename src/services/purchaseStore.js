import { createEmitter } from '../utils/createEmitter';
import { RETAINED_KEY_PREFIX } from './session';

const STORAGE_KEY = `${RETAINED_KEY_PREFIX}purchases`;

// A store can let an approval request lapse without reporting it.
const PENDING_ORDER_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

export const isOrderCurrent = pendingOrder =>
  Date.now() - pendingOrder.startTime < PENDING_ORDER_LIFETIME_MS;

/**
 * @typedef {object} PurchaseRecords
 * @property {{accountId: string | null, purchase: import('./billing').Purchase}[]} receipts
 *   Paid for, and not yet credited by the server. `accountId` is null if the buyer is unknown.
 * @property {{accountId: string, productId: string, startTime: number}[]} pendingOrders
 *   Awaiting the store's confirmation.
 * @property {Record<string, string>} buyerIds The account that last bought each product id.
 */

/** The device's purchase records. They survive a restart and a sign-out. */
export const createPurchaseStore = keyValueStore => {
  const { subscribe, emit } = createEmitter();
  /** @type {PurchaseRecords} */
  let records = { receipts: [], pendingOrders: [], buyerIds: {} };

  const setRecords = changes => {
    records = { ...records, ...changes };
    emit();
  };

  const loading = keyValueStore
    .getItem(STORAGE_KEY)
    .then(json => setRecords(JSON.parse(json)));

  return {
    subscribe,
    getRecords: () => records,

    loadRecords: () => loading.then(() => records),

    /** Applies `getChanges(records)` atomically, and resolves once the result is stored. */
    updateRecords: async getChanges => {
      await loading;
      setRecords(getChanges(records));
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(records));
    },
  };
};
