import { getBookTile, getButton } from '../support/controls.mjs';
import {
  openApp,
  setAirplaneMode,
  takeScreenshot,
  VIEWPORTS,
} from '../support/device.mjs';
import { openBook, pressReaderControl, skipToEnd } from '../support/reader.mjs';
import { failRequests, holdRequests } from '../support/requests.mjs';
import { API_URL } from '../support/stack.mjs';
import { expect, test } from '../support/test.mjs';

const ORIENTATIONS = ['phone', 'landscape'];
const ALL_VIEWPORTS = [...ORIENTATIONS, 'small', 'tablet'];
const PAGES_URL = `${API_URL}/books/*/pages`;

const createBook = async (account, { age, ideaText, pageCount }) => {
  const child = await account.addChild({ age });
  const dog = await account.addCastMember({
    name: 'Biscuit',
    role: 'pet',
    appearanceNote: 'a beagle',
  });
  await account.buyProduct();
  return account.createBook({
    child,
    ideaText,
    castIds: [dog.id],
    pageCount,
  });
};

const pressButton = (page, name) =>
  pressReaderControl(page, getButton(page, name));

/** Replaces fields of the first page in the server's response. */
const changeFirstPage = (page, getChanges) =>
  page.route(PAGES_URL, async route => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json[0], getChanges(json));
    await route.fulfill({ response, json });
  });

/** The preview stores its files in IndexedDB, whose writes fail while `isFull`. */
const setDiskFull = (page, isFull) =>
  page.evaluate(shouldFail => {
    const { prototype } = window.IDBObjectStore;
    window.originalPut ??= prototype.put;
    const throwQuotaError = () => {
      throw new Error('QuotaExceededError');
    };
    prototype.put = shouldFail ? throwQuotaError : window.originalPut;
  }, isFull);

test('Reader while a book plays', async ({ page, account }) => {
  const book = await createBook(account, {
    age: 4,
    ideaText: 'a brave little cloud',
    pageCount: 8,
  });
  await openApp(page, account);
  await openBook(page, book);
  await pressButton(page, 'Pause');

  for (const viewportName of ALL_VIEWPORTS) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await getButton(page, 'Next page').click();
    await getButton(page, 'Play').click();
    await takeScreenshot(page, 'reader-playing', [viewportName]);
    await expect(getButton(page, 'Pause')).toBeHidden();
    await takeScreenshot(page, 'reader-controls-faded', [viewportName]);
    await pressButton(page, 'Pause');
    await takeScreenshot(page, 'reader-paused', [viewportName]);
  }

  await page.getByRole('switch', { name: 'Sleep dim' }).click();
  await page.getByRole('switch', { name: 'Auto-turn' }).click();
  await takeScreenshot(page, 'reader-dimmed', ORIENTATIONS);
  await page.getByRole('switch', { name: 'Sleep dim' }).click();

  await skipToEnd(page);
  await takeScreenshot(page, 'reader-the-end', ALL_VIEWPORTS);
});

test('Reader on a 120-word page', async ({ page, account }) => {
  const book = await createBook(account, {
    age: 10,
    ideaText: 'a fox who lost her song in the forest',
    pageCount: 16,
  });
  await changeFirstPage(page, pages => ({
    text: pages
      .flatMap(({ text }) => text.split(/\s+/))
      .slice(0, 120)
      .join(' '),
  }));
  await openApp(page, account);
  await openBook(page, book);
  await page.waitForFunction(
    () => document.querySelector('[data-testid="story-text"]').scrollTop > 0,
  );
  await takeScreenshot(page, 'reader-long-page', ALL_VIEWPORTS);
  await pressButton(page, 'Pause');
  await takeScreenshot(page, 'reader-long-page-paused', ALL_VIEWPORTS);
});

test('Reader before a book has arrived, and on a page without audio', async ({
  page,
  account,
}) => {
  const book = await createBook(account, {
    age: 4,
    ideaText: 'a day at the beach with a friendly crab',
  });
  await openApp(page, account);
  await expect(getBookTile(page, book).locator('img')).toBeAttached();
  await setAirplaneMode(page, true);
  await getBookTile(page, book).click();
  await expect(page.getByText('Connect to download this book')).toBeVisible();
  await takeScreenshot(page, 'reader-not-downloaded', ALL_VIEWPORTS);

  const pagesPath = `/books/${book.id}/pages`;
  await failRequests(page, pagesPath, 500, 'server_error');
  const releaseRequests = await holdRequests(page, pagesPath);
  await setAirplaneMode(page, false);
  await expect(page.getByText('Getting your story ready')).toBeVisible();
  await takeScreenshot(page, 'reader-downloading', ORIENTATIONS);

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(page, 'reader-download-failed', ORIENTATIONS);

  await changeFirstPage(page, () => ({ audioUrl: null }));
  await setDiskFull(page, true);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Your device is out of space')).toBeVisible();
  await takeScreenshot(page, 'reader-disk-full', ALL_VIEWPORTS);

  await setDiskFull(page, false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No narration here')).toBeVisible();
  await pressButton(page, 'Pause');
  await takeScreenshot(page, 'reader-no-audio', ORIENTATIONS);

  await account.request('DELETE', `/books/${book.id}`);
  await expect(page.getByText('This book has been deleted')).toBeVisible();
  await takeScreenshot(page, 'reader-deleted');
});
