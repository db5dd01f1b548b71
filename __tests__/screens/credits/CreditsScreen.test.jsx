import { screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  createFakeServer,
} from '../../support/fakeServer';
import { buildAccount, buildTransaction } from '../../support/fixtures';
import { pressControl, renderApp } from '../../support/renderApp';

const HISTORY_ROUTE = 'GET /credits/transactions';

const renderCredits = async (server = createFakeServer()) => {
  const app = await renderApp({ server });
  await pressControl('10 credits');
  return app;
};

test.each([
  ['none', 'Tops up to 120 each month', true],
  ['active', 'Active · renews 11 Feb 2020', false],
  ['grace', 'Renewal was due 11 Feb 2020', false],
  ['expired', 'Ended 11 Feb 2020', true],
])('the plan status %s reads "%s"', async (status, summary, canSubscribe) => {
  const account = buildAccount({
    subscriptionStatus: status,
    subscriptionRenewsAt: '2020-02-11T12:00:00',
  });
  await renderCredits(createFakeServer({ account }));

  expect(screen.getByText(summary)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ }) !== null).toBe(
    canSubscribe,
  );
});

test.each([
  ['signup_grant', 10, '', 'Welcome gift, Today, 10 credits added'],
  ['pack', 80, 'pack_80', 'Pack of 80, Today, 80 credits added'],
  ['subscription_grant', 1, '', 'Monthly top-up, Today, 1 credit added'],
  ['book_reserve', -8, 'Snow Day', 'Snow Day, Today, 8 credits spent'],
  ['book_reserve', -8, '', 'Deleted book, Today, 8 credits spent'],
  ['book_refund', 8, 'Snow Day', 'Refund · Snow Day, Today, 8 credits added'],
])(
  'a %s of %i for "%s" reads "%s"',
  async (kind, delta, description, label) => {
    jest.setSystemTime(new Date('2027-01-11T12:00:00'));
    const createdAt = new Date().toISOString();
    const transaction = buildTransaction({
      kind,
      delta,
      description,
      createdAt,
    });
    await renderCredits(createFakeServer({ transactions: [transaction] }));

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('"Show older" appends the next page of the history', async () => {
  const server = createFakeServer();
  server.setHandler(HISTORY_ROUTE, ({ query }) =>
    query.cursor
      ? { results: [buildTransaction()], next: null }
      : {
          results: [buildTransaction({ id: 'pack', kind: 'pack', delta: 30 })],
          next: 'http://api.test/credits/transactions?cursor=2',
        },
  );
  await renderCredits(server);
  await pressControl('Show older');

  expect(screen.getAllByRole('listitem')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Show older' })).toBeNull();
});

test('a history that fails to load offers Retry', async () => {
  const server = createFakeServer();
  const endOutage = server.setHandler(
    HISTORY_ROUTE,
    createErrorResponse(500, 'server_error'),
  );
  await renderCredits(server);
  endOutage();
  await pressControl('Retry');

  expect(screen.getByText('Welcome gift')).toBeOnTheScreen();
});

test('offline, the notice shows and every action is disabled', async () => {
  const app = await renderCredits();
  await app.setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', {
      name: /^(Buy|Subscribe|Restore)/,
      disabled: true,
    }),
  ).toHaveLength(5);
});
