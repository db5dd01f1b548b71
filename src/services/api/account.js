/** @typedef {import('./schema').components['schemas']} Schemas */

export const createAccountApi = client => ({
  /** @type {() => Promise<Schemas['User']>} */
  getAccount: () => client.get('/account'),

  /** @type {(changes: Schemas['PatchedAccountSettingsRequest']) => Promise<Schemas['User']>} */
  updateAccount: changes => client.patch('/account', changes),

  /** @type {() => Promise<void>} */
  deleteAccount: () => client.delete('/account'),

  /** @type {() => Promise<Schemas['Voice'][]>} */
  listVoices: () => client.get('/voices'),
});
