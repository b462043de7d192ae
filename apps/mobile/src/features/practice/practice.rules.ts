import { MAX_LEARNER_TURNS, type InputLanguage, type SubScene } from '@tabimikan/core';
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

/** The lines that the speech recognizer should expect. */
export function getLearnerPhrases({ previewLines, keyPhrases }: SubScene): string[] {
  return [...previewLines, ...keyPhrases]
    .filter(({ speaker }) => speaker === 'learner')
    .map(({ ja }) => ja);
}
