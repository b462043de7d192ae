import {
  findFirstUnmetTask,
  getSuggestedReplies,
  MAX_LEARNER_TURNS,
  type InputLanguage,
  type SubScene,
} from '@tabimikan/core';
import type { Session } from '../../state/sessions/session.schema';

const KANA_PATTERN = /[ぁ-ヿ]/;
const LATIN_PATTERN = /[a-z]/i;

export function getRemainingTurnCount({ turns }: Session): number {
  return MAX_LEARNER_TURNS - turns.length;
}

/** Selects the font of a line that the model has not classified yet. */
export function guessInputLanguage(text: string): InputLanguage {
  if (KANA_PATTERN.test(text)) return 'japanese';
  return LATIN_PATTERN.test(text) ? 'romaji' : 'chinese';
}

/** The lines that the speech recognizer should expect, those of the first unmet task first. */
export function getLearnerPhrases(subScene: SubScene, tasksMet: readonly string[]): string[] {
  const task = findFirstUnmetTask(subScene, tasksMet);
  const taskReplies = task === null ? [] : getSuggestedReplies(subScene, task.id);
  return [...new Set([...taskReplies, ...subScene.previewLines, ...subScene.keyPhrases])]
    .filter(({ speaker }) => speaker === 'learner')
    .map(({ ja }) => ja);
}
