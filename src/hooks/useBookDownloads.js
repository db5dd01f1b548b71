import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { queryKeys } from '../config/queryKeys';
import { useIsOnline } from './useIsOnline';

const RESUME_DELAY_MS = 5000;
const PERMANENT_ERROR_CODES = ['disk_full', 'file_missing', 'not_found'];

/** The set of ids of the books that are completely stored on the device. */
export const useDownloadedBookIds = () => {
  const { bookDownloads } = useServices();
  return useSyncExternalStore(
    bookDownloads.subscribe,
    bookDownloads.getDownloadedIds,
  );
};

/**
 * Loads a book from the device, downloading what is missing. Resumes on reconnection, and
 * after a transient error once the story has started, since nobody may be there to press Retry.
 */
export const useBookDownload = bookId => {
  const { bookDownloads } = useServices();
  const isOnline = useIsOnline();
  const download = useSyncExternalStore(bookDownloads.subscribe, () =>
    bookDownloads.getDownload(bookId),
  );
  const loadBook = useCallback(() => {
    bookDownloads.loadBook(bookId);
  }, [bookDownloads, bookId]);

  useEffect(loadBook, [loadBook, isOnline]);

  const { pages, error } = download;
  const hasStarted = pages.some(Boolean);
  useEffect(() => {
    if (!hasStarted || !error || PERMANENT_ERROR_CODES.includes(error.code)) {
      return undefined;
    }
    const timer = setTimeout(
      () => bookDownloads.resumeBook(bookId),
      RESUME_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [bookDownloads, bookId, error, hasStarted]);

  return { ...download, retry: loadBook };
};

/** The URI of a book's cover, stored on the device by `coverId`. Undefined until it is known. */
export const useCoverUri = book => {
  const { bookDownloads } = useServices();
  const { data: localUri, isError } = useQuery({
    queryKey: queryKeys.cover(book.id, book.coverId),
    queryFn: () => bookDownloads.loadCover(book),
    enabled: Boolean(book.coverId),
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    // A local URI is invalid after the document directory changes.
    meta: { isPersisted: false },
  });
  // A full disk does not hide the cover.
  return isError ? book.coverThumbnailUrl : localUri;
};
