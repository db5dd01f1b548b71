import { createUnavailableBilling } from '../../src/services/billing';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters } from '../support/fakeAdapters';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  createFakeServer,
} from '../support/fakeServer';
import { buildAccount } from '../support/fixtures';

const NOT_AUTHENTICATED = createErrorResponse(401, 'not_authenticated');

let server;
let adapters;
let cleanup;

const launchServices = () => {
  const services = createServices({
    ...adapters,
    billing: createUnavailableBilling(),
    httpAdapter: server.httpAdapter,
  });
  services.session.addCleanup(cleanup);
  return services;
};

const createSignedInServices = async () => {
  const services = launchServices();
  await services.session.signIn('sam@example.com', '123456');
  cleanup.mockClear();
  return services;
};

const expireSession = async ({ api }) => {
  const removeHandler = server.setHandler('GET /account', NOT_AUTHENTICATED);
  await expect(api.account.getAccount()).rejects.toMatchObject({ status: 401 });
  removeHandler();
};

beforeEach(() => {
  server = createFakeServer();
  adapters = createFakeAdapters();
  cleanup = jest.fn();
});

test('the token is refreshed at launch', async () => {
  await createSignedInServices();
  await launchServices().session.restore();

  expect(await adapters.tokenStore.getToken()).toBe('refreshed-token');
});

test('a lost connection at launch does not sign out', async () => {
  await createSignedInServices();
  server.isReachable = false;
  const { session } = launchServices();
  await session.restore();

  expect(session.getState().status).toBe('signedIn');
});

test('a token left in the keychain by an earlier install is discarded', async () => {
  await adapters.tokenStore.setToken('earlier-token');
  const { session } = launchServices();
  await session.restore();

  expect(session.getState().status).toBe('signedOut');
  expect(await adapters.tokenStore.getToken()).toBeNull();
});

test('an unreadable keychain leads to sign-in', async () => {
  await createSignedInServices();
  adapters.tokenStore.getToken = () => Promise.reject(new Error('decryption'));
  const { session } = launchServices();
  await session.restore();

  expect(session.getState().status).toBe('signedOut');
});

test('a refresh that finishes after sign-out stores no token', async () => {
  await createSignedInServices();
  const { session } = launchServices();
  server.setHandler('POST /auth/refresh', async () => {
    await session.signOut();
    return { token: 'late-token' };
  });
  await session.restore();

  expect(await adapters.tokenStore.getToken()).toBeNull();
});

test('a 401 signs out and keeps the device data', async () => {
  const services = await createSignedInServices();
  await expireSession(services);

  expect(services.session.getState().status).toBe('signedOut');
  expect(cleanup).not.toHaveBeenCalled();
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const { api, session } = await createSignedInServices();
  server.setHandler('POST /auth/verify', { token: 'new', accountId: 'other' });
  server.setHandler('GET /account', async () => {
    await session.signIn('alex@example.com', '123456');
    return NOT_AUTHENTICATED;
  });
  await expect(api.account.getAccount()).rejects.toMatchObject({ status: 401 });

  expect(session.getState().status).toBe('signedIn');
});

test('the same account signing in after a 401 keeps the device data', async () => {
  const services = await createSignedInServices();
  await expireSession(services);
  await services.session.signIn('sam@example.com', '123456');

  expect(cleanup).not.toHaveBeenCalled();
});

test('a different account signing in after a 401 clears the device data', async () => {
  const services = await createSignedInServices();
  await expireSession(services);
  server.state.account = buildAccount({ id: 'account-alex' });
  await services.session.signIn('alex@example.com', '123456');

  expect(cleanup).toHaveBeenCalledTimes(1);
});

test('sign-out ends the token on the server', async () => {
  const { session } = await createSignedInServices();
  await session.signOut();

  expect(server.getRequests('POST /auth/sign-out')).toMatchObject([
    { token: 'verified-token' },
  ]);
});

test('sign-out removes every stored value except the retained ones', async () => {
  const { session } = await createSignedInServices();
  await adapters.keyValueStore.setItem('reader.position', '3');
  await adapters.keyValueStore.setItem('retained.purchases', '{}');
  await session.signOut();

  expect(await adapters.keyValueStore.getAllKeys()).toEqual([
    'retained.purchases',
  ]);
});

test('sign-out works offline', async () => {
  const { session } = await createSignedInServices();
  server.isReachable = false;
  await session.signOut();

  expect(await adapters.tokenStore.getToken()).toBeNull();
});

test('a failing cleanup does not stop the others', async () => {
  const { session } = await createSignedInServices();
  const laterCleanup = jest.fn();
  session.addCleanup(laterCleanup);
  cleanup.mockImplementation(() => {
    throw new Error('disk error');
  });
  await session.signOut();

  expect(laterCleanup).toHaveBeenCalled();
});

test('a deletion that does not reach the server keeps the session', async () => {
  const { session } = await createSignedInServices();
  server.setHandler('DELETE /account', CONNECTION_FAILURE);
  await expect(session.deleteAccount()).rejects.toThrow();

  expect(session.getState().status).toBe('signedIn');
});

test('a deletion repeated after a lost response clears the device data', async () => {
  const { session } = await createSignedInServices();
  server.setHandler('DELETE /account', NOT_AUTHENTICATED);
  await expect(session.deleteAccount()).rejects.toThrow();

  expect(cleanup).toHaveBeenCalled();
});
