const BOOKS_DIRECTORY = 'books';
const MANIFEST_NAME = 'pages.json';
const POSITION_NAME = 'position.json';

const getPath = (bookId, fileName) =>
  `${BOOKS_DIRECTORY}/${bookId}/${fileName}`;

export const getCoverPath = ({ id, coverId }) =>
  getPath(id, `cover-${coverId}.webp`);

export const getPagePaths = (bookId, pageIndex) => ({
  portrait: getPath(bookId, `${pageIndex}-portrait.webp`),
  landscape: getPath(bookId, `${pageIndex}-landscape.webp`),
  audio: getPath(bookId, `${pageIndex}.m4a`),
});

/**
 * Everything that the device keeps of a book, in one directory per book. The manifest is
 * written after the last media file, so its presence means that the download is complete.
 */
export const createBookFiles = fileSystem => {
  // A file that a power loss has truncated counts as missing.
  const readJson = path =>
    fileSystem
      .readText(path)
      .then(JSON.parse)
      .catch(() => null);

  const writeJson = (path, value) =>
    fileSystem.writeText(path, JSON.stringify(value));

  return {
    /** @returns {Promise<{bookId: string, isStarted: boolean, isComplete: boolean}[]>} */
    listBooks: async () => {
      const bookIds = await fileSystem.listDirectory(BOOKS_DIRECTORY);
      return Promise.all(
        bookIds.map(async bookId => {
          const names = await fileSystem.listDirectory(
            `${BOOKS_DIRECTORY}/${bookId}`,
          );
          return {
            bookId,
            isStarted: names.some(name => /^\d/.test(name)),
            isComplete: names.includes(MANIFEST_NAME),
          };
        }),
      );
    },

    readManifest: bookId => readJson(getPath(bookId, MANIFEST_NAME)),
    writeManifest: (bookId, pages) =>
      writeJson(getPath(bookId, MANIFEST_NAME), pages),

    readPageIndex: async bookId =>
      (await readJson(getPath(bookId, POSITION_NAME))) ?? 0,
    writePageIndex: (bookId, pageIndex) =>
      writeJson(getPath(bookId, POSITION_NAME), pageIndex),

    removeBook: bookId => fileSystem.remove(`${BOOKS_DIRECTORY}/${bookId}`),
    removeAllBooks: () => fileSystem.remove(BOOKS_DIRECTORY),
  };
};
