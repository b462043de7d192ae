import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createHandlersFixture, startSessionFixture, UID } from '../../test/handlers-fixture';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';

const localDate = '2027-03-01';

/** Runs `call` `callCount` times in sequence, and returns the last outcome. */
async function getLastOutcome(callCount: number, call: (index: number) => Promise<unknown>) {
  let outcome = '';
  for (let index = 0; index < callCount; index += 1) {
    outcome = await call(index).then(
      () => 'granted',
      (error) => error.reason,
    );
  }
  return outcome;
}

describe('the daily limit', () => {
  it.each([
    [2, 'granted'],
    [3, 'granted'],
    [4, 'daily-limit'],
  ])('answers start %i with %s', async (startCount, expected) => {
    const { startPractice } = createHandlersFixture();
    expect(await getLastOutcome(startCount, () => startPractice({ localDate }))).toBe(expected);
  });

  it('does not grant a date twice when the device returns to it', async () => {
    const { startPractice } = createHandlersFixture();
    await getLastOutcome(3, () => startPractice({ localDate }));
    await startPractice({ localDate: '2027-03-02' });
    expect(await getLastOutcome(1, () => startPractice({ localDate }))).toBe('daily-limit');
  });

  it.each([
    [-1, 'daily-limit'],
    [0, 'granted'],
  ])('without localDate, answers %i ms from midnight at UTC+8 with %s', async (ms, expected) => {
    const { startPractice, clock } = createHandlersFixture();
    await getLastOutcome(3, () => startPractice());
    clock.advance(12 * HOUR_MS + ms);
    expect(await getLastOutcome(1, () => startPractice())).toBe(expected);
  });

  it('counts a repeated start once, also at the limit', async () => {
    const { startPractice, sessionId } = createHandlersFixture();
    await getLastOutcome(3, () => startPractice({ sessionId }));
    expect(await getLastOutcome(2, () => startPractice())).toBe('granted');
    expect(await getLastOutcome(1, () => startPractice({ sessionId }))).toBe('granted');
  });

  it('counts the id of an expired session as a new start', async () => {
    const { startPractice, sessionId, clock } = await startSessionFixture();
    clock.advance(7 * DAY_MS);
    await getLastOutcome(3, () => startPractice());
    expect(await getLastOutcome(1, () => startPractice({ sessionId }))).toBe('daily-limit');
  });

  it('grants one more start for a refund, however often it is sent', async () => {
    const { startPractice, sessionId } = await startSessionFixture();
    const startWithRefund = () => startPractice({ refundedSessionIds: [sessionId] });
    expect(await getLastOutcome(3, startWithRefund)).toBe('granted');
    expect(await getLastOutcome(1, startWithRefund)).toBe('daily-limit');
  });

  it('does not count a start that arrives after its refund', async () => {
    const { startPractice, sessionId } = createHandlersFixture();
    await startPractice({ refundedSessionIds: [sessionId] });
    await startPractice({ sessionId });
    expect(await getLastOutcome(2, () => startPractice())).toBe('granted');
  });

  it('does not count starts with an entitlement', async () => {
    const { startPractice, handlers } = createHandlersFixture();
    const receipts = [{ store: 'apple', token: 'receipt' }];
    await handlers.checkEntitlement({ uid: UID, data: { receipts } });
    expect(await getLastOutcome(20, () => startPractice())).toBe('granted');
  });
});

describe('the rolling limit', () => {
  const getDistinctDate = (index: number) => `2027-04-${10 + index}`;

  it.each([
    [11, 'granted'],
    [12, 'granted'],
    [13, 'rolling-limit'],
  ])('answers refunded start %i with %s', async (startCount, expected) => {
    const { startPractice } = createHandlersFixture();
    const outcome = await getLastOutcome(startCount, () => {
      const sessionId = randomUUID();
      return startPractice({ sessionId, refundedSessionIds: [sessionId] });
    });
    expect(outcome).toBe(expected);
  });

  it.each([
    [-1, 'rolling-limit'],
    [0, 'granted'],
    [1, 'granted'],
  ])('answers %i ms from the end of its window with %s', async (offsetMs, expected) => {
    const { startPractice, clock } = createHandlersFixture();
    await getLastOutcome(12, (index) => startPractice({ localDate: getDistinctDate(index) }));
    clock.advance(DAY_MS + offsetMs);
    expect(await getLastOutcome(1, () => startPractice())).toBe(expected);
  });
});

describe('the rate limit', () => {
  it.each([
    [29, 'model-refusal', 29],
    [30, 'model-refusal', 30],
    [31, 'rate-limit', 30],
  ])('answers send %i with %s', async (sendCount, expected, modelCallCount) => {
    const { sendTurn, model } = await startSessionFixture(['refusal']);
    expect(await getLastOutcome(sendCount, () => sendTurn())).toBe(expected);
    expect(model.calls).toHaveLength(modelCallCount);
  });

  it('counts retries', async () => {
    const { sendTurn, model } = await startSessionFixture(['malformed']);
    expect(await getLastOutcome(16, () => sendTurn())).toBe('rate-limit');
    expect(model.calls).toHaveLength(30);
  });

  it('ends after a minute', async () => {
    const { sendTurn, clock } = await startSessionFixture(['refusal']);
    await getLastOutcome(31, () => sendTurn());
    clock.advance(MINUTE_MS);
    expect(await getLastOutcome(1, () => sendTurn())).toBe('model-refusal');
  });

  it('does not withhold a stored turn', async () => {
    const { sendTurn } = await startSessionFixture([{}, 'refusal']);
    await getLastOutcome(31, () => sendTurn());
    expect(await getLastOutcome(1, () => sendTurn({ turnIndex: 0 }))).toBe('granted');
  });
});
