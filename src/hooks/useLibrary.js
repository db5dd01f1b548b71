import { useEffect, useRef } from 'react';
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
    isError,
    fetchNextPage,
  } = query;

  // A string, so that a poll that returns the same books does not run the effect.
  const joinedIds = books?.map(book => book.id).join();
  useEffect(() => {
    if (joinedIds !== undefined) {
      bookDownloads.synchronize(joinedIds.split(','));
    }
  }, [bookDownloads, joinedIds, isOnline]);

  // Only loaded pages are available offline, so they must reach every downloaded book.
  const canLoadMore = hasNextPage && isOnline && !isFetching;
  const listedDownloads = books?.filter(({ id }) => downloadedIds.has(id));
  const isDownloadUnlisted = listedDownloads?.length < downloadedIds.size;
  useEffect(() => {
    if (canLoadMore && isDownloadUnlisted && !isError) {
      fetchNextPage();
    }
  }, [canLoadMore, isDownloadUnlisted, isError, fetchNextPage]);

  // A book that stops generating may have been refunded.
  const unfinishedCount = books?.filter(isBookUnfinished).length ?? 0;
  const previousUnfinishedCount = useRef(unfinishedCount);
  useEffect(() => {
    if (unfinishedCount < previousUnfinishedCount.current) {
      refreshCredits();
    }
    previousUnfinishedCount.current = unfinishedCount;
  }, [unfinishedCount, refreshCredits]);

  return {
    query,
    downloadedIds,
    loadMore: () => canLoadMore && fetchNextPage(),
    refresh: () => Promise.all([query.refetch(), refreshCredits()]),
  };
};
