import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False in the background, and on iOS also during a call or in the app switcher. */
export const useIsAppActive = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isActive;
};
