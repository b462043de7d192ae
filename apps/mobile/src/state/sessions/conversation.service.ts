import { normalizeLearnerText, type ReplyChunk, type Turn } from '@tabimikan/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FailureReason } from '../../platform/backend/backend.client';
import type { Services } from '../../platform/services';
import type { Stores } from '../stores';
import type { SessionCloser } from './session-closer.service';
import {
  getFailureEffect,
  isConversationFinished,
  MAX_CONSECUTIVE_FAILURE_COUNT,
} from './session.rules';
import type { ActiveSession } from './session.schema';

const END_TIMEOUT_MS = 3_000;

export type TurnOutcome =
  /** `unsentText` is the learner's edit, when the server had already stored the earlier text. */
  | { kind: 'replied'; turn: Turn; unsentText: string | null }
  /** The text stays in the session's `pendingText`, and no turn is counted. */
  | { kind: 'failed'; reason: FailureReason }
  /** The session is aborted, and its allowance refunded. */
  | { kind: 'aborted'; reason: FailureReason }
  /** The server no longer has the session, so it ended with its saved turns. */
  | { kind: 'expired'; historyIndex: number }
  /** A turn was already in flight, or the session closed first. */
  | { kind: 'ignored' };

export interface ConversationService {
  /** The reply of the turn in flight, as far as it has arrived. */
  streamedReply: Pick<StoreApi<ReplyChunk | null>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** The session that was already active at launch, if any. */
  resumedSessionId: string | null;
  sendTurn(text: string): Promise<TurnOutcome>;
  recordHint(taskId: string): void;
  /** Scores the session. Resolves with its history index, or null if no session is active. */
  endPractice(): Promise<number | null>;
  /** Aborts the session with no refund. A finished conversation is scored instead. */
  leavePractice(): void;
}

export function createConversationService(
  { backend }: Services,
  { currentSession }: Stores,
  closer: SessionCloser,
): ConversationService {
  const streamedReply = createStore<ReplyChunk | null>(() => null);
  let sendingSessionId: string | null = null;
  let ending: { sessionId: string; historyIndex: Promise<number | null> } | null = null;

  function findSession(sessionId: string): ActiveSession | null {
    const session = currentSession.getActiveSession();
    return session?.id === sessionId ? session : null;
  }

  function saveTurn(session: ActiveSession, turn: Turn, text: string): TurnOutcome {
    currentSession.saveSession({
      ...session,
      turns: [...session.turns, turn],
      pendingText: null,
      consecutiveFailureCount: 0,
    });
    return { kind: 'replied', turn, unsentText: turn.text === text ? null : text };
  }

  function saveFailure(session: ActiveSession, reason: FailureReason): TurnOutcome {
    const effect = getFailureEffect(reason);
    if (effect === 'ignored') return { kind: 'failed', reason };
    if (effect === 'session-lost' && session.turns.length > 0) {
      return { kind: 'expired', historyIndex: closer.endSession(session) };
    }
    const consecutiveFailureCount = session.consecutiveFailureCount + 1;
    if (effect === 'session-lost' || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      closer.abortSession(session, { isRefunded: true });
      return { kind: 'aborted', reason };
    }
    currentSession.saveSession({ ...session, consecutiveFailureCount });
    return { kind: 'failed', reason };
  }

  async function sendTurn(rawText: string): Promise<TurnOutcome> {
    const session = currentSession.getActiveSession();
    if (session === null || isConversationFinished(session)) return { kind: 'ignored' };
    const sessionId = session.id;
    if (sessionId === sendingSessionId || sessionId === ending?.sessionId) {
      return { kind: 'ignored' };
    }

    const text = normalizeLearnerText(rawText);
    currentSession.saveSession({ ...session, pendingText: text });
    streamedReply.setState(null, true);
    sendingSessionId = sessionId;
    const response = await backend.call(
      'sendTurn',
      { sessionId, text, turnIndex: session.turns.length },
      {
        onChunk(chunk) {
          if (sendingSessionId === sessionId) streamedReply.setState(chunk, true);
        },
      },
    );
    if (sendingSessionId === sessionId) sendingSessionId = null;

    const latestSession = findSession(sessionId);
    if (latestSession === null || sessionId === ending?.sessionId) return { kind: 'ignored' };
    return response.kind === 'success'
      ? saveTurn(latestSession, response.output, text)
      : saveFailure(latestSession, response.reason);
  }

  async function scoreSession({ id: sessionId, turns }: ActiveSession): Promise<number | null> {
    const response = await backend.call(
      'endPractice',
      { sessionId, turnCount: turns.length },
      { timeoutMs: END_TIMEOUT_MS },
    );
    const session = findSession(sessionId);
    if (session === null) return null;
    return closer.endSession(session, response.kind === 'success' ? response.output : undefined);
  }

  return {
    streamedReply,
    resumedSessionId: currentSession.getActiveSession()?.id ?? null,
    sendTurn,
    recordHint(taskId) {
      const session = currentSession.getActiveSession();
      if (session === null || session.hintedTaskIds.includes(taskId)) return;
      currentSession.saveSession({ ...session, hintedTaskIds: [...session.hintedTaskIds, taskId] });
    },
    endPractice() {
      const session = currentSession.getActiveSession();
      if (session === null) return Promise.resolve(null);
      if (ending?.sessionId !== session.id) {
        const historyIndex = scoreSession(session).finally(() => {
          if (ending?.sessionId === session.id) ending = null;
        });
        ending = { sessionId: session.id, historyIndex };
      }
      return ending.historyIndex;
    },
    leavePractice() {
      const session = currentSession.getActiveSession();
      if (session === null) return;
      if (isConversationFinished(session) || session.id === ending?.sessionId) {
        closer.endSession(session);
      } else {
        closer.abortSession(session, { isRefunded: false });
      }
    },
  };
}
