import { queryKeys } from '../config/queryKeys';
import { createApi } from './api/createApi';
import { createBookDownloads } from './bookDownloads';
import { createLiveUpdates } from './liveUpdates';
import { createPurchases } from './purchases';
import { createQueryClient, createQueryPersistOptions } from './queryCache';
import { createSession } from './session';
import { createStoryDraft } from './storyDraft';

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

  const storyDraft = createStoryDraft({ keyValueStore });
  session.addCleanup(storyDraft.unload);

  const liveUpdates = createLiveUpdates({
    apiUrl,
    createWebSocket: adapters.createWebSocket,
    session,
  });

  const purchases = createPurchases({
    api,
    billing: adapters.billing,
    keyValueStore,
    session,
    onCredited: async account => {
      // An account request that started before the credit would overwrite the new balance.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, account);
      // Responses to concurrent requests can arrive out of order, so `account` may be outdated.
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
      queryClient.invalidateQueries({ queryKey: queryKeys.transactions });
    },
  });

  return {
    ...adapters,
    api,
    bookDownloads,
    liveUpdates,
    storyDraft,
    session,
    purchases,
    queryClient,
    queryPersistOptions: createQueryPersistOptions(keyValueStore),
  };
};
