import type { ProductId, Receipt } from '@tabimikan/core';

export interface ActiveSubscription {
  productId: ProductId;
  /** The end of the paid period, or of the grace period. */
  expiresAt: Date;
  /** The purchase of the same store that this one supersedes. */
  replacedPurchaseId: string | null;
}

/**
 * One app store. A method rejects only when the store gives no verdict, with an error whose
 * message contains no receipt or token.
 */
export interface PurchaseVerifier {
  /** The id that the purchase keeps across renewals, or null for an invalid `token`. */
  resolvePurchaseId(token: string): Promise<string | null>;
  /** The purchase's state at the store, or null when it grants no access. */
  fetchActiveSubscription(purchaseId: string): Promise<ActiveSubscription | null>;
}

export type PurchaseVerifiers = Record<Receipt['store'], PurchaseVerifier>;
