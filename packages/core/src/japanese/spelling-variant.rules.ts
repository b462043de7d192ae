import { findAlignment } from './alignment.rules';
import { foldKatakana, SPOKEN } from './characters';
import type { FuriganaSegment } from './furigana.rules';

const UNSPOKEN_PATTERN = new RegExp(`[^${SPOKEN}]`, 'gu');

/** Kanji that an IME offers for words that a correction writes in kana. */
const KANA_BY_OPTIONAL_KANJI = {
  下さ: 'くださ',
  有難: 'ありがと',
  有り難: 'ありがと',
  有り: 'あり',
  御座: 'ござ',
  宜し: 'よろし',
  致し: 'いたし',
  頂: 'いただ',
  貰: 'もら',
  出来: 'でき',
  何処: 'どこ',
  幾ら: 'いくら',
  要り: 'いり',
};

function normalizeSpelling(text: string): string {
  return foldKatakana(text.normalize('NFKC').toLowerCase()).replace(UNSPOKEN_PATTERN, '');
}

function replaceOptionalKanji(text: string): string {
  return Object.entries(KANA_BY_OPTIONAL_KANJI).reduce(
    (result, [kanji, kana]) => result.replaceAll(kanji, kana),
    text,
  );
}

/** Lists the segment as written, in kana, and with either end in kana (東京えき, とうきょう駅). */
function listSpellings(segment: FuriganaSegment): string[] {
  const text = normalizeSpelling(segment.text);
  if (segment.reading === null) return [text];
  const reading = normalizeSpelling(segment.reading);
  const spellings = [text, reading];
  for (let textIndex = 1; textIndex < text.length; textIndex++) {
    for (let readingIndex = 1; readingIndex < reading.length; readingIndex++) {
      spellings.push(
        text.slice(0, textIndex) + reading.slice(readingIndex),
        reading.slice(0, readingIndex) + text.slice(textIndex),
      );
    }
  }
  return spellings;
}

function matchesSegments(text: string, segments: readonly FuriganaSegment[]): boolean {
  let offsets = new Set([0]);
  for (const segment of segments) {
    const spellings = listSpellings(segment);
    offsets = new Set(
      Array.from(offsets).flatMap((offset) =>
        spellings
          .filter((spelling) => text.startsWith(spelling, offset))
          .map((spelling) => offset + spelling.length),
      ),
    );
  }
  return offsets.has(text.length);
}

/** True when the two texts differ only in punctuation, spacing, width, or kana for kanji. */
export function isSpellingVariant(
  learnerText: string,
  better: string,
  betterKana: string | null,
): boolean {
  const alignment = betterKana === null ? null : findAlignment(better, betterKana);
  const segments = alignment?.tokens ?? [{ text: better, reading: null }];
  const text = normalizeSpelling(learnerText);
  return matchesSegments(text, segments) || matchesSegments(replaceOptionalKanji(text), segments);
}
