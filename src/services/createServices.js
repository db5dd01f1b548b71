import { createApi } from './api/createApi';
import { createBookDownloads } from './bookDownloads';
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

  return {
    ...adapters,
    api,
    bookDownloads,
    session,
    queryClient,
    queryPersistOptions: createQueryPersistOptions(keyValueStore),
  };
};
