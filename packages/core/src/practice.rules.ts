import type { PreviewLine, SubScene, Task } from './content.schema';
import { MAX_QUALITY, type Correction, type PracticeResult, type Turn } from './practice.schema';

const TASK_WEIGHT = 70;
const QUALITY_WEIGHT = 30;
const MAX_RESULT_CORRECTION_COUNT = 3;

export function computeScore(metTaskCount: number, taskCount: number, quality: number): number {
  const score = (TASK_WEIGHT * metTaskCount) / taskCount + (QUALITY_WEIGHT * quality) / MAX_QUALITY;
  return Math.min(100, Math.max(0, Math.round(score)));
}

export function getTasksMet(turns: readonly Turn[]): string[] {
  return turns.at(-1)?.tasksMet ?? [];
}

export function getCorrection(turn: Turn): Correction | null {
  if (turn.correction === null) return null;
  return {
    ...turn.correction,
    original: turn.text,
    transliteratedOriginal: turn.transliteratedInput,
  };
}

/** Turns in Chinese are requests for help, so they are not graded. */
function computeQuality(turns: readonly Turn[]): number {
  const gradedTurns = turns.filter((turn) => turn.inputLanguage !== 'chinese');
  if (gradedTurns.length === 0) return 0;
  return gradedTurns.reduce((sum, turn) => sum + turn.quality, 0) / gradedTurns.length;
}

/** Rounds `quality` to one decimal place, for display. */
export function roundQuality(quality: number): number {
  return Math.round(quality * 10) / 10;
}

/** Returns the corrections of the lowest-graded turns, in conversation order. */
function selectCorrections(turns: readonly Turn[]): Correction[] {
  return turns
    .filter((turn) => turn.correction !== null)
    .sort((a, b) => a.quality - b.quality || a.learnerTurns - b.learnerTurns)
    .slice(0, MAX_RESULT_CORRECTION_COUNT)
    .sort((a, b) => a.learnerTurns - b.learnerTurns)
    .flatMap((turn) => getCorrection(turn) ?? []);
}

export function computeResult(turns: readonly Turn[], taskCount: number): PracticeResult {
  const tasksMet = getTasksMet(turns);
  const quality = computeQuality(turns);
  return {
    score: turns.length === 0 ? null : computeScore(tasksMet.length, taskCount, quality),
    quality,
    tasksMet,
    corrections: selectCorrections(turns),
  };
}

export function findFirstUnmetTask(subScene: SubScene, tasksMet: readonly string[]): Task | null {
  return subScene.tasks.find((task) => !tasksMet.includes(task.id)) ?? null;
}

/** Returns the preview's learner lines for `taskId`. The first one is the hint. */
export function getSuggestedReplies(subScene: SubScene, taskId: string): PreviewLine[] {
  return subScene.previewLines.filter(
    (line) => line.speaker === 'learner' && line.taskId === taskId,
  );
}
