import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  createFakeServer,
  NO_RESPONSE,
} from '../../support/fakeServer';
import { buildAccount, VOICES } from '../../support/fixtures';
import {
  fillField,
  passAdultCheck,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../../support/renderApp';

const renderSettings = async (server = createFakeServer()) => {
  const app = await renderApp({ server });
  await pressControl('Settings');
  return app;
};

afterEach(() => jest.restoreAllMocks());

describe('narration', () => {
  test('choosing a voice saves it', async () => {
    const { server } = await renderSettings();
    await pressControl(/^Robin/, 'radio');

    expect(server.state.account.voiceId).toBe('robin');
  });

  test('a choice shows before the server answers', async () => {
    const { server } = await renderSettings();
    server.setHandler('PATCH /account', NO_RESPONSE);
    await pressControl(/^Robin/, 'radio');

    expect(screen.getByRole('radio', { name: /^Robin/ })).toBeChecked();
  });

  test('a choice that fails to save is reported and reverted', async () => {
    const { server } = await renderSettings();
    server.setHandler('PATCH /account', CONNECTION_FAILURE);
    await pressControl(/^Robin/, 'radio');

    expect(screen.getByText(/^That wasn't saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Willow/ })).toBeChecked();
  });

  test("the slider's last stop saves 1.2×", async () => {
    const { server } = await renderSettings();
    await fireEvent(
      screen.getByTestId('speed-slider', { includeHiddenElements: true }),
      'slidingComplete',
      2,
    );
    await waitUntilSettled();

    expect(server.state.account.narrationSpeed).toBe(1.2);
  });

  test('a sample plays at the chosen speed', async () => {
    const { adapters } = await renderSettings();
    await pressControl('0.8×', 'radio');
    await pressControl("Play Robin's sample");

    expect(adapters.audioPlayer.playback).toMatchObject({
      uri: VOICES[1].sampleUrl,
      speed: 0.8,
    });
  });

  test('the button returns to Play when the sample ends', async () => {
    const { adapters } = await renderSettings();
    await pressControl("Play Robin's sample");
    expect(screen.getByLabelText("Stop Robin's sample")).toBeOnTheScreen();

    await act(async () => adapters.audioPlayer.playback.onEnd());
    expect(screen.getByLabelText("Play Robin's sample")).toBeOnTheScreen();
  });

  test('leaving Settings stops the sample', async () => {
    const { adapters } = await renderSettings();
    await pressControl("Play Robin's sample");
    await pressControl('Back');

    expect(adapters.audioPlayer.playback).toBeNull();
  });

  test('an expired sample URL is refetched', async () => {
    const { adapters, server } = await renderSettings();
    adapters.audioPlayer.play.mockRejectedValueOnce(new Error('HTTP 403'));
    server.setHandler('GET /voices', [{ ...VOICES[1], sampleUrl: 'new-url' }]);
    await pressControl("Play Robin's sample");

    expect(adapters.audioPlayer.playback.uri).toBe('new-url');
  });

  test('a sample that cannot play is reported', async () => {
    const { adapters } = await renderSettings();
    adapters.audioPlayer.play.mockRejectedValue(new Error('HTTP 404'));
    await pressControl("Play Robin's sample");

    expect(screen.getByText(/couldn't play that sample/)).toBeOnTheScreen();
  });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('Manage subscription on %s opens %s', async (platform, expectedUrl) => {
  await renderSettings();
  jest.replaceProperty(Platform, 'OS', platform);
  await pressControl('Manage subscription', 'link');
  await passAdultCheck();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a confirmed sign-out returns to Welcome', async () => {
  await renderSettings();
  await pressControl('Sign out');
  await passAdultCheck();
  await pressControl('Sign out');

  expect(screen.getByLabelText('Your e-mail address')).toBeOnTheScreen();
});

describe('account deletion', () => {
  const openDeletion = async server => {
    const app = await renderSettings(server);
    await pressControl('Delete account');
    await passAdultCheck();
    return app;
  };

  const confirmDeletion = async text => {
    await fillField('Type DELETE to confirm', text);
    await pressControl('Delete account');
  };

  test('the sheet warns about books, credits and the subscription', async () => {
    const account = buildAccount({ bookCount: 4, creditBalance: 22 });
    await openDeletion(createFakeServer({ account }));

    expect(screen.getByText(/^Your 4 books/)).toBeOnTheScreen();
    expect(
      screen.getByText('Your 22 unused credits are lost.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/keeps billing until you cancel/),
    ).toBeOnTheScreen();
  });

  test('nothing is deleted until DELETE is typed', async () => {
    const { server } = await openDeletion();
    await confirmDeletion('DELET');

    expect(server.getRequests('DELETE /account')).toEqual([]);
  });

  test.each(['DELETE', 'Delete '])('"%s" deletes the account', async text => {
    const { server } = await openDeletion();
    await confirmDeletion(text);

    expect(server.getRequests('DELETE /account')).toHaveLength(1);
    expect(
      screen.getByText('Your account has been deleted.'),
    ).toBeOnTheScreen();
  });

  test('a failure is shown in the sheet', async () => {
    const { server } = await openDeletion();
    server.setHandler(
      'DELETE /account',
      createErrorResponse(500, 'server_error'),
    );
    await confirmDeletion('DELETE');

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('DELETE')).toBeOnTheScreen();
  });
});
