import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';

/** Restores the persisted query cache, and reports connectivity and foreground state to it. */
export const QueryProvider = ({ children }) => {
  const { network, queryClient, queryPersistOptions } = useServices();

  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={queryPersistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
};
