import { screen } from '@testing-library/react-native';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
  createFakeServer,
} from '../../support/fakeServer';
import { buildAccount, buildCastMember } from '../../support/fixtures';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const renderOnboarding = state =>
  renderApp({ server: createFakeServer({ cast: [], ...state }) });

const saveHero = async (name = 'Maya') => {
  await fillField('First name', name);
  await pressControl('Continue');
};

const choosePhoto = async (source = 'Choose from gallery') => {
  await pressControl('Add a photo');
  await pressControl(source);
};

test('the hero is saved as a child with the chosen age and pronouns', async () => {
  const { server } = await renderOnboarding();
  await pressControl('Increase age');
  await pressControl('He', 'radio');
  await saveHero(' Theo ');

  expect(server.state.cast).toMatchObject([
    { name: 'Theo', role: 'child', age: 5, pronouns: 'he' },
  ]);
});

test.each(['Zoë', 'D’Arcy', '𠮷'.repeat(30)])(
  'the name %s survives unchanged',
  async name => {
    const { server } = await renderOnboarding();
    await saveHero(name);

    expect(server.state.cast).toMatchObject([{ name }]);
  },
);

test.each([
  ['   ', 'Enter a name.'],
  ['a'.repeat(31), 'A name can have up to 30 characters.'],
])('the name "%s" is refused', async (name, message) => {
  const { server } = await renderOnboarding();
  await saveHero(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.state.cast).toEqual([]);
});

test('the age stops at 2', async () => {
  await renderOnboarding();
  await pressControl('Decrease age');
  await pressControl('Decrease age');

  expect(screen.getByLabelText('Age 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Decrease age' })).toBeDisabled();
});

test('the starting credits are shown before the Library', async () => {
  await renderOnboarding();
  await saveHero();
  expect(screen.getByText(/10 free credits/)).toBeOnTheScreen();

  await pressControl('Go to my library');
  expect(screen.getByText("Maya's shelf is waiting")).toBeOnTheScreen();
});

test('an account that has books is not told about starting credits', async () => {
  await renderOnboarding({ account: buildAccount({ bookCount: 2 }) });
  await saveHero();

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('closing the app during Onboarding resumes there', async () => {
  const app = await renderOnboarding();
  await app.restart();

  expect(screen.getByText('Who is our hero?')).toBeOnTheScreen();
});

test('a child added on another phone skips Onboarding at the next launch', async () => {
  const app = await renderOnboarding();
  app.server.state.cast.push(buildCastMember());
  await app.restart();

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a repeat after a lost response saves one child, with the later edits', async () => {
  const { server } = await renderOnboarding();
  const reconnect = server.setHandler('POST /cast', ({ body }) => {
    server.state.cast.push(buildCastMember(body));
    return CONNECTION_FAILURE;
  });
  await saveHero('Mya');
  reconnect();
  await saveHero('Maya');

  expect(server.state.cast).toMatchObject([{ name: 'Maya' }]);
});

test('a failed save keeps the name and offers Retry', async () => {
  const app = await renderOnboarding();
  await app.setOnline(false);
  await saveHero();

  expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('the photo is uploaded for the saved child', async () => {
  const { server } = await renderOnboarding();
  server.setHandler('POST /cast/:id/photo', () => server.state.cast[0]);
  await choosePhoto();
  await saveHero();

  const [{ id }] = server.state.cast;
  expect(server.getRequests(`POST /cast/${id}/photo`)).toHaveLength(1);
});

test('a refused photo is reported and Onboarding continues', async () => {
  const { server } = await renderOnboarding();
  server.setHandler(
    'POST /cast/:id/photo',
    createErrorResponse(400, 'photo_invalid'),
  );
  await choosePhoto();
  await saveHero();

  expect(screen.getByText(/couldn't save the photo/)).toBeOnTheScreen();
  expect(screen.getByText(/10 free credits/)).toBeOnTheScreen();
});

test('a removed photo is not uploaded', async () => {
  const { server } = await renderOnboarding();
  await choosePhoto();
  await pressControl('Change photo');
  await pressControl('Remove photo');
  await saveHero();

  expect(server.getRequests('POST /cast/:id/photo')).toEqual([]);
});

test('a denied camera shows a notice and does not open the picker', async () => {
  const { adapters } = await renderOnboarding();
  adapters.permissions.requestPermission.mockResolvedValue('denied');
  await choosePhoto('Take a photo');

  expect(screen.getByText(/can't use the camera/)).toBeOnTheScreen();
  expect(adapters.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test('a blocked camera offers the system settings', async () => {
  const { adapters } = await renderOnboarding();
  adapters.permissions.requestPermission.mockResolvedValue('blocked');
  await choosePhoto('Take a photo');
  await pressControl('Open Settings');

  expect(adapters.permissions.openSettings).toHaveBeenCalled();
});

test('a picker failure is reported in the sheet', async () => {
  const { adapters } = await renderOnboarding();
  adapters.photoPicker.pickPhoto.mockRejectedValue(new Error('no camera'));
  await choosePhoto('Take a photo');

  expect(screen.getByText(/couldn't get that photo/)).toBeOnTheScreen();
});

test('"Use a different e-mail" returns to Welcome', async () => {
  await renderOnboarding();
  await pressControl('Use a different e-mail');

  expect(screen.getByLabelText('Your e-mail address')).toBeOnTheScreen();
});
