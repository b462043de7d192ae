import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { DAY_MS } from '../src/clock';
import type { PurchaseVerifier } from '../src/entitlement/purchase-verifier';
import { createHandlers } from '../src/handlers';
import { createFakeModel, type FakeResponse } from './fake-model';
import { createMemoryDocumentStore } from './memory-document-store';
import { CHECKOUT } from './turn-context';

export const UID = 'learner';

/** The real handlers on the memory store and the fake model. Every receipt is a subscription. */
export function createHandlersFixture(responses: FakeResponse[] = []) {
  const model = createFakeModel(responses);
  const documentStore = createMemoryDocumentStore();
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  let nowMs = Date.parse('2027-03-01T04:00:00Z');
  const clock = {
    now: () => new Date(nowMs),
    advance(durationMs: number) {
      nowMs += durationMs;
    },
  };
  const verifier: PurchaseVerifier = {
    resolvePurchaseId: async (token) => token,
    fetchActiveSubscription: async () => ({
      productId: 'unlimited.monthly',
      expiresAt: new Date(nowMs + 30 * DAY_MS),
      replacedPurchaseId: null,
    }),
  };
  const handlers = createHandlers({
    model,
    documentStore,
    logger,
    clock,
    purchaseVerifiers: { apple: verifier, google: verifier },
    deleteAuthUser: vi.fn(),
  });

  // The session that `sendTurn` and `endPractice` address unless their data names another.
  const sessionId = randomUUID();
  const startPractice = (data = {}) =>
    handlers.startPractice({ uid: UID, data: { subSceneId: CHECKOUT.id, ...data } });
  const sendTurn = (data = {}) =>
    handlers.sendTurn({ uid: UID, data: { sessionId, text: 'はい', ...data } });
  const endPractice = (data = {}) =>
    handlers.endPractice({ uid: UID, data: { sessionId, ...data } });

  return {
    handlers,
    model,
    documentStore,
    logger,
    clock,
    sessionId,
    startPractice,
    sendTurn,
    endPractice,
  };
}

export async function startSessionFixture(responses: FakeResponse[] = []) {
  const fixture = createHandlersFixture(responses);
  await fixture.startPractice({ sessionId: fixture.sessionId });
  return fixture;
}
