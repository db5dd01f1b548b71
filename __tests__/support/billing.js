import { createErrorResponse } from './fakeServer';
import { buildTransaction, PRODUCTS } from './fixtures';

/** Answers `POST /billing/verify` as the server does: once per receipt, for its first account. */
export const addReceiptVerifier = server => {
  const ownerIds = new Map();
  server.setHandler('POST /billing/verify', ({ body }) => {
    const { account, transactions } = server.state;
    if (!ownerIds.has(body.receipt)) {
      ownerIds.set(body.receipt, account.id);
      const product = PRODUCTS.find(({ id }) => id === body.productId);
      const isPack = product.kind === 'pack';
      account.creditBalance += product.creditCount;
      if (!isPack) {
        account.subscriptionStatus = 'active';
        account.subscriptionRenewsAt = '2099-02-11T12:00:00Z';
      }
      transactions.unshift(
        buildTransaction({
          id: body.receipt,
          kind: isPack ? 'pack' : 'subscription_grant',
          delta: product.creditCount,
        }),
      );
    }
    return ownerIds.get(body.receipt) === account.id
      ? account
      : createErrorResponse(409, 'receipt_already_used');
  });
  return server;
};
