import { execFileSync } from 'node:child_process';
import path from 'node:path';
import config from '../../playwright.config.mjs';
import { getButton } from '../support/controls.mjs';
import { openApp } from '../support/device.mjs';
import { STACK_DIRECTORY } from '../support/stack.mjs';
import { getIdeaInput, openIdea } from '../support/stories.mjs';
import { expect, test } from '../support/test.mjs';

const SPEECH_PATH = path.join(STACK_DIRECTORY, 'speech.wav');
const { launchOptions } = config.use;

test.use({
  permissions: ['microphone'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      `--use-file-for-fake-audio-capture=${SPEECH_PATH}%noloop`,
    ],
  },
});

test('a spoken idea lands in the field', async ({ page, account }) => {
  // The recording can miss the first words.
  const speech =
    'Tell me a story, about a little dragon who lives in a castle.';
  execFileSync('flite', ['-voice', 'slt', '-t', speech, '-o', SPEECH_PATH]);
  await account.addChild();
  await openApp(page, account);
  await openIdea(page);

  await getButton(page, 'Say your idea').click();
  await expect(page.getByText(/0:0[5-9] of 1:00/)).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getIdeaInput(page)).toHaveValue(/dragon.*castle/i);
});
