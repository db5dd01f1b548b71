import { getButton } from './controls.mjs';
import { readCode } from './inbox.mjs';

export const getCodeInput = page => page.getByLabel('6-digit code');

/** Submits `emailText` on Welcome. */
export const requestCode = async (page, emailText) => {
  await page.getByLabel('Your e-mail address').fill(emailText);
  await getButton(page, 'Send my code').click();
};

/** Signs in from Welcome with the first code that is mailed to `email`. */
export const signIn = async (page, email) => {
  await requestCode(page, email);
  await getCodeInput(page).fill(await readCode(email));
};

/** Returns a six-digit code that differs from `code`. */
export const createWrongCode = code =>
  code === '408215' ? '408216' : '408215';
