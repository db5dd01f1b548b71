import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { DATABASE_URL, REDIS_URL, SERVER_DIRECTORY } from './commands.mjs';

const REQUIRED_PROGRAMS = ['ffmpeg', 'flite'];
const CONNECT_TIMEOUT_MS = 3000;

/** The absolute path of the first of `names` on PATH, or undefined. */
export const findProgram = (...names) =>
  names
    .flatMap(name =>
      process.env.PATH.split(path.delimiter).map(directory =>
        path.join(directory, name),
      ),
    )
    .find(existsSync);

export const isListening = (host, port) =>
  new Promise(resolve => {
    const socket = net.connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
    const finishProbe = isConnected => {
      socket.destroy();
      resolve(isConnected);
    };
    socket.on('connect', () => finishProbe(true));
    socket.on('error', () => finishProbe(false));
    socket.on('timeout', () => finishProbe(false));
  });

// A URL with no host names a Unix socket, which the server checks itself.
const isServiceRunning = (url, defaultPort) => {
  const { hostname, port } = new URL(url);
  return !hostname || isListening(hostname, Number(port || defaultPort));
};

/** Describes the first missing prerequisite in one line; null when none is missing. */
export const findMissingPrerequisite = async ports => {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    return "The server's packages are missing. Run: poetry -C server install";
  }
  const missingProgram = REQUIRED_PROGRAMS.find(name => !findProgram(name));
  if (missingProgram) {
    return `${missingProgram} is not on PATH. Install it.`;
  }
  if (!(await isServiceRunning(DATABASE_URL, 5432))) {
    return 'PostgreSQL is not reachable. Start it, or set DATABASE_URL.';
  }
  if (!(await isServiceRunning(REDIS_URL, 6379))) {
    return 'Redis is not reachable. Start it, or set REDIS_URL.';
  }
  for (const [name, port] of Object.entries(ports)) {
    if (await isListening('localhost', port)) {
      return `Port ${port} (${name}) is in use. Stop the process that listens on it.`;
    }
  }
  return null;
};
