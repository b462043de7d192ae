import { toSoundKey, type Phrase } from '@tabimikan/core';
import { expandSynonyms } from './synonyms.rules';

export interface SearchEntry {
  phrase: Phrase;
  chineseKey: string;
  japaneseKey: string;
  /** The title of the phrase's sub-scene. */
  titleKey: string;
  soundKey: string;
  /** The sounds from each word to the end. `soundKey` merges vowels across word boundaries. */
  wordSuffixKeys: string[];
}

interface Term {
  textKey: string;
  soundKey: string;
}

const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~、。「」『』“”‘’・〜…—]/g;
const INCOMPLETE_SYLLABLE_PATTERN = /([aiueon])[^aiueon\W\d]{1,3}$/;

/** From the best match to the worst. */
const RANKS = { exact: 0, word: 1, partial: 2, title: 3 } as const;

/** Drops differences of width, letter case, spacing and punctuation. */
export function toTextKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(SEPARATOR_PATTERN, '');
}

function createTerm(text: string): Term {
  const textKey = toTextKey(text);
  // An empty key, as for an emoji, would match every entry.
  return { textKey, soundKey: toSoundKey(text) || textKey };
}

function rankEntry(entry: SearchEntry, { textKey, soundKey }: Term): number | null {
  const { chineseKey, japaneseKey } = entry;
  if (chineseKey === textKey || japaneseKey === textKey || entry.soundKey === soundKey) {
    return RANKS.exact;
  }
  if (chineseKey.includes(textKey) || japaneseKey.includes(textKey)) return RANKS.word;
  if (entry.wordSuffixKeys.some((key) => key.startsWith(soundKey))) return RANKS.word;
  if (entry.soundKey.includes(soundKey)) return RANKS.partial;
  return entry.titleKey.includes(textKey) ? RANKS.title : null;
}

function findTermMatches(entries: readonly SearchEntry[], text: string): SearchEntry[] {
  const term = createTerm(text);
  if (term.textKey === '') return [];
  const entriesByRank = Object.values(RANKS).map((): SearchEntry[] => []);
  for (const entry of entries) {
    const rank = rankEntry(entry, term);
    if (rank !== null) entriesByRank[rank]?.push(entry);
  }
  return entriesByRank.flat();
}

function findMatches(entries: readonly SearchEntry[], text: string): SearchEntry[] {
  return [...new Set(expandSynonyms(text).flatMap((variant) => findTermMatches(entries, variant)))];
}

/** Requires every word in any order, and ignores a romaji syllable that is still being typed. */
function findLooseMatches(entries: readonly SearchEntry[], query: string): readonly SearchEntry[] {
  const text = query.normalize('NFKC').toLowerCase().trim();
  const words = text.replace(INCOMPLETE_SYLLABLE_PATTERN, '$1').split(/\s+/);
  return words.reduce(findMatches, entries);
}

/** Returns the best matches first. Equally good matches keep the order of `entries`. */
export function searchPhrases(entries: readonly SearchEntry[], query: string): Phrase[] {
  const matches = findMatches(entries, query);
  const results = matches.length > 0 ? matches : findLooseMatches(entries, query);
  return results.map(({ phrase }) => phrase);
}
