import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

// Change this value when a cached response changes shape, to discard the persisted cache.
const CACHE_VERSION = '1';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // No automatic retry: a failure shows Retry after one timeout, not after several.
      queries: { retry: false, gcTime: Infinity },
      // An offline mutation fails at once instead of running unexpectedly on reconnection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Persists every query that has data, except those with `meta: {isPersisted: false}`. */
export const createQueryPersistOptions = keyValueStore => ({
  persister: createAsyncStoragePersister({
    storage: keyValueStore,
    key: 'queryCache',
  }),
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query whose last refetch failed, which would empty the app offline.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.isPersisted !== false,
  },
});
