import { useEffect, useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';

/** The index of the page at which a book was left, or null until it has been read from disk. */
export const useSavedPageIndex = bookId => {
  const { bookDownloads } = useServices();
  const [pageIndex, setPageIndex] = useState(null);

  useEffect(() => {
    bookDownloads.readPageIndex(bookId).then(setPageIndex);
  }, [bookDownloads, bookId]);

  return pageIndex;
};

/** Saves `pageIndex` as the page at which the book reopens. */
export const useSavePageIndex = (bookId, pageIndex) => {
  const { bookDownloads } = useServices();

  useEffect(() => {
    // On a full disk the position is lost, and the story goes on.
    bookDownloads.writePageIndex(bookId, pageIndex).catch(() => {});
  }, [bookDownloads, bookId, pageIndex]);
};
