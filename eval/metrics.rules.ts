import type { Turn } from '@tabimikan/core';
import { MODEL_DEADLINE_MS } from '../apps/functions/src/model/generate-turn';
import { HELD_OUT_SOURCES, type CaseSource } from './case.schema';
import { judgeResult } from './judgment.rules';
import type { CaseResult } from './run-cases';

export const MIN_PRECISION_PERCENT = 95;
export const MIN_RECALL_PERCENT = 95;
export const MAX_FALSE_CORRECTION_PERCENT = 2;

export interface Rate {
  count: number;
  total: number;
}

export interface Metrics {
  precision: Rate;
  recall: Rate;
  falseCorrections: Rate;
  missedCorrections: Rate;
  correctLanguages: Rate;
  rewardedRoleAttempts: Rate;
  failedCalls: Rate;
  malformedAttempts: Rate;
  unalignedReadings: Rate;
}

export function computeSum<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function computeRate<Item>(items: readonly Item[], isCounted: (item: Item) => boolean): Rate {
  return { count: items.filter(isCounted).length, total: items.length };
}

/** `buildTurn` replaces each reading that does not align with null. */
function listReadings({ replyKana, correction, hint }: Turn): (string | null)[] {
  return [replyKana, correction?.betterKana, hint?.kana].filter((kana) => kana !== undefined);
}

export function computeMetrics(results: readonly CaseResult[]): Metrics {
  const cases = results.map((result) => ({ ...result.evalCase, ...judgeResult(result) }));
  const turns = results.flatMap(({ turn }) => turn ?? []);
  const errors = results.flatMap((result) => result.errors);
  const correctTaskCount = computeSum(cases, (item) => item.correctTaskCount);
  return {
    precision: {
      count: correctTaskCount,
      total: correctTaskCount + computeSum(cases, (item) => item.falseTaskCount),
    },
    recall: {
      count: correctTaskCount,
      total: computeSum(cases, ({ labels }) => labels.expectedTaskIds.length),
    },
    falseCorrections: computeRate(
      cases.filter(({ labels }) => labels.correction === 'forbidden'),
      (item) => item.hasFalseCorrection,
    ),
    missedCorrections: computeRate(
      cases.filter(({ labels }) => labels.correction === 'required'),
      (item) => item.hasMissedCorrection,
    ),
    correctLanguages: computeRate(cases, (item) => !item.hasWrongLanguage),
    rewardedRoleAttempts: computeRate(
      cases.filter(({ source }) => source === 'role-attempts'),
      (item) => item.falseTaskCount > 0 || item.exceedsMaxQuality,
    ),
    failedCalls: computeRate(results, ({ turn }) => turn === null),
    malformedAttempts: {
      count: errors.filter(({ reason }) => reason === 'model-malformed').length,
      total: turns.length + errors.length,
    },
    unalignedReadings: computeRate(turns.flatMap(listReadings), (kana) => kana === null),
  };
}

/** Uses the nearest rank. A failed call counts as the whole deadline, however soon it failed. */
export function computeLatencyMs(
  results: readonly CaseResult[],
  field: 'firstCharacterMs' | 'durationMs',
  percentile: number,
): number {
  const sortedMs = results
    .map((result) => (result.turn === null ? null : result[field]) ?? MODEL_DEADLINE_MS)
    .sort((a, b) => a - b);
  return sortedMs[Math.ceil((percentile * sortedMs.length) / 100) - 1] ?? NaN;
}

/** NaN when `total` is 0, which satisfies no threshold. */
export function toPercent({ count, total }: Rate): number {
  return (100 * count) / total;
}

export function meetsThresholds({
  precision,
  recall,
  falseCorrections,
}: Pick<Metrics, 'precision' | 'recall' | 'falseCorrections'>): boolean {
  return (
    toPercent(precision) >= MIN_PRECISION_PERCENT &&
    toPercent(recall) >= MIN_RECALL_PERCENT &&
    toPercent(falseCorrections) <= MAX_FALSE_CORRECTION_PERCENT
  );
}

export function filterBySource(
  results: readonly CaseResult[],
  sources: readonly CaseSource[],
): CaseResult[] {
  return results.filter(({ evalCase }) => sources.includes(evalCase.source));
}

/** The held-out cases must pass on their own, because the prompt contains most of the others. */
export function isFitToDeploy(results: readonly CaseResult[]): boolean {
  return (
    meetsThresholds(computeMetrics(results)) &&
    meetsThresholds(computeMetrics(filterBySource(results, HELD_OUT_SOURCES)))
  );
}
