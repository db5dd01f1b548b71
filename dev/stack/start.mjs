// `npm run dev`: prepares the development database and runs every process until Ctrl-C.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createCommands,
  DATABASE_URL,
  REDIS_URL,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './commands.mjs';
import { findMissingPrerequisite, isListening } from './prerequisites.mjs';

const PORTS = {
  api: 8000,
  smtp: 1025,
  inbox: 1080,
  metro: 8081,
  preview: 5173,
};
const PORT_POLL_INTERVAL_MS = 250;
const STATE_DIRECTORY = path.join(SERVER_DIRECTORY, 'var');

const runOrExit = ({ command, cwd, env }) => {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};

// The timer is unreferenced, so a process that fails to start still ends the command.
const waitForPorts = async () => {
  for (const port of Object.values(PORTS)) {
    do {
      await sleep(PORT_POLL_INTERVAL_MS, null, { ref: false });
    } while (!(await isListening('localhost', port)));
  }
};

const printAddresses = () => {
  const { email } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'dev/testLogin.json'), 'utf8'),
  );
  console.log(`
  Preview     http://localhost:${PORTS.preview}
  Inbox       http://localhost:${PORTS.inbox}
  API         http://localhost:${PORTS.api}
  Test login  ${email} (its code arrives in the inbox)

  Ctrl-C stops everything.
`);
};

const missingPrerequisite = await findMissingPrerequisite(PORTS);
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

mkdirSync(STATE_DIRECTORY, { recursive: true });
const commands = createCommands({
  ports: PORTS,
  apiHost: process.env.API_HOST ?? '127.0.0.1',
  serverEnv: { DATABASE_URL, REDIS_URL },
  scheduleFile: path.join(STATE_DIRECTORY, 'beat-schedule'),
});
runOrExit(commands.manage('prepare_database'));
runOrExit(commands.manage('seed'));

const { result } = concurrently(
  [
    { name: 'api', ...commands.api },
    { name: 'worker', ...commands.worker },
    { name: 'beat', ...commands.beat },
    { name: 'mail', ...commands.mail },
    { name: 'metro', command: `react-native start --port ${PORTS.metro}` },
    {
      name: 'preview',
      ...commands.vite(`--port ${PORTS.preview} --strictPort --logLevel warn`),
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true },
);
waitForPorts().then(printAddresses);
await result.catch(() => {
  process.exitCode = 1;
});
