import { findAlignment } from './alignment.rules';
import { ALPHANUMERIC, SPOKEN_SYMBOLS } from './characters';

/** Numbers change their sound with the counter, and engines guess at Latin letters. */
const NUMBER_OR_LATIN = `[${ALPHANUMERIC}${SPOKEN_SYMBOLS}〇一二三四五六七八九十百千万何]`;

/** Kanji whose reading depends on the context when they stand alone. */
const HETERONYM_KANJI = '^[辛方行空上下開入止着降通生後間中角金表札額辺外他日月人分両床湯]$';
const HETERONYM_WORDS = '今日|昨日|明日|日本|大人|市場|人気|上手|下手|最中|紅葉';

const AMBIGUOUS_PATTERN = new RegExp([NUMBER_OR_LATIN, HETERONYM_KANJI, HETERONYM_WORDS].join('|'));

/**
 * Returns the text for a TTS engine. Only what an engine may misread is replaced by its reading,
 * because engines derive pitch accent and phrasing from kanji.
 */
export function toSpeechText(ja: string, kana: string | null): string {
  const alignment = kana === null ? null : findAlignment(ja, kana);
  if (alignment === null) return ja;
  return alignment.tokens
    .map(({ text, reading }) => (reading !== null && AMBIGUOUS_PATTERN.test(text) ? reading : text))
    .join('');
}
