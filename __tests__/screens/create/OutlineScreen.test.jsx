import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeServer';
import { buildOutline } from '../../support/fixtures';
import { getLastBody, queryControl } from '../../support/queries';
import { advanceTime, fillField, pressControl } from '../../support/renderApp';
import {
  changeTitle,
  openIdea,
  renderIdea,
  respondSlowly,
  SLOW_RESPONSE_MS,
  submitIdea,
} from '../../support/stories';

const CREATE_BUTTON = 'Create book (8 credits)';
const REGENERATE_BUTTON = /^Regenerate outline/;
const REGENERATE_ROUTE = 'POST /outline/:id/regenerate';

let app;

const confirmOutline = async () => {
  await pressControl(CREATE_BUTTON);
  return getLastBody(app.server, 'POST /books');
};

const expectTitle = title =>
  expect(queryControl(`Edit title, ${title}`)).toBeOnTheScreen();

beforeEach(async () => {
  app = await renderIdea();
  await submitIdea();
});

describe('editing', () => {
  test('sends the trimmed title and setting', async () => {
    await changeTitle(' Zoë’s Cloud ');
    await pressControl(/^Edit setting/);
    await fillField('Setting', 'The moon ');
    await pressControl('Done');

    expect(await confirmOutline()).toMatchObject({
      title: 'Zoë’s Cloud',
      setting: 'The moon',
    });
  });

  test('keeps the key of a renamed character', async () => {
    await pressControl(/^Edit Pip/);
    await fillField('Character name', 'Puff');
    await pressControl('Done');

    const { characters } = await confirmOutline();
    expect(characters[1]).toMatchObject({ key: 'friend', name: 'Puff' });
  });

  test('sends an added character without a key', async () => {
    await pressControl('Add a character');
    await fillField('Character name', 'Rusty');
    await fillField('Description', 'A fox');
    await pressControl('Done');

    const { characters } = await confirmOutline();
    expect(characters[2]).toEqual({ name: 'Rusty', description: 'A fox' });
  });

  test('drops an added character that is left blank', async () => {
    await pressControl('Add a character');
    await pressControl('Done');

    expect((await confirmOutline()).characters).toHaveLength(2);
  });

  test('omits a removed character', async () => {
    await pressControl('Remove Pip');

    expect((await confirmOutline()).characters).toHaveLength(1);
  });

  test('can undo a removal', async () => {
    await pressControl('Remove Pip');
    await pressControl('Undo');

    expect(queryControl('Edit Pip, A shy cloud')).toBeOnTheScreen();
  });

  test('cannot remove the hero', () => {
    expect(queryControl('Remove Maya')).toBeNull();
  });

  test('does not send an empty title', async () => {
    await changeTitle(' ');
    await pressControl(CREATE_BUTTON);

    expect(screen.getAllByText('Enter a title.')).not.toHaveLength(0);
    expect(app.server.getRequests('POST /books')).toHaveLength(0);
  });
});

describe('edits', () => {
  beforeEach(() => changeTitle('My Title'));

  test('survive going back to the idea', async () => {
    await pressControl('Back');
    await pressControl('Next · free');

    expectTitle('My Title');
  });

  test('survive a change of the page count', async () => {
    await pressControl('Back');
    await pressControl('Increase pages');
    await pressControl('Next · free');

    expectTitle('My Title');
    expect(queryControl('Create book (9 credits)')).toBeOnTheScreen();
  });

  test('survive a restart', async () => {
    await app.restart();
    await openIdea();
    await pressControl('Next · free');

    expectTitle('My Title');
  });

  test('are replaced for a changed idea only after a question', async () => {
    await pressControl('Back');
    await submitIdea('a shy fox');
    await pressControl('Write a new outline');

    expectTitle('The Brave Little Cloud');
  });

  test('are kept when regeneration is declined', async () => {
    await pressControl(REGENERATE_BUTTON);
    await pressControl('Keep my edits');

    expectTitle('My Title');
  });

  test('are replaced when regeneration is confirmed', async () => {
    await pressControl(REGENERATE_BUTTON);
    await pressControl('Regenerate');

    expectTitle('A Second Try');
  });

  test('are kept when regeneration fails', async () => {
    app.server.setHandler(
      REGENERATE_ROUTE,
      createErrorResponse(500, 'server_error'),
    );
    await pressControl(REGENERATE_BUTTON);
    await pressControl('Regenerate');

    expectTitle('My Title');
  });
});

test('regeneration ends after three outlines', async () => {
  for (const remainingCount of [3, 2, 1]) {
    await pressControl(`Regenerate outline · ${remainingCount} left`);
  }

  expect(queryControl('No regenerations left')).toBeDisabled();
});

test('Back waits for a regeneration, so that it is not lost', async () => {
  app.server.setHandler(REGENERATE_ROUTE, () =>
    respondSlowly(buildOutline({ title: 'A Second Try' })),
  );
  await pressControl(REGENERATE_BUTTON);
  await pressControl('Back');
  await advanceTime(SLOW_RESPONSE_MS);

  expectTitle('A Second Try');
});

test('regenerating an expired outline leads back to the idea', async () => {
  app.server.setHandler(
    REGENERATE_ROUTE,
    createErrorResponse(404, 'not_found'),
  );
  await pressControl(REGENERATE_BUTTON);

  expect(queryControl('Next · free')).toBeOnTheScreen();
});
