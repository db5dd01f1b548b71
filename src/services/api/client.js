import axios, { AxiosError } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 45_000;

// A reverse proxy answers with these statuses and without the API's error body.
const PROXY_ERROR_CODES = {
  413: 'payload_too_large',
  429: 'throttled',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'timeout',
};

const convertToApiError = ({ response, request, code, message }) => {
  if (!response) {
    // Android reports a timeout as a network error whose response text is OkHttp's message.
    const isTimeout =
      code === AxiosError.ETIMEDOUT || request?.responseText === 'timeout';
    return new ApiError({ code: isTimeout ? 'timeout' : 'offline', message });
  }
  const { status, data, headers } = response;
  return new ApiError({
    code: data?.code ?? PROXY_ERROR_CODES[status] ?? 'server_error',
    message: data?.message ?? message,
    status,
    fields: data?.fields,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
};

/**
 * Creates the HTTP client. Its methods resolve to the response body and reject with `ApiError`.
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] Replaces axios's transport.
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onUnauthorized Called when the server refuses the current token.
 */
export const createApiClient = ({
  apiUrl,
  httpAdapter,
  getToken,
  onUnauthorized,
}) => {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  const sendRequest = async config => {
    const token = getToken();
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      const response = await http.request({
        ...config,
        headers: { ...authorization, ...config.headers },
      });
      return response.data;
    } catch (error) {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      // A late 401 for an earlier token must not end the session that replaced it.
      if (error.response?.status === 401 && token && token === getToken()) {
        onUnauthorized();
      }
      throw convertToApiError(error);
    }
  };

  return {
    get: url => sendRequest({ method: 'get', url }),
    post: (url, data) => sendRequest({ method: 'post', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: url => sendRequest({ method: 'delete', url }),
    upload: (url, fieldName, uploadPart) => {
      const data = new FormData();
      data.append(fieldName, uploadPart);
      return sendRequest({
        method: 'post',
        url,
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      });
    },
  };
};
