/**
 * @typedef {object} StoreProduct
 * @property {string} id The product id that the server also uses, such as `pack_30`.
 * @property {string} price The store's localised price, such as `$2.99`.
 *
 * @typedef {object} Purchase The body of `POST /billing/verify`.
 * @property {string} platform
 * @property {string} productId
 * @property {string} receipt
 *
 * @typedef {object} PurchaseResult
 * @property {'success' | 'cancelled' | 'pending' | 'failed'} status
 * @property {string} productId
 * @property {Purchase} [purchase] Present when `status` is `success`.
 *
 * @typedef {object} Billing The app store's billing.
 * @property {() => Promise<StoreProduct[]>} getProducts Empty when nothing can be bought.
 * @property {(productId: string) => Promise<PurchaseResult>} purchase Opens the store sheet.
 * @property {() => Promise<Purchase[]>} restore The purchases that the store holds for its
 *   user, renewals included. It runs on every return to the foreground, so it must not prompt.
 * @property {(listener: (result: PurchaseResult) => void) => () => void} onUpdate Reports a
 *   pending purchase that was approved or declined, or a renewal. Returns the unsubscribe function.
 */

/**
 * The `Billing` of a build without a store integration: it offers no products.
 * @returns {Billing}
 */
export const createUnavailableBilling = () => ({
  getProducts: async () => [],
  purchase: async productId => ({ status: 'failed', productId }),
  restore: async () => [],
  onUpdate: () => () => {},
});
