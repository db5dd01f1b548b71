import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.moonquill.token';

/** Keeps the bearer token in the keychain, on this device only. */
export const createTokenStore = () => ({
  getToken: async () => {
    const entry = await Keychain.getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },

  setToken: async token => {
    await Keychain.setGenericPassword('bearer', token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  clearToken: async () => {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
});
