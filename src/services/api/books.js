/** @typedef {import('./schema').components['schemas']} Schemas */

export const createBooksApi = client => ({
  /**
   * `pageUrl` is the `next` of the previous page, or null for the first page.
   * @type {(pageUrl?: string | null) => Promise<Schemas['PaginatedBookList']>}
   */
  listBooks: pageUrl => client.get(pageUrl ?? '/books'),

  /** @type {(bookId: string) => Promise<Schemas['Book']>} */
  getBook: bookId => client.get(`/books/${bookId}`),

  /** @type {(outline: Schemas['CreateBookRequest']) => Promise<Schemas['Book']>} */
  createBook: outline => client.post('/books', outline),

  /** @type {(bookId: string, title: string) => Promise<Schemas['Book']>} */
  renameBook: (bookId, title) => client.patch(`/books/${bookId}`, { title }),

  /** @type {(bookId: string) => Promise<void>} */
  deleteBook: bookId => client.delete(`/books/${bookId}`),

  /** @type {(bookId: string) => Promise<Schemas['Book']>} */
  retryBook: bookId => client.post(`/books/${bookId}/retry`),

  /** @type {(bookId: string) => Promise<Schemas['Page'][]>} */
  listPages: bookId => client.get(`/books/${bookId}/pages`),
});
