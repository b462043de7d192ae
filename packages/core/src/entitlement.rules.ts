import { addHours } from 'date-fns/addHours';
import type { Entitlement } from './entitlement.schema';

const TRUST_PERIOD_HOURS = 7 * 24;
const CHECK_INTERVAL_HOURS = 24;

/**
 * Whether `entitlement` grants unlimited practice at `now`: up to 7 days past `lastCheckedAt`.
 * A past `expiresAt` does not end access, because the store has usually renewed by then.
 */
export function isEntitled(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  return now <= addHours(entitlement.lastCheckedAt, TRUST_PERIOD_HOURS);
}

/** Whether `entitlement` is absent, was checked 24 hours ago or more, or has reached `expiresAt`. */
export function needsEntitlementCheck(entitlement: Entitlement | null, now: Date): boolean {
  if (entitlement === null) return true;
  if (now >= addHours(entitlement.lastCheckedAt, CHECK_INTERVAL_HOURS)) return true;
  return entitlement.expiresAt !== null && now >= new Date(entitlement.expiresAt);
}
