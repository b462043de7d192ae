import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { TOOL_ENVIRONMENT } from './tool-environment';

const PORT = 8081;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

export const APP_URL = `http://localhost:${PORT}`;

function isMetroRunning(): Promise<boolean> {
  return fetch(`${APP_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Serves the dev app at `APP_URL` unless `npm run dev` already does. Returns the stop function. */
export async function startMetro(): Promise<() => void> {
  if (await isMetroRunning()) return () => {};
  const metro = spawn(
    process.execPath,
    ['../../node_modules/expo/bin/cli', 'start', '--localhost', '--port', `${PORT}`],
    {
      cwd: 'dev/mobile',
      env: { ...process.env, ...TOOL_ENVIRONMENT, CI: '1', NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isMetroRunning())) {
    if (metro.exitCode !== null || Date.now() > deadline) {
      metro.kill();
      throw new Error(`Metro did not answer at ${APP_URL} within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return () => void metro.kill();
}
