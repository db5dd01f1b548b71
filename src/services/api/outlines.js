/** @typedef {import('./schema').components['schemas']} Schemas */

export const createOutlinesApi = client => ({
  /** @type {(uploadPart: object) => Promise<Schemas['Transcript']>} */
  transcribeIdea: uploadPart =>
    client.upload('/transcribe', 'audio', uploadPart),

  /** @type {(request: Schemas['IdeaRequest']) => Promise<Schemas['Outline']>} */
  createOutline: request => client.post('/outline', request),

  /** @type {(requestId: string) => Promise<Schemas['Outline']>} */
  regenerateOutline: requestId =>
    client.post(`/outline/${requestId}/regenerate`),
});
