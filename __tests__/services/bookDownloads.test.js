import { createApi } from '../../src/services/api/createApi';
import { createBookDownloads } from '../../src/services/bookDownloads';
import { createBookServer } from '../support/bookServer';
import { createFakeFileSystem } from '../support/fakeAdapters';
import { buildBook, buildPage, buildPages } from '../support/fixtures';

const BOOK = buildBook();

let server;
let fileSystem;
let downloads;

const launchService = () => {
  const api = createApi({
    apiUrl: 'http://api.test',
    httpAdapter: server.httpAdapter,
    getToken: () => 'token',
  });
  downloads = createBookDownloads({ api, fileSystem });
};

const failDownloads = (urlPart, code) =>
  fileSystem.getFailureCode.mockImplementation(
    url => url.includes(urlPart) && code,
  );

const getRequestedNames = () =>
  fileSystem.downloadFile.mock.calls.map(
    ([url]) => url.match(/media\/([^?]+)/)[1],
  );

const getDownload = () => downloads.getDownload(BOOK.id);
const isDownloaded = () => downloads.getDownloadedIds().has(BOOK.id);

beforeEach(() => {
  server = createBookServer();
  fileSystem = createFakeFileSystem();
  launchService();
});

describe('downloading', () => {
  test('stores the audio and both pictures of every page', async () => {
    await downloads.loadBook(BOOK.id);
    expect(getRequestedNames()).toEqual(
      [0, 1, 2].flatMap(index => [
        `${index}-audio`,
        `${index}-portrait`,
        `${index}-landscape`,
      ]),
    );
    expect(isDownloaded()).toBe(true);
  });

  test('starts at the page last read', async () => {
    await downloads.writePageIndex(BOOK.id, 2);
    await downloads.loadBook(BOOK.id);
    expect(getRequestedNames()[0]).toBe('2-audio');
  });

  test('two requests share one download', async () => {
    await Promise.all([
      downloads.loadBook(BOOK.id),
      downloads.loadBook(BOOK.id),
    ]);
    expect(getRequestedNames()).toHaveLength(9);
  });

  test('a book that lacks one file is not downloaded', async () => {
    failDownloads('2-landscape', 'interrupted');
    await downloads.loadBook(BOOK.id);
    expect(isDownloaded()).toBe(false);
    expect(getDownload().pages.map(Boolean)).toEqual([true, true, false]);
  });

  test('an interrupted download resumes after a restart, with the missing files only', async () => {
    failDownloads('2-landscape', 'interrupted');
    await downloads.loadBook(BOOK.id);
    fileSystem.getFailureCode.mockReset();
    fileSystem.downloadFile.mockClear();

    launchService();
    await downloads.synchronize([BOOK.id]);

    expect(getRequestedNames()).toEqual(['2-landscape']);
    expect(isDownloaded()).toBe(true);
  });

  test('a book with only a cover is not downloaded unasked', async () => {
    await downloads.loadCover(BOOK);
    await downloads.synchronize([BOOK.id]);
    expect(getRequestedNames()).toEqual(['thumbnail.webp']);
  });

  test('a page with no audio URL is stored without audio', async () => {
    server.state.pages[1] = buildPage(1, { audioUrl: null });
    await downloads.loadBook(BOOK.id);
    expect(getDownload().pages[1].audioUri).toBeNull();
  });

  test('a missing audio file does not fail the book', async () => {
    failDownloads('1-audio', 'file_missing');
    await downloads.loadBook(BOOK.id);
    expect(getDownload().pages[1].audioUri).toBeNull();
    expect(isDownloaded()).toBe(true);
  });
});

describe('expired URLs', () => {
  test('are replaced by one refetch of the pages', async () => {
    fileSystem.getFailureCode.mockImplementation(url => {
      server.state.pages = buildPages({ signature: 'second' });
      return url.endsWith('?first') && 'url_expired';
    });
    await downloads.loadBook(BOOK.id);
    expect(server.getRequests('GET /books/:id/pages')).toHaveLength(2);
    expect(isDownloaded()).toBe(true);
  });

  test('are not refetched a second time', async () => {
    failDownloads('0-portrait', 'url_expired');
    await downloads.loadBook(BOOK.id);
    expect(server.getRequests('GET /books/:id/pages')).toHaveLength(2);
    expect(getDownload().error.code).toBe('url_expired');
  });

  test('of a cover are replaced from the book', async () => {
    failDownloads('expired', 'url_expired');
    await downloads.loadCover({
      ...BOOK,
      coverThumbnailUrl: 'http://api.test/media/expired',
    });
    expect([...fileSystem.files.values()]).toEqual([BOOK.coverThumbnailUrl]);
  });
});

describe('a stored book', () => {
  beforeEach(async () => {
    await downloads.loadBook(BOOK.id);
    launchService();
  });

  test('loads without the server', async () => {
    server.isReachable = false;
    await downloads.loadBook(BOOK.id);
    expect(getDownload().pages[2].text).toBe('This is page 3.');
  });

  test('survives a change of the document directory', async () => {
    fileSystem.rootUri = 'file:///updated';
    await downloads.loadBook(BOOK.id);
    expect(getDownload().pages[0].audioUri).toBe(
      'file:///updated/books/book-cloud/0.m4a',
    );
  });

  test('opens at page 1 when its position file is truncated', async () => {
    fileSystem.files.set(`books/${BOOK.id}/position.json`, '');
    expect(await downloads.readPageIndex(BOOK.id)).toBe(0);
  });

  test('is repaired when its manifest is truncated', async () => {
    fileSystem.files.set(`books/${BOOK.id}/pages.json`, '[{"text":');
    await downloads.loadBook(BOOK.id);
    expect(getDownload().pages[2]?.text).toBe('This is page 3.');
  });

  test('is removed once it was deleted on another device', async () => {
    server.state.books = [];
    await downloads.synchronize([]);
    expect(fileSystem.files.size).toBe(0);
  });

  test('stays when it is only beyond the loaded pages of the list', async () => {
    await downloads.synchronize([]);
    expect(isDownloaded()).toBe(true);
  });

  test('stays when the server cannot be asked', async () => {
    server.isReachable = false;
    await downloads.synchronize([]);
    expect(isDownloaded()).toBe(true);
  });
});

test.each(['removeBook', 'removeAllBooks'])(
  '%s during a download leaves no file',
  async methodName => {
    let removal;
    fileSystem.getFailureCode.mockImplementation(url => {
      if (url.includes('1-portrait')) {
        removal = downloads[methodName](BOOK.id);
      }
    });
    await downloads.loadBook(BOOK.id);
    await removal;
    expect(fileSystem.files.size).toBe(0);
  },
);
