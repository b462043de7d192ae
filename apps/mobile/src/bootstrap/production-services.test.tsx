const mockKeychain = new Map<string, string>();

jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      APP_BUNDLE_ID: 'com.example.tabimikan',
      APP_FIREBASE_API_KEY: 'api-key',
      APP_FIREBASE_APP_ID: 'app-id',
      APP_FIREBASE_PROJECT_ID: 'demo-tabimikan',
      APP_OPERATOR_NAME: 'Example',
      APP_SUPPORT_EMAIL: 'support@example.com',
      APP_AI_PROVIDER_NAME: 'Example',
    },
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-speech-recognition', () => ({}));
// The real package validates each key before it calls this native module.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void mockKeychain.delete(key),
}));

// Keeps Expo from replacing the mocked global fetch each time that it is loaded.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

let accountCount = 0;

/** Answers the two Identity Toolkit requests of an anonymous sign-in. */
async function respondAsAuthServer(url: string) {
  if (url.includes('accounts:signUp')) accountCount += 1;
  const localId = `uid-${accountCount}`;
  const body = { localId, idToken: 'id', refreshToken: 'refresh', expiresIn: '3600' };
  return { ok: true, json: async () => ({ ...body, users: [{ localId }] }) };
}

/** Loads the app's modules anew, as a restart does. Only the keychain is kept. */
function launchApp() {
  jest.resetModules();
  return jest.requireActual('./production-services').createProductionServices();
}

// Firebase Auth leaves its request timeout running after a failed request.
jest.useFakeTimers({ advanceTimers: true });

beforeEach(() => {
  // Firebase starts long timers, which would keep the test process alive.
  jest.useFakeTimers({ advanceTimers: true });
  mockKeychain.clear();
  accountCount = 0;
  globalThis.fetch = jest.fn(respondAsAuthServer);
});

afterEach(() => jest.useRealTimers());

test('the uid survives a restart', async () => {
  const uid = await launchApp().identity.signIn();

  expect(await launchApp().identity.signIn()).toBe(uid);
});

test('the install id survives a restart', async () => {
  const installId = await launchApp().identity.getInstallId();

  expect(await launchApp().identity.getInstallId()).toBe(installId);
});

test('concurrent sign-ins create one account', async () => {
  const { identity } = launchApp();

  await Promise.all([identity.signIn(), identity.signIn()]);

  expect(accountCount).toBe(1);
});

test('a failed sign-in is tried again on the next call', async () => {
  const { identity } = launchApp();
  globalThis.fetch.mockRejectedValueOnce(new Error('Network request failed'));

  await expect(identity.signIn()).rejects.toThrow();

  expect(await identity.signIn()).toBe('uid-1');
});

test('signing out leads to a new uid', async () => {
  const { identity } = launchApp();
  const uid = await identity.signIn();

  await identity.signOut();

  expect(await identity.signIn()).not.toBe(uid);
});
