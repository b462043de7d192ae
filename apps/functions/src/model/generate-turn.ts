import type { ReplyChunk, Turn } from '@tabimikan/core';
import { runWithDeadline } from '../deadline';
import { ModelError, type Model, type TokenUsage, type TurnContext } from './model';
import { parseModelOutput, parseReplyChunk } from './parse-model-output';
import { buildTurn } from './turn.rules';

/** Covers both attempts, and is shorter than the app's 20 s deadline. */
export const MODEL_DEADLINE_MS = 16_000;

const EMPTY_CHUNK: ReplyChunk = { replyJa: '', replyZh: '' };

interface GenerateTurnOptions {
  onChunk?: (chunk: ReplyChunk) => void;
  /** Receives the first attempt's error. A rejection cancels the second attempt. */
  beforeRetry?: (error: ModelError) => Promise<void>;
}

interface GeneratedTurn {
  turn: Turn;
  /** The usage of the attempt that succeeded. */
  usage: TokenUsage | null;
}

function createTimeoutError(): ModelError {
  return new ModelError('model-timeout', `No complete reply in ${MODEL_DEADLINE_MS} ms`);
}

/** Calls `onChunk` only for a chunk that differs from the previous one. */
function createChunkEmitter(
  onChunk: GenerateTurnOptions['onChunk'],
): (chunk: ReplyChunk | null) => void {
  let lastChunk = EMPTY_CHUNK;
  return (chunk) => {
    if (chunk === null) return;
    if (chunk.replyJa === lastChunk.replyJa && chunk.replyZh === lastChunk.replyZh) return;
    lastChunk = chunk;
    onChunk?.(chunk);
  };
}

/** Generates and validates one turn, with one retry of a retryable `ModelError`. */
export function generateTurn(
  model: Model,
  context: TurnContext,
  { onChunk, beforeRetry }: GenerateTurnOptions = {},
): Promise<GeneratedTurn> {
  const emitChunk = createChunkEmitter(onChunk);
  const onOutput = (partialOutput: string): void => emitChunk(parseReplyChunk(partialOutput));

  async function runAttempt(signal: AbortSignal): Promise<GeneratedTurn> {
    const { output, usage } = await model.complete(context, { signal, onOutput });
    return { turn: buildTurn(context, parseModelOutput(output)), usage };
  }

  async function runWithRetry(signal: AbortSignal): Promise<GeneratedTurn> {
    try {
      return await runAttempt(signal);
    } catch (error) {
      if (signal.aborted || !(error instanceof ModelError) || !error.isRetryable) throw error;
      emitChunk(EMPTY_CHUNK);
      await beforeRetry?.(error);
      return runAttempt(signal);
    }
  }

  return runWithDeadline(runWithRetry, MODEL_DEADLINE_MS, createTimeoutError);
}
