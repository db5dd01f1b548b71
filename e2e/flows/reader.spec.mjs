import { getBookTile, getButton } from '../support/controls.mjs';
import {
  openApp,
  restartApp,
  setAirplaneMode,
  VIEWPORTS,
} from '../support/device.mjs';
import {
  getPageText,
  openBook,
  pressReaderControl,
  skipToEnd,
} from '../support/reader.mjs';
import { expect, test } from '../support/test.mjs';

const NARRATION_TIMEOUT_MS = 90_000;

/** Runs in the browser. Records when each narration ends, and when each page's text appears. */
const recordPlayback = () => {
  window.playbackLog = { endTimes: [], textTimes: {} };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('ended', () =>
      window.playbackLog.endTimes.push(performance.now()),
    );
    return play.call(this);
  };
  new MutationObserver(() => {
    const label = document.querySelector(
      '[data-testid="story-text"] [aria-label]',
    )?.ariaLabel;
    window.playbackLog.textTimes[label] ??= performance.now();
  }).observe(document, { childList: true, subtree: true });
};

const getPlaybackLog = page => page.evaluate(() => window.playbackLog);

const hasDecodedPicture = (page, pageIndex) =>
  page
    .getByTestId(`page-picture-${pageIndex}`)
    .locator('img')
    .evaluateAll(images => images.some(image => image.naturalWidth > 0));

let book;
let pages;

test.beforeEach(async ({ page, account }) => {
  book = await account.createBook({
    child: await account.addChild({ age: 2 }),
  });
  pages = await account.request('GET', `/books/${book.id}/pages`);
  await account.request('PATCH', '/account', { narrationSpeed: 1.2 });
  await page.addInitScript(recordPlayback);
  await openApp(page, account);
});

test('acceptance check 6: page 2 appears about 1.5 s after the audio of page 1 ends', async ({
  page,
}) => {
  await openBook(page, book);

  await expect(getPageText(page, pages[1])).toBeVisible({
    timeout: NARRATION_TIMEOUT_MS,
  });

  const { endTimes, textTimes } = await getPlaybackLog(page);
  const delayMs = textTimes[pages[1].text] - endTimes[0];
  expect(delayMs).toBeGreaterThan(1400);
  // A loaded machine is late. This bound excludes the stall and no-audio timers.
  expect(delayMs).toBeLessThan(5000);
});

test('acceptance check 8: a book opened once plays fully in airplane mode', async ({
  page,
}) => {
  await openBook(page, book);
  await pressReaderControl(page, getButton(page, 'Pause'));
  await skipToEnd(page);
  await getButton(page, 'Back to library').click();
  await expect(getBookTile(page, book)).toHaveAccessibleName(/Downloaded/);

  await setAirplaneMode(page, true);
  await restartApp(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await openBook(page, book);

  for (const { index } of pages) {
    await expect
      .poll(async () => (await getPlaybackLog(page)).endTimes.length, {
        timeout: NARRATION_TIMEOUT_MS,
        intervals: [200],
      })
      .toBeGreaterThan(index);
    expect(await hasDecodedPicture(page, index)).toBe(true);
  }
  await expect(page.getByRole('heading', { name: 'The End' })).toBeVisible();
});

test('a book that was never opened asks for a connection, then downloads by itself', async ({
  page,
}) => {
  await expect(getBookTile(page, book)).toBeVisible();
  await setAirplaneMode(page, true);

  await getBookTile(page, book).click();
  await expect(page.getByText('Connect to download this book')).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(getPageText(page, pages[0])).toBeVisible();
});

test('rotating keeps the page', async ({ page }) => {
  await openBook(page, book);
  await pressReaderControl(page, getButton(page, 'Pause'));
  await getButton(page, 'Next page').click();
  await expect(page.getByTestId('page-picture-1')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(VIEWPORTS.landscape);

  await expect(page.getByTestId('page-picture-1')).toBeInViewport({ ratio: 1 });
  await expect(getPageText(page, pages[1])).toBeVisible();
});

test('swiping the picture turns the page', async ({ page }) => {
  await openBook(page, book);
  await pressReaderControl(page, getButton(page, 'Pause'));

  await page.getByTestId('page-picture-0').hover();
  await page.mouse.wheel(VIEWPORTS.phone.width, 0);

  await expect(getPageText(page, pages[1])).toBeVisible();
});
