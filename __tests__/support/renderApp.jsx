import {
  act,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeBilling } from '../../dev/FakeBilling';
import App from '../../src/app/App';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeServer } from './fakeServer';

// Longer than a screen transition, a sheet's exit and the double-tap guard.
const SETTLE_DURATION_MS = 600;
// Longer than the persister's throttle.
const PERSIST_DURATION_MS = 1100;

jest.useFakeTimers();

const createUser = () =>
  userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs pending requests, transitions and sheet animations to their end. */
export const waitUntilSettled = async () => {
  await advanceTime(SETTLE_DURATION_MS / 2);
  await advanceTime(SETTLE_DURATION_MS / 2);
};

export const queryModal = () =>
  screen.container.queryAll(({ type }) => type === 'Modal')[0];

/** Of several controls with one name, only the one in the open sheet can be reached. */
const findControl = async (name, role) => {
  const controls = await screen.findAllByRole(role, { name });
  const modal = controls.length > 1 && queryModal();
  return (modal ? within(modal) : screen).getByRole(role, { name });
};

/** Presses the control with this accessible name, then lets 600 ms pass. */
export const pressControl = async (name, role = 'button') => {
  await createUser().press(await findControl(name, role));
  await waitUntilSettled();
};

/** Replaces the text of the input with this label, as a paste does. */
export const fillField = async (label, text) =>
  createUser().paste(await screen.findByLabelText(label), text);

export const passAdultCheck = async () => {
  const question = await screen.findByText(/^What is \d+ × \d+\?$/);
  const [firstFactor, secondFactor] = question.props.children.match(/\d+/g);
  await fillField('Your answer', String(firstFactor * secondFactor));
  await pressControl('Continue');
};

/** Returns a function that moves the app to the state `active` or `background`. */
const createAppStateSetter = () => {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  });
  return appState =>
    act(async () => {
      AppState.currentState = appState;
      listeners.forEach(listener => listener(appState));
    });
};

/**
 * Renders the real app on fake adapters, a fake HTTP layer and fake timers. By default it is
 * signed in to `server.state.account` and shows the Library.
 */
export const renderApp = async ({
  server = createFakeServer(),
  adapters = createFakeAdapters(),
  billing = createFakeBilling(),
  isSignedIn = true,
} = {}) => {
  if (isSignedIn) {
    await adapters.tokenStore.setToken('stored-token');
    await adapters.keyValueStore.setItem(
      'session.accountId',
      server.state.account.id,
    );
  }

  const app = {
    server,
    adapters,
    billing,
    setAppState: createAppStateSetter(),

    /** Switches the device's connectivity and the server's reachability together. */
    setOnline: async isOnline => {
      server.isReachable = isOnline;
      await act(async () => adapters.network.setOnline(isOnline));
      await waitUntilSettled();
    },

    /** Closes the app and launches it again with the same device storage. */
    restart: async () => {
      await advanceTime(PERSIST_DURATION_MS);
      await screen.unmount();
      await launch();
    },
  };

  const launch = async () => {
    const { httpAdapter } = server;
    app.services = createServices({ ...adapters, billing, httpAdapter });
    await render(<App services={app.services} />);
    await waitUntilSettled();
  };

  await launch();
  return app;
};
