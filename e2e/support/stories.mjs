import { expect } from '@playwright/test';
import { getButton } from './controls.mjs';

export const getIdeaInput = page => page.getByLabel('Story idea');

export const getTitleButton = page => getButton(page, /^Edit title/);

/** Opens Idea from the Library. */
export const openIdea = async page => {
  await getButton(page, /^(Create your first story|New story)$/).click();
  await expect(getIdeaInput(page)).toBeVisible();
};

/** Submits `ideaText` on Idea and waits for its outline. */
export const submitIdea = async (page, ideaText = 'a brave little cloud') => {
  await getIdeaInput(page).fill(ideaText);
  await getButton(page, 'Next · free').click();
  await expect(getTitleButton(page)).toBeVisible();
};

export const changeTitle = async (page, title) => {
  await getTitleButton(page).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Done').click();
};

export const addCharacter = async (page, name, description) => {
  await getButton(page, 'Add a character').click();
  await page.getByLabel('Character name').fill(name);
  await page.getByLabel('Description').fill(description);
  await getButton(page, 'Done').click();
};

export const waitUntilBookIsReady = page =>
  getButton(page, 'Read it now').waitFor({ timeout: 240_000 });
