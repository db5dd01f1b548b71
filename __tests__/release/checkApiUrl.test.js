import { spawnSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('../../.ci/checkApiUrl.mjs');

const runCheck = apiUrl =>
  spawnSync(process.execPath, [SCRIPT_PATH, apiUrl], { encoding: 'utf8' });

test('a release accepts a public HTTPS address', () => {
  expect(runCheck('https://api.example.com').status).toBe(0);
});

test.each([
  '',
  'api.example.com',
  'http://api.example.com',
  'https://',
  'https://localhost:8000',
  'https://127.0.0.1',
  'https://[::1]',
  'https://laptop.local',
])('a release refuses API_URL="%s"', apiUrl => {
  expect(runCheck(apiUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('.env.production'),
  });
});
