import { screen } from '@testing-library/react-native';
import { createErrorResponse, NO_RESPONSE } from '../../support/fakeServer';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { requestCode } from '../../support/signIn';

const renderWelcome = () => renderApp({ isSignedIn: false });

test('the address is trimmed and lower-cased', async () => {
  const { server } = await renderWelcome();
  await requestCode(' Sam@Example.com ');

  expect(server.getRequests('POST /auth/code')).toMatchObject([
    { body: { email: 'sam@example.com' } },
  ]);
});

test.each([
  ['', 'Enter your e-mail address.'],
  ['sam@example', "That doesn't look like an e-mail address."],
])('the address "%s" is refused without a request', async (text, message) => {
  const { server } = await renderWelcome();
  await requestCode(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('an address that the server refuses gets the same wording', async () => {
  const { server } = await renderWelcome();
  server.setHandler(
    'POST /auth/code',
    createErrorResponse(400, 'validation_error'),
  );
  await requestCode('sam,@example.com');

  expect(screen.getByText(/doesn't look like an e-mail/)).toBeOnTheScreen();
});

test('a mail outage is explained and allows an immediate resend', async () => {
  const { server } = await renderWelcome();
  const endOutage = server.setHandler(
    'POST /auth/code',
    createErrorResponse(503, 'mail_unavailable'),
  );
  await requestCode();
  expect(screen.getByText(/couldn't send the e-mail/)).toBeOnTheScreen();

  endOutage();
  await pressControl('Send my code');
  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});

test('a slow server shows a spinner, then Retry after 15 s', async () => {
  const { server } = await renderWelcome();
  server.setHandler('POST /auth/code', NO_RESPONSE);
  await requestCode();
  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: 'Send my code' })).toBeBusy();

  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('an unreachable server shows "You\'re offline" and keeps the address', async () => {
  const app = await renderWelcome();
  await app.setOnline(false);
  await requestCode();

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
});

test('a throttled request opens Code with the remaining wait', async () => {
  const { server } = await renderWelcome();
  server.setHandler(
    'POST /auth/code',
    createErrorResponse(429, 'resend_throttled', { retryAfterSeconds: 12 }),
  );
  await requestCode();

  expect(screen.getByText('Send a new code in 0:12')).toBeOnTheScreen();
});
