import { diffArrays } from 'diff';
import { ALPHANUMERIC, HIRAGANA, KANJI, KATAKANA } from './characters';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface Token extends TextRange {
  text: string;
}

/** The tokens that differ at one position. One side is empty for an insertion or a deletion. */
interface Edit {
  original: Token[];
  better: Token[];
}

/** A counter is a token of its own, apart from a word that follows it: 3,000円充電. */
const COUNTER = `(?<=[0-9])(?:万円|時間|日間|[${KANJI}])`;

/** Punctuation is not a token, so a change of punctuation alone is not highlighted. */
const TOKEN_PATTERN = new RegExp(
  `${COUNTER}|[${KANJI}]+|[${KATAKANA}]+|[${ALPHANUMERIC}]+|ません|ました|ます|です|ください|[${HIRAGANA}]`,
  'gu',
);
const HIRAGANA_ONLY_PATTERN = new RegExp(`^[${HIRAGANA}]+$`);
const POLITE_ENDING_PATTERN = /^(?:ません|ました|ます)$/;

/** Up to this many common hiragana between two edits are a coincidence, not a common word. */
const MAX_COINCIDENCE_LENGTH = 2;

function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join('');
}

function isCoincidence(commonText: string): boolean {
  if (POLITE_ENDING_PATTERN.test(commonText)) return true;
  return commonText.length <= MAX_COINCIDENCE_LENGTH && HIRAGANA_ONLY_PATTERN.test(commonText);
}

/** An edit of the inflection alone (持ち to 持ってい) reads better with its polite ending. */
function isInflectionEdit(edit: Edit, nextText: string): boolean {
  const editedText = joinTokens([...edit.original, ...edit.better]);
  return HIRAGANA_ONLY_PATTERN.test(editedText) && POLITE_ENDING_PATTERN.test(nextText);
}

function findEdits(original: string, better: string): Edit[] {
  const remaining = { original: splitTokens(original), better: splitTokens(better) };
  const changes = diffArrays(remaining.original, remaining.better, {
    comparator: (a, b) => a.text === b.text,
  });
  const edits: Edit[] = [];
  let edit: Edit = { original: [], better: [] };
  changes.forEach(({ added, removed, count, value }, index) => {
    const originalTokens = added ? [] : remaining.original.splice(0, count);
    const betterTokens = removed ? [] : remaining.better.splice(0, count);
    const isBetweenEdits = index > 0 && index < changes.length - 1;
    const isEdit = added || removed || (isBetweenEdits && isCoincidence(joinTokens(value)));
    const endingCount = isInflectionEdit(edit, joinTokens(value.slice(0, 1))) ? 1 : 0;
    edit.original.push(...originalTokens.slice(0, isEdit ? count : endingCount));
    edit.better.push(...betterTokens.slice(0, isEdit ? count : endingCount));
    if (!isEdit) {
      edits.push(edit);
      edit = { original: [], better: [] };
    }
  });
  return [...edits, edit];
}

function toRanges(tokens: readonly Token[]): TextRange[] {
  const [first, last] = [tokens.at(0), tokens.at(-1)];
  return first === undefined || last === undefined ? [] : [{ start: first.start, end: last.end }];
}

/** Returns the ranges to highlight in each text, in order, non-empty and not overlapping. */
export function findChangedRanges(
  original: string,
  better: string,
): { original: TextRange[]; better: TextRange[] } {
  const edits = findEdits(original, better);
  return {
    original: edits.flatMap((edit) => toRanges(edit.original)),
    better: edits.flatMap((edit) => toRanges(edit.better)),
  };
}
