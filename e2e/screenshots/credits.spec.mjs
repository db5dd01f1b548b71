import { getButton, passAdultCheck } from '../support/controls.mjs';
import {
  openApp,
  setAirplaneMode,
  takeMainScreenshots,
  takeScreenshot,
} from '../support/device.mjs';
import {
  failRequests,
  holdRequests,
  overrideResponses,
} from '../support/requests.mjs';
import { API_URL } from '../support/stack.mjs';
import { test } from '../support/test.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;

const openCredits = async (page, account) => {
  await account.addChild();
  await openApp(page, account);
  await getButton(page, /^(\d+ credits|Credits)$/).click();
};

test('Credits: buying', async ({ page, account }) => {
  await openCredits(page, account);
  await page.getByText('Welcome gift').waitFor();
  await takeMainScreenshots(page, 'credits');

  await getButton(page, /^Buy 80/).click();
  await takeScreenshot(page, 'credits-adult-check', ['phone', 'small']);

  await passAdultCheck(page);
  await takeScreenshot(page, 'credits-store-sheet');

  await getButton(page, 'Fail the payment').click();
  await takeScreenshot(page, 'credits-failed');

  await getButton(page, /^Buy 80/).click();
  await getButton(page, 'Pay').click();
  await getButton(page, 'Done').waitFor();
  await takeScreenshot(page, 'credits-success', ['phone', 'small']);

  await getButton(page, 'Done').click();
  await getButton(page, /^Subscribe/).click();
  await getButton(page, 'Pay').click();
  await getButton(page, 'Done').click();
  await takeScreenshot(page, 'credits-subscription-active', ['phone', 'small']);

  await getButton(page, 'Restore purchases').click();
  await page.getByText('Purchases restored').waitFor();
  await takeScreenshot(page, 'credits-restored');
});

test('Credits: unfinished purchases', async ({ page, account }) => {
  await openCredits(page, account);
  await getButton(page, /^Buy 30/).click();
  await passAdultCheck(page);
  await getButton(page, 'Ask for approval').click();
  await takeScreenshot(page, 'credits-awaiting-confirmation');

  await failRequests(page, '/billing/verify', 503, 'billing_unavailable');
  await getButton(page, 'Approve').click();
  await takeScreenshot(page, 'credits-not-yet-credited');
});

for (const [subscriptionStatus, dayCount] of [
  ['grace', 2],
  ['expired', 20],
]) {
  test(`Credits: subscription ${subscriptionStatus}`, async ({
    page,
    account,
  }) => {
    await account.buyProduct('monthly_120');
    await overrideResponses(page, '/account', {
      subscriptionStatus,
      subscriptionRenewsAt: new Date(Date.now() - dayCount * DAY_MS),
    });
    await openCredits(page, account);
    await page.getByText('Welcome gift').waitFor();
    await takeScreenshot(page, `credits-subscription-${subscriptionStatus}`);
  });
}

test('Credits: long history', async ({ page, account }) => {
  for (let index = 0; index < 30; index += 1) {
    await account.buyProduct(index % 3 ? 'pack_30' : 'pack_80');
  }
  const child = await account.addChild({ name: 'Theo' });
  await account.startBook({ child, title: 'Theo Sails to the Moon' });
  await account.waitForBook(
    await account.startBook({ child, title: 'A Snow Day for Two [fail]' }),
  );
  await openCredits(page, account);
  await getButton(page, 'Show older').waitFor();
  await takeScreenshot(page, 'credits-history');

  await getButton(page, 'Show older').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'credits-history-end');
});

test('Credits: purchases unavailable', async ({ page, account }) => {
  await page.route(`${API_URL}/billing/products`, async route =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  await openCredits(page, account);
  await page.getByText('Purchases are unavailable').waitFor();
  await takeScreenshot(page, 'credits-unavailable', ['phone', 'small']);
});

test('Credits: loading, error and offline', async ({ page, account }) => {
  const stopFailing = await failRequests(page, '/account', 500, 'server_error');
  const releaseRequests = await holdRequests(page, '/account');
  await openCredits(page, account);
  await takeScreenshot(page, 'credits-loading');

  releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await takeScreenshot(page, 'credits-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await page.getByText('Welcome gift').waitFor();
  await setAirplaneMode(page, true);
  await takeScreenshot(page, 'credits-offline');
});
