import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createTokenStore } from '../../../src/services/native/tokenStore';
import { createFakeKeyValueStore } from '../../support/fakeAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
// Follows the library: an empty keychain resolves to false.
jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) =>
      (entry = { username, password }),
    resetGenericPassword: async () => (entry = false),
  };
});

const installApp = () =>
  createAsyncStorage.mockReturnValue(createFakeKeyValueStore());

beforeEach(async () => {
  installApp();
  const tokenStore = createTokenStore();
  await tokenStore.getToken();
  await tokenStore.setToken('token-1');
});

test('keeps the token across a restart', async () => {
  expect(await createTokenStore().getToken()).toBe('token-1');
});

test('returns null after clearToken', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('drops the token that the keychain kept from an earlier installation', async () => {
  installApp();
  expect(await createTokenStore().getToken()).toBeNull();
});
