export const MAX_LEARNER_TEXT_LENGTH = 200;

/** The Firebase SDK's stream parser drops a result that contains U+2028 or U+2029. */
export function normalizeLearnerText(text: string): string {
  return text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();
}

/** Counts the code points of the normalized text. */
export function getLearnerTextLength(text: string): number {
  return Array.from(normalizeLearnerText(text)).length;
}

export function isValidLearnerText(text: string): boolean {
  const length = getLearnerTextLength(text);
  return length >= 1 && length <= MAX_LEARNER_TEXT_LENGTH;
}
