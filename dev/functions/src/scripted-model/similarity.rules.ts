import { alignFurigana, toSoundKey } from '@tabimikan/core';
import { distance } from 'fastest-levenshtein';
import { splitKanaWords, type Line } from './line.rules';

export type SpokenLine = Pick<Line, 'ja' | 'kana'>;

/** Kanji, digits or Latin letters with their kana, longest first. */
export type Readings = readonly (readonly [written: string, kana: string])[];

export interface Similarity {
  /** The edit distance between the two sound keys. */
  editDistance: number;
  /** The same without an opening はい or すみません on either side. */
  bodyEditDistance: number;
  keyLength: number;
  /** The share of the line's keywords that the text contains. */
  recall: number;
  /** The share of the text, without polite endings, that those keywords cover. */
  precision: number;
  /** False when only question words such as どこ matched. */
  hasTopicKeyword: boolean;
}

const FUNCTION_WORD_PATTERN =
  /^(.|から|まで|ので|でも|はい|いえ|いいえ|では|あの|[こそ][れこの]|もう|いい|です|でした|[いし]ま(す|せん|した)|ありま(す|せん)|おねがい|ください|すみません|もらえます|できます)$/;
const QUESTION_WORD_PATTERN = /^(どこ|どれ|どの|どう|なに|なん|いつ|いくら|くらい|ぐらい)$/;
const INTERJECTION_PATTERN =
  /^(すみません|はい|いいえ|いえ|では|じゃあ?|あの|sumimasen|hai|ii?e|dewa|jaa?|ano)[、,\s]+(?=\S)/i;
const ENDING_KEY_PATTERN = /o?negai|kudasai|(ari|morae|deki|si|i)?mas(u|en|ita)(ka)?|desu(ka|ne)?/g;
/** The mean length of a kanji's reading in a sound key. */
const KANJI_KEY_LENGTH = 3;
const MIN_KEYWORD_KEY_LENGTH = 3;

/** Every turn compares the text with some 60 lines, whose keys and readings never change. */
function memoize<Result>(
  compute: (...texts: [string, string?]) => Result,
): (...texts: [string, string?]) => Result {
  const results = new Map<string, Result>();
  return (...texts) => {
    const key = texts.join('\n');
    const result = results.get(key) ?? compute(...texts);
    results.set(key, result);
    return result;
  };
}

const getSoundKey = memoize((text) => toSoundKey(text));
const getFurigana = memoize((ja, kana = '') => alignFurigana(ja, kana) ?? []);

export function collectReadings(lines: readonly SpokenLine[]): Readings {
  return lines
    .flatMap(({ ja, kana }) => getFurigana(ja, kana))
    .flatMap((word) => word.segments)
    .flatMap(({ text, reading }) => (reading === null ? [] : [[text, reading] as const]))
    .sort(([a], [b]) => b.length - a.length);
}

export function applyReadings(text: string, readings: Readings): string {
  return readings.reduce(
    (result, [written, kana]) => result.replaceAll(written, kana),
    text.normalize('NFKC'),
  );
}

function listKeywords(kana: string): string[] {
  return splitKanaWords(kana)
    .filter((word) => !FUNCTION_WORD_PATTERN.test(word))
    .map((word) => word.replace(/(?<=.{3})ま(す|せん|した)$/, ''))
    .filter((keyword) => getSoundKey(keyword).length >= MIN_KEYWORD_KEY_LENGTH);
}

function sumKeyLengths(keywords: readonly string[]): number {
  return keywords.reduce((sum, keyword) => sum + getSoundKey(keyword).length, 0);
}

function getBodyKey(reading: string): string {
  return getSoundKey(reading.replace(INTERJECTION_PATTERN, ''));
}

/** Compares by sound, so that kanji, kana and romaji spellings of `text` are alike. */
export function measureSimilarity(
  text: string,
  line: SpokenLine,
  sceneReadings: Readings,
): Similarity {
  // A kanji with several readings in the scene takes the one that it has in `line`.
  const reading = applyReadings(applyReadings(text, collectReadings([line])), sceneReadings);
  const textKey = getBodyKey(reading);
  const lineKey = getBodyKey(line.kana);

  const keywords = listKeywords(line.kana);
  const matchedKeywords = keywords.filter((keyword) => textKey.includes(getSoundKey(keyword)));
  const matchedLength = sumKeyLengths(matchedKeywords);
  const contentLength = textKey
    .replace(ENDING_KEY_PATTERN, '')
    .replace(/[^a-z]/g, '?'.repeat(KANJI_KEY_LENGTH)).length;

  return {
    editDistance: distance(getSoundKey(reading), getSoundKey(line.kana)),
    bodyEditDistance: distance(textKey, lineKey),
    keyLength: lineKey.length,
    recall: matchedLength / Math.max(1, sumKeyLengths(keywords)),
    precision: matchedLength / Math.max(1, matchedLength, contentLength),
    hasTopicKeyword: matchedKeywords.some((keyword) => !QUESTION_WORD_PATTERN.test(keyword)),
  };
}
