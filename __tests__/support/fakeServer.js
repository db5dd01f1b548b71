import { AxiosError } from 'axios';
import {
  buildAccount,
  buildCastMember,
  buildTransaction,
  PRODUCTS,
  VOICES,
} from './fixtures';

class FakeResponse {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers });
  }
}

/** A handler result: an error response in the API's format. */
export const createErrorResponse = (
  status,
  code,
  { fields, retryAfterSeconds } = {},
) =>
  new FakeResponse(
    status,
    { code, message: code, fields },
    { 'retry-after': retryAfterSeconds },
  );

/** A handler result: the connection fails. */
export const CONNECTION_FAILURE = Symbol('connection failure');

/** A handler result: no response arrives, so the request times out. */
export const NO_RESPONSE = Symbol('no response');

/** Returns the `:name` parameters if `route` ("GET /books/:id") matches `requestLine`, or null. */
const matchRoute = (route, requestLine) => {
  const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(requestLine);
  return match && { ...match.groups };
};

const createDefaultHandlers = state => ({
  'POST /auth/code': null,
  'POST /auth/verify': () => ({
    token: 'verified-token',
    isNew: state.cast.length === 0,
    accountId: state.account.id,
  }),
  'POST /auth/refresh': { token: 'refreshed-token' },
  'POST /auth/sign-out': null,
  'GET /account': () => state.account,
  'PATCH /account': ({ body }) => Object.assign(state.account, body),
  'DELETE /account': null,
  'GET /voices': VOICES,
  'GET /cast': () => state.cast,
  'POST /cast': ({ body }) => {
    if (!state.cast.some(({ id }) => id === body.id)) {
      state.cast.push(buildCastMember(body));
    }
    return Object.assign(
      state.cast.find(({ id }) => id === body.id),
      body,
    );
  },
  'PATCH /cast/:id': ({ params, body }) =>
    Object.assign(
      state.cast.find(({ id }) => id === params.id),
      body,
    ),
  'GET /books': () => ({ results: state.books, next: null }),
  'GET /credits/transactions': () => ({
    results: state.transactions,
    next: null,
  }),
  'GET /billing/products': PRODUCTS,
});

/**
 * An HTTP layer for the real API client. The default handlers answer from `state`, which
 * `initialState` overrides. A route without a handler is a 404.
 */
export const createFakeServer = initialState => {
  const state = {
    account: buildAccount(),
    cast: [buildCastMember()],
    books: [],
    transactions: [buildTransaction()],
    ...initialState,
  };
  const handlers = Object.entries(createDefaultHandlers(state));
  const requests = [];

  const runHandler = request => {
    const [route, handler] = handlers.findLast(([candidate]) =>
      matchRoute(candidate, request.line),
    ) ?? [request.line, createErrorResponse(404, 'not_found')];
    return typeof handler === 'function'
      ? handler({ ...request, params: matchRoute(route, request.line) })
      : handler;
  };

  const httpAdapter = async config => {
    const url = new URL(config.url, config.baseURL);
    const request = {
      line: `${config.method.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);

    const result = await (server.isReachable
      ? runHandler(request)
      : CONNECTION_FAILURE);
    if (result === CONNECTION_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (result === NO_RESPONSE) {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
    }
    const { status, data, headers } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    const response = { status, headers, data: JSON.stringify(data), config };
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, null, config, null, response);
    }
    return response;
  };

  const server = {
    state,
    httpAdapter,
    isReachable: true,

    /**
     * Answers `route` with `handler`: a result, or a function from `{params, query, body, token}`
     * to one. A result is a response body or one of this module's exports. Returns a function
     * that removes the handler.
     */
    setHandler: (route, handler) => {
      const entry = [route, handler];
      handlers.push(entry);
      return () => handlers.splice(handlers.indexOf(entry), 1);
    },

    getRequests: route =>
      requests.filter(request => matchRoute(route, request.line)),
  };
  return server;
};
