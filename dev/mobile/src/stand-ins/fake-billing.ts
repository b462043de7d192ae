import { PRODUCT_IDS, type ProductId } from '@tabimikan/core';
import type {
  Product,
  StoreClient,
  StoreTransaction,
} from '@tabimikan/mobile/src/platform/billing/store-client';
import type { KeyValueStorage } from '@tabimikan/mobile/src/platform/storage/key-value-storage';
import { openRecord } from '@tabimikan/mobile/src/platform/storage/record';
import { z } from 'zod';

export type FakeStoreMode = 'normal' | 'unreachable' | 'cancel' | 'pending';

interface FakeStoreDependencies {
  /** The store account: a purchase is restorable until this storage is cleared. */
  storage: KeyValueStorage;
  clock: { now(): Date };
  getMode(): FakeStoreMode;
}

const PRICES: Record<ProductId, number> = { 'unlimited.monthly': 28, 'unlimited.yearly': 168 };
const PRODUCTS = PRODUCT_IDS.map((productId): Product => {
  const price = PRICES[productId];
  return { productId, displayPrice: `¥${price}`, price, currency: 'CNY' };
});

const purchaseSchema = z.object({ token: z.string(), isPending: z.boolean() });

function toTransaction(token: string): StoreTransaction {
  return { receipt: { store: 'apple', token }, hasEnded: false, finish: () => Promise.resolve() };
}

/** A store with one subscription slot. A pending payment is approved on return to `normal`. */
export function createFakeStoreClient({
  storage,
  clock,
  getMode,
}: FakeStoreDependencies): StoreClient {
  const record = openRecord(storage, 'fake-store', { version: 1, schema: purchaseSchema });

  function assertReachable(): void {
    if (getMode() === 'unreachable') throw new Error('The fake store is in mode unreachable');
  }

  return {
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },

    async requestPayment(productId) {
      assertReachable();
      if (getMode() === 'cancel') return { kind: 'cancelled' };
      const token = `fake:${productId}:${clock.now().getTime()}`;
      const isPending = getMode() === 'pending';
      record.write({ token, isPending });
      return isPending ? { kind: 'pending' } : { kind: 'paid', transaction: toTransaction(token) };
    },

    async getTransactions() {
      assertReachable();
      const purchase = record.read();
      if (purchase === null || (purchase.isPending && getMode() !== 'normal')) return [];
      if (purchase.isPending) record.write({ ...purchase, isPending: false });
      return [toTransaction(purchase.token)];
    },

    async syncTransactions() {
      assertReachable();
      return 'synced';
    },

    // The fake store has no settings page.
    openSubscriptionManagement: async () => assertReachable(),
  };
}
