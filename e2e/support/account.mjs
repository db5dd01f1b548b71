import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createEmail, readCode } from './inbox.mjs';
import { API_URL } from './stack.mjs';

export const LONGEST_NAME = 'Maximiliana-Wilhelmina Zoë Mae';

const GENERATION_TIMEOUT_MS = 240_000;

const sendRequest = async (method, path, body, token) => {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
};

/** Signs up through the API and the inbox. The result sets up that account's data. */
export const createAccount = async (email = createEmail()) => {
  await sendRequest('POST', '/auth/code', { email });
  const code = await readCode(email);
  const { token } = await sendRequest('POST', '/auth/verify', { email, code });
  const request = (method, path, body) =>
    sendRequest(method, path, body, token);

  const addCastMember = fields => request('POST', '/cast', fields);

  const addChild = (fields = {}) =>
    addCastMember({
      name: 'Maya',
      role: 'child',
      age: 4,
      pronouns: 'she',
      ...fields,
    });

  const buyProduct = (productId = 'pack_80') =>
    request('POST', '/billing/verify', {
      platform: 'sandbox',
      productId,
      receipt: `sandbox:${randomUUID()}`,
    });

  /** Confirms a book for `child`, and returns while it is still queued. */
  const startBook = async ({
    child,
    ideaText = 'a brave little cloud',
    castIds = [],
    pageCount = child.minPageCount,
    title,
  }) => {
    const outline = await request('POST', '/outline', {
      ideaText,
      childId: child.id,
      castIds,
      pageCount,
    });
    return request('POST', '/books', {
      requestId: outline.requestId,
      title: title ?? outline.title,
      setting: outline.setting,
      characters: outline.characters.map(
        ({ key, name, description, castId }) => ({
          key,
          name,
          description,
          castId,
        }),
      ),
    });
  };

  /** Resolves to the book once it is ready or failed. */
  const waitForBook = async ({ id }) => {
    const getBook = () => request('GET', `/books/${id}`);
    await expect
      .poll(async () => (await getBook()).status, {
        timeout: GENERATION_TIMEOUT_MS,
      })
      .toMatch(/ready|failed/);
    return getBook();
  };

  const createBook = async options => {
    const book = await waitForBook(await startBook(options));
    expect(book).toMatchObject({ status: 'ready', errorCode: null });
    return book;
  };

  return {
    email,
    token,
    request,
    addCastMember,
    addChild,
    buyProduct,
    startBook,
    waitForBook,
    createBook,
  };
};
