import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';
import { sessionSchema, type ActiveSession, type Session } from './session.schema';

/** A closed session stays here only until its effects are applied and it is in the history. */
const currentSessionSchema = z.object({ session: sessionSchema.nullable() });

type CurrentSessionState = z.infer<typeof currentSessionSchema>;

export interface CurrentSessionStore extends PersistedStore<CurrentSessionState> {
  getActiveSession(): ActiveSession | null;
  saveSession(session: Session): void;
  /** The composer's unsent text. It is outside the state, so a keystroke renders nothing. */
  readDraft(): string;
  saveDraft(text: string): void;
  clear(): void;
}

export function selectActiveSession({ session }: CurrentSessionState): ActiveSession | null {
  return session?.state === 'active' ? session : null;
}

export function createCurrentSessionStore(storage: KeyValueStorage): CurrentSessionStore {
  const record = openRecord(storage, 'session', { version: 1, schema: currentSessionSchema });
  const draftRecord = openRecord(storage, 'session/draft', { version: 1, schema: z.string() });
  const store = createPersistedStore(record, { session: null });
  return {
    ...store,
    getActiveSession: () => selectActiveSession(store.getState()),
    saveSession: (session) => store.update(() => ({ session })),
    readDraft: () => draftRecord.read() ?? '',
    saveDraft: draftRecord.write,
    clear() {
      draftRecord.remove();
      store.update(() => ({ session: null }));
    },
  };
}
