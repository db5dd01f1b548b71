/** @typedef {import('./schema').components['schemas']} Schemas */

export const createAuthApi = client => ({
  /** @type {(email: string) => Promise<void>} */
  requestCode: email => client.post('/auth/code', { email }),

  /** @type {(email: string, code: string) => Promise<Schemas['SignIn']>} */
  verifyCode: (email, code) => client.post('/auth/verify', { email, code }),

  /** @type {() => Promise<Schemas['Token']>} */
  refreshToken: () => client.post('/auth/refresh'),

  /** @type {() => Promise<void>} */
  signOut: () => client.post('/auth/sign-out'),
});
