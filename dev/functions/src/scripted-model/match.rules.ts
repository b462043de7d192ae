import { isSpellingVariant, type SubScene } from '@tabimikan/core';
import { listCandidates, type Candidate } from './candidate.rules';
import { detectLanguage } from './language.rules';
import { splitSentences } from './line.rules';
import { collectReadings, measureSimilarity, type Similarity } from './similarity.rules';
import { SYNONYMS } from './stock-lines';

export interface Match {
  candidate: Candidate;
  /** True when the text is the candidate's whole line, give or take a typing error. */
  isWholeLine: boolean;
}

const KEY_LENGTH_PER_TYPING_ERROR = 14;
const MAX_TYPING_ERROR_COUNT = 2;
const MIN_PRECISION = 0.55;
/** The text consists of the line's keywords and hardly anything else. */
const HIGH_PRECISION = 0.85;
/** A task that the character has not reached needs more of its line. */
const MIN_RECALL = { currentTask: 0.2, laterTask: 0.6 };

function getTolerance({ keyLength }: Similarity): number {
  return Math.min(MAX_TYPING_ERROR_COUNT, Math.floor(keyLength / KEY_LENGTH_PER_TYPING_ERROR));
}

function hasOtherNumber(text: string, { ja }: Candidate): boolean {
  const lineNumbers: string[] = ja.match(/\d+/g) ?? [];
  const textNumbers = text.normalize('NFKC').match(/\d+/g) ?? [];
  return lineNumbers.length > 0 && textNumbers.some((number) => !lineNumbers.includes(number));
}

function isPartialAnswer(text: string, similarity: Similarity, isCurrentTask: boolean): boolean {
  const { recall, precision, hasTopicKeyword } = similarity;
  const isAmbiguous = !hasTopicKeyword || detectLanguage(text) === 'chinese';
  return (
    recall >= MIN_RECALL[isCurrentTask ? 'currentTask' : 'laterTask'] &&
    precision >= (isAmbiguous ? HIGH_PRECISION : MIN_PRECISION)
  );
}

/** Returns the lines of `subScene` that `text` says: one for each sentence at most. */
export function findMatches(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  text: string,
): Match[] {
  const lines = [...subScene.previewLines, ...subScene.keyPhrases];
  const readings = [...SYNONYMS, ...collectReadings(lines)];
  const candidates = listCandidates(subScene, unmetTaskIds, readings);

  function findMatch(sentence: string): Match | null {
    // Sound keys fold long vowels, so ビル and ビール differ only in writing.
    const identical = candidates.find(({ ja }) => isSpellingVariant(sentence, ja, null));
    if (identical) return { candidate: identical, isWholeLine: true };

    const comparisons = candidates
      .filter((candidate) => !hasOtherNumber(sentence, candidate))
      .map((candidate) => ({ candidate, ...measureSimilarity(sentence, candidate, readings) }));

    const [closest] = comparisons
      .filter(
        (comparison) =>
          Math.min(comparison.editDistance, comparison.bodyEditDistance) <=
          getTolerance(comparison),
      )
      .sort((a, b) => a.editDistance - b.editDistance);
    if (closest) {
      const isWholeLine = closest.editDistance <= getTolerance(closest);
      return { candidate: closest.candidate, isWholeLine };
    }

    const [partial] = comparisons
      .filter(
        ({ candidate, ...similarity }) =>
          candidate.kind === 'answer' &&
          unmetTaskIds.includes(candidate.taskId) &&
          isPartialAnswer(sentence, similarity, candidate.taskId === unmetTaskIds[0]),
      )
      .sort((a, b) => b.precision - a.precision);
    return partial ? { candidate: partial.candidate, isWholeLine: false } : null;
  }

  const match = findMatch(text);
  const sentences = splitSentences(text);
  if (match?.isWholeLine || sentences.length === 1) return match ? [match] : [];

  const sentenceMatches = sentences
    .flatMap((sentence) => findMatch(sentence) ?? [])
    .map(({ candidate }) => ({ candidate, isWholeLine: false }));
  return match ? [match, ...sentenceMatches] : sentenceMatches;
}
