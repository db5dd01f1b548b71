import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { INBOX_URL } from './stack.mjs';

/** An address that no other test uses. */
export const createEmail = () => `sam.${randomUUID().slice(0, 6)}@example.com`;

const findCodes = async email => {
  const messages = await (await fetch(`${INBOX_URL}/api/email`)).json();
  return messages
    .filter(({ to }) => to.some(({ address }) => address === email))
    .sort((first, second) => first.time.localeCompare(second.time))
    .map(({ text }) => text.match(/\b\d{3} ?\d{3}\b/)[0].replace(' ', ''));
};

/** Waits for message number `messageCount` to `email`, and returns its sign-in code. */
export const readCode = async (email, messageCount = 1) => {
  await expect.poll(() => findCodes(email)).toHaveLength(messageCount);
  return (await findCodes(email)).at(-1);
};
