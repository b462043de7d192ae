import { computeResult, type PracticeResult } from '@tabimikan/core';
import type { Services } from '../../platform/services';
import { getSubSceneProgress } from '../progress/progress.rules';
import type { Stores } from '../stores';
import type { ActiveSession, ClosedSession } from './session.schema';

/** `endSession` and `abortSession` return the session's index in the history. */
export interface SessionCloser {
  /** Without `result`, the device computes it with the function that the server uses. */
  endSession(session: ActiveSession, result?: PracticeResult): number;
  abortSession(session: ActiveSession, options: { isRefunded: boolean }): number;
  /** Completes whatever step the app was killed in. Runs once, at launch. */
  recoverSession(): void;
}

export function createSessionCloser({ clock }: Services, stores: Stores): SessionCloser {
  const { allowance, catalog, corrections, currentSession, history, progress } = stores;

  /** Every step is idempotent, so `recoverSession` can repeat them all. */
  function applyEffects(session: ClosedSession): number {
    const { id: sessionId, subSceneId, endedAt, allowanceDate } = session;
    if (session.state === 'ended' && session.result.score !== null) {
      progress.recordPractice({ sessionId, subSceneId, endedAt, score: session.result.score });
    }
    if (session.state === 'aborted' && session.isRefunded && allowanceDate !== null) {
      allowance.uncountSession(allowanceDate, sessionId);
    }
    corrections.addSession(session, catalog.findSubScene(subSceneId));
    const historyIndex = history.appendSession(session);
    currentSession.clear();
    return historyIndex;
  }

  function closeSession(session: ClosedSession): number {
    currentSession.saveSession(session);
    return applyEffects(session);
  }

  const endSession: SessionCloser['endSession'] = (session, result) =>
    closeSession({
      ...session,
      state: 'ended',
      endedAt: clock.now().toISOString(),
      result: result ?? computeResult(session.turns, session.taskCount),
      previousBestScore: getSubSceneProgress(progress.getState(), session.subSceneId).bestScore,
    });

  return {
    endSession,
    abortSession: (session, { isRefunded }) =>
      closeSession({
        ...session,
        state: 'aborted',
        endedAt: clock.now().toISOString(),
        isRefunded,
      }),
    recoverSession() {
      const { session } = currentSession.getState();
      if (session === null) return;
      if (session.state !== 'active') {
        applyEffects(session);
        return;
      }
      if (session.allowanceDate !== null) allowance.countSession(session.allowanceDate, session.id);
      if (catalog.findSubScene(session.subSceneId) === null) endSession(session);
    },
  };
}
