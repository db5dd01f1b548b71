import {
  addFamily,
  choosePhoto,
  getNameInput,
  getRadio,
  INVALID_PHOTO,
  PHOTO_PATH,
  waitForPortraits,
} from '../support/cast.mjs';
import { getButton, passAdultCheck } from '../support/controls.mjs';
import {
  openApp,
  takeMainScreenshots,
  takeScreenshot,
  VIEWPORTS,
} from '../support/device.mjs';
import { overrideCastMembers } from '../support/requests.mjs';
import { expect, test } from '../support/test.mjs';

const LONG_NAME = 'Maximiliana Wolkenschlossberga';

const openCast = async (page, account) => {
  await openApp(page, account);
  await getButton(page, 'Cast').click();
};

test('Cast list and form', async ({ page, account }) => {
  await addFamily(account);
  await openCast(page, account);
  await takeMainScreenshots(page, 'cast-list');

  await getButton(page, /^Maya,/).click();
  await takeMainScreenshots(page, 'cast-form-child');

  await getButton(page, 'Adjust look').click();
  await getRadio(page, 'Hair: Puffs').waitFor();
  await takeMainScreenshots(page, 'cast-adjust-look');
  await getButton(page, 'Done').click();

  await choosePhoto(page, INVALID_PHOTO);
  await expect(page.getByText(/couldn't read that photo/)).toBeVisible();
  await takeScreenshot(page, 'cast-photo-invalid');

  await choosePhoto(page, PHOTO_PATH);
  await expect(page.getByText(/couldn't find a face/)).toBeVisible();
  await takeScreenshot(page, 'cast-no-face');

  await getButton(page, 'Change photo').click();
  await takeScreenshot(page, 'cast-photo-change');
  await getButton(page, 'Dismiss').click();

  await getButton(page, 'Delete Maya').click();
  await passAdultCheck(page);
  await getButton(page, 'Keep them').waitFor();
  await takeScreenshot(page, 'cast-delete-confirmation');
  await getButton(page, 'Keep them').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Biscuit,/).click();
  await takeScreenshot(page, 'cast-form-pet');
  await getButton(page, 'Adjust look').click();
  await getRadio(page, 'Animal: Cat').waitFor();
  await takeScreenshot(page, 'cast-adjust-look-pet');
});

test('Cast form for a new member', async ({ page, account }) => {
  await account.addChild();
  await openCast(page, account);
  await getButton(page, 'Add someone').click();
  await takeScreenshot(page, 'cast-form-new');

  await getButton(page, 'Add a photo').click();
  await takeScreenshot(page, 'cast-photo-source');
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText(/choose a photo you already/)).toBeVisible();
  await takeScreenshot(page, 'cast-camera-denied');
  await getButton(page, 'Dismiss').click();

  await getNameInput(page).fill('Sunny');
  for (const role of ['Sibling', 'Parent', 'Grandparent', 'Other']) {
    await getRadio(page, role).click();
    await takeScreenshot(page, `cast-form-${role.toLowerCase()}`);
  }

  await getButton(page, 'Back').click();
  await takeScreenshot(page, 'cast-unsaved-changes');
});

test('Cast with unfinished portraits', async ({ page, account }) => {
  await addFamily(account);
  await account.addCastMember({ name: LONG_NAME, role: 'sibling', age: 0 });
  await waitForPortraits(account);
  await overrideCastMembers(page, {
    Theo: { portraitStatus: 'pending' },
    [LONG_NAME]: { portraitStatus: 'failed', referencePortraitUrl: null },
  });
  await openCast(page, account);
  await takeScreenshot(page, 'cast-portrait-pending');

  await page.setViewportSize(VIEWPORTS.small);
  await getButton(page, /Portrait failed$/).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'cast-long-name', ['small']);
  await getButton(page, /Portrait failed$/).click();
  await takeScreenshot(page, 'cast-portrait-failed', ['phone', 'small']);
});
