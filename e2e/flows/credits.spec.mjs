import { getButton, passAdultCheck } from '../support/controls.mjs';
import { openApp } from '../support/device.mjs';
import { API_URL } from '../support/stack.mjs';
import { expect, test } from '../support/test.mjs';

const openStoreSheet = async (page, buttonName) => {
  await getButton(page, buttonName).click();
  await passAdultCheck(page);
};

test.beforeEach(async ({ page, account }) => {
  await account.addChild();
  await openApp(page, account);
  await getButton(page, '10 credits').click();
});

test('acceptance check 10: a pack raises the balance and is listed in the history', async ({
  page,
  account,
}) => {
  await openStoreSheet(page, /^Buy 30 credits/);
  await getButton(page, 'Pay').click();
  await getButton(page, 'Done').click();

  await expect(page.getByLabel('You have 40 credits')).toBeVisible();
  await expect(page.getByLabel('Pack of 30, Today, 30 credits')).toBeVisible();
  const { results } = await account.request('GET', '/credits/transactions');
  expect(results[0]).toMatchObject({ kind: 'pack', delta: 30 });
});

test('subscribing grants the allowance and hides Subscribe', async ({
  page,
}) => {
  await openStoreSheet(page, /^Subscribe/);
  await getButton(page, 'Pay').click();
  await getButton(page, 'Done').click();

  await expect(page.getByLabel('You have 130 credits')).toBeVisible();
  await expect(page.getByText(/Active · renews/)).toBeVisible();
  await expect(getButton(page, /^Subscribe/)).toBeHidden();
});

test('a pending purchase approved on another screen updates the balance', async ({
  page,
}) => {
  await openStoreSheet(page, /^Buy 80 credits/);
  await getButton(page, 'Ask for approval').click();
  await expect(page.getByText('Awaiting confirmation')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Approve').click();

  await expect(getButton(page, '90 credits')).toBeVisible();
});

test('a purchase whose response is lost is credited once after a restart', async ({
  page,
  account,
}) => {
  await page.route(
    `${API_URL}/billing/verify`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openStoreSheet(page, /^Buy 30 credits/);
  await getButton(page, 'Pay').click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Your purchase is confirmed')).toBeVisible();
  expect((await account.request('GET', '/account')).creditBalance).toBe(40);
});
