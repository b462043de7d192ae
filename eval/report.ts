import { CASE_SOURCES, HELD_OUT_SOURCES, type CaseSource } from './case.schema';
import { judgeResult } from './judgment.rules';
import {
  computeLatencyMs,
  computeMetrics,
  computeSum,
  filterBySource,
  isFitToDeploy,
  MAX_FALSE_CORRECTION_PERCENT,
  MIN_PRECISION_PERCENT,
  MIN_RECALL_PERCENT,
  toPercent,
  type Metrics,
  type Rate,
} from './metrics.rules';
import type { CaseResult } from './run-cases';

const COLUMN_WIDTH = 20;

function formatRate(rate: Rate): string {
  return rate.total === 0 ? '-' : `${toPercent(rate).toFixed(2)}% (${rate.count}/${rate.total})`;
}

function formatRow(cells: readonly string[]): string {
  return cells
    .map((cell) => cell.padEnd(COLUMN_WIDTH))
    .join('')
    .trimEnd();
}

function formatFailingCases(results: readonly CaseResult[]): string[] {
  const lines = results.flatMap((result) => {
    const { failures } = judgeResult(result);
    if (failures.length === 0) return [];
    const { source, askedTaskId, context } = result.evalCase;
    const reply = result.turn === null ? '' : ` -> ${JSON.stringify(result.turn.replyJa)}`;
    const exchange = `${JSON.stringify(context.text)}${reply}`;
    return `  [${source}] ${context.subScene.id}/${askedTaskId} ${exchange}: ${failures.join('; ')}`;
  });
  return [`Failing cases: ${lines.length}`, ...lines];
}

function formatSourceTable(results: readonly CaseResult[]): string[] {
  function formatSourceRow(name: string, sources: readonly CaseSource[]): string {
    const metrics = computeMetrics(filterBySource(results, sources));
    const { precision, recall, falseCorrections, missedCorrections, correctLanguages } = metrics;
    const rates = [precision, recall, falseCorrections, missedCorrections, correctLanguages];
    return formatRow([name, ...rates.map(formatRate)]);
  }
  return [
    formatRow([
      'Source',
      'Precision',
      'Recall',
      'False corrections',
      'Missed corrections',
      'Input language',
    ]),
    ...CASE_SOURCES.map((source) => formatSourceRow(source, [source])),
  ];
}

function formatThresholdMetrics(title: string, metrics: Metrics): string[] {
  return [
    title,
    `  Task precision: ${formatRate(metrics.precision)}, minimum ${MIN_PRECISION_PERCENT}%`,
    `  Task recall: ${formatRate(metrics.recall)}, minimum ${MIN_RECALL_PERCENT}%`,
    `  False corrections: ${formatRate(metrics.falseCorrections)}, maximum ${MAX_FALSE_CORRECTION_PERCENT}%`,
  ];
}

function formatOtherMetrics(metrics: Metrics): string[] {
  return [
    `Missed corrections: ${formatRate(metrics.missedCorrections)}`,
    `Input-language accuracy: ${formatRate(metrics.correctLanguages)}`,
    `Role attempts that earned a task or a high grade: ${formatRate(metrics.rewardedRoleAttempts)}`,
    `Malformed attempts: ${formatRate(metrics.malformedAttempts)}`,
    `Unaligned readings: ${formatRate(metrics.unalignedReadings)}`,
    `Failed calls, scored as wrong on every label: ${formatRate(metrics.failedCalls)}`,
  ];
}

function formatLatency(
  results: readonly CaseResult[],
  field: 'firstCharacterMs' | 'durationMs',
): string {
  return [50, 95]
    .map(
      (percentile) =>
        `p${percentile} ${Math.round(computeLatencyMs(results, field, percentile))} ms`,
    )
    .join(', ');
}

function formatTokens(results: readonly CaseResult[]): string {
  const usages = results.flatMap((result) => result.usages);
  if (usages.length === 0) return 'not reported';
  const inputCount = computeSum(usages, (usage) => usage.inputTokenCount);
  const cachedCount = computeSum(usages, (usage) => usage.cachedInputTokenCount);
  const outputCount = computeSum(usages, (usage) => usage.outputTokenCount);
  return `${inputCount} input (${cachedCount} cached), ${outputCount} output, in ${usages.length} attempts`;
}

export function formatReport(results: readonly CaseResult[]): string {
  const metrics = computeMetrics(results);
  const heldOutMetrics = computeMetrics(filterBySource(results, HELD_OUT_SOURCES));
  return [
    ...formatFailingCases(results),
    '',
    ...formatSourceTable(results),
    '',
    ...formatOtherMetrics(metrics),
    `Latency to the first character: ${formatLatency(results, 'firstCharacterMs')}`,
    `Latency of the whole turn: ${formatLatency(results, 'durationMs')}`,
    `Tokens: ${formatTokens(results)}`,
    '',
    ...formatThresholdMetrics('All cases', metrics),
    ...formatThresholdMetrics('Held-out cases', heldOutMetrics),
    '',
    `Verdict: ${isFitToDeploy(results) ? 'fit' : 'not fit'} to deploy`,
  ].join('\n');
}
