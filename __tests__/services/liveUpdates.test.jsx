import { act } from '@testing-library/react-native';
import { buildRelative } from '../support/fixtures';
import { queryControl } from '../support/queries';
import {
  advanceTime,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../support/renderApp';

let app;
let sockets;

const driveSocket = async (methodName, argument) => {
  await act(async () => sockets.at(-1)[methodName](argument));
  await waitUntilSettled();
};

beforeEach(async () => {
  app = await renderApp();
  ({ sockets } = app.adapters);
  await driveSocket('accept');
});

test('the token is the first message and is not in the URL', () => {
  expect(sockets[0].url).toBe('ws://api.test/ws/updates');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"refreshed-token"}');
});

test('a balance update refetches the balance', async () => {
  app.server.state.account.creditBalance = 40;
  await driveSocket('receive', { hasBalanceChanged: true });

  expect(queryControl('40 credits')).toBeOnTheScreen();
});

test('a cast update refetches the cast', async () => {
  await pressControl('Cast');
  app.server.state.cast.push(buildRelative('Mum'));
  await driveSocket('receive', { castIds: ['cast-mum'] });

  expect(queryControl('Mum, Parent')).toBeOnTheScreen();
});

test('a reconnection refetches what changed meanwhile', async () => {
  await driveSocket('drop');
  app.server.state.account.creditBalance = 40;
  await advanceTime(1000);
  await driveSocket('accept');

  expect(queryControl('40 credits')).toBeOnTheScreen();
});

test('the back-off grows to between 15 and 30 s', async () => {
  for (let failureCount = 0; failureCount < 7; failureCount += 1) {
    await driveSocket('drop');
    await advanceTime(30_000);
  }
  await driveSocket('drop');

  await advanceTime(14_000);
  expect(sockets).toHaveLength(8);
  await advanceTime(16_000);
  expect(sockets).toHaveLength(9);
});

test('the socket is closed in the background and reopened in the foreground', async () => {
  await app.setAppState('background');
  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);

  await app.setAppState('active');
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('no reconnection is attempted offline', async () => {
  await driveSocket('drop');
  await app.setOnline(false);
  const socketCount = sockets.length;
  await advanceTime(60_000);

  expect(sockets).toHaveLength(socketCount);
});

test('sign-out closes the socket', async () => {
  await act(() => app.services.session.signOut());

  expect(sockets[0].isClosed).toBe(true);
});

test('close code 4401 ends the session', async () => {
  await driveSocket('drop', 4401);

  expect(queryControl('Send my code')).toBeOnTheScreen();
});
