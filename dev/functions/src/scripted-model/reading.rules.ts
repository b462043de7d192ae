import { alignFurigana, toSoundKey } from '@tabimikan/core';
import { distance } from 'fastest-levenshtein';
import { splitKanaWords, type Line } from './line.rules';
import { memoize } from './memoize';
import type { Word } from './vocabulary';

export type SpokenLine = Pick<Line, 'ja' | 'kana'>;

/** Kanji, digits or Latin letters with their kana, longest first. */
export type Readings = readonly (readonly [written: string, kana: string])[];

export interface SoundDistance {
  /** The edit distance between the two sound keys. */
  editDistance: number;
  /** The same without an opening はい or すみません on either side. */
  bodyEditDistance: number;
  keyLength: number;
}

const INTERJECTION_PATTERN =
  /^(すみません|はい|いいえ|いえ|では|じゃあ?|あの|sumimasen|hai|ii?e|dewa|jaa?|ano)[、,\s]+(?=\S)/i;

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

/** Lists the space-separated words of `line.kana`, each with its kanji restored. */
export function listWords(line: SpokenLine): Word[] {
  const readings = collectReadings([line]).toSorted(([, a], [, b]) => b.length - a.length);
  const words = splitKanaWords(line.kana).map((kana): Word => {
    const written = readings.reduce(
      (result, [text, reading]) => result.replace(reading, text),
      kana,
    );
    return [line.ja.includes(written) ? written : kana, kana];
  });
  return [...readings, ...words];
}

function getBodyKey(reading: string): string {
  return getSoundKey(reading.replace(INTERJECTION_PATTERN, ''));
}

/** Compares by sound, so that kanji, kana and romaji spellings of `text` are alike. */
export function measureSoundDistance(
  text: string,
  line: SpokenLine,
  sceneReadings: Readings,
): SoundDistance {
  // A kanji with several readings in the scene takes the one that it has in `line`.
  const reading = applyReadings(applyReadings(text, collectReadings([line])), sceneReadings);
  const lineKey = getBodyKey(line.kana);
  return {
    editDistance: distance(getSoundKey(reading), getSoundKey(line.kana)),
    bodyEditDistance: distance(getBodyKey(reading), lineKey),
    keyLength: lineKey.length,
  };
}
