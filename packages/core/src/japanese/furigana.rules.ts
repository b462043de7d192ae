import { findAlignment, type AlignedToken } from './alignment.rules';
import { ALPHANUMERIC, DEPENDENT_KANA, HIRAGANA, KANJI, KATAKANA, SPOKEN } from './characters';

export interface FuriganaSegment {
  text: string;
  reading: string | null;
}

/** A unit that a line never breaks inside. */
export interface FuriganaWord {
  segments: FuriganaSegment[];
}

/**
 * A chat bubble on a screen 320 points wide holds about 13 characters. A word is split at
 * `SPLIT_LENGTH` characters, unless it ends within `MAX_TAIL_LENGTH` more.
 */
const SPLIT_LENGTH = 10;
const MAX_TAIL_LENGTH = 3;

const OPENING_BRACKETS = '「『（(“';
const CLOSING_BRACKETS = '」』）)”';
const STEM = KANJI + KATAKANA + ALPHANUMERIC;
const BREAKABLE_PATTERN = new RegExp(`^(?![${DEPENDENT_KANA}])[${SPOKEN}${OPENING_BRACKETS}]`, 'u');

/** Particles, the copula and name suffixes, which stay with the preceding word. */
const BOUND_WORD_PATTERN =
  /^(?:[はがをにへとでものかやねよなんだ]|[にでとへ][はも]|から|まで|より|だけ|しか|など|ので|のに|けど|って|ずつ|[くぐ]らい|ほど|ごろ|よね|かな|かも|のみ|なら|さん|さま|で(?:す|した|しょう).*)$/;

/** Zero-width matches at the likely word starts of text that has no spaced reading. */
const WORD_START_PATTERN = new RegExp(
  [
    `(?<=[^${SPOKEN}${CLOSING_BRACKETS}])(?<![${ALPHANUMERIC}][-,.:'])`,
    `(?=[${OPENING_BRACKETS}])`,
    '(?<=を)',
    '(?<=[てで])(?=ください|いただ|ござい)',
    `(?=[おご][${KANJI}])`,
    // A kanji and one kana of the i or e row usually begin a compound: 乗り換え, 受け取り.
    `(?<=[${HIRAGANA}])(?<![おご]|[${KANJI}][きちしびみりえけれっ])(?=[${STEM}])`,
  ].join('|'),
  'gu',
);

function estimateWordStarts(ja: string): Set<number> {
  return new Set(Array.from(ja.matchAll(WORD_START_PATTERN), (match) => match.index));
}

function findWordStarts(tokens: readonly AlignedToken[]): Set<number> {
  const wordStarts = new Set<number>();
  let offset = 0;
  for (const { text, reading, kanaWord } of tokens) {
    const isWordStart =
      kanaWord !== null && (reading !== null || !BOUND_WORD_PATTERN.test(kanaWord));
    if (isWordStart || OPENING_BRACKETS.includes(text)) wordStarts.add(offset);
    offset += text.length;
  }
  return wordStarts;
}

function appendSegment(word: FuriganaWord, { text, reading }: FuriganaSegment): void {
  const lastSegment = word.segments.at(-1);
  if (lastSegment?.reading === null && reading === null) lastSegment.text += text;
  else word.segments.push({ text, reading });
}

function getTailLength(offset: number, wordStarts: Set<number>, textLength: number): number {
  let end = offset + 1;
  while (end < textLength && !wordStarts.has(end) && end - offset <= MAX_TAIL_LENGTH) end++;
  return end - offset;
}

function groupWords(tokens: readonly FuriganaSegment[], wordStarts: Set<number>): FuriganaWord[] {
  const textLength = tokens.reduce((sum, token) => sum + token.text.length, 0);
  const words: FuriganaWord[] = [];
  let word: FuriganaWord | null = null;
  let wordStart = 0;
  let offset = 0;
  let isAfterOpeningBracket = false;
  for (const token of tokens) {
    const isBreakable = !isAfterOpeningBracket && BREAKABLE_PATTERN.test(token.text);
    const isOverflowing =
      offset - wordStart >= SPLIT_LENGTH &&
      getTailLength(offset, wordStarts, textLength) > MAX_TAIL_LENGTH;
    if (word === null || (isBreakable && (wordStarts.has(offset) || isOverflowing))) {
      word = { segments: [] };
      words.push(word);
      wordStart = offset;
    }
    appendSegment(word, token);
    offset += token.text.length;
    isAfterOpeningBracket = OPENING_BRACKETS.includes(token.text);
  }
  return words;
}

/** Returns null when `kana` is not a reading of `ja`. The segments concatenate to `ja`. */
export function alignFurigana(ja: string, kana: string): FuriganaWord[] | null {
  const alignment = findAlignment(ja, kana);
  if (alignment === null) return null;
  const isSpaced = /\s/.test(kana);
  const wordStarts = isSpaced ? findWordStarts(alignment.tokens) : estimateWordStarts(ja);
  return groupWords(alignment.tokens, wordStarts);
}

/** Splits text that has no reading, by script changes. The segments concatenate to `ja`. */
export function splitJapaneseWords(ja: string): FuriganaWord[] {
  const tokens = Array.from(ja, (text) => ({ text, reading: null }));
  return groupWords(tokens, estimateWordStarts(ja));
}
