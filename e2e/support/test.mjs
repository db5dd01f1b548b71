import { test as baseTest, expect } from '@playwright/test';
import { createAccount } from './account.mjs';

export { expect };

export const test = baseTest.extend({
  /** Fails the test when the app throws an uncaught error. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A new account with its starting credits and no cast. */
  account: async ({}, provide) => provide(await createAccount()),
});
