import { screen } from '@testing-library/react-native';
import { createErrorResponse, NO_RESPONSE } from '../../support/fakeServer';
import {
  buildAccount,
  buildCastMember,
  buildRelative,
} from '../../support/fixtures';
import { getLastBody, queryControl } from '../../support/queries';
import {
  advanceTime,
  fillField,
  pressControl,
  waitUntilSettled,
} from '../../support/renderApp';
import {
  getIdeaInput,
  IDEA_TEXT,
  openIdea,
  renderIdea,
  submitIdea,
} from '../../support/stories';

const OUTLINE_ROUTE = 'POST /outline';

const buildFamily = () => [
  buildCastMember(),
  buildCastMember({
    id: 'cast-theo',
    name: 'Theo',
    age: 7,
    defaultPageCount: 12,
    minPageCount: 8,
    maxPageCount: 16,
  }),
  ...['Mum', 'Dad', 'Nana', 'Pop'].map(name => buildRelative(name)),
];

describe('the request', () => {
  test('has the trimmed idea, the hero, the chosen cast and the page count', async () => {
    const { server } = await renderIdea({ cast: buildFamily() });
    await pressControl('Theo, 7', 'radio');
    await pressControl('Nana', 'checkbox');
    await pressControl('Decrease pages');
    await submitIdea('  a shy fox \n');

    expect(getLastBody(server, OUTLINE_ROUTE)).toEqual({
      ideaText: 'a shy fox',
      childId: 'cast-theo',
      castIds: ['cast-nana'],
      pageCount: 11,
    });
  });

  test.each([
    ['too short', ' a ', /Type or say a few words/],
    ['too long', 'a'.repeat(1002), /2 characters too long/],
  ])('is not sent for an idea that is %s', async (_, ideaText, message) => {
    const { server } = await renderIdea();
    await submitIdea(ideaText);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.getRequests(OUTLINE_ROUTE)).toHaveLength(0);
  });

  test.each([
    ['flagged', "Let's try a different idea"],
    ['language_unsupported', /writes in English/],
  ])('refused as %s shows why and keeps the idea', async (code, message) => {
    const { server } = await renderIdea();
    server.setHandler(OUTLINE_ROUTE, createErrorResponse(422, code));
    await submitIdea();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getIdeaInput()).toHaveDisplayValue(IDEA_TEXT);
  });

  test('loses its refusal with the next edit', async () => {
    const { server } = await renderIdea();
    server.setHandler(OUTLINE_ROUTE, createErrorResponse(422, 'flagged'));
    await submitIdea();
    await fillField('Story idea', 'a kind fox');

    expect(screen.queryByText("Let's try a different idea")).toBeNull();
  });

  test('can be retried after a timeout', async () => {
    const { server } = await renderIdea();
    const endOutage = server.setHandler(OUTLINE_ROUTE, NO_RESPONSE);
    await submitIdea();
    await advanceTime(15_000);
    endOutage();
    await pressControl('Retry');

    expect(queryControl(/^Edit title/)).toBeOnTheScreen();
  });

  test('is disabled offline, where typing still works', async () => {
    const app = await renderIdea();
    await app.setOnline(false);
    await fillField('Story idea', IDEA_TEXT);

    expect(queryControl('Next · free')).toBeDisabled();
    expect(getIdeaInput()).toHaveDisplayValue(IDEA_TEXT);
  });
});

describe('the draft', () => {
  test('survives closing the screen', async () => {
    await renderIdea();
    await fillField('Story idea', IDEA_TEXT);
    await pressControl('Close');
    await openIdea();

    expect(getIdeaInput()).toHaveDisplayValue(IDEA_TEXT);
  });

  test('survives a restart', async () => {
    const app = await renderIdea();
    await fillField('Story idea', IDEA_TEXT);
    await app.restart();
    await openIdea();

    expect(getIdeaInput()).toHaveDisplayValue(IDEA_TEXT);
  });

  test('omits a chosen member who was deleted since', async () => {
    const app = await renderIdea({ cast: buildFamily() });
    await pressControl('Pop', 'checkbox');
    app.server.state.cast.pop();
    await app.restart();
    await openIdea();
    await submitIdea();

    expect(getLastBody(app.server, OUTLINE_ROUTE).castIds).toEqual([]);
  });
});

describe('the hero', () => {
  test('sets the suggestions', async () => {
    await renderIdea({ cast: buildFamily() });
    await pressControl('Theo, 7', 'radio');
    await pressControl('A wobbly tooth');

    expect(getIdeaInput()).toHaveDisplayValue('A wobbly tooth');
  });

  test('sets the page count and its cost', async () => {
    await renderIdea({ cast: buildFamily() });
    await pressControl('Increase pages');
    await pressControl('Theo, 7', 'radio');

    expect(screen.getByText('12 credits')).toBeOnTheScreen();
  });

  test('can be added when the cast has no child', async () => {
    await renderIdea({ cast: [buildRelative('Mum')] });
    await pressControl('Add a child');
    await fillField('Name', 'Zoë');
    await pressControl('Save');

    expect(queryControl('Zoë, 4', 'radio')).toBeChecked();
  });
});

test('the cost follows the price that the server states', async () => {
  await renderIdea({ account: buildAccount({ creditsPerPage: 2 }) });

  expect(screen.getByText('16 credits')).toBeOnTheScreen();
});

describe('the cast', () => {
  test('is limited to five with the hero', async () => {
    await renderIdea({ cast: buildFamily() });
    for (const name of ['Theo', 'Mum', 'Dad', 'Nana']) {
      await pressControl(name, 'checkbox');
    }

    expect(queryControl('Pop', 'checkbox')).toBeDisabled();
  });

  test('includes a member added from this screen', async () => {
    await renderIdea();
    await pressControl('Add family or a pet');
    await fillField('Name', 'Biscuit');
    await pressControl('Pet', 'radio');
    await pressControl('Save');

    expect(queryControl('Biscuit', 'checkbox')).toBeChecked();
  });
});

describe('a pending portrait', () => {
  let server;

  beforeEach(async () => {
    const cast = [buildCastMember({ portraitStatus: 'pending' })];
    ({ server } = await renderIdea({ cast }));
    await submitIdea();
  });

  test('holds the request', () => {
    expect(screen.getByText('Drawing portrait…')).toBeOnTheScreen();
    expect(server.getRequests(OUTLINE_ROUTE)).toHaveLength(0);
  });

  test('releases the request once it is ready', async () => {
    server.state.cast[0].portraitStatus = 'ready';
    await advanceTime(3000);
    await waitUntilSettled();

    expect(server.getRequests(OUTLINE_ROUTE)).toHaveLength(1);
  });

  test('can be skipped', async () => {
    await pressControl('Continue without waiting');

    expect(queryControl(/^Edit title/)).toBeOnTheScreen();
  });
});
