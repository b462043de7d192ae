import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import firebaseConfig from '../firebase.dev.json';
import { APP_URL } from './metro';
import { TOOL_ENVIRONMENT } from './tool-environment';

const LAN_CONFIG_PATH = 'firebase.lan.json';

/** Writes a config whose Auth and Functions emulators accept connections from other devices. */
function writeLanConfig(): string {
  const { auth, functions } = firebaseConfig.emulators;
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { ...auth, host: '0.0.0.0' },
    functions: { ...functions, host: '0.0.0.0' },
  };
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify({ ...firebaseConfig, emulators }));
  return LAN_CONFIG_PATH;
}

function describeModel(): string {
  return process.env.MODEL_API_KEY && process.env.MODEL_BASE_URL && process.env.MODEL_NAME
    ? process.env.MODEL_NAME
    : 'scripted (set MODEL_API_KEY, MODEL_BASE_URL and MODEL_NAME for a real one)';
}

function printInstructions(isLan: boolean): void {
  const phoneAccess = isLan
    ? "open the development build and enter this computer's LAN address, port 8081"
    : 'run `npm run dev -- --lan` and open a development build (see docs/development.md)';
  console.log(`
  Tabimikan is starting. Ctrl-C stops everything.
  Browser preview  ${APP_URL}
  On a phone       ${phoneAccess}
  Model            ${describeModel()}
`);
}

/** Runs the emulators with Metro (`--app`), with the given command, or alone. */
function main(): void {
  const { values, positionals } = parseArgs({
    options: { app: { type: 'boolean' }, lan: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const command = values.app
    ? `npm start -w @tabimikan/dev-mobile -- ${values.lan ? '--lan' : '--localhost'}`
    : positionals.join(' ');
  if (values.app) printInstructions(values.lan);

  // A positional command runs the tests, which expect the scripted model.
  const modelOverride = positionals.length > 0 ? { MODEL_API_KEY: '' } : {};
  const firebase = spawn(
    'firebase',
    [
      ...(command === '' ? ['emulators:start'] : ['emulators:exec', command]),
      ...['--config', values.lan ? writeLanConfig() : 'firebase.dev.json'],
      ...['--project', 'demo-tabimikan', '--only', 'auth,firestore,functions'],
    ],
    { env: { ...process.env, ...TOOL_ENVIRONMENT, ...modelOverride }, stdio: 'inherit' },
  );
  // The terminal sends Ctrl-C to the child as well; a second signal would skip its cleanup.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => firebase.kill('SIGTERM'));
  firebase.on('error', (error) => {
    console.error(`Cannot run the Firebase CLI (see README.md): ${error.message}`);
    process.exitCode = 1;
  });
  firebase.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 1;
  });
}

main();
