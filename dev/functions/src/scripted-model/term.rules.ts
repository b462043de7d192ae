import { toSoundKey } from '@tabimikan/core';
import {
  FUNCTION_WORDS,
  GENERIC_KANJI,
  QUANTITY_WORDS,
  QUESTION_WORDS,
  SYNONYM_GROUPS,
  type Word,
} from './vocabulary';

/**
 * Reduces a text to its terms: each kanji, each word without kanji, and each number in digits.
 * All spellings of a known word give the same terms, and an unknown word is a term of its own.
 */
export type ExtractTerms = (text: string) => string[];

const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_OR_NUMBER_PATTERN = /\p{Script=Han}|\d+/gu;
const QUESTION_TERMS = QUESTION_WORDS.map(([written]) => toSoundKey(written));
const AFFIX_PATTERN = /^([おご](?=\p{Script=Han}))?.*?(ます|ません|ました|たい)?$/u;
/** Keys that would match inside other words or numbers. */
const AMBIGUOUS_KEY_PATTERN = /^([a-z]{0,2}|\d+)$/;
const PARTICLE_KEY_PATTERN = /^(.?|wa|ga|ni|de|te|to|mo|no|ka|ne|yo|no(wa|ga|o)|[nd][ie]mo)$/;
const INFLECTION_KEY_PATTERN = /^([^aiueo]?[aiue])?(t?te|n?de|t?ta|[rk]u|[rk]i|re|ba|i)?$/;

export function isNumber(term: string): boolean {
  return /^\d/.test(term);
}

/** A word without kanji weighs as much as a compound of two kanji. */
function getTermWeight(term: string): number {
  if (GENERIC_KANJI.includes(term)) return 0.5;
  return term.length === 1 || isNumber(term) || QUESTION_TERMS.includes(term) ? 1 : 2;
}

export function sumTermWeights(terms: readonly string[]): number {
  return terms.reduce((sum, term) => sum + getTermWeight(term), 0);
}

function splitIntoTerms(written: string): string[] {
  const key = toSoundKey(written);
  return (key.match(KANJI_OR_NUMBER_PATTERN) ?? [key]).map((term) =>
    KANJI_DIGITS.includes(term) ? `${KANJI_DIGITS.indexOf(term)}` : term,
  );
}

/** Removes an honorific prefix and a polite ending from both spellings. */
function getStem([written, kana = written]: Word): Word {
  const [, prefix = '', ending = ''] = AFFIX_PATTERN.exec(written) ?? [];
  const removeAffixes = (text: string): string =>
    text.slice(prefix.length, text.length - ending.length);
  return [removeAffixes(written), removeAffixes(kana)];
}

/** Maps each spelling's sound key to its terms. A later entry replaces an earlier one. */
function buildLexicon(sceneWords: readonly Word[]): Map<string, string[]> {
  const lexicon = new Map<string, string[]>();
  function addWord(word: Word, terms: string[]): void {
    // A sound key merges an initial vowel into an equal one before it: だいたいいくら.
    const keys = word
      .map((spelling) => toSoundKey(spelling ?? ''))
      .flatMap((key) => [key, key.replace(/^[aiueo](?=[a-z]{4})/, '')]);
    for (const key of keys) {
      if (!AMBIGUOUS_KEY_PATTERN.test(key)) lexicon.set(key, terms);
    }
  }
  for (const word of [...sceneWords.map(getStem), ...QUANTITY_WORDS]) {
    addWord(word, splitIntoTerms(word[0]));
  }
  for (const word of FUNCTION_WORDS) addWord(word, []);
  for (const group of SYNONYM_GROUPS) {
    for (const word of group) addWord(word, splitIntoTerms(group[0]?.[0] ?? ''));
  }
  return lexicon;
}

function isSuffix(key: string, followsKanji: boolean): boolean {
  return PARTICLE_KEY_PATTERN.test(key) || (followsKanji && INFLECTION_KEY_PATTERN.test(key));
}

/** Returns an extractor that knows the general vocabulary and `sceneWords`. */
export function createTermExtractor(sceneWords: readonly Word[]): ExtractTerms {
  const lexicon = buildLexicon(sceneWords);
  const keys = [...lexicon.keys()].sort((a, b) => b.length - a.length);
  const tokenPattern = new RegExp(`(${keys.join('|')}|${KANJI_OR_NUMBER_PATTERN.source})`, 'u');

  return (text) => {
    const terms: string[] = [];
    let followsKanji = false;
    // Splitting on a capturing group alternates unknown keys and tokens.
    toSoundKey(text)
      .split(tokenPattern)
      .forEach((key, index) => {
        if (index % 2 === 1) {
          const tokenTerms = lexicon.get(key) ?? splitIntoTerms(key);
          terms.push(...tokenTerms);
          followsKanji = tokenTerms.at(-1)?.length === 1;
        } else if (!isSuffix(key, followsKanji)) {
          terms.push(key);
        }
      });
    return [...new Set(terms)];
  };
}
