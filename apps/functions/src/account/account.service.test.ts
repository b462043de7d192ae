import { describe, expect, it, vi } from 'vitest';
import { startEntitlementFixture } from '../../test/entitlement-fixture';
import { startSessionFixture, UID } from '../../test/handlers-fixture';
import { CHECKOUT } from '../../test/turn-context';
import { createAccountService } from './account.service';

async function startWithSubscriber() {
  const { service: entitlements, googlePlay, documentStore } = await startEntitlementFixture();
  const receipt = googlePlay.setSubscription();
  await entitlements.checkEntitlement('deleted-uid', [receipt]);
  documentStore.documents.set('users/deleted-uid/sessions/1', {});
  documentStore.documents.set('users/deleted-uid/reports/1', {});
  const deleteAuthUser = vi.fn<(uid: string) => Promise<void>>().mockResolvedValue();
  const clock = { now: () => new Date() };
  const account = createAccountService({ documentStore, clock, deleteAuthUser });
  const serializeDocuments = () => JSON.stringify([...documentStore.documents]);
  return { account, entitlements, googlePlay, receipt, deleteAuthUser, serializeDocuments };
}

describe('deleteUserData', () => {
  it('removes the uid, its purchase token and the Auth user', async () => {
    const { account, receipt, deleteAuthUser, serializeDocuments } = await startWithSubscriber();
    await account.deleteUserData('deleted-uid');
    expect(serializeDocuments()).not.toContain('deleted-uid');
    expect(serializeDocuments()).not.toContain(receipt.token);
    expect(deleteAuthUser).toHaveBeenCalledExactlyOnceWith('deleted-uid');
  });

  it('leaves no link in a purchase that the uid used earlier', async () => {
    const { account, entitlements, googlePlay, serializeDocuments } = await startWithSubscriber();
    const secondReceipt = googlePlay.setSubscription({ token: 'second' });
    await entitlements.checkEntitlement('deleted-uid', [secondReceipt]);
    await account.deleteUserData('deleted-uid');
    expect(serializeDocuments()).not.toContain('deleted-uid');
  });

  it("keeps the purchase's other installs entitled", async () => {
    const { account, entitlements, receipt } = await startWithSubscriber();
    await entitlements.checkEntitlement('other-uid', [receipt]);
    await account.deleteUserData('deleted-uid');
    expect((await entitlements.getEntitlement('other-uid')).active).toBe(true);
  });

  it('leaves the purchase restorable under a new uid', async () => {
    const { account, entitlements, receipt } = await startWithSubscriber();
    await account.deleteUserData('deleted-uid');
    expect((await entitlements.checkEntitlement('new-uid', [receipt])).active).toBe(true);
  });

  it('can be retried after Auth fails', async () => {
    const { account, deleteAuthUser } = await startWithSubscriber();
    deleteAuthUser.mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(account.deleteUserData('deleted-uid')).rejects.toThrow('Auth is unavailable');
    await account.deleteUserData('deleted-uid');
    expect(deleteAuthUser).toHaveBeenCalledTimes(2);
  });
});

describe('the unexpired ID token of a deleted account', () => {
  it.each([
    ['startPractice', 'account-deleted'],
    ['checkEntitlement', 'account-deleted'],
    ['sendTurn', 'unknown-session'],
  ] as const)('gets %s refused with %s, and stores nothing', async (name, reason) => {
    const { handlers, documentStore, sessionId } = await startSessionFixture();
    await handlers.deleteUserData({ uid: UID, data: null });
    const receipts = [{ store: 'apple', token: 'receipt' }];
    const data = { subSceneId: CHECKOUT.id, sessionId, text: 'はい', receipts };

    await expect(handlers[name]({ uid: UID, data })).rejects.toMatchObject({ reason });
    expect(JSON.stringify([...documentStore.documents])).not.toContain(UID);
  });
});
