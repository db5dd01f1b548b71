import { act, screen } from '@testing-library/react-native';
import { createUnavailableBilling } from '../../../src/services/billing';
import { addReceiptVerifier } from '../../support/billing';
import {
  createErrorResponse,
  createFakeServer,
} from '../../support/fakeServer';
import {
  passAdultCheck,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../../support/renderApp';

const VERIFY_ROUTE = 'POST /billing/verify';
const PACK_BUTTON = 'Buy 30 credits for $2.99';
const SUBSCRIBE_BUTTON = 'Subscribe for $7.99 a month';
const SERVER_ERROR = createErrorResponse(500, 'server_error');

const renderCredits = async options => {
  const server = addReceiptVerifier(createFakeServer());
  const app = await renderApp({ server, ...options });
  await pressControl('10 credits');
  return app;
};

const buyProduct = async ({ billing }, status, buttonName = PACK_BUTTON) => {
  await pressControl(buttonName);
  await passAdultCheck();
  await act(async () => billing.simulator.finishPurchase(status));
  await waitUntilSettled();
};

const finishPendingPurchase = async ({ billing }, status) => {
  await act(async () => billing.simulator.finishPendingPurchase(status));
  await waitUntilSettled();
};

const buyDuringOutage = async app => {
  const endOutage = app.server.setHandler(VERIFY_ROUTE, SERVER_ERROR);
  await buyProduct(app, 'success');
  endOutage();
};

const restorePurchases = async () => {
  await pressControl('Restore purchases');
  await passAdultCheck();
};

const expectBalance = creditCount =>
  expect(
    screen.getByLabelText(new RegExp(`^You have ${creditCount} credits`)),
  ).toBeOnTheScreen();

test('the store sheet does not open before the adult check', async () => {
  const { billing } = await renderCredits();
  await pressControl(PACK_BUTTON);
  await pressControl('Dismiss');

  expect(billing.simulator.getState().openProductId).toBeNull();
});

test('success: the balance rises and the pack is listed', async () => {
  await buyProduct(await renderCredits(), 'success');
  expect(screen.getByText('30 credits added')).toBeOnTheScreen();

  await pressControl('Done');
  expectBalance(40);
  expect(screen.getByText('Pack of 30')).toBeOnTheScreen();
});

test('success: a subscription becomes active and Subscribe is hidden', async () => {
  await buyProduct(await renderCredits(), 'success', SUBSCRIBE_BUTTON);
  await pressControl('Done');

  expect(screen.getByText(/^Active · renews 11 Feb/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SUBSCRIBE_BUTTON })).toBeNull();
});

test('cancelled: nothing changes', async () => {
  const app = await renderCredits();
  await buyProduct(app, 'cancelled');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.server.getRequests(VERIFY_ROUTE)).toEqual([]);
});

test('failed: the parent is told that nothing was charged', async () => {
  await buyProduct(await renderCredits(), 'failed');

  expect(screen.getByText(/you weren't charged/)).toBeOnTheScreen();
  expectBalance(10);
});

test('pending: "Awaiting confirmation" shows and the pack cannot be bought again', async () => {
  await buyProduct(await renderCredits(), 'pending');

  expect(screen.getByText('Awaiting confirmation')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PACK_BUTTON })).toBeDisabled();
});

test('pending: the notice survives a restart', async () => {
  const app = await renderCredits();
  await buyProduct(app, 'pending');
  await app.restart();
  await pressControl('10 credits');

  expect(screen.getByText('Awaiting confirmation')).toBeOnTheScreen();
});

test('pending: an order that the store never answers lapses after three days', async () => {
  await buyProduct(await renderCredits(), 'pending');
  await pressControl('Back');
  jest.setSystemTime(Date.now() + 3 * 24 * 60 * 60 * 1000);
  await pressControl('10 credits');

  expect(screen.getByRole('button', { name: PACK_BUTTON })).toBeEnabled();
});

test('pending, then approved on another screen: the balance updates', async () => {
  const app = await renderCredits();
  await buyProduct(app, 'pending');
  await pressControl('Back');
  await finishPendingPurchase(app, 'success');

  expect(screen.getByRole('button', { name: '40 credits' })).toBeOnTheScreen();
});

test('pending, then declined: the notice gives way to an explanation', async () => {
  const app = await renderCredits();
  await buyProduct(app, 'pending');
  await finishPendingPurchase(app, 'failed');

  expect(screen.queryByText('Awaiting confirmation')).toBeNull();
  expect(screen.getByText(/wasn't approved/)).toBeOnTheScreen();
});

test('a receipt of another account is explained', async () => {
  const app = await renderCredits();
  app.server.setHandler(
    VERIFY_ROUTE,
    createErrorResponse(409, 'receipt_already_used'),
  );
  await buyProduct(app, 'success');

  expect(screen.getByText(/belongs to another/)).toBeOnTheScreen();
});

test('an uncredited purchase is shown as safe, and Retry credits it', async () => {
  await buyDuringOutage(await renderCredits());
  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();

  await pressControl('Retry');
  expectBalance(40);
});

test('an uncredited purchase is submitted on return to the foreground', async () => {
  const app = await renderCredits();
  await buyDuringOutage(app);
  await app.setAppState('background');
  await app.setAppState('active');
  await waitUntilSettled();

  expectBalance(40);
});

test('an uncredited purchase is submitted on reconnection', async () => {
  const app = await renderCredits();
  await buyDuringOutage(app);
  await app.setOnline(false);
  await app.setOnline(true);

  expectBalance(40);
});

test('a verification response that arrives late leaves no stale balance', async () => {
  const app = await renderCredits();
  await buyDuringOutage(app);
  const { account } = app.server.state;
  app.server.setHandler(VERIFY_ROUTE, { ...account, creditBalance: 40 });
  account.creditBalance = 120;
  await pressControl('Retry');

  expectBalance(120);
});

test('Restore purchases brings back a subscription that the store holds', async () => {
  const { billing } = await renderCredits();
  billing.simulator.renewSubscription();
  await restorePurchases();

  expect(screen.getByText(/^Purchases restored/)).toBeOnTheScreen();
  expectBalance(130);
});

test('Restore purchases says when there is nothing to restore', async () => {
  await renderCredits();
  await restorePurchases();

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('Restore purchases reports an unreachable store', async () => {
  const { billing } = await renderCredits();
  billing.restore = () => Promise.reject(new Error('store unavailable'));
  await restorePurchases();

  expect(screen.getByText(/couldn't reach the store/)).toBeOnTheScreen();
});

test('the release billing shows "Purchases are unavailable" and no price', async () => {
  await renderCredits({ billing: createUnavailableBilling() });

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Buy|Subscribe)/ })).toBeNull();
});
