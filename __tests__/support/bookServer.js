import { createErrorResponse, createFakeServer } from './fakeServer';
import { buildBook, buildPages } from './fixtures';

const PAGE_SIZE = 30;

/** A fake server that pages, reads, renames and deletes `state.books`. Each has `state.pages`. */
export const createBookServer = initialState => {
  const server = createFakeServer({
    books: [buildBook()],
    pages: buildPages(),
    ...initialState,
  });
  const { state } = server;

  const setBookHandler = (route, respond) =>
    server.setHandler(route, request => {
      const book = state.books.find(({ id }) => id === request.params.id);
      return book
        ? respond(book, request)
        : createErrorResponse(404, 'not_found');
    });

  server.setHandler('GET /books', ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      results: state.books.slice(start, end),
      next:
        end < state.books.length ? `http://api.test/books?cursor=${end}` : null,
    };
  });
  setBookHandler('GET /books/:id', book => book);
  setBookHandler('GET /books/:id/pages', () => state.pages);
  setBookHandler('PATCH /books/:id', (book, { body }) =>
    Object.assign(book, body),
  );
  setBookHandler('DELETE /books/:id', book => {
    state.books = state.books.filter(other => other !== book);
    return null;
  });
  return server;
};
