import { isEntitled } from '@tabimikan/core';
import { useStore } from 'zustand';
import { useClockValue } from '../../platform/services.context';
import { useRuntime } from '../runtime.context';
import { getFreeSessionCount, getLocalDate } from './allowance.rules';

export type PracticeAccess =
  { kind: 'unlimited' } | { kind: 'free'; sessionCount: number } | { kind: 'locked' };

/** What the learner may practise now. Updates at local midnight. */
export function usePracticeAccess(): PracticeAccess {
  const runtime = useRuntime();
  const allowance = useStore(runtime.allowance);
  const entitlement = useStore(runtime.entitlement, (state) => state.entitlement);
  const isUnlimited = useClockValue((now) => isEntitled(entitlement, now));
  const sessionCount = getFreeSessionCount(allowance, useClockValue(getLocalDate));
  if (isUnlimited) return { kind: 'unlimited' };
  return sessionCount > 0 ? { kind: 'free', sessionCount } : { kind: 'locked' };
}
