import { act, fireEvent, screen } from '@testing-library/react-native';
import * as downloadHooks from '../../../src/hooks/useBookDownloads';
import { createBookServer } from '../../support/bookServer';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { createErrorResponse, NO_RESPONSE } from '../../support/fakeServer';
import { buildBook } from '../../support/fixtures';
import { queryControl, TILE_NAME } from '../../support/queries';
import {
  advanceTime,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../../support/renderApp';

const renderLibrary = (books = [buildBook()]) =>
  renderApp({ server: createBookServer({ books }) });
const queryTile = (name = TILE_NAME) => queryControl(name);
const getImageUris = () =>
  screen.root
    .queryAll(({ type }) => type === 'Image')
    .map(image => image.props.source.uri);

const buildBooks = count =>
  Array.from({ length: count }, (_, index) =>
    buildBook({ id: `book-${index}`, title: `Book ${index}` }),
  );

const downloadBook = async () => {
  await pressControl(TILE_NAME);
  await pressControl('Close');
};

const pullToRefresh = async () => {
  await act(() => {
    screen.getByTestId('book-grid').props.refreshControl.props.onRefresh();
  });
  await waitUntilSettled();
};

const scrollToEnd = async () => {
  await fireEvent(screen.getByTestId('book-grid'), 'endReached');
  await waitUntilSettled();
};

const getListedBooks = () => screen.getByTestId('book-grid').props.data;

afterEach(() => jest.restoreAllMocks());

describe('states', () => {
  test('an empty Library invites a first story', async () => {
    await renderLibrary([]);
    expect(screen.getByText("Maya's shelf is waiting")).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Create your first story' }),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'queued' }, 'Starting soon'],
    [{ status: 'generating', pagesDone: 3 }, 'Page 4 of 8'],
    [{ status: 'generating', pagesDone: 8 }, 'Page 8 of 8'],
    [{ status: 'failed' }, 'Failed · Retry'],
  ])('a book with %j has the badge "%s"', async (fields, label) => {
    await renderLibrary([buildBook(fields)]);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('an opened book is marked as downloaded', async () => {
    await renderLibrary();
    await downloadBook();
    expect(queryTile(/, Downloaded$/)).toBeOnTheScreen();
  });

  test('Today becomes Yesterday when the app returns the next day', async () => {
    const app = await renderLibrary([
      buildBook({ createdAt: new Date().toISOString() }),
    ]);
    await app.setAppState('background');
    jest.setSystemTime(new Date().setDate(new Date().getDate() + 1));
    await app.setAppState('active');
    await waitUntilSettled();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('a timeout offers Retry', async () => {
    const server = createBookServer();
    const removeHandler = server.setHandler('GET /books', NO_RESPONSE);
    await renderApp({ server });
    await advanceTime(15000);
    removeHandler();
    await pressControl('Retry');
    expect(queryTile()).toBeOnTheScreen();
  });

  test('a failed refresh keeps the books and says so', async () => {
    const { server } = await renderLibrary();
    server.setHandler('GET /books', createErrorResponse(500, 'server_error'));
    await pullToRefresh();
    expect(screen.getByText("We couldn't update your books")).toBeOnTheScreen();
    expect(queryTile()).toBeOnTheScreen();
  });

  test('a cold start offline shows the covers from the device', async () => {
    const app = await renderLibrary();
    await app.setOnline(false);
    app.adapters.fileSystem.rootUri = 'file:///updated';
    await app.restart();
    expect(getImageUris()).toContain(
      'file:///updated/books/book-cloud/cover-cover-cloud.webp',
    );
  });

  test('a full disk shows the covers from the server', async () => {
    const adapters = createFakeAdapters();
    adapters.fileSystem.getFailureCode.mockReturnValue('disk_full');
    await renderApp({ server: createBookServer(), adapters });
    expect(getImageUris()).toContain(buildBook().coverThumbnailUrl);
  });

  test('a book deleted on another device disappears with its files', async () => {
    const { server, adapters } = await renderLibrary();
    await downloadBook();
    server.state.books = [];
    await pullToRefresh();
    expect(queryTile()).toBeNull();
    expect(adapters.fileSystem.files.size).toBe(0);
  });

  test('signing out removes the downloads', async () => {
    const { services, adapters } = await renderLibrary();
    await downloadBook();
    await act(() => services.session.signOut());
    expect(adapters.fileSystem.files.size).toBe(0);
  });
});

describe('polling', () => {
  test('runs every 5 s while a book is unfinished', async () => {
    const { server } = await renderLibrary([
      buildBook({ status: 'generating' }),
    ]);
    const requestCount = server.getRequests('GET /books').length;
    await advanceTime(10000);
    expect(server.getRequests('GET /books')).toHaveLength(requestCount + 2);
  });

  test('stops once the book is ready', async () => {
    const { server } = await renderLibrary([
      buildBook({ status: 'generating' }),
    ]);
    server.state.books = [buildBook()];
    await advanceTime(5000);
    const requestCount = server.getRequests('GET /books').length;
    await advanceTime(60000);
    expect(server.getRequests('GET /books')).toHaveLength(requestCount);
  });

  test('shows the refund of a book that fails', async () => {
    const { server } = await renderLibrary([
      buildBook({ status: 'generating' }),
    ]);
    server.state.books = [buildBook({ status: 'failed' })];
    server.state.account.creditBalance = 18;
    await advanceTime(5000);
    await waitUntilSettled();
    expect(
      screen.getByRole('button', { name: '18 credits' }),
    ).toBeOnTheScreen();
  });

  test('renders only the tile that changed, and reloads no cover', async () => {
    const generatingBook = buildBook({
      id: 'book-moon',
      status: 'generating',
      pagesDone: 1,
    });
    const { server, adapters } = await renderLibrary([
      generatingBook,
      buildBook(),
    ]);
    // A tile calls this hook once per render.
    const useCoverUri = jest.spyOn(downloadHooks, 'useCoverUri');
    adapters.fileSystem.downloadFile.mockClear();

    generatingBook.pagesDone = 2;
    server.state.books.forEach(book => (book.coverThumbnailUrl += '?resigned'));
    await advanceTime(5000);

    expect(useCoverUri.mock.calls.map(([book]) => book.id)).toEqual([
      'book-moon',
    ]);
    expect(adapters.fileSystem.downloadFile).not.toHaveBeenCalled();
  });
});

describe('with 500 books', () => {
  test('loads one page and renders part of it', async () => {
    const { server } = await renderLibrary(buildBooks(500));
    expect(
      server.getRequests('GET /books').filter(({ query }) => query.cursor),
    ).toEqual([]);
    expect(
      screen.getAllByRole('button', { name: /^Book / }).length,
    ).toBeLessThan(30);
  });

  test('loads the next page at the end of the list', async () => {
    await renderLibrary(buildBooks(500));
    await scrollToEnd();
    expect(getListedBooks()).toHaveLength(60);
  });

  test('loads pages until a downloaded book is listed, for use offline', async () => {
    const { services } = await renderLibrary(buildBooks(500));
    await act(() => services.bookDownloads.loadBook('book-40'));
    await waitUntilSettled();
    expect(getListedBooks()).toHaveLength(60);
  });

  test('loads the next page when the end is reached during a refetch', async () => {
    const { server } = await renderLibrary(buildBooks(500));
    const firstPage = {
      results: server.state.books.slice(0, 30),
      next: '/books?cursor=30',
    };
    const removeHandler = server.setHandler(
      'GET /books',
      () => new Promise(resolve => setTimeout(resolve, 2000, firstPage)),
    );
    await pullToRefresh();
    removeHandler();
    await scrollToEnd();
    await advanceTime(2000);
    await waitUntilSettled();
    expect(getListedBooks()).toHaveLength(60);
  });
});

describe('with three pages loaded and an unfinished book', () => {
  const renderThreePages = async unfinishedIndex => {
    const books = buildBooks(500);
    books[unfinishedIndex].status = 'generating';
    const app = await renderLibrary(books);
    await scrollToEnd();
    await scrollToEnd();
    return app;
  };

  test('a poll is one request', async () => {
    const { server } = await renderThreePages(0);
    const requestCount = server.getRequests('GET /books').length;
    await advanceTime(5000);
    expect(server.getRequests('GET /books')).toHaveLength(requestCount + 1);
  });

  test('a poll updates an unfinished book on an older page', async () => {
    const { server } = await renderThreePages(70);
    server.state.books[70].status = 'ready';
    await advanceTime(5000);
    await waitUntilSettled();
    expect(getListedBooks()[70].status).toBe('ready');
  });

  test('the pages that polls skipped are refetched once the book is ready', async () => {
    const { server } = await renderThreePages(0);
    server.state.books[70].title = 'Renamed elsewhere';
    server.state.books[0].status = 'ready';
    await advanceTime(5000);
    await waitUntilSettled();
    expect(getListedBooks()[70].title).toBe('Renamed elsewhere');
  });
});
