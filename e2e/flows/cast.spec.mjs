import {
  choosePhoto,
  getNameInput,
  getRadio,
  INVALID_PHOTO,
  PHOTO_PATH,
  waitForPortraits,
} from '../support/cast.mjs';
import { getButton, passAdultCheck } from '../support/controls.mjs';
import { openApp } from '../support/device.mjs';
import { openIdea } from '../support/stories.mjs';
import { expect, test } from '../support/test.mjs';

const getLastMember = async account =>
  (await account.request('GET', '/cast')).at(-1);

test.beforeEach(async ({ page, account }) => {
  await account.addChild();
  await waitForPortraits(account);
  await openApp(page, account);
  await getButton(page, 'Cast').click();
});

test('acceptance check 7: a pet with a photo gets a portrait and can be chosen', async ({
  page,
  account,
}) => {
  await getButton(page, 'Add someone').click();
  await getNameInput(page).fill('Biscuit');
  await getRadio(page, 'Pet').click();
  await choosePhoto(page, PHOTO_PATH);
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Biscuit, Pet')).toBeVisible();
  expect(await getLastMember(account)).toMatchObject({
    portraitStatus: 'ready',
    photoUrl: expect.any(String),
  });

  await getButton(page, 'Back').click();
  await openIdea(page);
  const chip = page.getByRole('checkbox', { name: 'Biscuit' });
  await chip.click();
  await expect(chip).toBeChecked();
});

test('a swatch changes the appearance and redraws the portrait', async ({
  page,
  account,
}) => {
  const { portraitId } = await getLastMember(account);
  await getButton(page, /^Maya,/).click();
  await getButton(page, 'Adjust look').click();
  await getRadio(page, 'Hair colour: Ginger').click();

  await expect
    .poll(() => getLastMember(account))
    .toMatchObject({
      appearance: { hairColor: 'ginger' },
      portraitId: expect.not.stringContaining(portraitId),
    });
});

test('a file that is not a picture gets a clear error', async ({ page }) => {
  await getButton(page, /^Maya,/).click();
  await choosePhoto(page, INVALID_PHOTO);

  await expect(page.getByText(/couldn't read that photo/)).toBeVisible();
});

test('accepting the look ends the request to check it', async ({ page }) => {
  await getButton(page, /^Maya,/).click();
  await choosePhoto(page, PHOTO_PATH);
  await expect(page.getByText(/couldn't find a face/)).toBeVisible();
  await getButton(page, 'Adjust look').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Maya, Child · 4')).toBeVisible();
});

test('a saved photo can be removed', async ({ page, account }) => {
  await getButton(page, /^Maya,/).click();
  await choosePhoto(page, PHOTO_PATH);
  await getButton(page, 'Change photo').click();
  await getButton(page, 'Remove photo').click();
  await passAdultCheck(page);

  await expect(getButton(page, 'Add a photo')).toBeVisible();
  expect((await getLastMember(account)).photoUrl).toBeNull();
});

test('a member is deleted after the adult check', async ({ page, account }) => {
  await getButton(page, /^Maya,/).click();
  await getButton(page, 'Delete Maya').click();
  await passAdultCheck(page);
  await getButton(page, 'Delete from cast').click();

  await expect(page.getByText("Who's in your stories?")).toBeVisible();
  expect(await account.request('GET', '/cast')).toEqual([]);
});

test('a member added on another device appears through the WebSocket', async ({
  page,
  account,
}) => {
  await expect(getButton(page, /^Maya,/)).toBeVisible();
  await account.addCastMember({ name: 'Nana', role: 'grandparent' });

  await expect(getButton(page, 'Nana, Grandparent')).toBeVisible();
});
