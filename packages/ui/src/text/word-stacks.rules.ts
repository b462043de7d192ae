import {
  alignFurigana,
  type FuriganaSegment,
  type FuriganaWord,
  isBoundPair,
  splitJapaneseWords,
  type TextRange,
} from '@tabimikan/core';

/** One column of a word: base text with an optional reading above it. */
export interface TextStack extends FuriganaSegment {
  isHighlighted: boolean;
  isHighlightStart: boolean;
  isHighlightEnd: boolean;
  /** True when no adjacent stack has a reading, so this reading may extend over its neighbours. */
  canOverhang: boolean;
}

interface PositionedSegment extends FuriganaSegment, TextRange {
  wordIndex: number;
}

/** Returns the stacks of each word. A `kana` that does not align with `ja` gives no readings. */
export function buildWordStacks(
  ja: string,
  kana: string | null,
  highlights: readonly TextRange[],
): TextStack[][] {
  const words = (kana === null ? null : alignFurigana(ja, kana)) ?? splitJapaneseWords(ja);
  const segments = positionSegments(words).flatMap((segment) =>
    splitAtHighlights(segment, highlights),
  );
  const isHighlighted = segments.map((segment) =>
    highlights.some(({ start, end }) => start < segment.end && end > segment.start),
  );

  const wordStacks = words.map((): TextStack[] => []);
  segments.forEach(({ text, reading, wordIndex }, index) => {
    const isStackHighlighted = isHighlighted[index] === true;
    wordStacks[wordIndex]?.push({
      text,
      reading,
      isHighlighted: isStackHighlighted,
      isHighlightStart: isStackHighlighted && !isHighlighted[index - 1],
      isHighlightEnd: isStackHighlighted && !isHighlighted[index + 1],
      canOverhang: !segments[index - 1]?.reading && !segments[index + 1]?.reading,
    });
  });
  return wordStacks;
}

/** Groups the words that should stay on one line. */
export function groupPhrases(words: readonly TextStack[][]): TextStack[][][] {
  const wordTexts = words.map((stacks) => stacks.map(({ text }) => text).join(''));
  const phrases: TextStack[][][] = [];
  words.forEach((word, index) => {
    const isBound = isBoundPair(wordTexts[index - 1] ?? '', wordTexts[index] ?? '');
    if (isBound) phrases.at(-1)?.push(word);
    else phrases.push([word]);
  });
  return phrases;
}

function positionSegments(words: readonly FuriganaWord[]): PositionedSegment[] {
  let offset = 0;
  return words.flatMap(({ segments }, wordIndex) =>
    segments.map((segment) => {
      const start = offset;
      offset += segment.text.length;
      return { ...segment, wordIndex, start, end: offset };
    }),
  );
}

/** A segment with a reading is not split, because the reading belongs to all of its text. */
function splitAtHighlights(
  segment: PositionedSegment,
  highlights: readonly TextRange[],
): PositionedSegment[] {
  if (segment.reading !== null) return [segment];
  const innerOffsets = highlights
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => offset > segment.start && offset < segment.end);
  const starts = [...new Set([segment.start, ...innerOffsets])].sort((left, right) => left - right);
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? segment.end;
    return {
      ...segment,
      start,
      end,
      text: segment.text.slice(start - segment.start, end - segment.start),
    };
  });
}
