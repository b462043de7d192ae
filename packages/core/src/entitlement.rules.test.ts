import { describe, expect, it } from 'vitest';
import { isEntitled, needsEntitlementCheck } from './entitlement.rules';
import type { Entitlement } from './entitlement.schema';

const DAY_MS = 24 * 60 * 60 * 1000;
const CHECK_TIME_MS = Date.UTC(2027, 2, 10);

const getDateAfterCheck = (elapsedMs: number) => new Date(CHECK_TIME_MS + elapsedMs);

function buildEntitlement(expiresInMs: number): Entitlement {
  return {
    active: true,
    productId: 'unlimited.monthly',
    expiresAt: getDateAfterCheck(expiresInMs).toISOString(),
    lastCheckedAt: getDateAfterCheck(0).toISOString(),
  };
}

describe('isEntitled', () => {
  it.each([
    [7 * DAY_MS - 1, true],
    [7 * DAY_MS, true],
    [7 * DAY_MS + 1, false],
  ])('%i ms after the last check is %s', (elapsedMs, expected) => {
    expect(isEntitled(buildEntitlement(30 * DAY_MS), getDateAfterCheck(elapsedMs))).toBe(expected);
  });

  it('outlasts the stored expiry, since the subscription may have renewed', () => {
    expect(isEntitled(buildEntitlement(DAY_MS), getDateAfterCheck(2 * DAY_MS))).toBe(true);
  });

  it("tolerates a device clock that is behind the server's", () => {
    expect(isEntitled(buildEntitlement(DAY_MS), getDateAfterCheck(-60_000))).toBe(true);
  });

  it.each([null, { ...buildEntitlement(DAY_MS), active: false }])('denies %o', (entitlement) => {
    expect(isEntitled(entitlement, getDateAfterCheck(0))).toBe(false);
  });
});

describe('needsEntitlementCheck', () => {
  it.each([
    { expiresInMs: 30 * DAY_MS, elapsedMs: DAY_MS - 1, expected: false },
    { expiresInMs: 30 * DAY_MS, elapsedMs: DAY_MS, expected: true },
    { expiresInMs: 30 * DAY_MS, elapsedMs: DAY_MS + 1, expected: true },
    { expiresInMs: 1000, elapsedMs: 999, expected: false },
    { expiresInMs: 1000, elapsedMs: 1000, expected: true },
    { expiresInMs: 1000, elapsedMs: 1001, expected: true },
  ])('is $expected at $elapsedMs ms with expiry at $expiresInMs ms', (row) => {
    const entitlement = buildEntitlement(row.expiresInMs);
    expect(needsEntitlementCheck(entitlement, getDateAfterCheck(row.elapsedMs))).toBe(row.expected);
  });

  it('is true before the first check', () => {
    expect(needsEntitlementCheck(null, getDateAfterCheck(0))).toBe(true);
  });
});
