import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRODUCT_IDS } from '@tabimikan/core';
import { z } from 'zod';
import type { ActiveSubscription, PurchaseVerifier } from './purchase-verifier';

const REQUEST_OPTIONS = { timeout: 10_000, retry: false };
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A cancelled subscription stays paid for until its expiry time. */
const GRANTING_STATES: unknown[] = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** Google's answers to a token that is forged, belongs to another app, or expired long ago. */
const INVALID_TOKEN_STATUSES: unknown[] = [400, 404, 410];

const requestErrorSchema = z
  .object({ status: z.number().optional(), code: z.unknown().optional() })
  .catch({});

type SubscriptionPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

interface GooglePlaySettings {
  packageName: string;
  /** Defaults to Google's endpoint and the function's service account. */
  clientOptions?: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>;
}

/** A purchase id is Play's purchase token, which renewals keep. */
export function createGooglePlayVerifier({
  packageName,
  clientOptions = { auth: new auth.GoogleAuth({ scopes: SCOPE }) },
}: GooglePlaySettings): PurchaseVerifier {
  const { purchases } = androidpublisher({ version: 'v3', ...clientOptions });

  async function fetchPurchase(token: string): Promise<SubscriptionPurchase | null> {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token }, REQUEST_OPTIONS)).data;
    } catch (error) {
      const { status, code } = requestErrorSchema.parse(error);
      if (INVALID_TOKEN_STATUSES.includes(status)) return null;
      // The original error holds the request URL, and so the token.
      throw new Error(`Google Play query failed: HTTP ${status}, code ${String(code)}`);
    }
  }

  return {
    resolvePurchaseId: async (token) => token,

    async fetchActiveSubscription(token) {
      const purchase = await fetchPurchase(token);
      const subscription = purchase && findActiveSubscription(purchase);
      if (subscription && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        const parameters = { packageName, subscriptionId: subscription.productId, token };
        // A failure must not withhold access: the device and the next query acknowledge too.
        await purchases.subscriptions.acknowledge(parameters, REQUEST_OPTIONS).catch(() => null);
      }
      return subscription;
    },
  };
}

function findActiveSubscription(purchase: SubscriptionPurchase): ActiveSubscription | null {
  if (!GRANTING_STATES.includes(purchase.subscriptionState)) return null;
  for (const lineItem of purchase.lineItems ?? []) {
    const productId = PRODUCT_IDS.find((id) => id === lineItem.productId);
    const expiresAt = new Date(lineItem.expiryTime ?? 0);
    if (productId !== undefined && expiresAt > new Date()) {
      return { productId, expiresAt, replacedPurchaseId: purchase.linkedPurchaseToken ?? null };
    }
  }
  return null;
}
