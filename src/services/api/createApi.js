import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createBooksApi } from './books';
import { createCastApi } from './cast';
import { createApiClient } from './client';
import { createCreditsApi } from './credits';
import { createOutlinesApi } from './outlines';

/** @param {Parameters<typeof createApiClient>[0]} clientOptions */
export const createApi = clientOptions => {
  const client = createApiClient(clientOptions);
  return {
    account: createAccountApi(client),
    auth: createAuthApi(client),
    books: createBooksApi(client),
    cast: createCastApi(client),
    credits: createCreditsApi(client),
    outlines: createOutlinesApi(client),
  };
};
