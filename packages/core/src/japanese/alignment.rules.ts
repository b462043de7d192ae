import {
  ALPHANUMERIC,
  DEPENDENT_KANA,
  foldKatakana,
  KANA,
  KANJI,
  SPOKEN,
  SPOKEN_SYMBOLS,
} from './characters';

/** A run of kanji, digits and Latin letters with its reading, or any other single character. */
export interface AlignedToken {
  text: string;
  reading: string | null;
  /** The space-delimited word of the kana that starts at this token. */
  kanaWord: string | null;
}

interface Alignment {
  tokens: AlignedToken[];
  /** True when another alignment has the same cost. */
  isAmbiguous: boolean;
}

interface Token {
  kind: 'ruby' | 'kana' | 'punctuation';
  text: string;
}

interface Reading {
  /** The kana without spacing or punctuation. */
  text: string;
  foldedText: string;
  wordByStart: Map<number, string>;
  /** The offsets in `text` at which the kana has punctuation. */
  punctuationOffsets: Set<number>;
}

interface Path {
  cost: number;
  isAmbiguous: boolean;
  /** The offset in the reading at which the last token ends. */
  end: number;
  previous: Path | null;
}

/** 9 in 90,000 is きゅうまん and W is ダブリュー. The limit keeps the search quadratic. */
const MAX_READING_LENGTH_PER_CHARACTER = 8;

/** Punctuation between alphanumerics is part of the run: 1,200, Wi-Fi, 10:30, Apple Pay. */
const INNER_PUNCTUATION = `(?<=[${ALPHANUMERIC}])[-,.:/&'〜 ，．：](?=[${ALPHANUMERIC}])`;
const RUBY_RUN = `(?:[${KANJI}${ALPHANUMERIC}${SPOKEN_SYMBOLS}]|${INNER_PUNCTUATION})+`;
const TOKEN_PATTERN = new RegExp(`(${RUBY_RUN})|([${KANA}])|[^]`, 'gu');
const WORD_OR_PUNCTUATION_PATTERN = new RegExp(`([${SPOKEN}]+)|\\S`, 'gu');
const KANA_ONLY_PATTERN = new RegExp(`^[${KANA}]+$`);

function splitTokens(ja: string): Token[] {
  return Array.from(ja.matchAll(TOKEN_PATTERN), ([text, ruby, kana]): Token => {
    if (ruby !== undefined) return { kind: 'ruby', text };
    return { kind: kana === undefined ? 'punctuation' : 'kana', text };
  });
}

function parseReading(kana: string): Reading | null {
  const wordByStart = new Map<number, string>();
  const punctuationOffsets = new Set<number>();
  let text = '';
  for (const [, word] of kana.replaceAll('|', '').matchAll(WORD_OR_PUNCTUATION_PATTERN)) {
    if (word === undefined) {
      punctuationOffsets.add(text.length);
    } else {
      wordByStart.set(text.length, word);
      text += word;
    }
  }
  if (!KANA_ONLY_PATTERN.test(text)) return null;
  return { text, foldedText: foldKatakana(text), wordByStart, punctuationOffsets };
}

/**
 * Lists the offsets at which `token` can end when it starts at `start`. Each disagreement with
 * the word boundaries or the punctuation of `reading` costs 1.
 */
function listSteps(token: Token, reading: Reading, start: number): { end: number; cost: number }[] {
  const { text, foldedText, wordByStart, punctuationOffsets } = reading;
  if (token.kind === 'kana') {
    return foldedText[start] === foldKatakana(token.text) ? [{ end: start + 1, cost: 0 }] : [];
  }
  let cost = wordByStart.has(start) || start === text.length ? 0 : 1;
  if (token.kind === 'punctuation') {
    return [{ end: start, cost: punctuationOffsets.has(start) ? cost : cost + 1 }];
  }
  if (DEPENDENT_KANA.includes(text.charAt(start))) return [];

  const steps = [];
  const maxLength = token.text.length * MAX_READING_LENGTH_PER_CHARACTER;
  for (let end = start + 1; end <= Math.min(text.length, start + maxLength); end++) {
    steps.push({ end, cost });
    if (wordByStart.has(end)) cost += 1;
    if (punctuationOffsets.has(end)) cost += 1;
  }
  return steps;
}

/** Extends `paths` by `token`, keeping the lowest-cost path for each end offset. */
function extendPaths(paths: readonly Path[], token: Token, reading: Reading): Path[] {
  const pathByEnd = new Map<number, Path>();
  for (const previous of paths) {
    for (const { end, cost: stepCost } of listSteps(token, reading, previous.end)) {
      const cost = previous.cost + stepCost;
      const best = pathByEnd.get(end);
      if (best === undefined || cost < best.cost) {
        pathByEnd.set(end, { cost, isAmbiguous: previous.isAmbiguous, end, previous });
      } else if (cost === best.cost) {
        best.isAmbiguous = true;
      }
    }
  }
  return Array.from(pathByEnd.values());
}

function listOffsets(path: Path): number[] {
  const offsets = [];
  for (let step: Path | null = path; step !== null; step = step.previous) offsets.push(step.end);
  return offsets.reverse();
}

/** Finds the lowest-cost assignment of `kana` to `ja`, in O(ja.length × kana.length) time. */
export function findAlignment(ja: string, kana: string): Alignment | null {
  const reading = parseReading(kana);
  if (reading === null) return null;

  const tokens = splitTokens(ja);
  let paths: Path[] = [{ cost: 0, isAmbiguous: false, end: 0, previous: null }];
  for (const token of tokens) paths = extendPaths(paths, token, reading);
  const path = paths.find(({ end }) => end === reading.text.length);
  if (path === undefined) return null;

  const offsets = listOffsets(path);
  return {
    isAmbiguous: path.isAmbiguous,
    tokens: tokens.map(({ kind, text }, index) => {
      const [start = 0, end] = offsets.slice(index, index + 2);
      return {
        text,
        reading: kind === 'ruby' ? reading.text.slice(start, end) : null,
        kanaWord: kind === 'punctuation' ? null : (reading.wordByStart.get(start) ?? null),
      };
    }),
  };
}

export function isAmbiguousAlignment(ja: string, kana: string): boolean {
  return findAlignment(ja, kana)?.isAmbiguous ?? false;
}
