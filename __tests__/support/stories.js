import { screen } from '@testing-library/react-native';
import { createBookServer } from './bookServer';
import { buildBook, buildOutline } from './fixtures';
import { fillField, pressControl, renderApp } from './renderApp';

export const IDEA_TEXT = 'a brave little cloud';
export const SLOW_RESPONSE_MS = 5000;

/**
 * A book server that also transcribes, writes outlines and makes one book per request.
 * `createBook(request)` is its handler for `POST /books`.
 */
export const createStoryServer = initialState => {
  const server = createBookServer({ books: [], ...initialState });
  const { state } = server;
  let remainingRegenerationCount = 3;

  server.createBook = ({ body: { requestId, title, pageCount } }) => {
    if (!state.books.some(book => book.requestId === requestId)) {
      state.account.creditBalance -= pageCount;
      state.books.push(
        buildBook({ requestId, title, status: 'queued', pagesDone: 0 }),
      );
    }
    return state.books.find(book => book.requestId === requestId);
  };

  server.setHandler('POST /books', server.createBook);
  server.setHandler('POST /transcribe', { text: 'A dragon bakes a cake' });
  server.setHandler('POST /outline', ({ body: { pageCount } }) =>
    buildOutline({ pageCount, creditCost: pageCount }),
  );
  server.setHandler('POST /outline/:id/regenerate', () => {
    remainingRegenerationCount -= 1;
    return buildOutline({ title: 'A Second Try', remainingRegenerationCount });
  });
  return server;
};

/** A handler result: `body` arrives after `SLOW_RESPONSE_MS`. */
export const respondSlowly = body =>
  new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS, body));

export const openIdea = () => pressControl('Create your first story');

/** Renders the app on the Idea screen. `initialState` is that of the server. */
export const renderIdea = async initialState => {
  const app = await renderApp({ server: createStoryServer(initialState) });
  await openIdea();
  return app;
};

export const submitIdea = async (ideaText = IDEA_TEXT) => {
  await fillField('Story idea', ideaText);
  await pressControl('Next · free');
};

export const getIdeaInput = () => screen.getByLabelText('Story idea');

export const changeTitle = async title => {
  await pressControl(/^Edit title/);
  await fillField('Title', title);
  await pressControl('Done');
};
