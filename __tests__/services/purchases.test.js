import { createFakeBilling } from '../../dev/FakeBilling';
import { createServices } from '../../src/services/createServices';
import { addReceiptVerifier } from '../support/billing';
import { createFakeAdapters } from '../support/fakeAdapters';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  createFakeServer,
} from '../support/fakeServer';
import { buildAccount } from '../support/fixtures';

const VERIFY_ROUTE = 'POST /billing/verify';

jest.useFakeTimers();

let server;
let adapters;
let billing;
let services;
let sam;
let alex;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const launchServices = async () => {
  billing = createFakeBilling();
  const { httpAdapter } = server;
  services = createServices({ ...adapters, billing, httpAdapter });
  await services.session.restore();
};

const switchAccount = async account => {
  await services.session.signOut();
  server.state.account = account;
  await services.session.signIn(account.email, '123456');
};

const buyProduct = async (productId, status = 'success') => {
  const outcome = services.purchases.buyProduct(productId);
  await flushPromises();
  billing.simulator.finishPurchase(status);
  return outcome;
};

const buyWithFailure = async (productId, failure = CONNECTION_FAILURE) => {
  const removeHandler = server.setHandler(VERIFY_ROUTE, failure);
  await buyProduct(productId);
  removeHandler();
};

const getStoredReceipts = () => services.purchases.getRecords().receipts;

beforeEach(async () => {
  server = addReceiptVerifier(createFakeServer());
  adapters = createFakeAdapters();
  sam = buildAccount();
  alex = buildAccount({ id: 'account-alex', email: 'alex@example.com' });
  await launchServices();
  await switchAccount(sam);
});

test('a receipt is stored before it is submitted', async () => {
  let storedJson;
  server.setHandler(VERIFY_ROUTE, async () => {
    storedJson = await adapters.keyValueStore.getItem('retained.purchases');
    return sam;
  });
  await buyProduct('pack_30');

  expect(storedJson).toContain(
    server.getRequests(VERIFY_ROUTE)[0].body.receipt,
  );
});

test('a receipt that cannot be stored is still credited', async () => {
  const outcome = services.purchases.buyProduct('pack_30');
  await flushPromises();
  adapters.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));
  billing.simulator.finishPurchase('success');

  expect(await outcome).toMatchObject({ status: 'credited' });
});

test('a credited receipt is removed from the device', async () => {
  await buyProduct('pack_30');

  expect(getStoredReceipts()).toEqual([]);
});

test.each([
  ['a lost connection', CONNECTION_FAILURE],
  ['a server error', createErrorResponse(500, 'server_error')],
  ['unavailable billing', createErrorResponse(503, 'billing_unavailable')],
])('a purchase survives %s and a restart', async (_description, failure) => {
  await buyWithFailure('pack_30', failure);
  await launchServices();
  await services.purchases.syncPurchases();

  expect(sam.creditBalance).toBe(40);
});

test('a purchase survives a 401', async () => {
  await buyWithFailure(
    'pack_30',
    createErrorResponse(401, 'not_authenticated'),
  );
  await services.session.signIn(sam.email, '123456');
  await services.purchases.syncPurchases();

  expect(sam.creditBalance).toBe(40);
});

test.each([
  [400, 'receipt_invalid'],
  [409, 'receipt_already_used'],
])('a receipt refused with %i %s is not kept', async (status, code) => {
  await buyWithFailure('pack_30', createErrorResponse(status, code));

  expect(getStoredReceipts()).toEqual([]);
});

test('simultaneous syncs submit a receipt once', async () => {
  await buyWithFailure('pack_30');
  const { syncPurchases } = services.purchases;
  await Promise.all([syncPurchases(), syncPurchases()]);

  expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(2);
});

test.each(['pack_30', 'monthly_120'])(
  "another account cannot restore the buyer's uncredited %s",
  async productId => {
    await buyWithFailure(productId);
    await switchAccount(alex);
    await services.purchases.restorePurchases();

    expect(alex.creditBalance).toBe(10);
  },
);

test('a receipt is credited when its buyer signs in again', async () => {
  await buyWithFailure('pack_30');
  await switchAccount(alex);
  await switchAccount(sam);
  await services.purchases.syncPurchases();

  expect(sam.creditBalance).toBe(40);
});

test('a purchase approved while another account is signed in goes to its buyer', async () => {
  await buyProduct('pack_30', 'pending');
  await switchAccount(alex);
  billing.simulator.finishPendingPurchase('success');
  await flushPromises();
  await switchAccount(sam);
  await services.purchases.syncPurchases();

  expect([sam.creditBalance, alex.creditBalance]).toEqual([40, 10]);
});

test("another account's cancelled order does not take over a pending purchase", async () => {
  await buyProduct('pack_30', 'pending');
  await switchAccount(alex);
  await buyProduct('pack_30', 'cancelled');
  billing.simulator.finishPendingPurchase('success');
  await flushPromises();

  expect(getStoredReceipts()).toMatchObject([{ accountId: sam.id }]);
});

test("two accounts' pending orders of one product each go to their buyer", async () => {
  await buyProduct('pack_30', 'pending');
  await switchAccount(alex);
  await buyProduct('pack_30', 'pending');
  billing.simulator.finishPendingPurchase('success');
  await flushPromises();

  expect(getStoredReceipts()).toMatchObject([{ accountId: sam.id }]);
  expect(services.purchases.getRecords().pendingOrders).toMatchObject([
    { accountId: alex.id },
  ]);
});

test('a sync submits a renewal', async () => {
  await buyProduct('monthly_120');
  const { purchase } = billing.simulator.renewSubscription();
  await services.purchases.syncPurchases();

  expect(server.getRequests(VERIFY_ROUTE).at(-1).body).toEqual(purchase);
});

test("a sync does not give the subscriber's renewal to another account", async () => {
  await buyProduct('monthly_120');
  await switchAccount(alex);
  billing.simulator.renewSubscription();
  await services.purchases.syncPurchases();

  expect(alex.creditBalance).toBe(10);
});

test("a deleted account's subscription renews for the next account", async () => {
  await buyProduct('monthly_120');
  await services.purchases.removeAccountRecords(sam.id);
  await switchAccount(alex);
  billing.simulator.renewSubscription();
  await services.purchases.syncPurchases();

  expect(alex.subscriptionStatus).toBe('active');
});

test('a store that throws is a failed purchase', async () => {
  billing.purchase = () => Promise.reject(new Error('store unavailable'));

  expect(await services.purchases.buyProduct('pack_30')).toMatchObject({
    status: 'failed',
  });
});
