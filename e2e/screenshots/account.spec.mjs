import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/commands.mjs';
import { LONGEST_NAME } from '../support/account.mjs';
import { getButton } from '../support/controls.mjs';
import {
  openApp,
  takeMainScreenshots,
  takeScreenshot,
} from '../support/device.mjs';
import { createEmail, readCode } from '../support/inbox.mjs';
import {
  failRequests,
  holdRequests,
  overrideResponses,
} from '../support/requests.mjs';
import {
  createWrongCode,
  getCodeInput,
  requestCode,
} from '../support/signIn.mjs';
import { expect, test } from '../support/test.mjs';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'src/assets/sailingBoat.jpg');
const MAX_WRONG_ATTEMPT_COUNT = 10;

test('Welcome', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Send my code').waitFor();
  await takeMainScreenshots(page, 'welcome');

  await requestCode(page, 'sam@example');
  await takeScreenshot(page, 'welcome-invalid-address');

  await failRequests(page, '/auth/code', 503, 'mail_unavailable');
  const releaseRequests = await holdRequests(page, '/auth/code');
  await requestCode(page, 'sam@example.com');
  await takeScreenshot(page, 'welcome-sending');

  releaseRequests();
  await page.getByRole('alert').waitFor();
  await takeScreenshot(page, 'welcome-mail-unavailable', ['phone', 'small']);
});

test('Code', async ({ page }) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, email);
  const wrongCode = createWrongCode(await readCode(email));
  await getCodeInput(page).fill(wrongCode.slice(0, 3));
  await takeMainScreenshots(page, 'code');

  const releaseRequests = await holdRequests(page, '/auth/verify');
  await getCodeInput(page).fill(wrongCode);
  await takeScreenshot(page, 'code-verifying');

  releaseRequests();
  await page.getByRole('alert').waitFor();
  await takeScreenshot(page, 'code-wrong');

  await page.clock.fastForward(30_000);
  await getCodeInput(page).fill('');
  await getButton(page, 'Send a new code').waitFor();
  await takeScreenshot(page, 'code-resend-ready');

  for (let index = 0; index < MAX_WRONG_ATTEMPT_COUNT; index += 1) {
    const response = page.waitForResponse('**/auth/verify');
    await getCodeInput(page).pressSequentially(wrongCode);
    await response;
    await expect(page.getByText('Checking your code')).toBeHidden();
  }
  await page.getByText('Too many tries').waitFor();
  await takeScreenshot(page, 'code-too-many-attempts');
});

test('Onboarding', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByLabel('First name').waitFor();
  await takeMainScreenshots(page, 'onboarding');

  await getButton(page, 'Continue').click();
  await takeScreenshot(page, 'onboarding-invalid-name');

  await page.getByLabel('First name').fill(LONGEST_NAME);
  await page.getByRole('radio', { name: 'She' }).click();
  await getButton(page, 'Add a photo').click();
  await takeScreenshot(page, 'onboarding-photo-source');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getButton(page, 'Change photo').waitFor();
  await takeScreenshot(page, 'onboarding-with-photo', ['phone', 'small']);

  const releaseRequests = await holdRequests(page, '/cast');
  await getButton(page, 'Continue').click();
  await takeScreenshot(page, 'onboarding-saving');

  releaseRequests();
  await page.getByText('10 free credits').waitFor();
  await takeMainScreenshots(page, 'starting-credits');
});

test('Launch', async ({ page, account }) => {
  await failRequests(page, '/cast', 500, 'server_error');
  const releaseRequests = await holdRequests(page, '/cast');
  await openApp(page, account);
  await page.getByLabel('Loading').waitFor();
  await takeScreenshot(page, 'launch');

  releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await takeScreenshot(page, 'launch-error');

  // The server closes the WebSocket of an ended token.
  await account.request('POST', '/auth/sign-out');
  await page.getByText("You've been signed out").waitFor();
  await takeScreenshot(page, 'welcome-signed-out');
});

test('Recovery', async ({ page, account }) => {
  await account.addChild();
  // A null transaction throws while Credits renders.
  await overrideResponses(page, '/credits/transactions', { results: [null] });
  await openApp(page, account);
  await getButton(page, '10 credits').click();
  await getButton(page, 'Start again').waitFor();
  await takeScreenshot(page, 'recovery');
});
