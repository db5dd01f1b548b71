import { useSyncExternalStore } from 'react';
import { useServices } from '../app/contexts/ServicesContext';

/** @returns {import('../services/session').SessionState} */
export const useSession = () => {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState);
};

/** Returns a function that signs out and clears the device. */
export const useSignOut = () => useServices().session.signOut;
