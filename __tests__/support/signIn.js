import { fillField, pressControl, waitUntilSettled } from './renderApp';

export const requestCode = async (emailText = 'sam@example.com') => {
  await fillField('Your e-mail address', emailText);
  await pressControl('Send my code');
};

export const enterCode = async (codeText = '123456') => {
  await fillField('6-digit code', codeText);
  await waitUntilSettled();
};

/** Signs in from Welcome as `server.state.account`. */
export const signIn = async () => {
  await requestCode();
  await enterCode();
};
