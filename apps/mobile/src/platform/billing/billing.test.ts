import { CALLABLE_SCHEMAS, type Entitlement, type Receipt } from '@tabimikan/core';
import { describe, expect, it, vi } from 'vitest';
import { createBilling } from './billing';
import type { StoreClient } from './store-client';

const PRODUCT_ID = 'unlimited.monthly';
const INACTIVE: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: '2027-01-01T00:00:00.000Z',
};
const ACTIVE: Entitlement = { ...INACTIVE, active: true, productId: PRODUCT_ID };
const NETWORK_ERROR = new Error('Network request failed');

function buildTransaction(token = 'valid', hasEnded = false) {
  return { receipt: { store: 'apple' as const, token }, hasEnded, finish: vi.fn(async () => {}) };
}

function createFixture(transaction = buildTransaction()) {
  const storeClient = vi.mockObject<StoreClient>(
    {
      getProducts: async () => [],
      requestPayment: async () => ({ kind: 'paid', transaction }),
      getTransactions: async () => [],
      syncTransactions: async () => 'synced',
      openSubscriptionManagement: async () => {},
    },
    { spy: true },
  );
  const checkEntitlement = vi.fn(async (receipts: Receipt[]) => {
    CALLABLE_SCHEMAS.checkEntitlement.input.parse({ receipts });
    return receipts.some(({ token }) => token === 'valid') ? ACTIVE : INACTIVE;
  });
  const billing = createBilling({ storeClient, checkEntitlement });
  return { billing, storeClient, checkEntitlement, transaction };
}

describe('getProducts', () => {
  it('rejects when the store lists no plan', async () => {
    await expect(createFixture().billing.getProducts()).rejects.toThrow('PRODUCT_IDS');
  });
});

describe('buy', () => {
  it('grants and finishes a verified payment', async () => {
    const { billing, transaction } = createFixture();
    expect(await billing.buy(PRODUCT_ID)).toEqual({ kind: 'purchased', entitlement: ACTIVE });
    expect(transaction.finish).toHaveBeenCalledOnce();
  });

  it.each(['cancelled', 'pending'] as const)('grants nothing when %s', async (kind) => {
    const { billing, storeClient } = createFixture();
    storeClient.requestPayment.mockResolvedValue({ kind });
    expect(await billing.buy(PRODUCT_ID)).toEqual({ kind });
  });

  it.each(['getTransactions', 'requestPayment'] as const)('reports a failed %s', async (method) => {
    const { billing, storeClient } = createFixture();
    storeClient[method].mockRejectedValue(NETWORK_ERROR);
    expect(await billing.buy(PRODUCT_ID)).toEqual({ kind: 'store-unreachable' });
  });

  it('takes no payment while the server is unreachable', async () => {
    const { billing, storeClient, checkEntitlement } = createFixture();
    checkEntitlement.mockRejectedValue(NETWORK_ERROR);
    expect(await billing.buy(PRODUCT_ID)).toEqual({ kind: 'server-unreachable' });
    expect(storeClient.requestPayment).not.toHaveBeenCalled();
  });

  it('takes no second payment from a subscriber', async () => {
    const { billing, storeClient, transaction } = createFixture();
    storeClient.getTransactions.mockResolvedValue([transaction]);
    expect((await billing.buy('unlimited.yearly')).kind).toBe('purchased');
    expect(storeClient.requestPayment).not.toHaveBeenCalled();
  });

  it('leaves a payment unfinished when the server fails after it', async () => {
    const { billing, checkEntitlement, transaction } = createFixture();
    checkEntitlement.mockResolvedValueOnce(INACTIVE).mockRejectedValueOnce(NETWORK_ERROR);
    expect(await billing.buy(PRODUCT_ID)).toEqual({ kind: 'unverified' });
    expect(transaction.finish).not.toHaveBeenCalled();
  });

  it('leaves a payment unfinished when the server refuses it', async () => {
    const { billing, transaction } = createFixture(buildTransaction('refused'));
    expect(await billing.buy(PRODUCT_ID)).toEqual({ kind: 'unverified' });
    expect(transaction.finish).not.toHaveBeenCalled();
  });

  it('grants a verified payment that cannot be finished', async () => {
    const { billing, transaction } = createFixture();
    transaction.finish.mockRejectedValue(NETWORK_ERROR);
    expect((await billing.buy(PRODUCT_ID)).kind).toBe('purchased');
  });

  it('finishes an ended transaction before it requests payment', async () => {
    const { billing, storeClient } = createFixture();
    const endedTransaction = buildTransaction('expired', true);
    storeClient.getTransactions.mockResolvedValue([endedTransaction]);
    await billing.buy(PRODUCT_ID);
    expect(endedTransaction.finish).toHaveBeenCalledBefore(storeClient.requestPayment);
  });
});

describe('restore', () => {
  it('restores a subscription', async () => {
    const { billing, storeClient, transaction } = createFixture();
    storeClient.getTransactions.mockResolvedValue([transaction]);
    expect(await billing.restore()).toEqual({ kind: 'restored', entitlement: ACTIVE });
  });

  it('reports an account without a purchase', async () => {
    expect(await createFixture().billing.restore()).toEqual({ kind: 'nothing-to-restore' });
  });

  it('reports a cancelled store sign-in', async () => {
    const { billing, storeClient } = createFixture();
    storeClient.syncTransactions.mockResolvedValue('cancelled');
    expect(await billing.restore()).toEqual({ kind: 'cancelled' });
  });

  it('reports an unreachable store', async () => {
    const { billing, storeClient } = createFixture();
    storeClient.syncTransactions.mockRejectedValue(NETWORK_ERROR);
    expect(await billing.restore()).toEqual({ kind: 'store-unreachable' });
  });

  it('reports an unreachable server', async () => {
    const { billing, checkEntitlement } = createFixture();
    checkEntitlement.mockRejectedValue(NETWORK_ERROR);
    expect(await billing.restore()).toEqual({ kind: 'server-unreachable' });
  });
});

describe('currentEntitlement', () => {
  it('is inactive for a free user, without a store sign-in', async () => {
    const { billing, storeClient } = createFixture();
    expect(await billing.currentEntitlement()).toEqual(INACTIVE);
    expect(storeClient.syncTransactions).not.toHaveBeenCalled();
  });

  it('completes a purchase that was left unfinished', async () => {
    const { billing, storeClient, transaction } = createFixture();
    storeClient.getTransactions.mockResolvedValue([transaction]);
    expect(await billing.currentEntitlement()).toEqual(ACTIVE);
    expect(transaction.finish).toHaveBeenCalledOnce();
  });

  it('sends no more receipts than the callable accepts', async () => {
    const { billing, storeClient } = createFixture();
    const transactions = Array.from({ length: 11 }, () => buildTransaction());
    storeClient.getTransactions.mockResolvedValue(transactions);
    expect(await billing.currentEntitlement()).toEqual(ACTIVE);
    expect(transactions.at(-1)?.finish).not.toHaveBeenCalled();
  });

  it('is null while the server is unreachable', async () => {
    const { billing, checkEntitlement } = createFixture();
    checkEntitlement.mockRejectedValue(NETWORK_ERROR);
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it.each([
    { serverAnswer: ACTIVE, expected: ACTIVE },
    { serverAnswer: INACTIVE, expected: null },
  ])('never revokes during a store outage (active: $serverAnswer.active)', async (row) => {
    const { billing, storeClient, checkEntitlement } = createFixture();
    storeClient.getTransactions.mockRejectedValue(NETWORK_ERROR);
    checkEntitlement.mockResolvedValue(row.serverAnswer);
    expect(await billing.currentEntitlement()).toEqual(row.expected);
  });

  it('discards an inactive answer that a concurrent purchase has made stale', async () => {
    const { billing, checkEntitlement } = createFixture();
    checkEntitlement.mockImplementationOnce(() => billing.buy(PRODUCT_ID).then(() => INACTIVE));
    expect(await billing.currentEntitlement()).toBeNull();
  });
});
