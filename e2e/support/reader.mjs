import { expect } from '@playwright/test';
import { getBookTile, getButton } from './controls.mjs';

/** Opens `book` from the Library and waits for its first page. */
export const openBook = async (page, book) => {
  await getBookTile(page, book).click();
  await expect(page.getByTestId('story-text')).toBeVisible();
};

/** Presses a control of the Reader, tapping the picture first if the controls have faded. */
export const pressReaderControl = (page, control) =>
  expect(async () => {
    if (!(await control.isVisible())) {
      const { width, height } = page.viewportSize();
      await page.mouse.click(width / 2, height / 3);
    }
    await control.click({ timeout: 2000 });
  }).toPass();

export const closeReader = page =>
  pressReaderControl(page, getButton(page, 'Close'));

/** The text of a page from `GET /books/:id/pages`, while the Reader shows it. */
export const getPageText = (page, { text }) =>
  page.getByLabel(text, { exact: true });

/** Turns the pages of a paused book until The End. */
export const skipToEnd = async page => {
  while (await getButton(page, 'Next page').isVisible()) {
    await getButton(page, 'Next page').click();
  }
};
