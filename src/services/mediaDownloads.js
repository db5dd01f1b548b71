import { getCoverPath, getPagePaths } from './bookFiles';

/** Runs `download`. If its signed URL has expired, runs `refreshUrls` and tries once more. */
const retryOnExpiry = async (download, refreshUrls) => {
  try {
    return await download();
  } catch (error) {
    if (error.code !== 'url_expired') {
      throw error;
    }
    await refreshUrls();
    return download();
  }
};

/** Downloads covers and pages. A file that is already stored is not downloaded again. */
export const createMediaDownloads = ({ api, fileSystem }) => {
  const ensureFile = async (url, path) => {
    if (!(await fileSystem.hasFile(path))) {
      await fileSystem.downloadFile(url, path);
    }
  };

  // Resolves to whether the page has audio. A page without it is still readable.
  const ensureAudio = async (url, path) => {
    if (!url) {
      return false;
    }
    try {
      await ensureFile(url, path);
      return true;
    } catch (error) {
      if (error.code !== 'file_missing') {
        throw error;
      }
      return false;
    }
  };

  const ensurePage = async (bookId, page) => {
    const paths = getPagePaths(bookId, page.index);
    const downloads = [
      ensureAudio(page.audioUrl, paths.audio),
      ensureFile(page.imageUrl, paths.portrait),
      ensureFile(page.landscapeImageUrl, paths.landscape),
    ];
    // After a failure, no write may still be running when the caller retries or deletes.
    await Promise.allSettled(downloads);
    const [hasAudio] = await Promise.all(downloads);
    return { text: page.text, wordTimings: page.wordTimings, hasAudio };
  };

  return {
    /** Resolves to the local URI of the cover of `book`. */
    loadCover: async book => {
      let url = book.coverThumbnailUrl;
      await retryOnExpiry(
        () => ensureFile(url, getCoverPath(book)),
        async () => {
          url = (await api.books.getBook(book.id)).coverThumbnailUrl;
        },
      );
      return fileSystem.getUri(getCoverPath(book));
    },

    /** Fetches the page list. `downloadPage(index)` resolves to that page's manifest entry. */
    openBook: async bookId => {
      let pages = await api.books.listPages(bookId);
      return {
        pageCount: pages.length,
        downloadPage: index =>
          retryOnExpiry(
            () => ensurePage(bookId, pages[index]),
            async () => {
              pages = await api.books.listPages(bookId);
            },
          ),
      };
    },
  };
};
