import { fireEvent, screen } from '@testing-library/react-native';
import { createBookServer } from '../../support/bookServer';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
} from '../../support/fakeServer';
import { queryControl, TILE_NAME } from '../../support/queries';
import {
  advanceTime,
  fillField,
  passAdultCheck,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../../support/renderApp';

let app;

const fireTileEvent = async (eventName, event) => {
  await fireEvent(queryControl(TILE_NAME), eventName, event);
  await waitUntilSettled();
};

const chooseMenuItem = async name => {
  await fireTileEvent('longPress');
  await pressControl(name);
};

const requestDeletion = async () => {
  await chooseMenuItem(/Delete/);
  await passAdultCheck();
};

const renameBook = async title => {
  await chooseMenuItem(/Rename/);
  await fillField('Title', title);
  await pressControl('Save');
};

beforeEach(async () => {
  app = await renderApp({ server: createBookServer() });
});

describe('renaming', () => {
  test('shows the trimmed title in the list', async () => {
    await renameBook('  Zoë’s Cloud ');
    expect(queryControl(/^Zoë’s Cloud,/)).toBeOnTheScreen();
  });

  test('a blank title is not sent', async () => {
    await renameBook('   ');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(app.server.getRequests('PATCH /books/:id')).toEqual([]);
  });

  test('a flagged title stays in the field with a message', async () => {
    app.server.setHandler(
      'PATCH /books/:id',
      createErrorResponse(422, 'flagged'),
    );
    await renameBook('A flagged title');
    expect(screen.getByText("Let's try a different title")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'A flagged title',
    );
  });

  test('is a screen reader action', async () => {
    await fireTileEvent('accessibilityAction', {
      nativeEvent: { actionName: 'rename' },
    });
    expect(screen.getByText('Rename book')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await app.setOnline(false);
    await fireTileEvent('longPress');
    expect(queryControl(/Rename/)).toBeDisabled();
  });
});

describe('deleting', () => {
  test('removes the book and its files, also after a restart offline', async () => {
    await pressControl(TILE_NAME);
    await pressControl('Close');
    await requestDeletion();
    await pressControl('Delete book');
    await app.setOnline(false);
    await app.restart();
    expect(queryControl(TILE_NAME)).toBeNull();
    expect(app.adapters.fileSystem.files.size).toBe(0);
  });

  test('by a screen reader action asks for an adult too', async () => {
    await fireTileEvent('accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
    expect(queryControl('Delete book')).toBeNull();
  });

  test('Keep it sends nothing', async () => {
    await requestDeletion();
    await pressControl('Keep it');
    expect(app.server.getRequests('DELETE /books/:id')).toEqual([]);
  });

  test('a failure shows the cause and keeps the files', async () => {
    app.server.setHandler('DELETE /books/:id', CONNECTION_FAILURE);
    await requestDeletion();
    await pressControl('Delete book');
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(app.adapters.fileSystem.files.size).toBe(1);
  });

  test('succeeds for a book that is already gone', async () => {
    await requestDeletion();
    app.server.state.books = [];
    await pressControl('Delete book');
    expect(screen.getByText('Book deleted')).toBeOnTheScreen();
  });

  test('promises no refund for a book that finished during the adult check', async () => {
    const [book] = app.server.state.books;
    book.status = 'generating';
    await app.restart();
    await chooseMenuItem(/Delete/);
    book.status = 'ready';
    await advanceTime(5000);
    await passAdultCheck();
    expect(screen.getByText(/This can't be undone/)).toBeOnTheScreen();
  });

  test('does not wait for a download that hangs', async () => {
    app.adapters.fileSystem.getFailureCode.mockReturnValue(
      new Promise(() => {}),
    );
    await pressControl(TILE_NAME);
    await pressControl('Close');
    await requestDeletion();
    await pressControl('Delete book');
    expect(screen.getByText('Book deleted')).toBeOnTheScreen();
  });
});
