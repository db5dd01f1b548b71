import { expect } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/commands.mjs';
import { getButton } from './controls.mjs';

/** A valid picture without a human face. */
export const PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'src/assets/smilingStar.jpg',
);

export const INVALID_PHOTO = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export const getRadio = (page, name) =>
  page.getByRole('radio', { name, exact: true });

export const getNameInput = page => page.getByLabel('Name', { exact: true });

/** Picks `file` from the gallery on the cast form. */
export const choosePhoto = async (page, file) => {
  await getButton(page, /^(Add a|Change) photo$/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(file);
};

export const waitForPortraits = account =>
  expect
    .poll(async () =>
      (await account.request('GET', '/cast')).filter(
        member => member.portraitStatus !== 'ready',
      ),
    )
    .toEqual([]);

/** Adds Maya, Theo, Grandpa and Biscuit, and resolves to them once their portraits are ready. */
export const addFamily = async account => {
  const members = [
    await account.addChild({
      appearanceNote: 'Brown skin, two black afro puffs and a yellow raincoat',
    }),
    await account.addChild({
      name: 'Theo',
      age: 7,
      pronouns: 'he',
      appearanceNote: 'Dark skin and a black afro',
    }),
    await account.addCastMember({
      name: 'Grandpa',
      role: 'grandparent',
      pronouns: 'he',
      appearanceNote: 'Brown skin, white beard, glasses',
    }),
    await account.addCastMember({
      name: 'Biscuit',
      role: 'pet',
      appearanceNote: 'A golden dog',
    }),
  ];
  await waitForPortraits(account);
  return members;
};
