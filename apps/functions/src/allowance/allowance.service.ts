import type { Clock } from '../clock';
import { getUserPath } from '../database/document-paths';
import type { DocumentStore } from '../database/document-store';
import { addFreeStart, addModelCall, getDefaultLocalDate } from './allowance.rules';
import { allowanceFieldSchema, rateLimitFieldSchema, type Allowance } from './allowance.schema';

interface FreeStartRequest {
  sessionId: string;
  localDate: string | null;
  refundedSessionIds: readonly string[];
}

export interface AllowanceService {
  /** Rejects with the reason `daily-limit` or `rolling-limit`. */
  recordFreeStart(uid: string, request: FreeStartRequest): Promise<void>;
  /** Resolves to false, and reserves nothing, at the rate limit or for an unknown `uid`. */
  reserveModelCall(uid: string): Promise<boolean>;
}

const EMPTY_ALLOWANCE: Allowance = { freeStarts: [], refundedSessionIds: [] };

export function createAllowanceService({
  documentStore,
  clock,
}: {
  documentStore: DocumentStore;
  clock: Clock;
}): AllowanceService {
  return {
    async recordFreeStart(uid, { sessionId, localDate, refundedSessionIds }) {
      const startedAtMs = clock.now().getTime();
      const start = {
        sessionId,
        localDate: localDate ?? getDefaultLocalDate(startedAtMs),
        startedAtMs,
      };
      await documentStore.update(getUserPath(uid), allowanceFieldSchema, (user) => ({
        allowance: addFreeStart(user?.allowance ?? EMPTY_ALLOWANCE, start, refundedSessionIds),
      }));
    },

    async reserveModelCall(uid) {
      const nowMs = clock.now().getTime();
      const fields = await documentStore.update(getUserPath(uid), rateLimitFieldSchema, (user) => {
        // Every owner of a session has this document. It must not be recreated after a deletion.
        if (user === null) return null;
        const modelCallTimesMs = addModelCall(user.modelCallTimesMs ?? [], nowMs);
        return modelCallTimesMs === null ? null : { modelCallTimesMs };
      });
      return fields !== null;
    },
  };
}
