import { AxiosError } from 'axios';
import { ApiError } from '../../../src/services/api/ApiError';
import { createApiClient } from '../../../src/services/api/client';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  createFakeServer,
  NO_RESPONSE,
} from '../../support/fakeServer';

jest.useFakeTimers();

const createClient = result => {
  const server = createFakeServer();
  server.setHandler('POST /example', result);
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    apiUrl: 'http://api.test',
    httpAdapter: server.httpAdapter,
    getToken: () => 'token',
    onUnauthorized,
  });
  return { client, onUnauthorized };
};

test('an error response becomes an ApiError', async () => {
  const details = { fields: { title: ['Flagged.'] }, retryAfterSeconds: 12 };
  const { client } = createClient(createErrorResponse(422, 'flagged', details));
  const error = await client.post('/example').catch(reason => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ code: 'flagged', status: 422, ...details });
});

test.each([
  [413, 'payload_too_large'],
  [502, 'service_unavailable'],
  [500, 'server_error'],
])('status %i without an error code is %s', async (status, code) => {
  const { client } = createClient(createErrorResponse(status, undefined));

  await expect(client.post('/example')).rejects.toMatchObject({ code });
});

test('a lost connection is `offline` and does not sign out', async () => {
  const { client, onUnauthorized } = createClient(CONNECTION_FAILURE);

  await expect(client.post('/example')).rejects.toMatchObject({
    code: 'offline',
  });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['post', [], 15_000],
  ['upload', ['photo', 'bytes'], 45_000],
])('%s with %j times out after %i ms', async (method, args, timeoutMs) => {
  const { client } = createClient(NO_RESPONSE);
  const onError = jest.fn();
  client[method]('/example', ...args).catch(onError);
  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls).toMatchObject([[{ code: 'timeout' }]]);
});

test("Android's network error for a timeout is `timeout`", async () => {
  const { client } = createClient(() => {
    const request = { responseText: 'timeout' };
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}, request);
  });

  await expect(client.post('/example')).rejects.toMatchObject({
    code: 'timeout',
  });
});
