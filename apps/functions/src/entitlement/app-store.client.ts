import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@tabimikan/core';
import fetch, { FetchError, type Response } from 'node-fetch';
import { z } from 'zod';
import type { ActiveSubscription, PurchaseVerifier } from './purchase-verifier';

const REQUEST_TIMEOUT_MS = 10_000;
/** App Review buys in Sandbox. The library's other environments skip the signature check. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

const purchaseIdSchema = z.tuple([z.enum(ENVIRONMENTS), z.string()]);

type AppStoreEnvironment = (typeof ENVIRONMENTS)[number];

export interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  apiUrls: Record<`${AppStoreEnvironment}`, string>;
}

/** Adds a timeout and a base URL, for which the library has no options. */
class ApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(settings: AppStoreSettings, environment: AppStoreEnvironment) {
    super(settings.privateKey, settings.keyId, settings.issuerId, settings.bundleId, environment);
    this.baseUrl = settings.apiUrls[environment];
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.baseUrl}${path}?${query}`;
    return fetch(url, { method, body, headers, timeout: REQUEST_TIMEOUT_MS });
  }
}

/** A purchase id is `<environment>:<originalTransactionId>`. */
export function createAppStoreVerifier(settings: AppStoreSettings): PurchaseVerifier {
  /** OCSP is off: a receipt only names a purchase, and Apple's API decides whether it is active. */
  function createSignatureVerifier(environment: AppStoreEnvironment): SignedDataVerifier {
    const { rootCertificate, bundleId, appAppleId } = settings;
    return new SignedDataVerifier([rootCertificate], false, environment, bundleId, appAppleId);
  }

  async function fetchLastTransaction(
    environment: AppStoreEnvironment,
    transactionId: string,
  ): Promise<LastTransactionsItem | null> {
    try {
      const client = new ApiClient(settings, environment);
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(transactionId);
      const items = groups.flatMap((group) => group.lastTransactions ?? []);
      return items.find((item) => item.originalTransactionId === transactionId) ?? null;
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
        return null;
      }
      throw error;
    }
  }

  async function fetchActiveSubscription(purchaseId: string): Promise<ActiveSubscription | null> {
    const [environment, transactionId] = purchaseIdSchema.parse(purchaseId.split(':'));
    const item = await fetchLastTransaction(environment, transactionId);
    if (item?.status !== Status.ACTIVE && item?.status !== Status.BILLING_GRACE_PERIOD) return null;

    const verifier = createSignatureVerifier(environment);
    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
    const productId = PRODUCT_IDS.find((id) => id === transaction.productId);
    if (productId === undefined || transaction.revocationDate !== undefined) return null;

    let expiryMs = transaction.expiresDate;
    if (item.status === Status.BILLING_GRACE_PERIOD) {
      const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
      expiryMs = renewal.gracePeriodExpiresDate;
      if (expiryMs !== undefined && expiryMs <= Date.now()) return null;
    }
    if (expiryMs === undefined) return null;
    return { productId, expiresAt: new Date(expiryMs), replacedPurchaseId: null };
  }

  return {
    async resolvePurchaseId(token) {
      for (const environment of ENVIRONMENTS) {
        try {
          const verifier = createSignatureVerifier(environment);
          const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(token);
          return originalTransactionId ? `${environment}:${originalTransactionId}` : null;
        } catch (error) {
          if (!(error instanceof VerificationException)) throw error;
          if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) return null;
        }
      }
      return null;
    },

    fetchActiveSubscription: (purchaseId) =>
      fetchActiveSubscription(purchaseId).catch((error: unknown) => {
        throw new Error(`App Store query failed: ${describeError(error)}`);
      }),
  };
}

/** The library's errors have no message, and a network error's message holds the request URL. */
function describeError(error: unknown): string {
  if (error instanceof APIException) {
    return `HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`;
  }
  if (error instanceof VerificationException) return VerificationStatus[error.status];
  return error instanceof FetchError ? (error.code ?? error.type) : String(error);
}
