import type { FailureReason } from '../../platform/backend/backend.client';

export interface StartFailure {
  kind:
    'network' | 'unreachable' | 'rolling-limit' | 'rate-limit' | 'unknown-sub-scene' | 'unexpected';
  /** False when an immediate retry would fail in the same way. */
  isRetryable: boolean;
}

export const UNEXPECTED_FAILURE: StartFailure = { kind: 'unexpected', isRetryable: true };

export function classifyStartFailure(reason: FailureReason): StartFailure {
  switch (reason) {
    case 'offline':
    case 'sign-in-failed':
    case 'timeout':
      return { kind: 'network', isRetryable: true };
    case 'unreachable':
    case 'rate-limit':
      return { kind: reason, isRetryable: true };
    case 'rolling-limit':
    case 'unknown-sub-scene':
      return { kind: reason, isRetryable: false };
    default:
      return UNEXPECTED_FAILURE;
  }
}
