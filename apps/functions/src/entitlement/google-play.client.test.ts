import { describe, expect, it } from 'vitest';
import { startLocalGooglePlay, type GoogleSubscription } from '../../test/local-google-play';

const PAST_DATE = new Date(Date.UTC(2021, 0));
const FUTURE_DATE = new Date(Date.UTC(2080, 0));

async function verifySubscription(subscription: GoogleSubscription) {
  const { verifier, state, setSubscription } = await startLocalGooglePlay();
  const result = await verifier.fetchActiveSubscription(setSubscription(subscription).token);
  return { result, acknowledgementPaths: state.acknowledgementPaths };
}

describe('Google Play subscription status', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants %s until expiry', async (state) => {
    expect((await verifySubscription({ state, expiresAt: FUTURE_DATE })).result).toEqual({
      productId: 'unlimited.monthly',
      expiresAt: FUTURE_DATE,
      replacedPurchaseId: null,
    });
  });

  it.each<GoogleSubscription>([
    { state: 'PENDING' },
    { state: 'PAUSED' },
    { state: 'ON_HOLD' },
    { state: 'EXPIRED' },
    { state: 'PENDING_PURCHASE_CANCELED' },
    { state: 'CANCELED', expiresAt: PAST_DATE },
    { productId: 'other.monthly' },
    { packageName: 'com.example.other' },
  ])('neither grants nor acknowledges %o', async (subscription) => {
    expect(await verifySubscription({ ...subscription, isAcknowledged: false })).toEqual({
      result: null,
      acknowledgementPaths: [],
    });
  });

  it.each(['forged-token', 'fake:unlimited.yearly:0', 'other/../play-token'])(
    'denies the token %s, which Google did not issue',
    async (token) => {
      const { verifier, setSubscription } = await startLocalGooglePlay();
      setSubscription({ token: 'play-token' });
      expect(await verifier.fetchActiveSubscription(token)).toBeNull();
    },
  );

  it('denies a token that Google has discarded', async () => {
    const { verifier, state } = await startLocalGooglePlay();
    state.failureStatus = 410;
    expect(await verifier.fetchActiveSubscription('play-token')).toBeNull();
  });

  it.each([401, 429, 503])('gives no verdict on HTTP %i, and does not retry', async (status) => {
    const { verifier, state } = await startLocalGooglePlay();
    state.failureStatus = status;
    await expect(verifier.fetchActiveSubscription('play-token')).rejects.toThrow(`HTTP ${status}`);
    expect(state.requestCount).toBe(1);
  });
});

describe('Google Play acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    expect((await verifySubscription({ isAcknowledged: false })).acknowledgementPaths).toEqual([
      expect.stringContaining('/subscriptions/unlimited.monthly/tokens/play-token:acknowledge'),
    ]);
  });

  it('does not acknowledge a purchase twice', async () => {
    expect((await verifySubscription({ isAcknowledged: true })).acknowledgementPaths).toEqual([]);
  });

  it('grants access when the acknowledgement fails', async () => {
    const { verifier, state, setSubscription } = await startLocalGooglePlay();
    state.acknowledgementStatus = 503;
    const { token } = setSubscription({ isAcknowledged: false });
    expect(await verifier.fetchActiveSubscription(token)).not.toBeNull();
  });
});
