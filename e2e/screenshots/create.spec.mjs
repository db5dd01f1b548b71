import { addFamily, getRadio, waitForPortraits } from '../support/cast.mjs';
import { getBookTile, getButton } from '../support/controls.mjs';
import {
  openApp,
  setAirplaneMode,
  takeMainScreenshots,
  takeScreenshot,
} from '../support/device.mjs';
import {
  failRequests,
  holdRequests,
  overrideCastMembers,
  overrideResponses,
} from '../support/requests.mjs';
import {
  addCharacter,
  changeTitle,
  getIdeaInput,
  getTitleButton,
  openIdea,
  submitIdea,
} from '../support/stories.mjs';
import { expect, test } from '../support/test.mjs';

const LONG_NAME = 'Maximiliana Wolkenschlossberga';
const SMALL_VIEWPORTS = ['phone', 'small'];

const waitForText = (page, text) => expect(page.getByText(text)).toBeVisible();

const toggleMember = (page, name) =>
  page.getByRole('checkbox', { name }).click();

test('Idea', async ({ page, account, context }) => {
  await addFamily(account);
  await openApp(page, account);
  await openIdea(page);
  await takeScreenshot(page, 'idea-empty');

  await getIdeaInput(page).fill('a brave little cloud');
  await toggleMember(page, 'Grandpa');
  await toggleMember(page, 'Biscuit');
  await takeMainScreenshots(page, 'idea-typed');

  await getButton(page, 'Say your idea').click();
  await waitForText(page, /You can still type/);
  await takeScreenshot(page, 'idea-microphone-denied');

  await context.grantPermissions(['microphone']);
  await failRequests(page, '/transcribe', 422, 'no_speech');
  const releaseRequests = await holdRequests(page, '/transcribe');
  await getButton(page, 'Say your idea').click();
  await waitForText(page, /0:0[1-9] of 1:00/);
  await takeScreenshot(page, 'idea-recording', SMALL_VIEWPORTS);
  await getButton(page, 'Done').click();
  await takeScreenshot(page, 'idea-transcribing');
  releaseRequests();
  await waitForText(page, /didn't hear anything/);
  await takeScreenshot(page, 'idea-no-speech');

  await page.reload();
  await openIdea(page);
  await getIdeaInput(page).fill('a man shoots everyone with a gun');
  await getButton(page, 'Next · free').click();
  await waitForText(page, "Let's try a different idea");
  await takeScreenshot(page, 'idea-flagged');

  await getIdeaInput(page).fill('un petit nuage qui a peur de la pluie');
  await getButton(page, 'Next · free').click();
  await waitForText(page, /writes in English/);
  await takeScreenshot(page, 'idea-not-english');

  await getIdeaInput(page).fill('a brave little cloud');
  await setAirplaneMode(page, true);
  await waitForText(page, "You're offline");
  await takeScreenshot(page, 'idea-offline');
});

test('Idea with a large cast', async ({ page, account }) => {
  await addFamily(account);
  await account.addChild({ name: LONG_NAME, age: 11 });
  await account.addCastMember({ name: 'Mum', role: 'parent', pronouns: 'she' });
  await overrideCastMembers(page, { Biscuit: { portraitStatus: 'pending' } });
  await openApp(page, account);
  await openIdea(page);
  await getRadio(page, `${LONG_NAME}, 11`).click();
  await getButton(page, 'A castle mystery').click();
  for (const name of ['Maya', 'Grandpa', 'Biscuit', 'Mum']) {
    await toggleMember(page, name);
  }
  await takeScreenshot(page, 'idea-five-members', SMALL_VIEWPORTS);

  await getButton(page, 'Next · free').click();
  await takeScreenshot(page, 'idea-portrait-pending');

  await getButton(page, 'Continue without waiting').click();
  await expect(getTitleButton(page)).toBeVisible();
  await takeScreenshot(page, 'outline-balance-too-low', SMALL_VIEWPORTS);
});

test('Idea without a child', async ({ page, account }) => {
  await account.addCastMember({ name: 'Mum', role: 'parent' });
  await openApp(page, account);
  await getButton(page, 'Create your first story').click();
  await takeScreenshot(page, 'idea-no-child');
});

test('Outline', async ({ page, account }) => {
  await addFamily(account);
  await openApp(page, account);
  await openIdea(page);
  await toggleMember(page, 'Grandpa');
  const response = page.waitForResponse('**/outline');
  await submitIdea(page);
  const { requestId } = await (await response).json();
  await takeMainScreenshots(page, 'outline-proposed');

  await getTitleButton(page).click();
  await takeScreenshot(page, 'outline-editing');
  await getButton(page, 'Add a character').click();
  await takeScreenshot(page, 'outline-adding-character');
  await getButton(page, 'Done').click();

  await getButton(page, 'Remove Grandpa').click();
  await takeScreenshot(page, 'outline-character-removed');

  await changeTitle(page, 'The murder of the cloud');
  await addCharacter(page, 'Rex', 'He shoots everyone with a gun');
  await getButton(page, /^Create book/).click();
  await waitForText(page, "Let's try a different description");
  await takeScreenshot(page, 'outline-flagged');

  const path = `/outline/${requestId}/regenerate`;
  const releaseRequests = await holdRequests(page, path);
  await getButton(page, /3 left$/).click();
  await takeScreenshot(page, 'outline-replace-edits');
  await getButton(page, 'Regenerate').click();
  await takeScreenshot(page, 'outline-regenerating');
  releaseRequests();
  await getButton(page, /2 left$/).click({ delay: 400 });
  await getButton(page, /1 left$/).click({ delay: 400 });
  await expect(getButton(page, 'No regenerations left')).toBeVisible();
  await takeScreenshot(page, 'outline-no-regenerations');

  await getButton(page, 'Back').click();
  await getRadio(page, 'Theo, 7').click();
  await submitIdea(page, 'a dragon who bakes');
  await takeScreenshot(page, 'outline-shorter-book', SMALL_VIEWPORTS);
});

test('Generating', async ({ page, account }) => {
  const [child, , grandpa, dog] = await addFamily(account);
  const book = await account.createBook({
    child,
    castIds: [grandpa.id, dog.id],
    pageCount: 8,
  });
  // Generation passes too quickly for a screenshot of each state.
  const showBook = async changes => {
    await overrideResponses(page, `/books/${book.id}`, changes);
    await overrideResponses(page, '/books', {
      results: [{ ...book, ...changes }],
    });
    await openApp(page, account);
    await getBookTile(page, book).click();
    await expect(getButton(page, 'Back to library')).toBeVisible();
  };

  await showBook({ status: 'generating', pagesDone: 3 });
  await page.waitForTimeout(2000);
  await takeMainScreenshots(page, 'generating-progress');

  await page.unrouteAll({ behavior: 'wait' });
  await expect(getButton(page, 'Read it now')).toBeVisible();
  await takeMainScreenshots(page, 'generating-ready');

  await page.evaluate(() => localStorage.clear());
  await showBook({ status: 'queued', pagesDone: 0, coverId: null });
  await takeScreenshot(page, 'generating-queued');

  await page.unrouteAll({ behavior: 'wait' });
  await account.request('DELETE', `/books/${book.id}`);
  await waitForText(page, 'This book was deleted');
  await takeScreenshot(page, 'generating-deleted');
});

test('Generating after a failure', async ({ page, account }) => {
  const child = await account.addChild();
  await waitForPortraits(account);
  const book = await account.waitForBook(
    await account.startBook({ child, pageCount: 8, title: 'Cloud [fail]' }),
  );
  await openApp(page, account);
  await getBookTile(page, book).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeMainScreenshots(page, 'generating-failed');

  await account.startBook({ child });
  await expect(getButton(page, 'Get credits')).toBeVisible();
  await takeScreenshot(page, 'generating-retry-unaffordable', SMALL_VIEWPORTS);
});
