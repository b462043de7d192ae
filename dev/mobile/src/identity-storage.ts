import { secureStorage } from '@tabimikan/mobile/src/platform/storage/secure-storage';
import { getReactNativePersistence } from 'firebase/auth';

export const identityStorage = {
  secureStorage,
  authPersistence: getReactNativePersistence(secureStorage),
};
