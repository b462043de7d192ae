import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildTransaction, BUNDLE_ID, TRUSTED_CHAIN } from '../../test/local-app-store';
import { createStoreVerifiers } from './store-verifiers';

function stubAppleSettings() {
  vi.stubEnv('APPLE_BUNDLE_ID', BUNDLE_ID);
  vi.stubEnv('APPLE_APP_ID', '1234');
  vi.stubEnv('APPLE_ISSUER_ID', 'test-issuer');
  vi.stubEnv('APPLE_KEY_ID', 'test-key');
  vi.stubEnv('APPLE_PRIVATE_KEY', 'test-private-key');
  vi.stubEnv('APPLE_ROOT_CERTIFICATE', TRUSTED_CHAIN.rootCertificate.toString('base64'));
}

afterEach(() => vi.unstubAllEnvs());

describe('createStoreVerifiers', () => {
  it('reads its settings at first use', async () => {
    const { apple } = createStoreVerifiers();
    stubAppleSettings();
    const token = TRUSTED_CHAIN.signPayload(buildTransaction());
    expect(await apple.resolvePurchaseId(token)).toBe('Production:1000');
  });

  it("rejects the fake store's receipt", async () => {
    stubAppleSettings();
    const { apple } = createStoreVerifiers();
    expect(await apple.resolvePurchaseId('fake:unlimited.yearly:0')).toBeNull();
  });

  it.each([
    ['apple', 'APPLE_APP_ID'],
    ['apple', 'APPLE_PRIVATE_KEY'],
    ['google', 'GOOGLE_PLAY_PACKAGE_NAME'],
  ] as const)('fails by name when %s lacks %s', async (store, name) => {
    stubAppleSettings();
    vi.stubEnv(name, undefined);
    await expect(createStoreVerifiers()[store].resolvePurchaseId('token')).rejects.toThrow(
      `Missing or invalid settings: ${name}`,
    );
  });
});
