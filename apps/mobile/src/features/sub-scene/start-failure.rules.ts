import type { FailureReason } from '../../platform/backend/backend.client';

export type StartFailureKind =
  'network' | 'unreachable' | 'rolling-limit' | 'rate-limit' | 'unknown-sub-scene' | 'unexpected';

export interface StartFailure {
  kind: StartFailureKind;
  /** True when the attempt that failed was a retry. */
  isRepeated: boolean;
}

export function classifyStartFailure(reason: FailureReason): StartFailureKind {
  switch (reason) {
    case 'offline':
    case 'sign-in-failed':
    case 'timeout':
      return 'network';
    case 'unreachable':
    case 'rate-limit':
    case 'rolling-limit':
    case 'unknown-sub-scene':
      return reason;
    default:
      return 'unexpected';
  }
}

/** False when an immediate retry would fail in the same way. */
export function isRetryable({ kind }: StartFailure): boolean {
  return kind !== 'rolling-limit' && kind !== 'unknown-sub-scene';
}
