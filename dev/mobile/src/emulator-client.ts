import { FUNCTIONS_REGION, type CallableName } from '@tabimikan/core';
import { createFirebaseTransport } from '@tabimikan/mobile/src/platform/backend/firebase-transport';
import { createIdentity, type Identity } from '@tabimikan/mobile/src/platform/identity/identity';
import type { SecureStorage } from '@tabimikan/mobile/src/platform/storage/secure-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import firebaseConfig from '../../../firebase.dev.json';

const { emulators } = firebaseConfig;
const WARM_UP_CALLABLES: CallableName[] = [
  'startPractice',
  'sendTurn',
  'endPractice',
  'checkEntitlement',
];

/** The emulators run on the machine that runs Metro. The browser preview has no `hostUri`. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? emulators.functions.host;
const firebaseApp = initializeApp({ projectId: 'demo-tabimikan', apiKey: 'demo-api-key' });

const functions = getFunctions(firebaseApp, FUNCTIONS_REGION);
connectFunctionsEmulator(functions, host, emulators.functions.port);

export const emulatorTransport = createFirebaseTransport(functions);

export function createEmulatorIdentity(
  persistence: Persistence,
  secureStorage: SecureStorage,
): Identity {
  const auth = initializeAuth(firebaseApp, { persistence });
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  return createIdentity({ auth, secureStorage, createUuid: randomUUID });
}

/** The emulator starts one worker for each function on its first call, which takes seconds. */
export async function warmUpFunctions(): Promise<void> {
  const data = { devOptions: { isWarmUp: true } };
  await Promise.allSettled(WARM_UP_CALLABLES.map((name) => httpsCallable(functions, name)(data)));
}

/** Resolves with null when the dev server runs the scripted model. */
export async function fetchModelName(): Promise<string | null> {
  const { data } = await httpsCallable(functions, 'getDevStatus')();
  return z.object({ modelName: z.string().nullable() }).parse(data).modelName;
}
