import { describe, expect, it } from 'vitest';
import { startEntitlementFixture } from '../../test/entitlement-fixture';

describe('one purchase on several installs', () => {
  it.each([
    { restoreOrder: 'abcd', expectedActive: 'abcd' },
    { restoreOrder: 'abcde', expectedActive: 'abcde' },
    { restoreOrder: 'abcdef', expectedActive: 'bcdef' },
    { restoreOrder: 'abcdeaf', expectedActive: 'acdef' },
    { restoreOrder: 'abcdefa', expectedActive: 'acdef' },
  ])('serves $expectedActive after $restoreOrder', async ({ restoreOrder, expectedActive }) => {
    const { service, googlePlay } = await startEntitlementFixture();
    const receipt = googlePlay.setSubscription();
    for (const uid of restoreOrder) await service.checkEntitlement(uid, [receipt]);

    const uids = [...'abcdef'];
    const entitlements = await Promise.all(uids.map((uid) => service.getEntitlement(uid)));
    expect(uids.filter((_uid, index) => entitlements[index]?.active).join('')).toBe(expectedActive);
  });

  it('counts the receipts of different App Store renewals as one purchase', async () => {
    const { service, appStore } = await startEntitlementFixture();
    for (const uid of '123456') {
      await service.checkEntitlement(uid, [appStore.setSubscription({ transactionId: uid })]);
    }
    expect((await service.getEntitlement('1')).active).toBe(false);
    expect((await service.getEntitlement('6')).active).toBe(true);
  });
});

describe('a Google Play plan change', () => {
  async function startPlanChange(replacementState: string) {
    const { service, googlePlay } = await startEntitlementFixture();
    const oldReceipt = googlePlay.setSubscription({ token: 'old' });
    const newReceipt = googlePlay.setSubscription({
      token: 'new',
      productId: 'unlimited.yearly',
      state: replacementState,
      linkedPurchaseToken: 'old',
    });
    await service.checkEntitlement('user', [oldReceipt]);
    const entitlement = await service.checkEntitlement('user', [oldReceipt, newReceipt]);
    return { service, oldReceipt, entitlement };
  }

  it('invalidates the replaced token', async () => {
    const { service, oldReceipt, entitlement } = await startPlanChange('ACTIVE');
    expect(entitlement.productId).toBe('unlimited.yearly');
    expect((await service.checkEntitlement('other-user', [oldReceipt])).active).toBe(false);
  });

  it('keeps the old token while its replacement is pending', async () => {
    const { entitlement } = await startPlanChange('PENDING');
    expect(entitlement).toMatchObject({ active: true, productId: 'unlimited.monthly' });
  });
});
