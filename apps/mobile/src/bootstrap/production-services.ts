import { FUNCTIONS_REGION } from '@tabimikan/core';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createMMKV } from 'react-native-mmkv';
import { createBackend } from '../platform/backend/backend.client';
import { createFirebaseTransport } from '../platform/backend/firebase-transport';
import { createIapStoreClient } from '../platform/billing/iap-store.client';
import { createVerifiedBilling } from '../platform/billing/verified-billing';
import { createIdentity } from '../platform/identity/identity';
import { deviceNetwork } from '../platform/network';
import type { Services } from '../platform/services';
import { deviceRecognizer } from '../platform/speech/device-recognizer';
import { deviceSynthesizer } from '../platform/speech/device-synthesizer';
import { secureStorage } from '../platform/storage/secure-storage';
import { systemClock } from '../platform/system-clock';
import { releaseSettingsSchema } from './release-settings.schema';

export function createProductionServices(): Services {
  const settings = releaseSettingsSchema.parse(Constants.expoConfig?.extra);
  const firebaseApp = initializeApp({
    apiKey: settings.APP_FIREBASE_API_KEY,
    appId: settings.APP_FIREBASE_APP_ID,
    projectId: settings.APP_FIREBASE_PROJECT_ID,
  });
  const auth = initializeAuth(firebaseApp, {
    persistence: getReactNativePersistence(secureStorage),
  });
  const identity = createIdentity({ auth, secureStorage, createUuid: randomUUID });
  const transport = createFirebaseTransport(getFunctions(firebaseApp, FUNCTIONS_REGION));
  const backend = createBackend({ transport, identity, network: deviceNetwork });

  return {
    backend,
    billing: createVerifiedBilling(createIapStoreClient(), backend),
    clock: systemClock,
    createUuid: randomUUID,
    identity,
    network: deviceNetwork,
    operator: {
      name: settings.APP_OPERATOR_NAME,
      supportEmail: settings.APP_SUPPORT_EMAIL,
      aiProviderName: settings.APP_AI_PROVIDER_NAME,
    },
    recognizer: deviceRecognizer,
    storage: createMMKV(),
    synthesizer: deviceSynthesizer,
  };
}
