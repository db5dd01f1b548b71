import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { colors } from '../../../src/ui/stylesheets/theme';
import { createBookServer } from '../../support/bookServer';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { buildAccount } from '../../support/fixtures';
import { queryControl, TILE_NAME } from '../../support/queries';
import {
  advanceTime,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../../support/renderApp';

const PORTRAIT_WINDOW = Dimensions.get('window');

let adapters;
let app;

const openBook = async (server = createBookServer()) => {
  app = await renderApp({ server, adapters });
  await pressControl(TILE_NAME);
};

const getPlayback = () => adapters.audioPlayer.playback;
const queryPageText = pageNumber =>
  screen.queryByLabelText(`This is page ${pageNumber}.`);
const getPicture = index =>
  screen.getByTestId(`page-picture-${index}`, { includeHiddenElements: true });
const selectPagerPage = position =>
  fireEvent(screen.getByTestId('page-pager'), 'pageSelected', {
    nativeEvent: { position },
  });

const failDownloads = (urlPart, getCode) =>
  adapters.fileSystem.getFailureCode.mockImplementation(
    url => url.includes(urlPart) && getCode(),
  );

const skipToEnd = async () => {
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    await pressControl('Next page');
  }
};

beforeEach(() => {
  adapters = createFakeAdapters();
  Dimensions.set({ window: PORTRAIT_WINDOW });
});

describe('playing', () => {
  test("narrates page 1 from the device, at the account's speed", async () => {
    await openBook(
      createBookServer({ account: buildAccount({ narrationSpeed: 0.8 }) }),
    );
    expect(getPlayback()).toMatchObject({
      uri: 'file:///documents/books/book-cloud/0.m4a',
      speed: 0.8,
    });
  });

  test('highlights the word being read', async () => {
    await openBook();
    await act(() => getPlayback().onProgress(2100));
    expect(screen.getByText('page')).toHaveStyle({ color: colors.accent });
    expect(screen.getByText('is')).toHaveStyle({ color: colors.text });
  });

  test('scrolls the band to the word being read', async () => {
    await openBook();
    await fireEvent(screen.getByText('page'), 'layout', {
      nativeEvent: { layout: { y: 900 } },
    });
    await act(() => getPlayback().onProgress(2100));
    expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBeGreaterThan(
      800,
    );
  });

  test('lets the band scroll while paused', async () => {
    await openBook();
    await pressControl('Pause');
    expect(screen.getByTestId('story-text')).toHaveProp('scrollEnabled', true);
  });

  test('a swipe narrates the selected page', async () => {
    await openBook();
    await selectPagerPage(1);
    expect(getPlayback().uri).toMatch(/1\.m4a$/);
  });

  test('rotating does not interrupt the narration', async () => {
    await openBook();
    const playback = getPlayback();
    await act(() =>
      Dimensions.set({
        window: { ...PORTRAIT_WINDOW, width: 844, height: 390 },
      }),
    );
    expect(getPlayback()).toBe(playback);
  });

  test('going to the background pauses', async () => {
    await openBook();
    await app.setAppState('background');
    await app.setAppState('active');
    expect(queryControl('Play')).toBeOnTheScreen();
  });

  test('closing stops the audio', async () => {
    await openBook();
    await pressControl('Close');
    expect(getPlayback()).toBeNull();
  });

  test('a half-heard book reopens at its page after a restart', async () => {
    await openBook();
    await pressControl('Next page');
    await app.restart();
    await pressControl(TILE_NAME);
    expect(queryPageText(2)).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('fade after 3 s and return on a tap', async () => {
    await openBook();
    await advanceTime(3000);
    expect(queryControl('Pause')).toBeNull();
    await fireEvent.press(getPicture(0));
    expect(queryControl('Pause')).toBeOnTheScreen();
  });

  test('stay while paused', async () => {
    await openBook();
    await pressControl('Pause');
    await advanceTime(10000);
    expect(queryControl('Play')).toBeOnTheScreen();
  });

  test('stay while a screen reader is on', async () => {
    adapters.screenReader.isEnabled.mockResolvedValue(true);
    await openBook();
    await advanceTime(4000);
    expect(queryControl('Pause')).toBeOnTheScreen();
  });
});

describe('sleep dim', () => {
  beforeEach(async () => {
    await openBook();
    await pressControl('Sleep dim', 'switch');
  });

  test('lowers the brightness', () => {
    expect(adapters.brightness.isDimmed).toBe(true);
  });

  test('restores it on leaving', async () => {
    await pressControl('Close');
    expect(adapters.brightness.isDimmed).toBe(false);
  });

  test('restores it in the background only', async () => {
    await app.setAppState('background');
    expect(adapters.brightness.isDimmed).toBe(false);
    await app.setAppState('active');
    expect(adapters.brightness.isDimmed).toBe(true);
  });
});

describe('The End', () => {
  beforeEach(async () => {
    await openBook();
    await skipToEnd();
  });

  test('says goodnight to the hero', () => {
    expect(screen.getByText('Goodnight, Maya.')).toBeOnTheScreen();
  });

  test('Read again starts from page 1', async () => {
    await pressControl('Read again');
    expect(getPlayback().uri).toMatch(/0\.m4a$/);
  });

  test('a finished book reopens at page 1', async () => {
    await pressControl('Back to library');
    await pressControl(TILE_NAME);
    expect(queryPageText(1)).toBeOnTheScreen();
  });
});

describe('downloading', () => {
  test('plays the first page while the second is still arriving', async () => {
    failDownloads('1-portrait', () => new Promise(() => {}));
    await openBook();
    expect(getPlayback().uri).toMatch(/0\.m4a$/);
  });

  test('a downloaded book plays after a cold start offline', async () => {
    await openBook();
    await app.setOnline(false);
    await app.restart();
    await pressControl(TILE_NAME);
    expect(getPlayback().uri).toMatch(/0\.m4a$/);
  });

  test('a downloaded book plays after three months offline', async () => {
    await openBook();
    await app.setOnline(false);
    await advanceTime(2000);
    await screen.unmount();
    jest.setSystemTime(Date.now() + 90 * 24 * 60 * 60 * 1000);
    await renderApp({ server: app.server, adapters });
    await pressControl(TILE_NAME);
    expect(getPlayback().uri).toMatch(/0\.m4a$/);
  });

  test('another book asks for a connection', async () => {
    app = await renderApp({ server: createBookServer(), adapters });
    await app.setOnline(false);
    await pressControl(TILE_NAME);
    expect(screen.getByText('Connect to download this book')).toBeOnTheScreen();
  });

  test('the story continues when a lost connection returns', async () => {
    failDownloads('1-portrait', () => 'interrupted');
    await openBook();
    await app.setOnline(false);
    await pressControl('Next page');
    adapters.fileSystem.getFailureCode.mockReset();
    await app.setOnline(true);
    await waitUntilSettled();
    expect(getPlayback().uri).toMatch(/1\.m4a$/);
  });

  test('a full disk says so, and Retry works once there is space', async () => {
    failDownloads('0-portrait', () => 'disk_full');
    await openBook();
    expect(screen.getByText('Your device is out of space')).toBeOnTheScreen();
    adapters.fileSystem.getFailureCode.mockReset();
    await pressControl('Retry');
    expect(queryPageText(1)).toBeOnTheScreen();
  });

  test('the story continues by itself after one failed request', async () => {
    failDownloads('1-portrait', () => 'interrupted');
    await openBook();
    await pressControl('Next page');
    adapters.fileSystem.getFailureCode.mockReset();
    await advanceTime(5000);
    await waitUntilSettled();
    expect(getPlayback()?.uri).toMatch(/1\.m4a$/);
  });

  test('a full disk is not retried automatically', async () => {
    failDownloads('1-portrait', () => 'disk_full');
    await openBook();
    await advanceTime(10000);
    expect(app.server.getRequests('GET /books/:id/pages')).toHaveLength(1);
  });

  test('a book that another device deletes while it plays says so', async () => {
    await openBook();
    app.server.state.books = [];
    await app.setAppState('background');
    await app.setAppState('active');
    await waitUntilSettled();
    expect(screen.getByText('This book has been deleted')).toBeOnTheScreen();
  });
});
