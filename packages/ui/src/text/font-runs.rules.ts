import { splitJapaneseQuotes } from '@tabimikan/core';
import { FONT_FAMILY, type FontWeight } from '../tokens/typography';

export type TextFont = keyof typeof FONT_FAMILY;

export interface FontRun {
  text: string;
  font: TextFont;
}

const NUMBER_PATTERN = /([+¥]?\d+(?:[.,/:]\d+)*%?)/;

/** Splits Chinese text into runs: 「」 quotations are Japanese and numbers are Latin. */
export function splitFontRuns(chineseText: string): FontRun[] {
  return splitJapaneseQuotes(chineseText)
    .flatMap(({ text, isJapanese }): FontRun[] =>
      isJapanese ? [{ text, font: 'japanese' }] : splitNumberRuns(text),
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
