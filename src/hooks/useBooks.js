import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '../app/contexts/ServicesContext';
import { queryKeys } from '../config/queryKeys';
import { ignoreNotFound } from '../services/api/ApiError';
import { useRefreshCredits } from './useAccount';

const POLL_INTERVAL_MS = 5000;

export const isBookUnfinished = book =>
  book?.status === 'queued' || book?.status === 'generating';

const flattenBooks = list => list?.pages.flatMap(page => page.results) ?? [];

const hasUnfinishedBook = list => flattenBooks(list).some(isBookUnfinished);

/**
 * While `list` is being polled, returns its cached page for `pageUrl` if a poll can skip that page.
 * The first page, and any page with an unfinished book, is always requested.
 */
const findSkippablePage = (list, pageUrl) => {
  if (pageUrl === null || !hasUnfinishedBook(list)) {
    return null;
  }
  const page = list.pages[list.pageParams.indexOf(pageUrl)];
  return page?.results.some(isBookUnfinished) ? null : page;
};

/** `data` is the loaded books, newest first. Polls while one of them is unfinished. */
export const useBooks = () => {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.books,
    queryFn: ({ client, queryKey, pageParam }) =>
      findSkippablePage(client.getQueryData(queryKey), pageParam) ??
      api.books.listBooks(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: flattenBooks,
    refetchInterval: ({ state }) =>
      hasUnfinishedBook(state.data) && POLL_INTERVAL_MS,
  });
};

/** One book, taken from the list until it has loaded. Polls while it is unfinished. */
export const useBook = bookId => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.book(bookId),
    queryFn: () => api.books.getBook(bookId),
    initialData: () =>
      flattenBooks(queryClient.getQueryData(queryKeys.books)).find(
        ({ id }) => id === bookId,
      ),
    refetchInterval: ({ state }) =>
      isBookUnfinished(state.data) &&
      state.error?.code !== 'not_found' &&
      POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });
};

/** Applies `updateResults(results, pageIndex)` to each cached page of the list, then refetches. */
const updateBookList = async (queryClient, updateResults) => {
  // A list request that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: queryKeys.books });
  queryClient.setQueryData(
    queryKeys.books,
    list =>
      list && {
        ...list,
        pages: list.pages.map((page, pageIndex) => ({
          ...page,
          results: updateResults(page.results, pageIndex),
        })),
      },
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.books });
};

/** Returns a function that caches a new or changed book, in the list too. */
export const useStoreBook = () => {
  const queryClient = useQueryClient();
  return async book => {
    await queryClient.cancelQueries({ queryKey: queryKeys.book(book.id) });
    queryClient.setQueryData(queryKeys.book(book.id), book);
    const isListed = flattenBooks(
      queryClient.getQueryData(queryKeys.books),
    ).some(({ id }) => id === book.id);
    await updateBookList(queryClient, (results, pageIndex) =>
      !isListed && pageIndex === 0
        ? [book, ...results]
        : results.map(other => (other.id === book.id ? book : other)),
    );
  };
};

/** A mutation that takes `{bookId, title}`. */
export const useRenameBook = () => {
  const { api } = useServices();
  return useMutation({
    mutationFn: ({ bookId, title }) => api.books.renameBook(bookId, title),
    onSuccess: useStoreBook(),
  });
};

/** A mutation that takes the id of a failed book. */
export const useRetryBook = () => {
  const { api } = useServices();
  const refreshCredits = useRefreshCredits();
  return useMutation({
    mutationFn: bookId => api.books.retryBook(bookId),
    onSuccess: useStoreBook(),
    onSettled: () => {
      refreshCredits();
    },
  });
};

/** A mutation that takes a book's id, and deletes it from the server and the device. */
export const useDeleteBook = () => {
  const { api, bookDownloads } = useServices();
  const queryClient = useQueryClient();
  const refreshCredits = useRefreshCredits();
  return useMutation({
    mutationFn: bookId => api.books.deleteBook(bookId).catch(ignoreNotFound),
    onSuccess: async (_, bookId) => {
      // Not awaited, since it waits for a running download. `synchronize` repeats a failed removal.
      bookDownloads.removeBook(bookId).catch(() => {});
      await updateBookList(queryClient, results =>
        results.filter(({ id }) => id !== bookId),
      );
      refreshCredits();
    },
  });
};
