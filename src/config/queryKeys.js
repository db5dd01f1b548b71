/** Every query key. A key that extends another is invalidated with it. */
export const queryKeys = {
  account: ['account'],
  voices: ['voices'],
  cast: ['cast'],
  appearanceOptions: (castId, portraitId) => [
    'appearanceOptions',
    castId,
    portraitId,
  ],
  books: ['books'],
  everyBook: ['book'],
  book: bookId => ['book', bookId],
  cover: (bookId, coverId) => ['cover', bookId, coverId],
  transactions: ['transactions'],
  products: ['products'],
  imageUrl: imageId => ['imageUrl', imageId],
};
