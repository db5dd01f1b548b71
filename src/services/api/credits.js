/** @typedef {import('./schema').components['schemas']} Schemas */

export const createCreditsApi = client => ({
  /**
   * `pageUrl` is the `next` of the previous page, or null for the first page.
   * @type {(pageUrl?: string | null) => Promise<Schemas['PaginatedCreditTransactionList']>}
   */
  listTransactions: pageUrl => client.get(pageUrl ?? '/credits/transactions'),

  /** @type {() => Promise<Schemas['Product'][]>} */
  listProducts: () => client.get('/billing/products'),

  /** @type {(purchase: Schemas['ReceiptRequest']) => Promise<Schemas['User']>} */
  verifyReceipt: purchase => client.post('/billing/verify', purchase),
});
