import { CallableError, type ErrorReason, type SubScene, type Turn } from '@tabimikan/core';

/** Everything that determines the reply to one learner line. */
export interface TurnContext {
  subScene: SubScene;
  variationEn: string | null;
  earlierTurns: readonly Turn[];
  text: string;
}

interface CompletionOptions {
  signal: AbortSignal;
  /** Receives the whole output so far, each time that it grows. */
  onOutput(partialOutput: string): void;
}

export interface TokenUsage {
  inputTokenCount: number;
  cachedInputTokenCount: number;
  outputTokenCount: number;
}

export interface Completion {
  /** Unvalidated text, expected to be JSON that matches `modelOutputSchema`. */
  output: string;
  usage: TokenUsage | null;
}

export interface Model {
  /** Makes one model call. Rejects with `ModelError`, or with any error once `signal` aborts. */
  complete(context: TurnContext, options: CompletionOptions): Promise<Completion>;
}

/** `message` is logged, so it must not quote learner text or model output. */
export class ModelError extends CallableError {
  readonly isRetryable: boolean;

  constructor(
    reason: Extract<ErrorReason, `model-${string}`>,
    message: string,
    { isRetryable } = { isRetryable: reason === 'model-malformed' },
  ) {
    super(reason, message);
    this.name = 'ModelError';
    this.isRetryable = isRetryable;
  }
}
