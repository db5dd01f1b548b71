/** Returns an integer from `min` to `max` inclusive. Not for secrets. */
export const getRandomInteger = (min, max) =>
  min + Math.floor(Math.random() * (max - min + 1));

/** Returns a version 4 UUID for use as an idempotency key. Hermes has no `crypto.randomUUID`. */
export const createUuid = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    (placeholder === 'x'
      ? getRandomInteger(0, 15)
      : getRandomInteger(8, 11)
    ).toString(16),
  );
