import { screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  createFakeServer,
  NO_RESPONSE,
} from '../support/fakeServer';
import { buildAccount, buildTransaction } from '../support/fixtures';
import {
  advanceTime,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../support/renderApp';
import { signIn } from '../support/signIn';

const expireToken = async ({ server }) => {
  const removeHandler = server.setHandler(
    'GET /voices',
    createErrorResponse(401, 'not_authenticated'),
  );
  await pressControl('Settings');
  removeHandler();
};

test('a 401 returns to Welcome with an explanation', async () => {
  await expireToken(await renderApp());

  expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
});

test("a different account never sees the previous account's cache", async () => {
  const app = await renderApp();
  await expireToken(app);
  app.server.state.account = buildAccount({ id: 'account-alex' });
  app.server.setHandler('GET /account', NO_RESPONSE);
  await signIn();

  expect(screen.getByRole('button', { name: 'Credits' })).toBeOnTheScreen();
});

test('an offline launch shows the cached balance', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await app.restart();

  expect(screen.getByRole('button', { name: '10 credits' })).toBeOnTheScreen();
});

test('the cache survives launches on which the server is unreachable', async () => {
  const app = await renderApp();
  app.server.isReachable = false;
  await app.restart();
  await app.restart();

  expect(screen.getByRole('button', { name: '10 credits' })).toBeOnTheScreen();
});

test('a first load that times out offers Retry', async () => {
  const server = createFakeServer();
  const recover = server.setHandler('GET /cast', NO_RESPONSE);
  await renderApp({ server });
  await advanceTime(15_000);
  recover();
  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('returning to the foreground refreshes the balance', async () => {
  const app = await renderApp();
  await app.setAppState('background');
  app.server.state.account.creditBalance = 2;
  await app.setAppState('active');
  await waitUntilSettled();

  expect(screen.getByRole('button', { name: '2 credits' })).toBeOnTheScreen();
});

test('a render error shows a recovery screen that restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const transactions = [buildTransaction(), null];
  await renderApp({ server: createFakeServer({ transactions }) });
  await pressControl('10 credits');
  await pressControl('Start again');
  consoleError.mockRestore();

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
