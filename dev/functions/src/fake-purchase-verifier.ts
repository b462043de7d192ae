import { PRODUCT_IDS, type ProductId } from '@tabimikan/core';
import type { Clock } from '@tabimikan/functions/src/clock';
import type {
  PurchaseVerifier,
  PurchaseVerifiers,
} from '@tabimikan/functions/src/entitlement/purchase-verifier';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS: Record<ProductId, number> = {
  'unlimited.monthly': 30 * DAY_MS,
  'unlimited.yearly': 365 * DAY_MS,
};
/** The fake store's token: `fake:<productId>:<purchase time in epoch milliseconds>`. */
const TOKEN_PATTERN = /^fake:([\w.]+):(\d{1,14})$/;

/** Accepts the fake store's tokens as subscriptions that renew forever on `clock`. */
export function createFakePurchaseVerifiers(clock: Clock): PurchaseVerifiers {
  const verifier: PurchaseVerifier = {
    resolvePurchaseId: async (token) => (TOKEN_PATTERN.test(token) ? token : null),

    async fetchActiveSubscription(purchaseId) {
      const [, tokenProductId, purchaseTime] = TOKEN_PATTERN.exec(purchaseId) ?? [];
      const productId = PRODUCT_IDS.find((id) => id === tokenProductId);
      if (productId === undefined) return null;

      const elapsedMs = Math.max(0, clock.now().getTime() - Number(purchaseTime));
      const periodCount = Math.floor(elapsedMs / PERIOD_MS[productId]) + 1;
      const expiresAt = new Date(Number(purchaseTime) + periodCount * PERIOD_MS[productId]);
      return { productId, expiresAt, replacedPurchaseId: null };
    },
  };
  return { apple: verifier, google: verifier };
}
