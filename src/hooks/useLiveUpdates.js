import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { queryKeys } from '../config/queryKeys';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

const BALANCE_KEYS = [queryKeys.account, queryKeys.transactions];
const ALL_LIVE_KEYS = [
  queryKeys.books,
  queryKeys.everyBook,
  queryKeys.cast,
  ...BALANCE_KEYS,
];

const getChangedKeys = ({ bookIds, castIds, hasBalanceChanged }) => [
  ...bookIds.map(queryKeys.book),
  ...(bookIds.length > 0 ? [queryKeys.books] : []),
  ...(castIds.length > 0 ? [queryKeys.cast] : []),
  ...(hasBalanceChanged ? BALANCE_KEYS : []),
];

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export const useLiveUpdates = () => {
  const { liveUpdates } = useServices();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isAppActive || !isOnline) {
      return undefined;
    }
    const invalidateKeys = keys =>
      keys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    return liveUpdates.connect({
      onUpdate: update => invalidateKeys(getChangedKeys(update)),
      onReconnect: () => invalidateKeys(ALL_LIVE_KEYS),
    });
  }, [isAppActive, isOnline, liveUpdates, queryClient]);
};
