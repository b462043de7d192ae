import { createFakePurchaseVerifiers } from '@tabimikan/dev-functions/src/fake-purchase-verifier';
import { createEntitlementService } from '@tabimikan/functions/src/entitlement/entitlement.service';
import { createMemoryDocumentStore } from '@tabimikan/functions/test/memory-document-store';
import { createBilling } from '@tabimikan/mobile/src/platform/billing/billing';
import { describe, expect, it } from 'vitest';
import {
  createFakeStoreClient,
  type FakeStoreMode,
} from '@tabimikan/dev-mobile/src/stand-ins/fake-billing';
import { createMemoryStorage } from '@tabimikan/dev-mobile/src/stand-ins/memory-storage';

function createFixture(mode: FakeStoreMode) {
  const state = { mode, now: new Date('2027-01-01T00:00:00Z') };
  const clock = { now: () => state.now };
  const storage = createMemoryStorage();
  const service = createEntitlementService({
    documentStore: createMemoryDocumentStore(),
    purchaseVerifiers: createFakePurchaseVerifiers(clock),
    clock,
    logger: console,
  });
  const createInstall = (uid: string) =>
    createBilling({
      storeClient: createFakeStoreClient({ storage, clock, getMode: () => state.mode }),
      checkEntitlement: (receipts) => service.checkEntitlement(uid, receipts),
    });
  return { state, createInstall, billing: createInstall('user') };
}

describe('the fake store with the fake verifier', () => {
  it.each([
    ['normal', 'purchased', true],
    ['unreachable', 'store-unreachable', false],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', true],
  ] as const)('in mode %s gives %s; later active: %s', async (mode, kind, expectedActive) => {
    const { billing, state } = createFixture(mode);
    expect((await billing.buy('unlimited.monthly')).kind).toBe(kind);
    state.mode = 'normal';
    expect((await billing.currentEntitlement())?.active).toBe(expectedActive);
  });

  it('restores under a new uid', async () => {
    const { billing, createInstall } = createFixture('normal');
    await billing.buy('unlimited.yearly');
    expect(await createInstall('new-user').restore()).toMatchObject({
      kind: 'restored',
      entitlement: { productId: 'unlimited.yearly' },
    });
  });

  it('renews on the clock', async () => {
    const { billing, state } = createFixture('normal');
    await billing.buy('unlimited.monthly');
    state.now = new Date('2027-01-31T00:00:00Z');
    expect((await billing.currentEntitlement())?.expiresAt).toBe('2027-03-02T00:00:00.000Z');
  });
});
