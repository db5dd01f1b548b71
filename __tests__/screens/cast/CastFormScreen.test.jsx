import { screen } from '@testing-library/react-native';
import { createCastServer, renderCast } from '../../support/cast';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  NO_RESPONSE,
} from '../../support/fakeServer';
import { buildCastMember } from '../../support/fixtures';
import { getLastBody, queryControl } from '../../support/queries';
import {
  fillField,
  passAdultCheck,
  pressControl,
} from '../../support/renderApp';

const PHOTO_ROUTE = 'POST /cast/:id/photo';
const PHOTO_REMOVAL_ROUTE = 'DELETE /cast/:id/photo';
const UPDATE_ROUTE = 'PATCH /cast/:id';

let app;
let server;

const choosePhoto = async (source = 'Choose from gallery') => {
  await pressControl('Add a photo');
  await pressControl(source);
};

const removePhoto = async () => {
  await pressControl('Change photo');
  await pressControl('Remove photo');
};

const openMember = async overrides => {
  server = createCastServer([buildCastMember(overrides)]);
  app = await renderCast(server);
  await pressControl(/^Maya,/);
};

describe('a new member', () => {
  beforeEach(async () => {
    server = createCastServer();
    app = await renderCast(server);
    await pressControl('Add someone');
    await fillField('Name', ' D’Arcy ');
  });

  test('is saved with trimmed text and no age for a pet', async () => {
    await pressControl('Pet', 'radio');
    await pressControl('He', 'radio');
    await fillField('Appearance note', 'black labrador ');
    await pressControl('Save');

    expect(getLastBody(server, 'POST /cast')).toEqual({
      id: expect.any(String),
      name: 'D’Arcy',
      role: 'pet',
      age: null,
      pronouns: 'he',
      appearanceNote: 'black labrador',
    });
  });

  test('appears in the list with its portrait pending', async () => {
    await choosePhoto();
    await pressControl('Save');

    expect(queryControl(/^D’Arcy,.*Drawing portrait…$/)).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await fillField('Name', ' ');
    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('is created once when its photo needs a second attempt', async () => {
    const endOutage = server.setHandler(PHOTO_ROUTE, CONNECTION_FAILURE);
    await choosePhoto();
    await pressControl('Save');
    endOutage();
    await pressControl('Save');

    expect(server.getRequests('POST /cast')).toHaveLength(1);
    expect(server.getRequests(PHOTO_ROUTE)).toHaveLength(2);
  });

  test('keeps the pronouns that are being saved', async () => {
    server.setHandler('POST /cast', NO_RESPONSE);
    await pressControl('Save');
    await pressControl('He', 'radio');

    expect(queryControl('They', 'radio')).toBeChecked();
  });

  test('can drop a chosen photo', async () => {
    await choosePhoto();
    await removePhoto();
    await pressControl('Save');

    expect(server.getRequests(PHOTO_ROUTE)).toHaveLength(0);
  });

  test('can use the gallery when the camera is denied', async () => {
    app.adapters.permissions.requestPermission.mockResolvedValue('denied');
    await choosePhoto('Take a photo');
    await pressControl('Choose from gallery');

    expect(queryControl('Change photo')).toBeOnTheScreen();
  });
});

describe('an existing member', () => {
  test('is saved with only the changed fields', async () => {
    await openMember();
    await pressControl('Increase age');
    await pressControl('Save');

    expect(getLastBody(server, UPDATE_ROUTE)).toEqual({ age: 5 });
    expect(queryControl('Maya, Child · 5')).toBeOnTheScreen();
  });

  test('gets an age that the new role allows', async () => {
    await openMember({ role: 'sibling', age: 16 });
    await pressControl('Child', 'radio');
    await pressControl('Save');

    expect(getLastBody(server, UPDATE_ROUTE)).toEqual({
      role: 'child',
      age: 12,
    });
  });

  test('keeps a flagged note for editing', async () => {
    await openMember();
    const fields = { appearanceNote: ['flagged'] };
    server.setHandler(
      UPDATE_ROUTE,
      createErrorResponse(422, 'flagged', { fields }),
    );
    await fillField('Appearance note', 'a note');
    await pressControl('Save');

    expect(screen.getByText(/different description/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('a note')).toBeOnTheScreen();
  });

  test('shows why a photo is refused', async () => {
    await openMember();
    server.setHandler(PHOTO_ROUTE, createErrorResponse(400, 'photo_invalid'));
    await choosePhoto();

    expect(screen.getByText(/couldn't read that photo/)).toBeOnTheScreen();
  });

  test('can have a failed portrait drawn again', async () => {
    await openMember({ portraitStatus: 'failed' });
    await pressControl('Draw again');

    expect(screen.getByText('Drawing portrait…')).toBeOnTheScreen();
  });

  test('invites an adjustment when no face was found', async () => {
    await openMember({ portraitStatus: 'ready', isFaceMissing: true });

    expect(screen.getByText(/couldn't find a face/)).toBeOnTheScreen();
  });

  test('ends the invitation when the look is accepted unchanged', async () => {
    await openMember({ portraitStatus: 'ready', isFaceMissing: true });
    await pressControl('Adjust look');
    await pressControl('Done');

    expect(screen.queryByText(/couldn't find a face/)).toBeNull();
  });
});

describe('removing a saved photo', () => {
  beforeEach(() => openMember({ photoUrl: 'http://api.test/media/photo.jpg' }));

  test('leaves the member without one', async () => {
    await removePhoto();
    await passAdultCheck();

    expect(queryControl('Add a photo')).toBeOnTheScreen();
  });

  test('needs the adult check', async () => {
    await removePhoto();
    await pressControl('Dismiss');

    expect(server.getRequests(PHOTO_REMOVAL_ROUTE)).toHaveLength(0);
  });

  test('shows a failure', async () => {
    server.setHandler(PHOTO_REMOVAL_ROUTE, CONNECTION_FAILURE);
    await removePhoto();
    await passAdultCheck();

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  beforeEach(() => openMember());

  test('without changes asks nothing', async () => {
    await pressControl('Back');

    expect(queryControl('Add someone')).toBeOnTheScreen();
  });

  test('with changes can be cancelled', async () => {
    await fillField('Name', 'Mia');
    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Mia')).toBeOnTheScreen();
  });

  test('with changes can discard them', async () => {
    await fillField('Name', 'Mia');
    await pressControl('Back');
    await pressControl('Discard changes');

    expect(queryControl('Maya, Child · 4')).toBeOnTheScreen();
  });
});

describe('Adjust look', () => {
  beforeEach(async () => {
    await openMember();
    await pressControl('Adjust look');
  });

  test.each([
    ['Hair colour: Ginger', 'radio', { hairColor: 'ginger' }],
    ['Glasses', 'checkbox', { hasGlasses: true }],
  ])('sends only the field of "%s"', async (name, role, appearance) => {
    await pressControl(name, role);

    expect(getLastBody(server, UPDATE_ROUTE)).toEqual({ appearance });
    expect(queryControl(name, role)).toBeChecked();
  });

  test('restores the saved swatch after a failure', async () => {
    server.setHandler(UPDATE_ROUTE, CONNECTION_FAILURE);
    await pressControl('Hair colour: Ginger', 'radio');

    expect(queryControl('Hair colour: Black', 'radio')).toBeChecked();
  });
});
