import { MAX_REFUNDED_SESSION_COUNT, type SubScene } from '@tabimikan/core';
import type { FailureReason } from '../../platform/backend/backend.client';
import type { Services } from '../../platform/services';
import { getDailyAllowance, getFreeSessionCount, getLocalDate } from '../allowance/allowance.rules';
import { getSubSceneProgress } from '../progress/progress.rules';
import type { Stores } from '../stores';
import { getVariationIndex } from './session.rules';

export type StartOutcome =
  | { kind: 'started' }
  /** Today's free sessions are used up. */
  | { kind: 'locked' }
  /** No allowance was used, and a session that was active still is. */
  | { kind: 'failed'; reason: FailureReason };

/** Replaces the active session, if any, once the new one has started. */
export type StartPractice = (subScene: SubScene) => Promise<StartOutcome>;

interface StartPracticeDependencies {
  leavePractice(): void;
  refreshEntitlement(): Promise<void>;
}

function hasActiveEntitlement(store: Stores['entitlement']): boolean {
  return store.getState().entitlement?.active === true;
}

/** Returns the outcome of a start that the device refuses itself, or null if the server decides. */
export async function checkStartPreconditions(
  { clock, network }: Pick<Services, 'clock' | 'network'>,
  { allowance, entitlement }: Pick<Stores, 'allowance' | 'entitlement'>,
): Promise<StartOutcome | null> {
  if (!(await network.isOnline())) return { kind: 'failed', reason: 'offline' };
  // Past the 7 days of trust the server decides, so that a renewed subscriber is not locked out.
  if (hasActiveEntitlement(entitlement)) return null;
  const freeSessionCount = getFreeSessionCount(allowance.getState(), getLocalDate(clock.now()));
  return freeSessionCount === 0 ? { kind: 'locked' } : null;
}

export function createStartPractice(
  { backend, clock, createUuid, network }: Services,
  { allowance, currentSession, entitlement, progress }: Stores,
  { leavePractice, refreshEntitlement }: StartPracticeDependencies,
): StartPractice {
  let pendingStart: { subSceneId: string; outcome: Promise<StartOutcome> } | null = null;

  async function requestSession(subScene: SubScene): Promise<StartOutcome> {
    const sessionId = createUuid();
    const localDate = getLocalDate(clock.now());
    const { uncountedSessionIds } = getDailyAllowance(allowance.getState(), localDate);
    const { practiceCount } = getSubSceneProgress(progress.getState(), subScene.id);

    // Recorded first: if the response is lost, the next start refunds this one.
    allowance.uncountSession(localDate, sessionId);
    const response = await backend.call('startPractice', {
      subSceneId: subScene.id,
      sessionId,
      localDate,
      refundedSessionIds: uncountedSessionIds.slice(-MAX_REFUNDED_SESSION_COUNT),
      variationIndex: getVariationIndex(subScene, practiceCount),
    });
    if (response.kind === 'failure') {
      const { reason } = response;
      const isResponseLost = reason === 'timeout' || reason === 'unreachable';
      if (!isResponseLost) allowance.removeSession(localDate, sessionId);
      if (reason !== 'daily-limit') return { kind: 'failed', reason };
      allowance.markExhausted(localDate);
      return { kind: 'locked' };
    }

    const isFree = !response.output.entitlement.active;
    entitlement.saveEntitlement(response.output.entitlement);
    leavePractice();
    currentSession.saveSession({
      state: 'active',
      id: sessionId,
      subSceneId: subScene.id,
      titleZh: subScene.titleZh,
      taskCount: subScene.tasks.length,
      startedAt: clock.now().toISOString(),
      allowanceDate: isFree ? localDate : null,
      openingMessage: response.output.openingMessage,
      turns: [],
      pendingText: null,
      consecutiveFailureCount: 0,
      hintedTaskIds: [],
    });
    if (isFree) allowance.countSession(localDate, sessionId);
    else allowance.removeSession(localDate, sessionId);
    progress.recordVisit(subScene.id);
    return { kind: 'started' };
  }

  async function startPractice(subScene: SubScene): Promise<StartOutcome> {
    const refusal = await checkStartPreconditions({ clock, network }, { allowance, entitlement });
    if (refusal !== null) return refusal;

    const wasSubscriber = hasActiveEntitlement(entitlement);
    const outcome = await requestSession(subScene);
    const isTreatedAsFree = outcome.kind === 'locked' || !hasActiveEntitlement(entitlement);
    if (!wasSubscriber || !isTreatedAsFree) return outcome;
    // The server may not know this uid's purchase yet: send it the device's receipts.
    const refresh = refreshEntitlement();
    if (outcome.kind !== 'locked') return outcome;
    await refresh;
    return hasActiveEntitlement(entitlement) ? requestSession(subScene) : outcome;
  }

  // Starts run one at a time: a concurrent one would report the other as unconfirmed.
  return (subScene) => {
    if (pendingStart?.subSceneId === subScene.id) return pendingStart.outcome;
    const outcome = Promise.allSettled([pendingStart?.outcome])
      .then(() => startPractice(subScene))
      .finally(() => {
        if (pendingStart?.outcome === outcome) pendingStart = null;
      });
    pendingStart = { subSceneId: subScene.id, outcome };
    return outcome;
  };
}
