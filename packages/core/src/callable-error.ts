import { z } from 'zod';

/** The `HttpsError` code for each `details.reason`. */
export const ERROR_CODE_BY_REASON = {
  'invalid-input': 'invalid-argument',
  unauthenticated: 'unauthenticated',
  /** The ID token is still valid, but `deleteUserData` has deleted its account. */
  'account-deleted': 'unauthenticated',
  'unknown-sub-scene': 'not-found',
  /** Also a session that has expired or belongs to another user. */
  'unknown-session': 'not-found',
  'session-over': 'failed-precondition',
  'turn-out-of-order': 'failed-precondition',
  'daily-limit': 'resource-exhausted',
  'rolling-limit': 'resource-exhausted',
  'rate-limit': 'resource-exhausted',
  'model-timeout': 'deadline-exceeded',
  'model-malformed': 'unavailable',
  'model-refusal': 'unavailable',
  'model-unavailable': 'unavailable',
  'store-unavailable': 'unavailable',
} as const;

export type ErrorReason = keyof typeof ERROR_CODE_BY_REASON;

export const errorDetailsSchema = z.object({
  reason: z.custom<ErrorReason>(
    (reason) => typeof reason === 'string' && Object.hasOwn(ERROR_CODE_BY_REASON, reason),
  ),
});

/** A failure that a callable reports to its caller. */
export class CallableError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'CallableError';
  }
}
