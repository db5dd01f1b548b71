import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { useRefreshCredits } from './useAccount';
import { useDownloadedBookIds } from './useBookDownloads';
import { isBookUnfinished, useBooks } from './useBooks';
import { useIsOnline } from './useIsOnline';

/** The book list, with the device's downloads and the balance kept in step with it. */
export const useLibrary = () => {
  const { bookDownloads } = useServices();
  const isOnline = useIsOnline();
  const refreshCredits = useRefreshCredits();
  const downloadedIds = useDownloadedBookIds();
  const query = useBooks();
  const {
    data: books,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = query;

  // A string, so that a poll that returns the same books does not run the effect.
  const joinedIds = books?.map(book => book.id).join();
  useEffect(() => {
    if (joinedIds !== undefined) {
      // After a file system error, the next change of the list or the connection repeats it.
      bookDownloads.synchronize(joinedIds.split(',')).catch(() => {});
    }
  }, [bookDownloads, joinedIds, isOnline]);

  // State, because the list reports its end once, and may do so during a refetch.
  const [bookCountAtEnd, setBookCountAtEnd] = useState(null);
  // Only loaded pages are available offline, so they must reach every downloaded book.
  const listedDownloads = books?.filter(({ id }) => downloadedIds.has(id));
  const isNextPageNeeded =
    books?.length === bookCountAtEnd ||
    listedDownloads?.length < downloadedIds.size;
  const canLoadMore =
    hasNextPage && isOnline && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (isNextPageNeeded && canLoadMore) {
      fetchNextPage();
    }
  }, [isNextPageNeeded, canLoadMore, fetchNextPage]);

  const refreshLibrary = useCallback(
    () => Promise.all([refetch(), refreshCredits()]),
    [refetch, refreshCredits],
  );

  // A book that stops generating may have been refunded, and its polls skipped the older pages.
  const unfinishedCount = books?.filter(isBookUnfinished).length ?? 0;
  const previousUnfinishedCount = useRef(unfinishedCount);
  useEffect(() => {
    if (unfinishedCount < previousUnfinishedCount.current) {
      refreshLibrary();
    }
    previousUnfinishedCount.current = unfinishedCount;
  }, [unfinishedCount, refreshLibrary]);

  return {
    query,
    downloadedIds,
    loadMore: () => setBookCountAtEnd(books?.length ?? null),
    refreshLibrary,
  };
};
