import {
  CallableError,
  entitlementSchema,
  isEntitled,
  needsEntitlementCheck,
  type Entitlement,
  type Receipt,
} from '@tabimikan/core';
import type { Clock } from '../clock';
import type { DocumentStore } from '../database/document-store';
import { runWithDeadline } from '../deadline';
import type { Logger } from '../logger';
import type { ActiveSubscription, PurchaseVerifiers } from './purchase-verifier';
import { createPurchaseRepository, hashPurchase, type Purchase } from './purchase.repository';

/** A practice start may be waiting, and the stored entitlement is the fallback. */
const REFRESH_TIMEOUT_MS = 3_000;
/** Shorter than the app's 20 s deadline. */
const VERIFICATION_TIMEOUT_MS = 12_000;

export interface EntitlementService {
  /**
   * Verifies `receipts` with their stores and links `uid` to the one that lasts longest. Rejects
   * with `store-unavailable`, changing nothing, when a store gives no verdict on a receipt.
   */
  checkEntitlement(uid: string, receipts: Receipt[]): Promise<Entitlement>;
  /** The stored entitlement, refreshed at expiry or after 24 hours. Survives a store outage. */
  getEntitlement(uid: string): Promise<Entitlement>;
}

interface EntitlementDependencies {
  documentStore: DocumentStore;
  purchaseVerifiers: PurchaseVerifiers;
  clock: Clock;
  logger: Logger;
}

interface VerifiedPurchase {
  purchase: Purchase;
  subscription: ActiveSubscription;
}

export function createEntitlementService({
  documentStore,
  purchaseVerifiers,
  clock,
  logger,
}: EntitlementDependencies): EntitlementService {
  const purchases = createPurchaseRepository(documentStore);

  function toEntitlement(subscription: ActiveSubscription | null): Entitlement {
    return {
      active: subscription !== null,
      productId: subscription?.productId ?? null,
      expiresAt: subscription?.expiresAt.toISOString() ?? null,
      lastCheckedAt: clock.now().toISOString(),
    };
  }

  /** Logs a failure or timeout of `query`, and reports it as `unavailable`. */
  async function waitForStore<Value>(
    query: Promise<Value>,
    timeoutMs: number,
  ): Promise<Value | 'unavailable'> {
    try {
      return await runWithDeadline(
        () => query,
        timeoutMs,
        () => new Error(`Timed out after ${timeoutMs} ms`),
      );
    } catch (error) {
      logger.error('Store query failed', { cause: String(error) });
      return 'unavailable';
    }
  }

  async function verifyReceipt({ store, token }: Receipt): Promise<VerifiedPurchase[]> {
    const purchaseId = await purchaseVerifiers[store].resolvePurchaseId(token);
    if (purchaseId === null) {
      logger.warn('Invalid receipt', { store });
      return [];
    }
    const purchase = { store, purchaseId };
    const [subscription, isReplaced] = await Promise.all([
      purchaseVerifiers[store].fetchActiveSubscription(purchaseId),
      purchases.isReplaced(purchase),
    ]);
    return subscription === null || isReplaced ? [] : [{ purchase, subscription }];
  }

  async function grantPurchase(
    uid: string,
    { purchase, subscription }: VerifiedPurchase,
  ): Promise<Entitlement> {
    const purchaseHash = hashPurchase(purchase);
    const entitlement = toEntitlement(subscription);
    const [previous] = await Promise.all([
      purchases.readEntitlement(uid),
      purchases.linkInstall(uid, purchase),
    ]);
    await purchases.saveEntitlement(uid, { ...entitlement, purchaseHash });
    if (previous !== null && previous.purchaseHash !== purchaseHash) {
      await purchases.unlinkInstall(uid, previous.purchaseHash);
    }
    if (subscription.replacedPurchaseId !== null) {
      await purchases.markReplaced({ ...purchase, purchaseId: subscription.replacedPurchaseId });
    }
    return entitlement;
  }

  /** The entitlement from the purchase that `uid` is linked to, queried again if `isStale`. */
  async function resolveLinkedEntitlement(
    uid: string,
    isStale: (entitlement: Entitlement) => boolean,
  ): Promise<Entitlement> {
    const stored = await purchases.readEntitlement(uid);
    const purchase = stored && (await purchases.readLinkedPurchase(uid, stored.purchaseHash));
    if (stored === null || purchase === null) return toEntitlement(null);

    const lastKnown = entitlementSchema.parse(stored);
    if (!isStale(lastKnown)) return lastKnown;

    const subscription = await waitForStore(
      purchaseVerifiers[purchase.store].fetchActiveSubscription(purchase.purchaseId),
      REFRESH_TIMEOUT_MS,
    );
    if (subscription === 'unavailable') {
      return isEntitled(lastKnown, clock.now()) ? lastKnown : toEntitlement(null);
    }
    const entitlement = toEntitlement(subscription);
    await purchases.saveRefreshedEntitlement(uid, stored, entitlement);
    return entitlement;
  }

  return {
    async checkEntitlement(uid, receipts) {
      const results = await waitForStore(
        Promise.all(receipts.map(verifyReceipt)),
        VERIFICATION_TIMEOUT_MS,
      );
      if (results === 'unavailable') {
        throw new CallableError('store-unavailable', 'The store gave no verdict on receipts');
      }
      const longestPurchase = selectLongestPurchase(results.flat());
      return longestPurchase
        ? grantPurchase(uid, longestPurchase)
        : resolveLinkedEntitlement(uid, () => true);
    },

    getEntitlement: (uid) =>
      resolveLinkedEntitlement(uid, (stored) => needsEntitlementCheck(stored, clock.now())),
  };
}

/** Skips a purchase that another of `candidates` replaces, even if it would last longer. */
function selectLongestPurchase(candidates: VerifiedPurchase[]): VerifiedPurchase | null {
  const replacedIds = candidates.map(({ subscription }) => subscription.replacedPurchaseId);
  const [longest] = candidates
    .filter(({ purchase }) => !replacedIds.includes(purchase.purchaseId))
    .sort((a, b) => b.subscription.expiresAt.getTime() - a.subscription.expiresAt.getTime());
  return longest ?? null;
}
