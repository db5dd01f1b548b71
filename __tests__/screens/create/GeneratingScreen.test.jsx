import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createBookServer } from '../../support/bookServer';
import { createErrorResponse } from '../../support/fakeServer';
import { buildAccount, buildBook } from '../../support/fixtures';
import { queryControl, TILE_NAME } from '../../support/queries';
import {
  advanceTime,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../../support/renderApp';

const RETRY_ROUTE = 'POST /books/:id/retry';
const GENERATING = { status: 'generating', pagesDone: 3 };
const FAILED = { status: 'failed', errorCode: 'illustration_failed' };

let app;
let book;

const renderBook = async (overrides, creditBalance = 10) => {
  book = buildBook(overrides);
  const account = buildAccount({ creditBalance });
  app = await renderApp({
    server: createBookServer({ books: [book], account }),
  });
  await pressControl(TILE_NAME);
};

const publishChanges = async changes => {
  Object.assign(book, changes);
  await act(async () =>
    app.adapters.sockets.at(-1).receive({ bookIds: [book.id] }),
  );
  await waitUntilSettled();
};

const expectPageNumber = pageNumber =>
  expect(
    screen.getByText(`Illustrating page ${pageNumber} of 8`),
  ).toBeOnTheScreen();

const getAnimation = () =>
  screen.getByTestId('quill-animation', { includeHiddenElements: true });

describe('progress', () => {
  beforeEach(() => renderBook(GENERATING));

  test('follows the WebSocket', async () => {
    await publishChanges({ pagesDone: 5 });
    expectPageNumber(6);
  });

  test('follows the 5 s poll while the WebSocket is silent', async () => {
    book.pagesDone = 5;
    await advanceTime(5000);
    expectPageNumber(6);
  });

  test('is current after leaving and coming back', async () => {
    await pressControl('Back to library');
    book.pagesDone = 6;
    await pressControl(TILE_NAME);
    expectPageNumber(7);
  });

  test('ends with a button that opens the Reader', async () => {
    await publishChanges({ status: 'ready', pagesDone: 8 });
    await pressControl('Read it now');
    await waitUntilSettled();

    expect(app.adapters.audioPlayer.playback).not.toBeNull();
  });

  test('ends when the book is deleted elsewhere', async () => {
    app.server.state.books = [];
    await publishChanges({});

    expect(screen.getByText('This book was deleted')).toBeOnTheScreen();
  });

  test('plays the animation', () => {
    expect(getAnimation()).toHaveProp('autoPlay', true);
  });
});

test('the animation is still under reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderBook(GENERATING);

  expect(getAnimation()).toHaveProp('autoPlay', false);
});

describe('a failure', () => {
  test('shows its cause and counts the refund', async () => {
    await renderBook(GENERATING, 2);
    app.server.state.account.creditBalance = 10;
    await publishChanges(FAILED);

    expect(screen.getByText("A picture didn't come out.")).toBeOnTheScreen();
    expect(queryControl('Retry')).toBeOnTheScreen();
  });

  test('returns to the progress after Retry', async () => {
    await renderBook(FAILED);
    app.server.setHandler(RETRY_ROUTE, () => Object.assign(book, GENERATING));
    await pressControl('Retry');
    expectPageNumber(4);
  });

  test('returns to the progress if another device has retried', async () => {
    await renderBook(FAILED);
    Object.assign(book, GENERATING);
    app.server.setHandler(
      RETRY_ROUTE,
      createErrorResponse(409, 'book_not_failed'),
    );
    await pressControl('Retry');
    expectPageNumber(4);
  });

  test('offers Get credits when the refund is spent', async () => {
    await renderBook(FAILED, 4);

    expect(queryControl('Get credits')).toBeOnTheScreen();
    expect(queryControl('Retry')).toBeNull();
  });
});
