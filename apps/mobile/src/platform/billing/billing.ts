import type { Entitlement, ProductId, Receipt } from '@tabimikan/core';
import type { Product, StoreClient, StoreTransaction } from './store-client';

/** The most receipts that the `checkEntitlement` callable accepts. */
const MAX_RECEIPT_COUNT = 10;

export type PurchaseOutcome =
  | { kind: 'purchased'; entitlement: Entitlement }
  | { kind: 'cancelled' }
  /** The payment awaits approval or cash. `currentEntitlement` grants it once it is paid. */
  | { kind: 'pending' }
  /** Paid, but not yet verified. `currentEntitlement` and `restore` complete it. */
  | { kind: 'unverified' }
  | { kind: 'store-unreachable' }
  /** No payment was requested. */
  | { kind: 'server-unreachable' };

type RestoreOutcome =
  | { kind: 'restored'; entitlement: Entitlement }
  | { kind: 'nothing-to-restore' }
  | { kind: 'cancelled' }
  | { kind: 'store-unreachable' }
  | { kind: 'server-unreachable' };

export interface Billing {
  /** The plans on sale, monthly first. Rejects when the store is unreachable or lists none. */
  getProducts(): Promise<Product[]>;
  /** Never rejects. An existing subscription gives `purchased` without a second payment. */
  buy(productId: ProductId): Promise<PurchaseOutcome>;
  /** Never rejects. */
  restore(): Promise<RestoreOutcome>;
  /**
   * Verifies and finishes the device's transactions without prompting the user. Never rejects:
   * null means that nothing was learned, and the caller keeps its stored entitlement.
   */
  currentEntitlement(): Promise<Entitlement | null>;
  /** Opens the store's subscription settings. Rejects when they cannot be opened. */
  openSubscriptionManagement(productId: string | null): Promise<void>;
}

interface BillingDependencies {
  storeClient: StoreClient;
  /** Rejects when the server is unreachable or cannot verify `receipts`. */
  checkEntitlement(receipts: Receipt[]): Promise<Entitlement>;
}

export function createBilling({ storeClient, checkEntitlement }: BillingDependencies): Billing {
  let grantCount = 0;

  /** Returns null, and finishes nothing, when the server gives no answer. */
  async function verifyAndFinish(transactions: StoreTransaction[]): Promise<Entitlement | null> {
    const batch = transactions.slice(0, MAX_RECEIPT_COUNT);
    const entitlement = await checkEntitlement(batch.map(({ receipt }) => receipt)).catch(
      () => null,
    );
    if (entitlement === null) return null;

    // A refused transaction stays unfinished so that Google refunds it. An ended one is finished
    // because StoreKit would return it in place of the next purchase.
    const settledTransactions = batch.filter(({ hasEnded }) => entitlement.active || hasEnded);
    // The store lists a transaction again if finishing it fails.
    await Promise.allSettled(settledTransactions.map((transaction) => transaction.finish()));
    if (entitlement.active) grantCount += 1;
    return entitlement;
  }

  async function getProducts(): Promise<Product[]> {
    const products = await storeClient.getProducts();
    if (products.length === 0) throw new Error('The store lists none of PRODUCT_IDS');
    return products;
  }

  async function buy(productId: ProductId): Promise<PurchaseOutcome> {
    const previousEntitlement = await verifyAndFinish(await storeClient.getTransactions());
    if (previousEntitlement === null) return { kind: 'server-unreachable' };
    if (previousEntitlement.active) return { kind: 'purchased', entitlement: previousEntitlement };

    const payment = await storeClient.requestPayment(productId);
    if (payment.kind !== 'paid') return payment;
    const entitlement = await verifyAndFinish([payment.transaction]);
    return entitlement?.active ? { kind: 'purchased', entitlement } : { kind: 'unverified' };
  }

  async function restore(): Promise<RestoreOutcome> {
    if ((await storeClient.syncTransactions()) === 'cancelled') return { kind: 'cancelled' };
    const entitlement = await verifyAndFinish(await storeClient.getTransactions());
    if (entitlement === null) return { kind: 'server-unreachable' };
    return entitlement.active ? { kind: 'restored', entitlement } : { kind: 'nothing-to-restore' };
  }

  async function currentEntitlement(): Promise<Entitlement | null> {
    const initialGrantCount = grantCount;
    const transactions = await storeClient.getTransactions().catch(() => null);
    const entitlement = await verifyAndFinish(transactions ?? []);
    // An inactive answer is inconclusive after unreadable receipts or a concurrent purchase.
    const isConclusive = transactions !== null && grantCount === initialGrantCount;
    return entitlement?.active || isConclusive ? entitlement : null;
  }

  return {
    getProducts,
    buy: (productId) => buy(productId).catch(() => ({ kind: 'store-unreachable' })),
    restore: () => restore().catch(() => ({ kind: 'store-unreachable' })),
    currentEntitlement,
    openSubscriptionManagement: (productId) => storeClient.openSubscriptionManagement(productId),
  };
}
