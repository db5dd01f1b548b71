import { screen } from '@testing-library/react-native';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  NO_RESPONSE,
} from '../../support/fakeServer';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { enterCode, requestCode } from '../../support/signIn';

const VERIFY_ROUTE = 'POST /auth/verify';
const CODE_INVALID = createErrorResponse(400, 'code_invalid');

const renderCode = async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode();
  return app;
};

const getSubmittedCodes = server =>
  server.getRequests(VERIFY_ROUTE).map(({ body }) => body.code);

test.each([
  ['012345', '012345'],
  ['123 456', '123456'],
  ['123-456\n', '123456'],
  ['Your code is 123456.', '123456'],
  ['１２３４５６', '123456'],
])('the text %j is submitted as the code %s', async (text, expectedCode) => {
  const { server } = await renderCode();
  await enterCode(text);

  expect(getSubmittedCodes(server)).toEqual([expectedCode]);
});

test('five digits are not submitted', async () => {
  const { server } = await renderCode();
  await enterCode('12345');

  expect(getSubmittedCodes(server)).toEqual([]);
});

test('a correct code stores the token and opens the Library', async () => {
  const { adapters } = await renderCode();
  await enterCode();

  expect(await adapters.tokenStore.getToken()).toBe('verified-token');
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('input during verification does not submit again', async () => {
  const { server } = await renderCode();
  server.setHandler(VERIFY_ROUTE, NO_RESPONSE);
  await enterCode('123456');
  await enterCode('654321');

  expect(screen.getByText('Checking your code…')).toBeOnTheScreen();
  expect(getSubmittedCodes(server)).toEqual(['123456']);
});

test('a wrong code shows an error', async () => {
  const { server } = await renderCode();
  server.setHandler(VERIFY_ROUTE, CODE_INVALID);
  await enterCode();

  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
});

test('a code pasted after a wrong one replaces it', async () => {
  const { server } = await renderCode();
  server.setHandler(VERIFY_ROUTE, CODE_INVALID);
  await enterCode('111111');
  await enterCode('111111222 333');

  expect(getSubmittedCodes(server)).toEqual(['111111', '222333']);
});

test('the fifth wrong attempt asks for a new code', async () => {
  const { server } = await renderCode();
  server.setHandler(VERIFY_ROUTE, CODE_INVALID);
  for (const digit of '12345') {
    await enterCode(digit.repeat(6));
  }

  expect(screen.getByText(/no longer works/)).toBeOnTheScreen();
});

test('too many attempts lock the input until Retry-After has passed', async () => {
  const { server } = await renderCode();
  const unlock = server.setHandler(
    VERIFY_ROUTE,
    createErrorResponse(429, 'too_many_attempts', { retryAfterSeconds: 120 }),
  );
  await enterCode('111111');
  expect(screen.getByText(/try again in 2 minutes/)).toBeOnTheScreen();

  unlock();
  await enterCode('222222');
  await advanceTime(120_000);
  await enterCode('333333');
  expect(getSubmittedCodes(server)).toEqual(['111111', '333333']);
});

test('Retry submits the same code after a lost connection', async () => {
  const { server } = await renderCode();
  const reconnect = server.setHandler(VERIFY_ROUTE, CONNECTION_FAILURE);
  await enterCode('123456');
  reconnect();
  await pressControl('Retry');

  expect(getSubmittedCodes(server)).toEqual(['123456', '123456']);
});

test('resend becomes available after 30 s', async () => {
  await renderCode();
  await advanceTime(28_500);
  expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a resend clears the entered digits and restarts the countdown', async () => {
  await renderCode();
  await enterCode('123');
  await advanceTime(30_000);
  await pressControl('Send a new code');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
});

test('a resend that fails can be repeated at once', async () => {
  const { server } = await renderCode();
  server.setHandler(
    'POST /auth/code',
    createErrorResponse(503, 'mail_unavailable'),
  );
  await advanceTime(30_000);
  await pressControl('Send a new code');

  expect(screen.getByText(/couldn't send the e-mail/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
