import { Readable } from 'node:stream';
import type { Turn } from '@tabimikan/core';
import { generateTurn } from '../apps/functions/src/model/generate-turn';
import { ModelError, type Model, type TokenUsage } from '../apps/functions/src/model/model';
import type { EvalCase } from './case.schema';

export const MAX_CONCURRENT_CALL_COUNT = 4;

export interface CaseResult {
  evalCase: EvalCase;
  /** Null when the call failed. */
  turn: Turn | null;
  /** One error for each failed attempt, including an attempt that was retried. */
  errors: ModelError[];
  /** One entry for each attempt whose usage the provider reported. */
  usages: TokenUsage[];
  firstCharacterMs: number | null;
  durationMs: number;
}

export async function runCase(model: Model, evalCase: EvalCase): Promise<CaseResult> {
  const errors: ModelError[] = [];
  const usages: TokenUsage[] = [];
  const meteredModel: Model = {
    async complete(context, options) {
      const completion = await model.complete(context, options);
      if (completion.usage !== null) usages.push(completion.usage);
      return completion;
    },
  };
  const startMs = performance.now();
  let firstCharacterMs: number | null = null;
  let turn: Turn | null = null;
  try {
    ({ turn } = await generateTurn(meteredModel, evalCase.context, {
      onChunk() {
        firstCharacterMs ??= performance.now() - startMs;
      },
      async beforeRetry(error) {
        errors.push(error);
      },
    }));
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    errors.push(error);
  }
  const durationMs = performance.now() - startMs;
  return { evalCase, turn, errors, usages, firstCharacterMs, durationMs };
}

export function runCases(model: Model, cases: readonly EvalCase[]): Promise<CaseResult[]> {
  return Readable.from(cases)
    .map((evalCase: EvalCase) => runCase(model, evalCase), {
      concurrency: MAX_CONCURRENT_CALL_COUNT,
    })
    .toArray();
}
