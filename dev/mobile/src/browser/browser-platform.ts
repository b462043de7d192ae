import type { SecureStorage } from '@tabimikan/mobile/src/platform/storage/secure-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { DevPlatform } from '../dev-platform';
import { createEmulatorIdentity } from '../emulator-client';
import { createBrowserSynthesizer } from '../stand-ins/browser-synthesizer';
import { createFakeRecognizer } from '../stand-ins/fake-recognizer';
import { BrowserMenuTrigger } from './BrowserMenuTrigger';

/** Browsers have no keychain, so the identity stays in localStorage. */
const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserPlatform: DevPlatform = {
  identity: createEmulatorIdentity(browserLocalPersistence, secureStorage),
  createSpeechServices: (devSettings) => ({
    recognizer: createFakeRecognizer({
      getMode: () => devSettings.getState().microphone,
      getTranscript: ({ contextualStrings }) => contextualStrings[0] ?? 'お願いします',
    }),
    synthesizer: createBrowserSynthesizer(() => devSettings.getState().voice),
  }),
  MenuTrigger: BrowserMenuTrigger,
};
