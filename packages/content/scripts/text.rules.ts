import { romanizeReading, splitJapaneseQuotes } from '@tabimikan/core';
import type { FieldIssue } from './content-issue';
import type { BundledFont, FontsByScript } from './fonts';

const CHINESE_FIELD_PATTERN = /^zh$|Zh$/;
const JAPANESE_FIELD_PATTERN = /^(ja|original|better)$|Ja$/;
const READING_FIELD_PATTERN = /^kana$|Kana$/;

function formatCharacter(character: string): string {
  const hex = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
  return `${JSON.stringify(character)} (U+${hex})`;
}

function checkGlyphs(text: string, fonts: readonly BundledFont[]): string[] {
  return [...new Set(text)].flatMap((character) => {
    const font = fonts.find(({ codePoints }) => !codePoints.has(character.codePointAt(0) ?? 0));
    return font === undefined ? [] : [`Font ${font.name} lacks ${formatCharacter(character)}`];
  });
}

function checkChinese(zh: string, fonts: FontsByScript): string[] {
  return splitJapaneseQuotes(zh).flatMap(({ text, isJapanese }) => {
    if (isJapanese) return checkGlyphs(text, fonts.japanese);
    if (/[「」]/.test(text)) return ['Unpaired or nested 「」'];
    const kanaRuns = text.match(/[ぁ-ゖァ-ヺー]+/g);
    if (kanaRuns !== null) return kanaRuns.map((kana) => `Japanese "${kana}" is outside 「」`);
    return checkGlyphs(text, fonts.chinese);
  });
}

function checkString(text: string, fieldName: string, fonts: FontsByScript): string[] {
  if (CHINESE_FIELD_PATTERN.test(fieldName)) return checkChinese(text, fonts);
  if (JAPANESE_FIELD_PATTERN.test(fieldName)) return checkGlyphs(text, fonts.japanese);
  if (READING_FIELD_PATTERN.test(fieldName)) {
    return [
      ...checkGlyphs(text.replaceAll('|', ''), fonts.japanese),
      ...checkGlyphs(romanizeReading(text), fonts.romaji),
    ];
  }
  return [];
}

/**
 * Checks every displayed string in `value` against the font that draws it. A field's name gives
 * its language, and the items of an array take `fieldName`.
 */
export function checkText(value: unknown, fonts: FontsByScript, fieldName = ''): FieldIssue[] {
  if (typeof value === 'string') {
    return checkString(value, fieldName, fonts).map((message) => ({ path: [], message }));
  }
  if (typeof value !== 'object' || value === null) return [];
  const isArray = Array.isArray(value);
  return Object.entries(value).flatMap(([key, child]) =>
    checkText(child, fonts, isArray ? fieldName : key).map(({ path, message }) => ({
      path: [isArray ? Number(key) : key, ...path],
      message,
    })),
  );
}
