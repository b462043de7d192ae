import { describe, expect, it } from 'vitest';
import { findChangedRanges, type TextRange } from './changed-ranges.rules';

function markRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

describe('findChangedRanges', () => {
  it.each([
    ['いいえ、持[ちません]。', 'いいえ、持[っていません]。'],
    ['[小票]をください。', '[レシート]をください。'],
    ['ホテルに[住み]ます。', 'ホテルに[泊まり]ます。'],
    ['カード[を]払います', 'カード[で]払います。'],
    ['[ビル]を二つください。', '[ビール]を二つください。'],
    ['3,000円[充電]してください。', '3,000円[チャージ]してください。'],
    ['[同事]にあげる[点心]です。', '[同僚]にあげる[お菓子]です。'],
    ['[後天の上午]に', '[あさっての午前中]に'],
    ['まだ預け[ませんでした]。', 'まだ預け[ていません]。'],
    ['赤いをください。', '赤い[の]をください。'],
    ['黒い[の]かばんです。', '黒いかばんです。'],
    ['😀𠮷野家[を]行く', '𠮷野家[に]行く'],
    ['はい', 'はい。'],
    ['', '[はい]'],
  ])('highlights %s and %s', (expectedOriginal, expectedBetter) => {
    const original = expectedOriginal.replace(/[[\]]/g, '');
    const better = expectedBetter.replace(/[[\]]/g, '');
    const ranges = findChangedRanges(original, better);
    expect(markRanges(original, ranges.original)).toBe(expectedOriginal);
    expect(markRanges(better, ranges.better)).toBe(expectedBetter);
  });
});
