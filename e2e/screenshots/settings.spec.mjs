import { getButton, passAdultCheck } from '../support/controls.mjs';
import {
  openApp,
  setAirplaneMode,
  takeMainScreenshots,
  takeScreenshot,
} from '../support/device.mjs';
import { failRequests, holdRequests } from '../support/requests.mjs';
import { test } from '../support/test.mjs';

const openSettings = async (page, account) => {
  await account.addChild();
  await openApp(page, account);
  await getButton(page, 'Settings').click();
};

test('Settings', async ({ page, account }) => {
  await openSettings(page, account);
  const playButton = getButton(page, /^Play .* sample$/).first();
  await playButton.waitFor();
  await takeMainScreenshots(page, 'settings');

  await playButton.click();
  await takeScreenshot(page, 'settings-sample-playing');

  await getButton(page, 'Sign out').click();
  await passAdultCheck(page);
  await getButton(page, 'Stay signed in').waitFor();
  await takeScreenshot(page, 'settings-sign-out');

  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await takeMainScreenshots(page, 'settings-delete-account');

  await getButton(page, 'Keep my account').click();
  await setAirplaneMode(page, true);
  await takeScreenshot(page, 'settings-offline');
});

test('Settings: loading and error', async ({ page, account }) => {
  await failRequests(page, '/voices', 500, 'server_error');
  const releaseRequests = await holdRequests(page, '/voices');
  await openSettings(page, account);
  await takeScreenshot(page, 'settings-loading');

  releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await takeScreenshot(page, 'settings-error');
});
