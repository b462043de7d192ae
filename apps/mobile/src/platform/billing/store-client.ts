import type { ProductId, Receipt } from '@tabimikan/core';

export interface Product {
  productId: ProductId;
  /** The renewal price as the store formats it, such as `¥28.00`. */
  displayPrice: string;
  /** The renewal price in units of `currency`, or null if the store gives no amount. */
  price: number | null;
  currency: string;
}

/** A paid transaction. A payment that is still pending has none. */
export interface StoreTransaction {
  receipt: Receipt;
  /** Whether the store reports it as expired or revoked, so that it can no longer grant access. */
  hasEnded: boolean;
  /** Tells the store that the purchase was delivered. Idempotent. */
  finish(): Promise<void>;
}

export type PaymentOutcome =
  { kind: 'paid'; transaction: StoreTransaction } | { kind: 'cancelled' } | { kind: 'pending' };

/** The device's app store. Every method rejects when the store cannot be reached. */
export interface StoreClient {
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet. */
  requestPayment(productId: ProductId): Promise<PaymentOutcome>;
  /** Current subscriptions first, then other unfinished transactions. Never prompts the user. */
  getTransactions(): Promise<StoreTransaction[]>;
  /** Refreshes the device's transactions from the store account. May prompt for a sign-in. */
  syncTransactions(): Promise<'synced' | 'cancelled'>;
  openSubscriptionManagement(productId: string | null): Promise<void>;
}
