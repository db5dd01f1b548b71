import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { createCommands } from './dev/stack/commands.mjs';
import { findProgram } from './dev/stack/prerequisites.mjs';
import {
  API_URL,
  INBOX_URL,
  PORTS,
  PREVIEW_URL,
  SERVER_ENV,
  STACK_DIRECTORY,
} from './e2e/support/stack.mjs';

const previewDirectory = path.join(STACK_DIRECTORY, 'preview');
const commands = createCommands({
  ports: PORTS,
  apiHost: '127.0.0.1',
  serverEnv: SERVER_ENV,
  scheduleFile: path.join(STACK_DIRECTORY, 'beat-schedule'),
});

const chainCommands = (first, second) => ({
  ...first,
  command: `${first.command} && ${second.command}`,
});

// Playwright starts these in order, and waits for each `url`.
const servers = [
  {
    name: 'preview',
    ...chainCommands(
      commands.vite(`build --outDir "${previewDirectory}" --logLevel error`),
      // Vite allows one preview server per project, and the build is static files.
      {
        command: `python3 -m http.server ${PORTS.preview} --bind 127.0.0.1 --directory "${previewDirectory}" 2>/dev/null`,
      },
    ),
    url: PREVIEW_URL,
  },
  { name: 'mail', ...commands.mail, url: INBOX_URL },
  {
    name: 'api',
    ...chainCommands(commands.manage('prepare_database --reset'), commands.api),
    url: `${API_URL}/health`,
  },
  { name: 'worker', ...commands.worker },
  { name: 'beat', ...commands.beat },
];

export default defineConfig({
  outputDir: path.join(STACK_DIRECTORY, 'results'),
  reporter: 'list',
  // The worker needs the other core of a two-core machine to generate books.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findProgram(
        'chromium',
        'chromium-browser',
        'google-chrome',
      ),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: servers.map(server => ({ ...server, timeout: 300_000 })),
});
