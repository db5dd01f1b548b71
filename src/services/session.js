import { createEmitter } from '../utils/createEmitter';

const ACCOUNT_ID_KEY = 'session.accountId';

/** Keys of `keyValueStore` with this prefix survive sign-out. */
export const RETAINED_KEY_PREFIX = 'retained.';

/**
 * @typedef {object} SessionState
 * @property {'restoring' | 'signedOut' | 'signedIn'} status
 * @property {string | null} accountId
 * @property {boolean} hasExpired True after the server refused the token.
 */

/**
 * Owns the token and the removal of an account's data from the device. That data is removed on
 * sign-out, on account deletion and when a different account signs in, but not on a 401.
 */
export const createSession = ({ api, tokenStore, keyValueStore }) => {
  const { subscribe, emit } = createEmitter();
  const cleanups = [];
  let token = null;
  /** @type {SessionState} */
  let state = { status: 'restoring', accountId: null, hasExpired: false };

  const setState = nextState => {
    state = { accountId: null, hasExpired: false, ...nextState };
    emit();
  };

  const clearDeviceData = async () => {
    await Promise.allSettled(cleanups.map(async cleanup => cleanup()));
    const keys = await keyValueStore.getAllKeys();
    await Promise.all(
      keys
        .filter(key => !key.startsWith(RETAINED_KEY_PREFIX))
        .map(key => keyValueStore.removeItem(key)),
    );
  };

  const discardToken = ({ hasExpired = false } = {}) => {
    token = null;
    setState({ status: 'signedOut', hasExpired });
    return tokenStore.clearToken();
  };

  const endSession = () => Promise.all([discardToken(), clearDeviceData()]);

  const refreshToken = async () => {
    const previousToken = token;
    const response = await api.auth.refreshToken();
    if (token === previousToken) {
      token = response.token;
      await tokenStore.setToken(token);
    }
  };

  return {
    getState: () => state,
    getToken: () => token,
    subscribe,

    /** Registers a function that removes a service's share of the account's data. */
    addCleanup: cleanup => {
      cleanups.push(cleanup);
    },

    restore: async () => {
      // An unreadable keychain entry, as after a device transfer, counts as no token.
      const storedToken = await tokenStore.getToken().catch(() => null);
      const accountId = await keyValueStore.getItem(ACCOUNT_ID_KEY);
      if (!storedToken) {
        setState({ status: 'signedOut' });
        return;
      }
      // iOS keeps the keychain across a reinstall, which leaves a token without an account id.
      if (!accountId) {
        await discardToken();
        return;
      }
      token = storedToken;
      setState({ status: 'signedIn', accountId });
      // The stored token stays valid if the refresh fails; a 401 reaches `expire`.
      await refreshToken().catch(() => {});
    },

    signIn: async (email, code) => {
      const credentials = await api.auth.verifyCode(email, code);
      const { accountId } = credentials;
      if (accountId !== (await keyValueStore.getItem(ACCOUNT_ID_KEY))) {
        await clearDeviceData();
      }
      await tokenStore.setToken(credentials.token);
      await keyValueStore.setItem(ACCOUNT_ID_KEY, accountId);
      token = credentials.token;
      setState({ status: 'signedIn', accountId });
    },

    signOut: async () => {
      // Sign-out works offline, so the device does not wait for the server to end the token.
      api.auth.signOut().catch(() => {});
      await endSession();
    },

    deleteAccount: async () => {
      try {
        await api.account.deleteAccount();
      } catch (error) {
        // A repeat after a lost response gets 401, because the first attempt ended the token.
        if (error.status === 401) {
          await clearDeviceData();
        }
        throw error;
      }
      await endSession();
    },

    expire: () => discardToken({ hasExpired: true }),
  };
};
