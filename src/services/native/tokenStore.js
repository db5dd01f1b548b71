import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.moonquill.token';
const INSTALLED_KEY = 'isInstalled';

/** Keeps the bearer token in the keychain, on this device only. */
export const createTokenStore = () => {
  // Separate from keyValueStore, which sign-out clears.
  const installationStore = createAsyncStorage('installation');

  const clearToken = async () => {
    await Keychain.resetGenericPassword({ service: SERVICE });
  };

  return {
    getToken: async () => {
      // iOS keeps keychain entries when the app is deleted.
      if (!(await installationStore.getItem(INSTALLED_KEY))) {
        await clearToken();
        await installationStore.setItem(INSTALLED_KEY, 'true');
      }
      const entry = await Keychain.getGenericPassword({ service: SERVICE });
      return entry ? entry.password : null;
    },

    setToken: async token => {
      await Keychain.setGenericPassword('bearer', token, {
        service: SERVICE,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    clearToken,
  };
};
