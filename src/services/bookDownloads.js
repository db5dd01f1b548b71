import { createEmitter } from '../utils/createEmitter';
import { ApiError } from './api/ApiError';
import { createBookFiles, getPagePaths } from './bookFiles';
import { createMediaDownloads } from './mediaDownloads';

/**
 * @typedef {object} StoredPage
 * @property {string} text
 * @property {{startMs: number, endMs: number}[]} wordTimings
 * @property {string} portraitUri
 * @property {string} landscapeUri
 * @property {string | null} audioUri
 *
 * @typedef {object} Download
 * @property {(StoredPage | null)[]} pages A page is null until all of its files are stored.
 * @property {Error | null} error Why the download last stopped, until it is complete.
 */

/** @type {Download} */
const EMPTY_DOWNLOAD = { pages: [], error: null };

/** Keeps opened books on the device. A download continues after its screen closes. */
export const createBookDownloads = ({ api, fileSystem }) => {
  const files = createBookFiles(fileSystem);
  const media = createMediaDownloads({ api, fileSystem });
  const { subscribe, emit } = createEmitter();
  const downloadsById = new Map();
  const jobsById = new Map();
  let downloadedIds = new Set();

  const getDownload = bookId => downloadsById.get(bookId) ?? EMPTY_DOWNLOAD;

  const updateDownload = (bookId, changes) => {
    downloadsById.set(bookId, { ...getDownload(bookId), ...changes });
    emit();
  };

  const scanFiles = async () => {
    const books = await files.listBooks();
    downloadedIds = new Set(
      books.filter(book => book.isComplete).map(book => book.bookId),
    );
    emit();
    return books;
  };

  // Pages that are already published keep their identity, so playback is not restarted.
  const publishPages = (bookId, manifest) => {
    const pages = manifest.map((entry, index) => {
      const paths = getPagePaths(bookId, index);
      const page = entry && {
        text: entry.text,
        wordTimings: entry.wordTimings,
        portraitUri: fileSystem.getUri(paths.portrait),
        landscapeUri: fileSystem.getUri(paths.landscape),
        audioUri: entry.hasAudio ? fileSystem.getUri(paths.audio) : null,
      };
      return getDownload(bookId).pages[index] ?? page;
    });
    updateDownload(bookId, { pages });
  };

  const downloadPages = async (bookId, job) => {
    const { pageCount, downloadPage } = await media.openBook(bookId);
    const firstIndex = await files.readPageIndex(bookId);
    const manifest = Array(pageCount).fill(null);
    for (let offset = 0; offset < pageCount; offset++) {
      if (job.isCancelled) {
        return;
      }
      const index = (firstIndex + offset) % pageCount;
      manifest[index] = await downloadPage(index);
      publishPages(bookId, manifest);
    }
    await files.writeManifest(bookId, manifest);
    downloadedIds = new Set(downloadedIds).add(bookId);
    updateDownload(bookId, { error: null });
  };

  const runJob = async (bookId, job) => {
    try {
      const manifest = await files.readManifest(bookId);
      if (manifest) {
        publishPages(bookId, manifest);
      } else {
        await downloadPages(bookId, job);
      }
    } catch (error) {
      updateDownload(bookId, { error });
    } finally {
      jobsById.delete(bookId);
    }
  };

  /** Like `loadBook`, but keeps the last error, so that a failing retry changes nothing on screen. */
  const resumeBook = bookId => {
    if (!jobsById.has(bookId)) {
      const job = { isCancelled: false };
      jobsById.set(bookId, job);
      job.promise = runJob(bookId, job);
    }
    return jobsById.get(bookId).promise;
  };

  /** Loads a stored book, or starts or resumes its download from the page last read. */
  const loadBook = bookId => {
    updateDownload(bookId, { error: null });
    return resumeBook(bookId);
  };

  const cancelJob = async bookId => {
    const job = jobsById.get(bookId);
    if (job) {
      job.isCancelled = true;
      await job.promise;
    }
    downloadsById.delete(bookId);
  };

  const removeBook = async bookId => {
    await cancelJob(bookId);
    // The Reader may be showing the book.
    updateDownload(bookId, { error: new ApiError({ code: 'not_found' }) });
    await files.removeBook(bookId);
    await scanFiles();
  };

  const isDeletedOnServer = bookId =>
    api.books.getBook(bookId).then(
      () => false,
      error => error.code === 'not_found',
    );

  return {
    getDownload,
    getDownloadedIds: () => downloadedIds,
    subscribe,

    loadBook,
    resumeBook,
    removeBook,
    loadCover: media.loadCover,
    readPageIndex: files.readPageIndex,
    writePageIndex: files.writePageIndex,

    /**
     * Finds the downloaded books, removes those that were deleted on another device, and resumes
     * interrupted downloads. `listedIds` may be one page of the list, so absence proves nothing.
     */
    synchronize: async listedIds => {
      for (const { bookId, isStarted, isComplete } of await scanFiles()) {
        if (!listedIds.includes(bookId) && (await isDeletedOnServer(bookId))) {
          await removeBook(bookId);
        } else if (isStarted && !isComplete) {
          await loadBook(bookId);
        }
      }
    },

    removeAllBooks: async () => {
      await Promise.all([...downloadsById.keys()].map(cancelJob));
      await files.removeAllBooks();
      await scanFiles();
    },
  };
};
