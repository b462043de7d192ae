import { Status, type JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { createAppStoreVerifier } from '../src/entitlement/app-store.client';
import { generateCertificateChain, generateKeyPair } from './apple-certificate-chain';
import { startJsonServer, type JsonResponse } from './json-server';

export const BUNDLE_ID = 'com.example.tabimikan';
export const TRUSTED_CHAIN = generateCertificateChain();

export interface AppleSubscription extends JWSTransactionDecodedPayload {
  status?: Status;
  gracePeriodExpiresDate?: number;
}

export function buildTransaction(overrides: JWSTransactionDecodedPayload = {}) {
  return {
    originalTransactionId: '1000',
    transactionId: '1001',
    bundleId: BUNDLE_ID,
    productId: 'unlimited.monthly',
    environment: 'Production',
    signedDate: Date.now(),
    expiresDate: Date.UTC(2090, 0),
    ...overrides,
  };
}

/** Serves the App Store Server API's subscription statuses to the production verifier. */
export async function startLocalAppStore() {
  const responses = new Map<string, JsonResponse>();
  const notFound = { status: 404, body: { errorCode: 4040010 } };
  const state = { failureStatus: null as number | null, requestCount: 0 };

  const url = await startJsonServer((request) => {
    state.requestCount += 1;
    if (state.failureStatus !== null) return { status: state.failureStatus, body: {} };
    if (!request.headers.authorization?.startsWith('Bearer ey')) return { status: 401, body: {} };
    return responses.get(new URL(request.url ?? '', url).pathname) ?? notFound;
  });

  /** Sets what the API reports for the subscription, and returns its receipt. */
  function setSubscription({
    status = Status.ACTIVE,
    gracePeriodExpiresDate,
    ...overrides
  }: AppleSubscription = {}) {
    const transaction = buildTransaction(overrides);
    const { environment, originalTransactionId, signedDate } = transaction;
    const signedTransactionInfo = TRUSTED_CHAIN.signPayload(transaction);
    const renewal = { environment, originalTransactionId, signedDate, gracePeriodExpiresDate };
    const signedRenewalInfo = TRUSTED_CHAIN.signPayload(renewal);
    const item = { status, originalTransactionId, signedTransactionInfo, signedRenewalInfo };
    responses.set(`/${environment}/inApps/v1/subscriptions/${originalTransactionId}`, {
      status: 200,
      body: { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [item] }] },
    });
    return { store: 'apple', token: signedTransactionInfo } as const;
  }

  const verifier = createAppStoreVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: 1234,
    issuerId: 'test-issuer',
    keyId: 'test-key',
    privateKey: generateKeyPair().privateKey,
    rootCertificate: TRUSTED_CHAIN.rootCertificate,
    apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
  });

  return { verifier, state, setSubscription };
}
