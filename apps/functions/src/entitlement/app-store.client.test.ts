import { Status } from '@apple/app-store-server-library';
import { describe, expect, it } from 'vitest';
import { encodeJwsSegment, generateCertificateChain } from '../../test/apple-certificate-chain';
import {
  buildTransaction,
  startLocalAppStore,
  TRUSTED_CHAIN,
  type AppleSubscription,
} from '../../test/local-app-store';

const PAST_MS = Date.UTC(2021, 0);
const FUTURE_MS = Date.UTC(2080, 0);

async function verifySubscription(subscription: AppleSubscription) {
  const { verifier, setSubscription } = await startLocalAppStore();
  const purchaseId = await verifier.resolvePurchaseId(setSubscription(subscription).token);
  expect(purchaseId).not.toBeNull();
  return verifier.fetchActiveSubscription(purchaseId ?? '');
}

function replacePayload(token: string, payload: object) {
  const [header, , signature] = token.split('.');
  return [header, encodeJwsSegment(payload), signature].join('.');
}

describe('App Store receipts', () => {
  const signTransaction = (overrides = {}) =>
    TRUSTED_CHAIN.signPayload(buildTransaction(overrides));

  it.each([
    ['is signed by another root', generateCertificateChain().signPayload(buildTransaction())],
    [
      'has an altered payload',
      replacePayload(signTransaction(), buildTransaction({ originalTransactionId: '2000' })),
    ],
    [
      'is unsigned',
      `${encodeJwsSegment({ alg: 'none' })}.${encodeJwsSegment(buildTransaction())}.`,
    ],
    ['belongs to another bundle', signTransaction({ bundleId: 'com.example.other' })],
    ['names the Xcode environment', signTransaction({ environment: 'Xcode' })],
    ['names the LocalTesting environment', signTransaction({ environment: 'LocalTesting' })],
    ['is not a JWS', 'not-a-receipt'],
  ])('rejects a receipt that %s', async (_description, token) => {
    const { verifier } = await startLocalAppStore();
    expect(await verifier.resolvePurchaseId(token)).toBeNull();
  });

  it('resolves a renewal to the same purchase id', async () => {
    const { verifier } = await startLocalAppStore();
    const renewal = signTransaction({ transactionId: '1002' });
    expect(await verifier.resolvePurchaseId(signTransaction())).toBe('Production:1000');
    expect(await verifier.resolvePurchaseId(renewal)).toBe('Production:1000');
  });
});

describe('App Store subscription status', () => {
  it.each(['Production', 'Sandbox'])('grants an active subscription in %s', async (environment) => {
    expect(await verifySubscription({ environment, expiresDate: FUTURE_MS })).toEqual({
      productId: 'unlimited.monthly',
      expiresAt: new Date(FUTURE_MS),
      replacedPurchaseId: null,
    });
  });

  it('grants a grace period until its end', async () => {
    const subscription = await verifySubscription({
      status: Status.BILLING_GRACE_PERIOD,
      expiresDate: PAST_MS,
      gracePeriodExpiresDate: FUTURE_MS,
    });
    expect(subscription?.expiresAt).toEqual(new Date(FUTURE_MS));
  });

  it.each<[string, AppleSubscription]>([
    ['an expired subscription', { status: Status.EXPIRED }],
    ['billing retry', { status: Status.BILLING_RETRY }],
    ['a revoked subscription', { status: Status.REVOKED }],
    ['a refunded transaction', { revocationDate: PAST_MS }],
    ['another product', { productId: 'other.monthly' }],
    [
      'an ended grace period',
      { status: Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate: PAST_MS },
    ],
  ])('denies %s', async (_description, subscription) => {
    expect(await verifySubscription(subscription)).toBeNull();
  });

  it('denies a transaction that Apple does not know', async () => {
    const { verifier } = await startLocalAppStore();
    expect(await verifier.fetchActiveSubscription('Production:1000')).toBeNull();
  });

  it('gives no verdict when the response is signed for another bundle', async () => {
    const { verifier, setSubscription } = await startLocalAppStore();
    setSubscription({ bundleId: 'com.example.other' });
    await expect(verifier.fetchActiveSubscription('Production:1000')).rejects.toThrow(
      'INVALID_APP_IDENTIFIER',
    );
  });

  it.each([401, 404, 429, 503])('gives no verdict on a bare HTTP %i', async (status) => {
    const { verifier, state } = await startLocalAppStore();
    state.failureStatus = status;
    await expect(verifier.fetchActiveSubscription('Production:1000')).rejects.toThrow(
      `HTTP ${status}`,
    );
  });
});
