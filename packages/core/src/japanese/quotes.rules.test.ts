import { describe, expect, it } from 'vitest';
import { splitJapaneseQuotes } from './quotes.rules';

describe('splitJapaneseQuotes', () => {
  it('marks each quotation, with its brackets, as Japanese', () => {
    expect(splitJapaneseQuotes('「直通」「曜日」是日语。')).toEqual([
      { text: '「直通」', isJapanese: true },
      { text: '「曜日」', isJapanese: true },
      { text: '是日语。', isJapanese: false },
    ]);
  });

  it('leaves an unclosed quotation as Chinese', () => {
    expect(splitJapaneseQuotes('请说「はい')).toEqual([{ text: '请说「はい', isJapanese: false }]);
  });

  it('returns no part for empty text', () => {
    expect(splitJapaneseQuotes('')).toEqual([]);
  });
});
