import { queryKeys } from '../config/queryKeys';
import { createApi } from './api/createApi';
import { createBookDownloads } from './bookDownloads';
import { createPurchases } from './purchases';
import { createQueryClient, createQueryPersistOptions } from './queryCache';
import { createSession } from './session';

/** Builds the app's services from an entry point's `adapters`, which the result also contains. */
export const createServices = adapters => {
  const { apiUrl, fileSystem, httpAdapter, keyValueStore, tokenStore } =
    adapters;

  const api = createApi({
    apiUrl,
    httpAdapter,
    getToken: () => session.getToken(),
    onUnauthorized: () => session.expire(),
  });
  const session = createSession({ api, tokenStore, keyValueStore });

  const queryClient = createQueryClient();
  session.addCleanup(() => queryClient.clear());

  const bookDownloads = createBookDownloads({ api, fileSystem });
  session.addCleanup(bookDownloads.removeAllBooks);

  const purchases = createPurchases({
    api,
    billing: adapters.billing,
    keyValueStore,
    session,
    onCredited: async account => {
      // An account request that started before the credit would overwrite the new balance.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, account);
      queryClient.invalidateQueries({ queryKey: queryKeys.transactions });
    },
  });

  return {
    ...adapters,
    api,
    bookDownloads,
    session,
    purchases,
    queryClient,
    queryPersistOptions: createQueryPersistOptions(keyValueStore),
  };
};
