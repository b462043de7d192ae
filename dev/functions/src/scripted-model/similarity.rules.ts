import { alignFurigana, toSoundKey } from '@tabimikan/core';
import { distance } from 'fastest-levenshtein';
import { splitKanaWords, type Line } from './line.rules';

export type SpokenLine = Pick<Line, 'ja' | 'kana'>;

/** Kana by the kanji, digits or Latin letters that it reads. */
export type Readings = ReadonlyMap<string, string>;

export interface Similarity {
  /** Edit distance between the sound keys, without opening interjections. */
  editDistance: number;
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
const INTERJECTION_KEY_PATTERN = /^(sumimasen|wai|ie|dewa|zya)(?=.{5})/;
const ENDING_KEY_PATTERN =
  /sumimasen|negai|kudasai|(ari|morae|deki|si|i)?mas(u|en|ita)(ka)?|desu(ka|ne)?/g;
/** The mean length of a kanji's reading in a sound key. */
const KANJI_KEY_LENGTH = 3;
const MIN_KEYWORD_KEY_LENGTH = 3;

export function collectReadings(lines: readonly SpokenLine[]): Readings {
  const segments = lines
    .flatMap(({ ja, kana }) => alignFurigana(ja, kana) ?? [])
    .flatMap((word) => word.segments);
  return new Map(
    segments.flatMap(({ text, reading }) => (reading === null ? [] : [[text, reading] as const])),
  );
}

export function applyReadings(text: string, readings: Readings): string {
  return [...readings]
    .sort(([a], [b]) => b.length - a.length)
    .reduce((result, [written, kana]) => result.replaceAll(written, kana), text.normalize('NFKC'));
}

export function listKeywords(kana: string): string[] {
  return splitKanaWords(kana)
    .filter((word) => !FUNCTION_WORD_PATTERN.test(word))
    .map((word) => word.replace(/(?<=.{3})ま(す|せん|した)$/, ''));
}

function sumKeyLengths(keywords: readonly string[]): number {
  return keywords.reduce((sum, keyword) => sum + toSoundKey(keyword).length, 0);
}

/** Compares by sound, so that kanji, kana and romaji spellings of `text` are alike. */
export function measureSimilarity(
  text: string,
  line: SpokenLine,
  sceneReadings: Readings,
): Similarity {
  const readings = new Map([...sceneReadings, ...collectReadings([line])]);
  const textKey = toSoundKey(applyReadings(text, readings)).replace(INTERJECTION_KEY_PATTERN, '');
  const lineKey = toSoundKey(line.kana).replace(INTERJECTION_KEY_PATTERN, '');

  const keywords = listKeywords(line.kana).filter(
    (keyword) => toSoundKey(keyword).length >= MIN_KEYWORD_KEY_LENGTH,
  );
  const matchedKeywords = keywords.filter((keyword) => textKey.includes(toSoundKey(keyword)));
  const matchedLength = sumKeyLengths(matchedKeywords);
  const contentLength = textKey
    .replace(ENDING_KEY_PATTERN, '')
    .replace(/[^a-z]/g, '?'.repeat(KANJI_KEY_LENGTH)).length;

  return {
    editDistance: distance(textKey, lineKey),
    keyLength: lineKey.length,
    recall: matchedLength / Math.max(1, sumKeyLengths(keywords)),
    precision: matchedLength / Math.max(1, matchedLength, contentLength),
    hasTopicKeyword: matchedKeywords.some((keyword) => !QUESTION_WORD_PATTERN.test(keyword)),
  };
}
