import { CallableError, type CallableInput } from '@tabimikan/core';
import { z } from 'zod';
import { DAY_MS, type Clock } from '../clock';
import { getReportPath } from '../database/document-paths';
import type { DocumentStore } from '../database/document-store';
import type { SessionRepository } from './session.repository';

const REPORT_TTL_MS = 30 * DAY_MS;

interface ReportDependencies {
  sessions: SessionRepository;
  documentStore: DocumentStore;
  clock: Clock;
}

interface ReportService {
  /** Keeps one report for each reply: a repeated report replaces the earlier one. */
  reportReply(uid: string, input: CallableInput<'reportReply'>): Promise<void>;
}

export function createReportService({
  sessions,
  documentStore,
  clock,
}: ReportDependencies): ReportService {
  return {
    async reportReply(uid, { sessionId, turnIndex, reason }) {
      const { subSceneId, turns } = await sessions.get(uid, sessionId);
      const turn = turns[turnIndex];
      if (turn === undefined) {
        throw new CallableError(
          'invalid-input',
          `Expected turnIndex below ${turns.length}, received ${turnIndex}`,
        );
      }

      const reportedAt = clock.now();
      const expiresAt = new Date(reportedAt.getTime() + REPORT_TTL_MS);
      // The turn is copied, because the report outlives its session.
      const report = { subSceneId, sessionId, turnIndex, turn, reason, reportedAt, expiresAt };
      const path = getReportPath(uid, sessionId, turnIndex);
      await documentStore.update(path, z.looseObject({}), () => report);
    },
  };
}
