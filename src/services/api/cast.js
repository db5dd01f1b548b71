/** @typedef {import('./schema').components['schemas']} Schemas */

export const createCastApi = client => ({
  /** @type {() => Promise<Schemas['CastMember'][]>} */
  listMembers: () => client.get('/cast'),

  /**
   * With a client-made `id` in `fields`, a repeat updates the member of the first call.
   * @type {(fields: Schemas['CreateCastMemberRequest']) => Promise<Schemas['CastMember']>}
   */
  createMember: fields => client.post('/cast', fields),

  /** @type {(castId: string, changes: Schemas['PatchedUpdateCastMemberRequest']) => Promise<Schemas['CastMember']>} */
  updateMember: (castId, changes) => client.patch(`/cast/${castId}`, changes),

  /** @type {(castId: string) => Promise<void>} */
  deleteMember: castId => client.delete(`/cast/${castId}`),

  /** @type {(castId: string, uploadPart: object) => Promise<Schemas['CastMember']>} */
  uploadPhoto: (castId, uploadPart) =>
    client.upload(`/cast/${castId}/photo`, 'photo', uploadPart),

  /** @type {(castId: string) => Promise<Schemas['CastMember']>} */
  removePhoto: castId => client.delete(`/cast/${castId}/photo`),

  /** @type {(castId: string) => Promise<Schemas['CastMember']>} */
  redrawPortrait: castId => client.post(`/cast/${castId}/portrait`),

  /** @type {(castId: string) => Promise<Schemas['AppearanceOption'][]>} */
  listAppearanceOptions: castId =>
    client.get(`/cast/${castId}/appearance-options`),
});
