import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@tabimikan/core';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import { emulators } from '../../../firebase.dev.json';

/** A Firebase client for the current test, signed in as a new anonymous user. */
export async function createEmulatorUser() {
  const app = initializeApp({ projectId: 'demo-tabimikan', apiKey: 'demo' }, randomUUID());
  onTestFinished(() => deleteApp(app));
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${emulators.auth.host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port);
  await signInAnonymously(auth);

  return {
    auth,
    call: async (name: string, data?: object) => (await httpsCallable(functions, name)(data)).data,
    stream: (name: string, data: object) => httpsCallable(functions, name).stream(data),
  };
}
