import { isSpellingVariant, type SubScene } from '@tabimikan/core';
import { listCandidates, type Candidate, type Intent } from './candidate.rules';
import { splitSentences } from './line.rules';
import { findParaphrasedTaskIds } from './paraphrase.rules';
import { collectReadings, measureSoundDistance, type Readings } from './reading.rules';

export interface Match {
  intent: Intent;
  /** Only `exact` proves that the text is correct Japanese. */
  accuracy: 'exact' | 'approximate' | 'paraphrase';
  /** The known line that the whole text spells, or null when the text has other words. */
  spelledLine: string | null;
}

const KEY_LENGTH_PER_TYPING_ERROR = 14;
const MAX_TYPING_ERROR_COUNT = 2;
const REPEAT_CRITERION_PATTERN = /to repeat|slowly|means/;

/** A mistake has no tolerance, since a correct line can be one letter away from it. */
function getTolerance({ kind }: Candidate, keyLength: number): number {
  if (kind === 'mistake') return 0;
  return Math.min(MAX_TYPING_ERROR_COUNT, Math.floor(keyLength / KEY_LENGTH_PER_TYPING_ERROR));
}

function hasOtherNumber(text: string, { ja }: Candidate): boolean {
  const lineNumbers: string[] = ja.match(/\d+/g) ?? [];
  const textNumbers = text.normalize('NFKC').match(/\d+/g) ?? [];
  return lineNumbers.length > 0 && textNumbers.some((number) => !lineNumbers.includes(number));
}

function findLineMatch(
  text: string,
  candidates: readonly Candidate[],
  readings: Readings,
): Match | null {
  // Sound keys fold long vowels, so ビル and ビール differ only in writing.
  const identical = candidates.find(({ ja }) => isSpellingVariant(text, ja, null));
  if (identical) return { intent: identical, accuracy: 'exact', spelledLine: identical.ja };

  const [closest] = candidates
    .filter((candidate) => !hasOtherNumber(text, candidate))
    .map((candidate) => ({ candidate, ...measureSoundDistance(text, candidate, readings) }))
    .filter(
      ({ candidate, editDistance, bodyEditDistance, keyLength }) =>
        Math.min(editDistance, bodyEditDistance) <= getTolerance(candidate, keyLength),
    )
    .sort((a, b) => a.editDistance - b.editDistance);
  if (closest === undefined) return null;
  const isExact = closest.editDistance === 0;
  return {
    intent: closest.candidate,
    accuracy: isExact ? 'exact' : 'approximate',
    spelledLine: isExact ? closest.candidate.ja : null,
  };
}

/** Returns what `text` says: known lines first, otherwise paraphrases of the tasks' replies. */
export function findMatches(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  text: string,
): Match[] {
  const [currentTaskId = ''] = unmetTaskIds;
  const readings = collectReadings([...subScene.previewLines, ...subScene.keyPhrases]);
  const candidates = listCandidates(subScene, unmetTaskIds, readings);
  const expectsRepeatRequest = subScene.tasks.some(
    ({ id, criterionEn }) => id === currentTaskId && REPEAT_CRITERION_PATTERN.test(criterionEn),
  );

  function matchSentence(sentence: string): Match[] {
    const lineMatch = findLineMatch(sentence, candidates, readings);
    if (lineMatch?.intent.kind === 'echo') return [];
    if (lineMatch !== null && 'taskId' in lineMatch.intent) return [lineMatch];

    if (lineMatch?.intent.kind === 'repeat-request' && !expectsRepeatRequest) return [lineMatch];

    const taskIds = findParaphrasedTaskIds(subScene, currentTaskId, sentence);
    if (lineMatch === null) {
      return taskIds.map((taskId) => ({
        intent: { kind: 'answer', taskId },
        accuracy: 'paraphrase',
        spelledLine: null,
      }));
    }
    // A stock line or key phrase, such as はい or 袋はいりません, can also answer a task.
    const [taskId] = taskIds;
    return [
      taskId === undefined ? lineMatch : { ...lineMatch, intent: { kind: 'answer', taskId } },
    ];
  }

  const sentences = splitSentences(text);
  if (sentences.length === 1 || findLineMatch(text, candidates, readings) !== null) {
    return matchSentence(text);
  }
  return sentences
    .flatMap(matchSentence)
    .map(({ intent }) => ({ intent, accuracy: 'paraphrase', spelledLine: null }));
}
