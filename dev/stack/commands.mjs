import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/moonquill';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

/**
 * The shell commands of one stack, each as `{command, cwd, env}`.
 * `serverEnv` overrides the server's development settings.
 */
export const createCommands = ({ ports, apiHost, serverEnv, scheduleFile }) => {
  const createServerCommand = command => ({
    command: `.venv/bin/${command}`,
    cwd: SERVER_DIRECTORY,
    env: {
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
      ...serverEnv,
    },
  });
  const createAppCommand = command => ({
    command,
    cwd: ROOT_DIRECTORY,
    env: { VITE_API_URL: `http://localhost:${ports.api}` },
  });

  return {
    manage: args => createServerCommand(`python manage.py ${args}`),
    vite: args =>
      createAppCommand(`vite ${args} --config dev/web/vite.config.mjs`),
    api: createServerCommand(
      `uvicorn config.asgi:application --host ${apiHost} --port ${ports.api} --no-access-log --log-level warning`,
    ),
    worker: createServerCommand('celery --quiet --app config worker'),
    beat: createServerCommand(
      `celery --quiet --app config beat --schedule "${scheduleFile}"`,
    ),
    mail: createAppCommand(
      `maildev --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.inbox} --silent`,
    ),
  };
};
