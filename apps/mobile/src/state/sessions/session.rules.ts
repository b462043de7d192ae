import type { SubScene } from '@tabimikan/core';
import type { FailureReason } from '../../platform/backend/backend.client';
import type { Session } from './session.schema';

export const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** What a failed turn does to its session. */
export type FailureEffect = 'counted' | 'ignored' | 'session-lost';

export function getFailureEffect(reason: FailureReason): FailureEffect {
  switch (reason) {
    case 'unknown-session':
    case 'unknown-sub-scene':
    case 'session-over':
    case 'turn-out-of-order':
      return 'session-lost';
    // Waiting resolves these, and an abort would discard the turns so far.
    case 'offline':
    case 'rate-limit':
      return 'ignored';
    default:
      return 'counted';
  }
}

export function isConversationFinished(session: Session): boolean {
  return session.turns.at(-1)?.isFinished ?? false;
}

/** The first practice has no variation; later ones rotate through them. */
export function getVariationIndex(subScene: SubScene, practiceCount: number): number | null {
  const variationCount = subScene.variationsEn.length;
  return practiceCount === 0 || variationCount === 0 ? null : (practiceCount - 1) % variationCount;
}
