import {
  getBookTile,
  getButton,
  passAdultCheck,
} from '../support/controls.mjs';
import { longPress, openApp, restartApp } from '../support/device.mjs';
import { closeReader, openBook } from '../support/reader.mjs';
import { expect, test } from '../support/test.mjs';

let book;

test.beforeEach(async ({ page, account }) => {
  book = await account.createBook({ child: await account.addChild() });
  await openApp(page, account);
});

test('acceptance check 11: a deleted book disappears and does not return after a restart', async ({
  page,
  account,
}) => {
  await openBook(page, book);
  await closeReader(page);
  await expect(getBookTile(page, book)).toHaveAccessibleName(/Downloaded/);

  await longPress(getBookTile(page, book));
  await getButton(page, 'Delete').click();
  await passAdultCheck(page);
  await getButton(page, 'Delete book').click();
  await expect(getButton(page, 'Create your first story')).toBeVisible();

  await restartApp(page);
  await expect(getButton(page, 'Create your first story')).toBeVisible();
  await expect(getBookTile(page, book)).toHaveCount(0);
  expect((await account.request('GET', '/books')).results).toEqual([]);
});

test('a renamed book keeps its title after a restart', async ({ page }) => {
  const title = 'Zoë’s Rainy Day';
  await longPress(getBookTile(page, book));
  await getButton(page, 'Rename').click();
  await page.getByLabel('Title').fill(title);
  await getButton(page, 'Save').click();
  await expect(getBookTile(page, { title })).toBeVisible();

  await restartApp(page);
  await expect(getBookTile(page, { title })).toBeVisible();
});
