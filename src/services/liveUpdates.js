import { getRandomInteger } from '../utils/random';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** @typedef {{bookIds: string[], castIds: string[], hasBalanceChanged: boolean}} Update */

// The jitter spreads the reconnections of all clients after a server restart.
const getBackoffMs = failureCount => {
  const limitMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** failureCount,
  );
  return getRandomInteger(limitMs / 2, limitMs);
};

/** The client of `/ws/updates`. It only makes changes arrive sooner, since screens also poll. */
export const createLiveUpdates = ({ apiUrl, createWebSocket, session }) => ({
  /**
   * Connects, and reconnects with exponential back-off until the returned function is called.
   * `onReconnect` follows an interruption, during which updates may have been missed.
   * @param {{onUpdate: (update: Update) => void, onReconnect: () => void}} listeners
   */
  connect: ({ onUpdate, onReconnect }) => {
    const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/updates`;
    let socket;
    let reconnectTimer;
    let failureCount = 0;

    const openSocket = () => {
      socket = createWebSocket(url);
      socket.onopen = () =>
        socket.send(JSON.stringify({ token: session.getToken() }));
      // The server sends an empty update as soon as it accepts the token.
      socket.onmessage = ({ data }) => {
        if (failureCount > 0) {
          failureCount = 0;
          onReconnect();
        }
        onUpdate(JSON.parse(data));
      };
      socket.onclose = ({ code }) => {
        if (code === UNAUTHENTICATED_CLOSE_CODE) {
          // Sign-out discards the token before the server closes the socket.
          if (session.getToken()) {
            session.expire();
          }
          return;
        }
        reconnectTimer = setTimeout(openSocket, getBackoffMs(failureCount));
        failureCount += 1;
      };
    };

    openSocket();
    return () => {
      clearTimeout(reconnectTimer);
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
    };
  },
});
