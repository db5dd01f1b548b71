import { Linking, Platform } from 'react-native';
import { useAdultCheck } from '../app/contexts/AdultCheckContext';
import { useToast } from '../app/contexts/ToastContext';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

/** Returns a function that opens the store's subscription page after the adult check. */
export const useManageSubscription = () => {
  const confirmAdult = useAdultCheck();
  const showToast = useToast();
  return async () => {
    if (!(await confirmAdult())) {
      return;
    }
    try {
      await Linking.openURL(
        Platform.OS === 'ios' ? APP_STORE_URL : GOOGLE_PLAY_URL,
      );
    } catch {
      showToast(
        "We couldn't open the store. Look for Subscriptions in its app.",
        'danger',
      );
    }
  };
};
