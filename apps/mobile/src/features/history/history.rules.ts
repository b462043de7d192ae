import type { HistoryStore } from '../../state/sessions/history.store';
import type { ClosedSession } from '../../state/sessions/session.schema';

const PAGE_SIZE = 20;

export interface HistoryEntry {
  historyIndex: number;
  session: ClosedSession;
}

export type SessionOutcome =
  { kind: 'scored'; score: number; quality: number } | { kind: 'unfinished' | 'refunded' };

export function getOutcome(session: ClosedSession): SessionOutcome {
  if (session.state === 'aborted') return { kind: session.isRefunded ? 'refunded' : 'unfinished' };
  const { score, quality } = session.result;
  return score === null ? { kind: 'unfinished' } : { kind: 'scored', score, quality };
}

/** Returns the readable sessions before `endIndex`, newest first, up to one page. */
export function readPage(
  readSession: HistoryStore['readSession'],
  endIndex: number,
): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (let index = endIndex - 1; index >= 0 && entries.length < PAGE_SIZE; index -= 1) {
    const session = readSession(index);
    if (session !== null) entries.push({ historyIndex: index, session });
  }
  return entries;
}
