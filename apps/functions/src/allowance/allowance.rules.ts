import {
  CallableError,
  FREE_SESSIONS_PER_DAY,
  MAX_REFUNDED_SESSION_COUNT,
  MAX_ROLLING_START_COUNT,
} from '@tabimikan/core';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import { SESSION_TTL_MS } from '../practice/session.schema';
import type { Allowance, FreeStart } from './allowance.schema';

export const MAX_MODEL_CALLS_PER_MINUTE = 30;
const DEFAULT_UTC_OFFSET_MS = 8 * HOUR_MS;

/** The distance is absolute, because the clocks of two instances can differ. */
function isWithinWindow(timeMs: number, nowMs: number, windowMs: number): boolean {
  return Math.abs(nowMs - timeMs) < windowMs;
}

export function getDefaultLocalDate(nowMs: number): string {
  return new Date(nowMs + DEFAULT_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/**
 * Records `start`, or throws when it exceeds a limit. A repeated start is recorded once.
 * Refunds are kept apart from starts, because a refund can arrive before its own start.
 */
export function addFreeStart(
  allowance: Allowance,
  start: FreeStart,
  newRefundedSessionIds: readonly string[],
): Allowance {
  // A start is kept as long as its session, so reusing an expired session id is a new start.
  const freeStarts = allowance.freeStarts.filter(
    ({ startedAtMs }) => start.startedAtMs - startedAtMs < SESSION_TTL_MS,
  );
  const refundedSessionIds = [
    ...allowance.refundedSessionIds.filter((id) => !newRefundedSessionIds.includes(id)),
    ...new Set(newRefundedSessionIds),
  ].slice(-MAX_REFUNDED_SESSION_COUNT);

  if (freeStarts.some(({ sessionId }) => sessionId === start.sessionId)) {
    return { freeStarts, refundedSessionIds };
  }

  const dailyStartCount = freeStarts.filter(
    ({ localDate, sessionId }) =>
      localDate === start.localDate && !refundedSessionIds.includes(sessionId),
  ).length;
  if (dailyStartCount >= FREE_SESSIONS_PER_DAY) {
    throw new CallableError(
      'daily-limit',
      `Reached ${FREE_SESSIONS_PER_DAY} free starts for localDate ${start.localDate}`,
    );
  }

  const rollingStartCount = freeStarts.filter(({ startedAtMs }) =>
    isWithinWindow(startedAtMs, start.startedAtMs, DAY_MS),
  ).length;
  if (rollingStartCount >= MAX_ROLLING_START_COUNT) {
    throw new CallableError(
      'rolling-limit',
      `Reached ${MAX_ROLLING_START_COUNT} free starts in 24 hours`,
    );
  }

  return { freeStarts: [...freeStarts, start], refundedSessionIds };
}

/** Returns the last minute's call times with `nowMs` added, or null at the rate limit. */
export function addModelCall(callTimesMs: readonly number[], nowMs: number): number[] | null {
  const recentTimesMs = callTimesMs.filter((timeMs) => isWithinWindow(timeMs, nowMs, MINUTE_MS));
  return recentTimesMs.length < MAX_MODEL_CALLS_PER_MINUTE ? [...recentTimesMs, nowMs] : null;
}
