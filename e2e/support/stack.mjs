import path from 'node:path';
import {
  DATABASE_URL,
  REDIS_URL,
  ROOT_DIRECTORY,
} from '../../dev/stack/commands.mjs';

// E2E_STACK (1 to 5) selects the ports, databases and directory, so that
// several runs and `npm run dev` can share a machine.
const stackNumber = Number(process.env.E2E_STACK ?? 1);
const basePort = 21000 + stackNumber * 10;

const replaceUrlPath = (url, pathname) =>
  Object.assign(new URL(url), { pathname }).href;

export const PORTS = {
  api: basePort,
  smtp: basePort + 1,
  inbox: basePort + 2,
  preview: basePort + 3,
};
export const API_URL = `http://localhost:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const STACK_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  `output/e2e-${stackNumber}`,
);
export const SCREENSHOT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'output/screenshots',
);
export const SERVER_ENV = {
  DATABASE_URL: replaceUrlPath(DATABASE_URL, `/moonquill_e2e_${stackNumber}`),
  REDIS_URL: replaceUrlPath(REDIS_URL, `/${10 + stackNumber}`),
  MEDIA_ROOT: path.join(STACK_DIRECTORY, 'media'),
};
