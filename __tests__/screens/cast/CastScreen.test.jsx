import { screen } from '@testing-library/react-native';
import { createCastServer, renderCast } from '../../support/cast';
import { CONNECTION_FAILURE } from '../../support/fakeServer';
import { buildCastMember, buildRelative } from '../../support/fixtures';
import { queryControl } from '../../support/queries';
import {
  advanceTime,
  passAdultCheck,
  pressControl,
} from '../../support/renderApp';

const renderMember = overrides =>
  renderCast(createCastServer([buildCastMember(overrides)]));

test.each([
  [{}, 'Maya, Child · 4'],
  [{ role: 'sibling', age: 0 }, 'Maya, Sibling · baby'],
  [{ role: 'pet', age: null }, 'Maya, Pet'],
  [{ portraitStatus: 'pending' }, 'Maya, Child · 4, Drawing portrait…'],
  [{ portraitStatus: 'failed' }, 'Maya, Child · 4, Portrait failed'],
  [{ isFaceMissing: true }, 'Maya, Child · 4, Check the look'],
])('a member with %j is listed as "%s"', async (overrides, name) => {
  await renderMember(overrides);

  expect(queryControl(name)).toBeOnTheScreen();
});

test('a pending portrait is polled until it is ready', async () => {
  const { server } = await renderMember({ portraitStatus: 'pending' });
  server.state.cast[0].portraitStatus = 'ready';
  await advanceTime(3500);

  expect(queryControl('Maya, Child · 4')).toBeOnTheScreen();
});

test('a full cast takes no more members', async () => {
  const cast = Array.from({ length: 30 }, (_, index) =>
    buildRelative(`Cousin${index}`),
  );
  await renderCast(createCastServer(cast));

  expect(queryControl('Add someone')).toBeDisabled();
});

describe('deletion', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderCast());
    await pressControl(/^Maya,/);
    await pressControl('Delete Maya');
  });

  test('is not offered when the adult check is dismissed', async () => {
    await pressControl('Dismiss');

    expect(queryControl('Delete from cast')).toBeNull();
  });

  test('removes the member from the list', async () => {
    await passAdultCheck();
    await pressControl('Delete from cast');

    expect(screen.getByText("Who's in your stories?")).toBeOnTheScreen();
  });

  test('shows a failure', async () => {
    server.setHandler('DELETE /cast/:id', CONNECTION_FAILURE);
    await passAdultCheck();
    await pressControl('Delete from cast');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});
