import { createTokenStore } from '../../../src/services/native/tokenStore';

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

beforeEach(() => createTokenStore().setToken('token-1'));

test('keeps the token across a restart', async () => {
  expect(await createTokenStore().getToken()).toBe('token-1');
});

test('returns null after clearToken', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});
