import { act, screen } from '@testing-library/react-native';
import { addReceiptVerifier } from '../../support/billing';
import { createErrorResponse, NO_RESPONSE } from '../../support/fakeServer';
import { buildAccount } from '../../support/fixtures';
import { getLastBody, queryControl } from '../../support/queries';
import {
  advanceTime,
  passAdultCheck,
  pressControl,
  waitUntilSettled,
} from '../../support/renderApp';
import {
  changeTitle,
  getIdeaInput,
  IDEA_TEXT,
  renderIdea,
  respondSlowly,
  SLOW_RESPONSE_MS,
  submitIdea,
} from '../../support/stories';

const CREATE_BUTTON = 'Create book (8 credits)';
const CREATE_ROUTE = 'POST /books';

const renderOutline = async (creditBalance = 10) => {
  const app = await renderIdea({ account: buildAccount({ creditBalance }) });
  await submitIdea();
  return app;
};

/** The server creates the book, and its response is lost. */
const confirmWithLostResponse = async server => {
  const endOutage = server.setHandler(CREATE_ROUTE, request => {
    server.createBook(request);
    return NO_RESPONSE;
  });
  await pressControl(CREATE_BUTTON);
  await advanceTime(15_000);
  await waitUntilSettled();
  endOutage();
};

describe('a confirmed outline', () => {
  beforeEach(async () => {
    await renderOutline();
    await pressControl(CREATE_BUTTON);
    await pressControl('Back to library');
  });

  test('is in the Library, with the lower balance', () => {
    expect(queryControl(/^The Brave Little Cloud,/)).toBeOnTheScreen();
    expect(queryControl('2 credits')).toBeOnTheScreen();
  });

  test('leaves an empty idea for the next story', async () => {
    await pressControl('New story');

    expect(getIdeaInput()).toHaveDisplayValue('');
  });
});

test('Back waits for the book, so that the paid idea is not left as a draft', async () => {
  const { server } = await renderOutline();
  server.setHandler(CREATE_ROUTE, request =>
    respondSlowly(server.createBook(request)),
  );
  await pressControl(CREATE_BUTTON);
  await pressControl('Back');
  await advanceTime(SLOW_RESPONSE_MS);
  await waitUntilSettled();

  expect(queryControl('Back to library')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  test('Retry repeats the request, although the balance has dropped', async () => {
    const { server } = await renderOutline();
    await confirmWithLostResponse(server);
    await pressControl('Retry');

    const [first, second] = server.getRequests(CREATE_ROUTE);
    expect(second.body).toEqual(first.body);
    expect(queryControl('Back to library')).toBeOnTheScreen();
  });

  test('the outline cannot change before Retry', async () => {
    const { server } = await renderOutline();
    await confirmWithLostResponse(server);

    expect(queryControl(/^Edit title/)).toBeDisabled();
    expect(queryControl(/^Regenerate outline/)).toBeDisabled();
  });

  test('reopening the outline finds its book', async () => {
    const { server } = await renderOutline();
    await confirmWithLostResponse(server);
    await pressControl('Back');
    await pressControl('Next · free');
    await waitUntilSettled();

    expect(queryControl('Back to library')).toBeOnTheScreen();
  });
});

describe('a refusal', () => {
  test('for flagged text marks each field', async () => {
    const { server } = await renderOutline();
    const fields = { title: ['x'], 'characters.1.description': ['x'] };
    server.setHandler(
      CREATE_ROUTE,
      createErrorResponse(422, 'flagged', { fields }),
    );
    await pressControl(CREATE_BUTTON);

    expect(screen.getAllByText(/^Let's try a different/)).toHaveLength(2);
  });

  test('for an expired outline leads back to the idea', async () => {
    const { server } = await renderOutline();
    server.setHandler(CREATE_ROUTE, createErrorResponse(404, 'not_found'));
    await pressControl(CREATE_BUTTON);
    expect(getIdeaInput()).toHaveDisplayValue(IDEA_TEXT);

    await pressControl('Next · free');
    expect(server.getRequests('POST /outline')).toHaveLength(2);
  });

  test('for credits spent elsewhere offers Get credits', async () => {
    const { server } = await renderOutline();
    server.state.account.creditBalance = 0;
    server.setHandler(
      CREATE_ROUTE,
      createErrorResponse(402, 'insufficient_credits'),
    );
    await pressControl(CREATE_BUTTON);

    expect(queryControl('Get credits')).toBeOnTheScreen();
  });
});

describe('a low balance', () => {
  test('offers no shorter book when none is affordable', async () => {
    await renderOutline(5);

    expect(queryControl(CREATE_BUTTON)).toBeNull();
    expect(queryControl(/pages instead$/)).toBeNull();
  });

  test('offers the longest affordable book', async () => {
    const { server } = await renderOutline(7);
    await pressControl('Make it 7 pages instead');
    await pressControl('Create book (7 credits)');

    expect(getLastBody(server, CREATE_ROUTE).pageCount).toBe(7);
  });

  test('leads to Credits, which returns to the edited outline', async () => {
    const { server, billing } = await renderOutline(5);
    addReceiptVerifier(server);
    await changeTitle('My Title');
    await pressControl('Get credits');
    await pressControl(/^Buy 30 credits/);
    await passAdultCheck();
    await act(async () => billing.simulator.finishPurchase('success'));
    await waitUntilSettled();
    await pressControl(CREATE_BUTTON);

    expect(getLastBody(server, CREATE_ROUTE).title).toBe('My Title');
  });
});

test('Create is disabled offline', async () => {
  const app = await renderOutline();
  await app.setOnline(false);

  expect(queryControl(CREATE_BUTTON)).toBeDisabled();
});
