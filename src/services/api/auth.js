/** @typedef {import('./schema').components['schemas']} Schemas */

export const createAuthApi = client => ({
  /** @type {(email: string) => Promise<void>} */
  requestCode: email => client.post('/auth/code', { email }),

  /** @type {(email: string, code: string) => Promise<{token: string, isNew: boolean, accountId: string}>} */
  verifyCode: (email, code) => client.post('/auth/verify', { email, code }),

  /** @type {() => Promise<{token: string}>} */
  refreshToken: () => client.post('/auth/refresh'),

  /** @type {() => Promise<void>} */
  signOut: () => client.post('/auth/sign-out'),
});
