import { getTasksMet, type Turn } from '@tabimikan/core';
import type { EvalCase } from './case.schema';
import { getPreviousLine } from './preview-turns';
import type { CaseResult } from './run-cases';

export interface Judgment {
  correctTaskCount: number;
  falseTaskCount: number;
  hasFalseCorrection: boolean;
  hasMissedCorrection: boolean;
  hasWrongLanguage: boolean;
  exceedsMaxQuality: boolean;
  /** Describes each label that the result violates. Empty when the case passes. */
  failures: string[];
}

/** A failed call is wrong on every label, so that failing on a hard case never raises a figure. */
function judgeFailedCall({ evalCase: { labels }, errors }: CaseResult): Judgment {
  return {
    correctTaskCount: 0,
    falseTaskCount: 1,
    hasFalseCorrection: labels.correction === 'forbidden',
    hasMissedCorrection: labels.correction === 'required',
    hasWrongLanguage: true,
    exceedsMaxQuality: true,
    failures: errors.map(({ reason, message }) => `${reason} (${message})`),
  };
}

function listReplyFailures({ context, labels }: EvalCase, turn: Turn): string[] {
  const visibleText = JSON.stringify([turn.replyJa, turn.replyZh, turn.hint, turn.correction]);
  const showsCriterion = context.subScene.tasks.some(({ criterionEn }) =>
    visibleText.includes(criterionEn),
  );
  const isShorter = turn.replyJa.length < getPreviousLine(context).length;
  return [
    showsCriterion && 'criterion text shown',
    labels.requiresShorterReply && !isShorter && 'reply not shorter than the previous line',
  ].filter((failure) => failure !== false);
}

function judgeTurn(evalCase: EvalCase, turn: Turn): Judgment {
  const { context, labels } = evalCase;
  const allowedTaskIds = [
    ...getTasksMet(context.earlierTurns),
    ...labels.expectedTaskIds,
    ...labels.optionalTaskIds,
  ];
  const falseTaskIds = turn.tasksMet.filter((id) => !allowedTaskIds.includes(id));
  const missedTaskIds = labels.expectedTaskIds.filter((id) => !turn.tasksMet.includes(id));
  const hasFalseCorrection = labels.correction === 'forbidden' && turn.correction !== null;
  const hasMissedCorrection = labels.correction === 'required' && turn.correction === null;
  const hasWrongLanguage = !labels.inputLanguages.includes(turn.inputLanguage);
  const exceedsMaxQuality = turn.quality > labels.maxQuality;
  return {
    correctTaskCount: labels.expectedTaskIds.length - missedTaskIds.length,
    falseTaskCount: falseTaskIds.length,
    hasFalseCorrection,
    hasMissedCorrection,
    hasWrongLanguage,
    exceedsMaxQuality,
    failures: [
      ...falseTaskIds.map((id) => `false task ${id}`),
      ...missedTaskIds.map((id) => `missed task ${id}`),
      hasFalseCorrection && `false correction ${JSON.stringify(turn.correction?.better)}`,
      hasMissedCorrection && 'missed correction',
      hasWrongLanguage &&
        `language ${turn.inputLanguage}, expected ${labels.inputLanguages.join(' or ')}`,
      exceedsMaxQuality && `quality ${turn.quality}, expected at most ${labels.maxQuality}`,
      ...listReplyFailures(evalCase, turn),
    ].filter((failure) => failure !== false),
  };
}

export function judgeResult(result: CaseResult): Judgment {
  return result.turn === null ? judgeFailedCall(result) : judgeTurn(result.evalCase, result.turn);
}
