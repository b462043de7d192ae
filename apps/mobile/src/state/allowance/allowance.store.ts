import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';
import {
  allowanceSchema,
  countSession,
  removeSession,
  uncountAllSessions,
  uncountSession,
  updateDailyAllowance,
  type Allowance,
} from './allowance.rules';

export interface AllowanceStore extends PersistedStore<Allowance> {
  countSession(date: string, sessionId: string): void;
  /** The next start on `date` tells the server not to count `sessionId` either. */
  uncountSession(date: string, sessionId: string): void;
  /** For a start that the server is known not to have counted. */
  removeSession(date: string, sessionId: string): void;
  markExhausted(date: string): void;
  reset(): void;
}

export function createAllowanceStore(storage: KeyValueStorage): AllowanceStore {
  const record = openRecord(storage, 'allowance', { version: 1, schema: allowanceSchema });
  const store = createPersistedStore(record, { days: [] });

  function updateDay(date: string, update: Parameters<typeof updateDailyAllowance>[2]): void {
    store.update((allowance) => updateDailyAllowance(allowance, date, update));
  }

  return {
    ...store,
    countSession: (date, sessionId) => updateDay(date, (day) => countSession(day, sessionId)),
    uncountSession: (date, sessionId) => updateDay(date, (day) => uncountSession(day, sessionId)),
    removeSession: (date, sessionId) => updateDay(date, (day) => removeSession(day, sessionId)),
    markExhausted: (date) => updateDay(date, (day) => ({ ...day, isExhausted: true })),
    reset: () => store.update(uncountAllSessions),
  };
}
