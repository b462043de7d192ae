export const FREE_SESSIONS_PER_DAY = 3;

/** The server's limit on free starts, refunded or not, in any 24 hours. */
export const MAX_ROLLING_START_COUNT = 12;

export function getRemainingSessionCount(countedSessionCount: number): number {
  return Math.max(0, FREE_SESSIONS_PER_DAY - countedSessionCount);
}
