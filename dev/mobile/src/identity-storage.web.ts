import type { SecureStorage } from '@tabimikan/mobile/src/platform/storage/secure-storage';
import { browserLocalPersistence } from 'firebase/auth';

/** Browsers have no keychain, so the identity stays in localStorage. */
const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const identityStorage = { secureStorage, authPersistence: browserLocalPersistence };
