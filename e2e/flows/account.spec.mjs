import { getButton, passAdultCheck } from '../support/controls.mjs';
import { openApp } from '../support/device.mjs';
import { createEmail, readCode } from '../support/inbox.mjs';
import {
  createWrongCode,
  getCodeInput,
  requestCode,
  signIn,
} from '../support/signIn.mjs';
import { API_URL } from '../support/stack.mjs';
import { expect, test } from '../support/test.mjs';

const getAccountStatus = async ({ token }) => {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${API_URL}/account`, { headers })).status;
};

const openSettings = async (page, account) => {
  await account.addChild();
  await openApp(page, account);
  await getButton(page, 'Settings').click();
};

test('acceptance check 1: a new account reaches an empty Library with 10 credits', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page, createEmail());
  await page.getByLabel('First name').fill('Zoë D’Arcy');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('10 free credits')).toBeVisible();
  await getButton(page, 'Go to my library').click();

  await expect(page.getByText("Zoë D’Arcy's shelf is waiting")).toBeVisible();
  await expect(getButton(page, 'Create your first story')).toBeVisible();
  await expect(getButton(page, '10 credits')).toBeVisible();
});

test('a padded, mixed-case address signs in with a code pasted with a space', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readCode(email);
  await getCodeInput(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText('Who is our hero?')).toBeVisible();
});

test('the right code works after a wrong one', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);
  const code = await readCode(email);
  await getCodeInput(page).fill(createWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await getCodeInput(page).pressSequentially(code);

  await expect(page.getByText('Who is our hero?')).toBeVisible();
});

test('closing the app during Onboarding resumes there', async ({ page }) => {
  await page.goto('/');
  await signIn(page, createEmail());
  await page.getByLabel('First name').fill('Ma');
  await page.reload();

  await expect(page.getByText('Who is our hero?')).toBeVisible();
});

test('narration settings are saved to the account', async ({
  page,
  account,
}) => {
  const voice = (await account.request('GET', '/voices')).at(-1);
  await openSettings(page, account);
  await page.getByRole('radio', { name: voice.name }).click();
  await page.getByRole('radio', { name: '1.2×' }).click();

  await expect
    .poll(() => account.request('GET', '/account'))
    .toMatchObject({ voiceId: voice.id, narrationSpeed: 1.2 });
});

test('signing out ends the token on the server', async ({ page, account }) => {
  await openSettings(page, account);
  await getButton(page, 'Sign out').click();
  await passAdultCheck(page);
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Send my code')).toBeVisible();
  await expect.poll(() => getAccountStatus(account)).toBe(401);
});

test('deleting the account ends access and returns to Welcome', async ({
  page,
  account,
}) => {
  await openSettings(page, account);
  await getButton(page, 'Delete account').click();
  await passAdultCheck(page);
  await expect(page.getByText('Your 10 unused credits are lost')).toBeVisible();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page.getByRole('dialog'), 'Delete account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Send my code')).toBeVisible();
  expect(await getAccountStatus(account)).toBe(401);
});
