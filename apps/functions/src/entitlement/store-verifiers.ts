import { z } from 'zod';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchase-verifier';

export const STORE_SECRET_NAMES = ['APPLE_PRIVATE_KEY'] as const;

const APPLE_API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const textSchema = z.string().min(1);
const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ISSUER_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: textSchema,
  APPLE_ROOT_CERTIFICATE: z.base64().min(1),
});
const googleSettingsSchema = z.object({ GOOGLE_PLAY_PACKAGE_NAME: textSchema });

function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const settings = schema.safeParse(process.env);
  if (settings.success) return settings.data;
  const names = settings.error.issues.map((issue) => issue.path.join('.'));
  throw new Error(`Missing or invalid settings: ${names.join(', ')}`);
}

async function loadAppStoreVerifier(): Promise<PurchaseVerifier> {
  const settings = readSettings(appleSettingsSchema);
  const { createAppStoreVerifier } = await import('./app-store.client');
  return createAppStoreVerifier({
    bundleId: settings.APPLE_BUNDLE_ID,
    appAppleId: settings.APPLE_APP_ID,
    issuerId: settings.APPLE_ISSUER_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_PRIVATE_KEY,
    rootCertificate: Buffer.from(settings.APPLE_ROOT_CERTIFICATE, 'base64'),
    apiUrls: APPLE_API_URLS,
  });
}

async function loadGooglePlayVerifier(): Promise<PurchaseVerifier> {
  const settings = readSettings(googleSettingsSchema);
  const { createGooglePlayVerifier } = await import('./google-play.client');
  return createGooglePlayVerifier({ packageName: settings.GOOGLE_PLAY_PACKAGE_NAME });
}

function createLazyVerifier(load: () => Promise<PurchaseVerifier>): PurchaseVerifier {
  let verifier: PurchaseVerifier | undefined;
  const getVerifier = async (): Promise<PurchaseVerifier> => (verifier ??= await load());
  return {
    resolvePurchaseId: async (token) => (await getVerifier()).resolvePurchaseId(token),
    fetchActiveSubscription: async (id) => (await getVerifier()).fetchActiveSubscription(id),
  };
}

/** Each store's settings and library load on its first query, which keeps cold starts short. */
export function createStoreVerifiers(): PurchaseVerifiers {
  return {
    apple: createLazyVerifier(loadAppStoreVerifier),
    google: createLazyVerifier(loadGooglePlayVerifier),
  };
}
