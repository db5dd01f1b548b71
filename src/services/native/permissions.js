import { Platform } from 'react-native';
import {
  openSettings as openSystemSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSIONS_BY_PLATFORM = {
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
  },
};

/**
 * Shows the system prompt if it is still allowed. After 'blocked', only the
 * system settings can grant the permission.
 * @param {'camera' | 'microphone'} name
 * @returns {Promise<'granted' | 'denied' | 'blocked'>}
 */
export const requestPermission = async name => {
  // On Android, request() reports 'blocked' and check() does not.
  const result = await request(PERMISSIONS_BY_PLATFORM[Platform.OS][name]);
  return result === RESULTS.GRANTED || result === RESULTS.BLOCKED
    ? result
    : 'denied';
};

export const openSettings = () => openSystemSettings('application');
