import { LONGEST_NAME } from '../support/account.mjs';
import {
  getBookTile,
  getButton,
  passAdultCheck,
} from '../support/controls.mjs';
import {
  longPress,
  openApp,
  setAirplaneMode,
  takeMainScreenshots,
  takeScreenshot,
} from '../support/device.mjs';
import { closeReader, openBook } from '../support/reader.mjs';
import {
  failRequests,
  holdRequests,
  overrideResponses,
} from '../support/requests.mjs';
import { expect, test } from '../support/test.mjs';

test('Library without books', async ({ page, account }) => {
  await account.addChild();
  const stopFailing = await failRequests(page, '/books', 500, 'server_error');
  const releaseRequests = await holdRequests(page, '/books');
  await openApp(page, account);
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  await takeScreenshot(page, 'library-loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(page, 'library-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Create your first story')).toBeVisible();
  await takeMainScreenshots(page, 'library-empty');
});

test('Library of a child with the longest name', async ({ page, account }) => {
  const child = await account.addChild({ name: LONGEST_NAME });
  await openApp(page, account);
  await expect(getButton(page, 'Create your first story')).toBeVisible();
  await takeScreenshot(page, 'library-empty-long-name', ['small', 'landscape']);

  const book = await account.createBook({ child });
  await expect(getBookTile(page, book)).toBeVisible();
  await takeScreenshot(page, 'library-long-name', ['small']);
  await longPress(getBookTile(page, book));
  await takeScreenshot(page, 'library-menu-long-name', ['small']);
});

test('Library with books', async ({ page, account }) => {
  const child = await account.addChild();
  const grandpa = await account.addCastMember({
    name: 'Grandpa',
    role: 'grandparent',
    pronouns: 'he',
    appearanceNote: 'white beard, glasses',
  });
  const dog = await account.addCastMember({
    name: 'Biscuit',
    role: 'pet',
    appearanceNote: 'a beagle',
  });
  await account.buyProduct('pack_30');
  const createBook = (ideaText, title) =>
    account.createBook({
      child,
      ideaText,
      title,
      castIds: [grandpa.id, dog.id],
    });
  await createBook(
    'a day at the beach with a friendly crab',
    'The Crab Who Shared',
  );
  await account.waitForBook(
    await account.startBook({ child, title: 'A Snow Day [fail]' }),
  );
  await createBook(
    'a fox who lost her song in the forest',
    'The Fox Who Lost Her Song',
  );
  const book = await createBook(
    'a brave little cloud',
    'Maya and the Brave Little Cloud',
  );
  await createBook('a trip to the moon', 'Maya Sails to the Moon');
  await openApp(page, account);
  await openBook(page, book);
  await closeReader(page);
  await expect(getBookTile(page, book)).toHaveAccessibleName(/Downloaded/);
  await takeMainScreenshots(page, 'library-books');

  await longPress(getBookTile(page, book));
  await takeMainScreenshots(page, 'library-menu');
  await getButton(page, 'Rename').click();
  await expect(page.getByLabel('Title')).toBeVisible();
  await takeScreenshot(page, 'library-rename');
  await getButton(page, 'Dismiss').click();

  await longPress(getBookTile(page, book));
  await getButton(page, 'Delete').click();
  await passAdultCheck(page);
  await expect(getButton(page, 'Delete book')).toBeVisible();
  await takeScreenshot(page, 'library-delete', ['phone', 'small']);
  await getButton(page, 'Keep it').click();

  await page.getByTestId('book-grid').evaluate(grid => {
    grid.scrollTop = 0;
  });
  await setAirplaneMode(page, true);
  await expect(page.getByText('Downloaded books still play.')).toBeVisible();
  await takeScreenshot(page, 'library-offline');

  // A real book is ready within seconds, so the newest one is reported as half made.
  const { results } = await account.request('GET', '/books');
  Object.assign(results[0], { status: 'generating', pagesDone: 3 });
  await overrideResponses(page, '/books', { results });
  await setAirplaneMode(page, false);
  await expect(page.getByText(/^Page 4 of/)).toBeVisible();
  await takeMainScreenshots(page, 'library-badges');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
