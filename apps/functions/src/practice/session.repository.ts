import { CallableError } from '@tabimikan/core';
import { z } from 'zod';
import type { Clock } from '../clock';
import { getSessionPath } from '../database/document-paths';
import type { DocumentStore } from '../database/document-store';
import { SESSION_TTL_MS, sessionSchema, type Session } from './session.schema';

type NewSession = Pick<Session, 'subSceneId' | 'variationEn'>;

/** `get` and `update` reject with `unknown-session` unless `uid` owns an unexpired session. */
export interface SessionRepository {
  /** Returns the existing session when `sessionId` is already in use. */
  create(uid: string, sessionId: string, newSession: NewSession): Promise<Session>;
  get(uid: string, sessionId: string): Promise<Session>;
  update<Next extends Session>(
    uid: string,
    sessionId: string,
    modify: (session: Session) => Next,
  ): Promise<Next>;
}

const sessionIdSchema = z.uuid();

function createUnknownSessionError(): CallableError {
  return new CallableError('unknown-session', 'sessionId is unknown or has expired');
}

/** Only a UUID enters a path: any other `sessionId` could contain a path separator. */
function resolvePath(uid: string, sessionId: string): string {
  if (!sessionIdSchema.safeParse(sessionId).success) throw createUnknownSessionError();
  return getSessionPath(uid, sessionId);
}

export function createSessionRepository({
  documentStore,
  clock,
}: {
  documentStore: DocumentStore;
  clock: Clock;
}): SessionRepository {
  /** Firestore's TTL policy deletes a document up to a day after `expiresAt`. */
  function excludeExpired(session: Session | null): Session | null {
    return session !== null && clock.now() < session.expiresAt ? session : null;
  }

  function requireSession(storedSession: Session | null): Session {
    const session = excludeExpired(storedSession);
    if (session === null) throw createUnknownSessionError();
    return session;
  }

  return {
    async create(uid, sessionId, newSession) {
      const expiresAt = new Date(clock.now().getTime() + SESSION_TTL_MS);
      return documentStore.update(
        resolvePath(uid, sessionId),
        sessionSchema,
        (session) =>
          excludeExpired(session) ?? {
            ...newSession,
            turns: [],
            failedSendCount: 0,
            result: null,
            expiresAt,
          },
      );
    },

    async get(uid, sessionId) {
      return requireSession(await documentStore.read(resolvePath(uid, sessionId), sessionSchema));
    },

    async update(uid, sessionId, modify) {
      return documentStore.update(resolvePath(uid, sessionId), sessionSchema, (session) =>
        modify(requireSession(session)),
      );
    },
  };
}
