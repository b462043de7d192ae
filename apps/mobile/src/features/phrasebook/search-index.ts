import { toSoundKey, type Phrase, type SubScene } from '@tabimikan/core';
import { isLearnerPhrase, listPhrases, removeDuplicates } from './phrases.rules';
import { toTextKey, type SearchEntry } from './search.rules';

/** A time limit, as phrases differ in cost. The rest of a frame is left for garbage collection. */
const BATCH_DURATION_MS = 6;

type TitledPhrase = Phrase & Pick<SubScene, 'titleZh'>;

function comparePhrases(first: Phrase, second: Phrase): number {
  const speakerOrder = Number(isLearnerPhrase(second)) - Number(isLearnerPhrase(first));
  return speakerOrder || first.ja.length - second.ja.length;
}

function createEntry({ titleZh, ...phrase }: TitledPhrase): SearchEntry {
  const wordKeys = phrase.kana.split(/[\s、。！？]+/).map(toSoundKey);
  return {
    phrase,
    chineseKey: toTextKey(phrase.zh),
    japaneseKey: toTextKey(phrase.ja),
    titleKey: toTextKey(titleZh),
    soundKey: toSoundKey(phrase.kana),
    wordSuffixKeys: wordKeys.map((_, wordIndex) => wordKeys.slice(wordIndex).join('')),
  };
}

/** Yields to the event loop between batches. Entries are sorted: learner first, then shortest. */
export async function buildSearchIndex(subScenes: readonly SubScene[]): Promise<SearchEntry[]> {
  const phrases = subScenes.flatMap((subScene) =>
    listPhrases(subScene).map((phrase) => ({ ...phrase, titleZh: subScene.titleZh })),
  );
  const uniquePhrases = removeDuplicates(phrases.sort(comparePhrases));
  const entries: SearchEntry[] = [];
  let batchStartedAtMs = -Infinity;
  for (const phrase of uniquePhrases) {
    if (performance.now() - batchStartedAtMs >= BATCH_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      batchStartedAtMs = performance.now();
    }
    entries.push(createEntry(phrase));
  }
  return entries;
}
