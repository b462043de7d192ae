import { signInAnonymously, signOut, type Auth } from 'firebase/auth';
import type { SecureStorage } from '../storage/secure-storage';

const INSTALL_ID_KEY = 'installId';

export interface Identity {
  /** Resolves with the uid, creating the anonymous account if the device has none. */
  signIn(): Promise<string>;
  /** Deletes the stored uid and the install id. The next `signIn` creates a new account. */
  signOut(): Promise<void>;
  getInstallId(): Promise<string>;
}

interface IdentityOptions {
  auth: Auth;
  secureStorage: SecureStorage;
  createUuid: () => string;
}

export function createIdentity({ auth, secureStorage, createUuid }: IdentityOptions): Identity {
  // Concurrent sign-ins would each create an account, so callers share the one in flight.
  let pendingSignIn: Promise<string> | null = null;

  async function getInstallId(): Promise<string> {
    const storedInstallId = await secureStorage.getItem(INSTALL_ID_KEY);
    if (storedInstallId !== null) return storedInstallId;
    const installId = createUuid();
    await secureStorage.setItem(INSTALL_ID_KEY, installId);
    return installId;
  }

  async function restoreOrCreateUser(): Promise<string> {
    await auth.authStateReady();
    if (auth.currentUser !== null) return auth.currentUser.uid;
    await getInstallId();
    return (await signInAnonymously(auth)).user.uid;
  }

  return {
    getInstallId,
    signIn() {
      pendingSignIn ??= restoreOrCreateUser().finally(() => {
        pendingSignIn = null;
      });
      return pendingSignIn;
    },
    async signOut() {
      await signOut(auth);
      await secureStorage.removeItem(INSTALL_ID_KEY);
    },
  };
}
