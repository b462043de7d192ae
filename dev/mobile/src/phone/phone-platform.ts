import { deviceRecognizer } from '@tabimikan/mobile/src/platform/speech/device-recognizer';
import { deviceSynthesizer } from '@tabimikan/mobile/src/platform/speech/device-synthesizer';
import { secureStorage } from '@tabimikan/mobile/src/platform/storage/secure-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { DevPlatform } from '../dev-platform';
import { createEmulatorIdentity } from '../emulator-client';
import { PhoneMenuTrigger } from './PhoneMenuTrigger';

export const phonePlatform: DevPlatform = {
  identity: createEmulatorIdentity(getReactNativePersistence(secureStorage), secureStorage),
  createSpeechServices: () => ({ recognizer: deviceRecognizer, synthesizer: deviceSynthesizer }),
  MenuTrigger: PhoneMenuTrigger,
};
