import { Status } from '@apple/app-store-server-library';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startEntitlementFixture } from '../../test/entitlement-fixture';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** `user` subscribes through the App Store, with `remainingMs` left in the paid period. */
async function startWithSubscriber(remainingMs = 30 * DAY_MS) {
  const fixture = await startEntitlementFixture();
  const expiresDate = fixture.clock.now().getTime() + remainingMs;
  const receipt = fixture.appStore.setSubscription({ expiresDate });
  const entitlement = await fixture.service.checkEntitlement('user', [receipt]);
  return { ...fixture, receipt, entitlement, expiresDate };
}

describe('checkEntitlement', () => {
  it('grants a verified purchase', async () => {
    const { entitlement, expiresDate, clock } = await startWithSubscriber();
    expect(entitlement).toEqual({
      active: true,
      productId: 'unlimited.monthly',
      expiresAt: new Date(expiresDate).toISOString(),
      lastCheckedAt: clock.now().toISOString(),
    });
  });

  it("preserves the user document's other fields", async () => {
    const { service, appStore, documentStore } = await startEntitlementFixture();
    documentStore.documents.set('users/user', { allowance: 'unchanged' });
    await service.checkEntitlement('user', [appStore.setSubscription()]);
    expect(documentStore.documents.get('users/user')).toMatchObject({ allowance: 'unchanged' });
  });

  it.each(['apple', 'google'] as const)('stores nothing for a forged %s receipt', async (store) => {
    const { service, documentStore } = await startEntitlementFixture();
    const entitlement = await service.checkEntitlement('user', [{ store, token: 'forged' }]);
    expect(entitlement.active).toBe(false);
    expect(documentStore.documents.size).toBe(0);
  });

  it('keeps a subscription when an invalid receipt arrives', async () => {
    const { service } = await startWithSubscriber();
    const entitlement = await service.checkEntitlement('user', [{ store: 'apple', token: 'x' }]);
    expect(entitlement.active).toBe(true);
  });

  it('selects the purchase that lasts longest', async () => {
    const { service, appStore, receipt } = await startWithSubscriber();
    const yearly = { originalTransactionId: '2000', productId: 'unlimited.yearly' };
    const receipts = [receipt, appStore.setSubscription(yearly)];
    expect((await service.checkEntitlement('user', receipts)).productId).toBe('unlimited.yearly');
  });

  it('applies a refund at once, although the receipt is still validly signed', async () => {
    const { service, appStore, receipt } = await startWithSubscriber();
    appStore.setSubscription({ status: Status.REVOKED });
    expect((await service.checkEntitlement('user', [receipt])).active).toBe(false);
    expect((await service.getEntitlement('user')).active).toBe(false);
  });

  it('reports a store outage, and revokes nothing', async () => {
    const { service, appStore, receipt, entitlement } = await startWithSubscriber();
    appStore.state.failureStatus = 503;
    await expect(service.checkEntitlement('user', [receipt])).rejects.toMatchObject({
      reason: 'store-unavailable',
    });
    expect(await service.checkEntitlement('user', [])).toEqual(entitlement);
  });

  it('keeps the purchase token out of the log and the user document', async () => {
    const { service, googlePlay, documentStore, logger } = await startEntitlementFixture();
    const receipt = googlePlay.setSubscription();
    await service.checkEntitlement('user', [receipt]);
    googlePlay.state.failureStatus = 503;
    await service.checkEntitlement('user', []);
    expect(logger.error).toHaveBeenCalledOnce();
    const exposedData = [logger.error.mock.calls, documentStore.documents.get('users/user')];
    expect(JSON.stringify(exposedData)).not.toContain(receipt.token);
  });
});

describe('getEntitlement', () => {
  it('costs one read for a free user', async () => {
    const { service, documentStore } = await startEntitlementFixture();
    const readSpy = vi.spyOn(documentStore, 'read');
    expect((await service.getEntitlement('user')).active).toBe(false);
    expect(readSpy).toHaveBeenCalledOnce();
    expect(documentStore.documents.size).toBe(0);
  });

  it.each([
    [DAY_MS - 1, 0],
    [DAY_MS, 1],
    [DAY_MS + 1, 1],
  ])('after %i ms, queries the store %i times in two calls', async (elapsedMs, expectedCount) => {
    const { service, appStore, clock } = await startWithSubscriber();
    appStore.state.requestCount = 0;
    clock.advance(elapsedMs);
    await service.getEntitlement('user');
    await service.getEntitlement('user');
    expect(appStore.state.requestCount).toBe(expectedCount);
  });

  it('follows an App Store renewal without a new receipt', async () => {
    const { service, appStore, clock, expiresDate } = await startWithSubscriber(HOUR_MS);
    appStore.setSubscription({ transactionId: '1002', expiresDate: expiresDate + 30 * DAY_MS });
    clock.advance(HOUR_MS);
    expect(await service.getEntitlement('user')).toMatchObject({
      active: true,
      expiresAt: new Date(expiresDate + 30 * DAY_MS).toISOString(),
    });
  });

  it('follows a Google Play renewal without a new receipt', async () => {
    const { service, googlePlay, clock } = await startEntitlementFixture();
    const firstExpiry = new Date(clock.now().getTime() + HOUR_MS);
    const expiresAt = new Date(firstExpiry.getTime() + 30 * DAY_MS);
    const receipt = googlePlay.setSubscription({ expiresAt: firstExpiry });
    await service.checkEntitlement('user', [receipt]);
    googlePlay.setSubscription({ expiresAt });
    clock.advance(HOUR_MS);
    expect((await service.getEntitlement('user')).expiresAt).toBe(expiresAt.toISOString());
  });

  it('ends access at expiry, and resumes it when billing recovers', async () => {
    const { service, appStore, clock } = await startWithSubscriber(HOUR_MS);
    appStore.setSubscription({ status: Status.BILLING_RETRY });
    clock.advance(HOUR_MS);
    expect((await service.getEntitlement('user')).active).toBe(false);
    appStore.setSubscription();
    clock.advance(DAY_MS);
    expect((await service.getEntitlement('user')).active).toBe(true);
  });

  it.each([
    [7 * DAY_MS - 1, true],
    [7 * DAY_MS, true],
    [7 * DAY_MS + 1, false],
  ])('after a store outage of %i ms, is active: %s', async (outageMs, expectedActive) => {
    const { service, appStore, clock } = await startWithSubscriber(HOUR_MS);
    appStore.state.failureStatus = 503;
    clock.advance(DAY_MS);
    await service.getEntitlement('user');
    clock.advance(outageMs - DAY_MS);
    expect((await service.getEntitlement('user')).active).toBe(expectedActive);
  });

  it('falls back to the stored entitlement when the store never answers', async () => {
    const { service, appStore, clock, entitlement } = await startWithSubscriber();
    vi.spyOn(appStore.verifier, 'fetchActiveSubscription').mockReturnValue(new Promise(vi.fn()));
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    clock.advance(DAY_MS);
    const result = service.getEntitlement('user');
    await vi.advanceTimersByTimeAsync(3_000);
    expect(await result).toEqual(entitlement);
  });

  it('does not overwrite a purchase made while the store was being queried', async () => {
    const { service, appStore, googlePlay, clock } = await startWithSubscriber();
    vi.spyOn(appStore.verifier, 'fetchActiveSubscription').mockImplementation(async () => {
      await service.checkEntitlement('user', [googlePlay.setSubscription()]);
      return null;
    });
    clock.advance(DAY_MS);
    await service.getEntitlement('user');
    expect((await service.getEntitlement('user')).active).toBe(true);
  });
});
