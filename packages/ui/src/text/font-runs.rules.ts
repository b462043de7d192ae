import { splitJapaneseQuotes } from '@tabimikan/core';
import { FONT_FAMILY, type FontWeight } from '../tokens/typography';

export type TextFont = keyof typeof FONT_FAMILY;

export interface FontRun {
  text: string;
  font: TextFont;
}

const NUMBER_PATTERN = /([+¥]?\d+(?:[.,/:]\d+)*%?)/;
const WORD_JOINER = '\u2060';
/** A longer quotation may not fit on one line of a narrow screen. */
const MAX_UNBROKEN_QUOTE_LENGTH = 10;

function preventLineBreaks(quote: string): string {
  const characters = Array.from(quote);
  return characters.length > MAX_UNBROKEN_QUOTE_LENGTH ? quote : characters.join(WORD_JOINER);
}

/** Splits Chinese text into runs: 「」 quotations are Japanese and numbers are Latin. */
export function splitFontRuns(chineseText: string): FontRun[] {
  return splitJapaneseQuotes(chineseText)
    .flatMap(({ text, isJapanese }): FontRun[] =>
      isJapanese ? [{ text: preventLineBreaks(text), font: 'japanese' }] : splitNumberRuns(text),
    )
    .filter((run) => run.text !== '');
}

function splitNumberRuns(chineseText: string): FontRun[] {
  // `split` puts the captured matches at the odd indices.
  return chineseText
    .split(NUMBER_PATTERN)
    .map((text, index) => ({ text, font: index % 2 === 1 ? 'latin' : 'chinese' }));
}

export function getFontFamily(font: TextFont, weight: FontWeight): string {
  return font === 'japanese' ? FONT_FAMILY.japanese : FONT_FAMILY[font][weight];
}
