import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord, removeRecords, type StoredRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';
import { closedSessionSchema, type ClosedSession } from './session.schema';

const SESSION_KEY_PREFIX = 'history/session/';
const SESSION_FORMAT = { version: 1, schema: closedSessionSchema };
const historySchema = z.object({ sessionCount: z.int().min(0) });

/** One record for each session, by index from 0, so no operation slows down as the history grows. */
export interface HistoryStore extends PersistedStore<z.infer<typeof historySchema>> {
  /** Returns null for a damaged record. */
  readSession(historyIndex: number): ClosedSession | null;
  /** Returns the session's index. Appending the latest session again changes nothing. */
  appendSession(session: ClosedSession): number;
  reset(): void;
}

function recoverSessionCount(storage: KeyValueStorage): number {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(SESSION_KEY_PREFIX))
    .reduce((count, key) => Math.max(count, Number(key.slice(SESSION_KEY_PREFIX.length)) + 1), 0);
}

export function createHistoryStore(storage: KeyValueStorage): HistoryStore {
  const record = openRecord(storage, 'history', { version: 1, schema: historySchema });
  const store = createPersistedStore(
    { ...record, read: () => record.read() ?? { sessionCount: recoverSessionCount(storage) } },
    { sessionCount: 0 },
  );

  function openSession(historyIndex: number): StoredRecord<ClosedSession> {
    return openRecord(storage, `${SESSION_KEY_PREFIX}${historyIndex}`, SESSION_FORMAT);
  }

  return {
    ...store,
    readSession: (historyIndex) => openSession(historyIndex).read(),
    appendSession(session) {
      const { sessionCount } = store.getState();
      if (openSession(sessionCount - 1).read()?.id === session.id) return sessionCount - 1;
      openSession(sessionCount).write(session);
      store.update(() => ({ sessionCount: sessionCount + 1 }));
      return sessionCount;
    },
    reset() {
      removeRecords(storage, SESSION_KEY_PREFIX);
      store.update(() => ({ sessionCount: 0 }));
    },
  };
}
