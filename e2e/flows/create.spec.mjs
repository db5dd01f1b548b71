import {
  getBookTile,
  getButton,
  passAdultCheck,
} from '../support/controls.mjs';
import { openApp } from '../support/device.mjs';
import { createEmail } from '../support/inbox.mjs';
import { signIn } from '../support/signIn.mjs';
import { API_URL } from '../support/stack.mjs';
import {
  addCharacter,
  changeTitle,
  getIdeaInput,
  getTitleButton,
  openIdea,
  submitIdea,
  waitUntilBookIsReady,
} from '../support/stories.mjs';
import { expect, test } from '../support/test.mjs';

const CREATE_BUTTON_NAME = 'Create book (8 credits)';

const getBalance = async account =>
  (await account.request('GET', '/account')).creditBalance;

test('the main job: from a mailed code to a book that turns its own page', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page, createEmail());
  await page.getByLabel('First name').fill('Maya');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Go to my library').click();
  await expect(getButton(page, '10 credits')).toBeVisible();

  await openIdea(page);
  await submitIdea(page, 'a brave little cloud');
  await changeTitle(page, 'Maya Finds a Cloud');
  await getButton(page, CREATE_BUTTON_NAME).click();
  await waitUntilBookIsReady(page);
  await getButton(page, 'Read it now').click();

  await expect(page.getByLabel('Page 1 of 8')).toBeAttached();
  await expect(page.getByLabel('Page 2 of 8')).toBeAttached({
    timeout: 60_000,
  });
  await page.reload();
  await expect(
    getBookTile(page, { title: 'Maya Finds a Cloud' }),
  ).toBeVisible();
  await expect(getButton(page, '2 credits')).toBeVisible();
});

test.describe('with a child aged 4', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.addChild();
    await openApp(page, account);
    await openIdea(page);
  });

  test('acceptance check 2: an idea gets a free outline with the child', async ({
    page,
    account,
  }) => {
    await submitIdea(page, 'a brave little cloud');

    await expect(getTitleButton(page)).toContainText(/cloud/i);
    await expect(getButton(page, /^Edit Maya,/)).toBeVisible();
    await expect(getButton(page, /^Edit setting, \w+/)).toBeVisible();
    expect(await getBalance(account)).toBe(10);
  });

  test('acceptance check 3: the book has the edited title and costs its page count', async ({
    page,
  }) => {
    await submitIdea(page);
    await changeTitle(page, 'Zoë’s Cloud');
    await getButton(page, CREATE_BUTTON_NAME).click();
    await getButton(page, 'Back to library').click();

    await expect(getBookTile(page, { title: 'Zoë’s Cloud' })).toBeVisible();
    await expect(getButton(page, '2 credits')).toBeVisible();
  });

  test('acceptance check 4: with 5 credits, Get credits replaces Create', async ({
    page,
    account,
  }) => {
    await submitIdea(page);
    await expect(getButton(page, CREATE_BUTTON_NAME)).toBeVisible();

    // Books of 12, 12 and 11 pages leave 5 of 40 credits.
    const [child] = await account.request('GET', '/cast');
    await account.buyProduct('pack_30');
    const books = [];
    for (const pageCount of [12, 12, 11]) {
      books.push(await account.startBook({ child, pageCount }));
    }

    await expect(
      page.getByText('This book needs 8 credits. You have 5.'),
    ).toBeVisible();
    await expect(getButton(page, 'Get credits')).toBeVisible();
    await expect(getButton(page, /^Create book/)).toBeHidden();

    // Frees the worker for the next test.
    for (const { id } of books) {
      await account.request('DELETE', `/books/${id}`);
    }
  });

  test('acceptance check 5: a failed book is refunded', async ({ page }) => {
    await submitIdea(page);
    await changeTitle(page, 'Cloud [fail]');
    await getButton(page, CREATE_BUTTON_NAME).click();
    await expect(page.getByText(/Your 8 credits are back/)).toBeVisible();
    await getButton(page, 'Back to library').click();

    await expect(getButton(page, /^Cloud \[fail\], Failed/)).toBeVisible();
    await getButton(page, '10 credits').click();
    await expect(page.getByLabel(/^Refund.*Cloud \[fail\]/)).toBeVisible();
  });

  test('acceptance check 9: a denied microphone shows a notice and typing works', async ({
    page,
  }) => {
    await getButton(page, 'Say your idea').click();
    await expect(page.getByText(/You can still type your idea/)).toBeVisible();

    await getIdeaInput(page).pressSequentially('a shy fox');
    await expect(getIdeaInput(page)).toHaveValue('a shy fox');
  });

  test('a retried book is paid for once', async ({ page, account }) => {
    await submitIdea(page);
    await changeTitle(page, 'Cloud [fail-once]');
    await getButton(page, CREATE_BUTTON_NAME).click();
    await getButton(page, 'Retry').click();
    await waitUntilBookIsReady(page);

    expect(await getBalance(account)).toBe(2);
  });

  test('a book whose response is lost opens without a second charge', async ({
    page,
    account,
  }) => {
    await submitIdea(page);
    await page.route(`${API_URL}/books`, async route => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      await route.fetch();
      return route.abort('timedout');
    });
    await getButton(page, CREATE_BUTTON_NAME).click();

    await expect(getButton(page, 'Back to library')).toBeVisible();
    expect(await getBalance(account)).toBe(2);
  });

  test('a flagged idea stays in the field and costs nothing', async ({
    page,
    account,
  }) => {
    const ideaText = 'a man shoots everyone with a gun';
    await getIdeaInput(page).fill(ideaText);
    await getButton(page, 'Next · free').click();

    await expect(page.getByText("Let's try a different idea")).toBeVisible();
    await expect(getIdeaInput(page)).toHaveValue(ideaText);
    expect(await getBalance(account)).toBe(10);
  });

  test('Get credits returns to the outline with its edits', async ({
    page,
  }) => {
    for (let pageCount = 8; pageCount < 12; pageCount += 1) {
      await getButton(page, 'Increase pages').click();
    }
    await submitIdea(page);
    await changeTitle(page, 'The Cloud and the Fox');
    await addCharacter(page, 'Rusty', 'A clever fox');

    await getButton(page, 'Get credits').click();
    await getButton(page, /^Buy 30 credits/).click();
    await passAdultCheck(page);
    await getButton(page, 'Pay').click();

    await expect(getButton(page, 'Create book (12 credits)')).toBeVisible();
    await expect(getTitleButton(page)).toContainText('The Cloud and the Fox');
    await expect(getButton(page, 'Edit Rusty, A clever fox')).toBeVisible();
  });
});
