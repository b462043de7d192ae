import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import cases from '../../test/japanese-text-cases.json';
import { isAmbiguousAlignment } from './alignment.rules';
import { alignFurigana, splitJapaneseWords, type FuriganaWord } from './furigana.rules';

const PROPERTY_OPTIONS = { seed: 20_261_101, numRuns: 500 };

function formatRuby(words: FuriganaWord[] | null): string | undefined {
  return words
    ?.flatMap((word) => word.segments)
    .map(({ text, reading }) => (reading === null ? text : `${text}[${reading}]`))
    .join('');
}

function listWordTexts(words: FuriganaWord[] | null): string[] {
  return (words ?? []).map((word) => word.segments.map(({ text }) => text).join(''));
}

describe('alignFurigana', () => {
  it.each(cases.alignment)('aligns $ja in exactly one way', ({ ja, kana, expectedRuby }) => {
    expect(formatRuby(alignFurigana(ja, kana))).toBe(expectedRuby);
    expect(isAmbiguousAlignment(ja, kana)).toBe(false);
  });

  it.each([
    [
      'punctuation between runs',
      '現在、天候調査中です。',
      'げんざい、 てんこう ちょうさちゅう です。',
      '現在[げんざい]、天候調査中[てんこうちょうさちゅう]です。',
    ],
    [
      'a reading without spaces',
      '袋はご利用ですか。',
      'ふくろはごりようですか。',
      '袋[ふくろ]はご利用[りよう]ですか。',
    ],
    [
      'different punctuation',
      'はい、袋ですね？',
      'はい ふくろ です ね。',
      'はい、袋[ふくろ]ですね？',
    ],
    ['hiragana for katakana', 'カードで払う', 'かーど で はらう', 'カードで払[はら]う'],
    ['a supplementary kanji', '𠮷野家です', 'よしのや です', '𠮷野家[よしのや]です'],
    ['a Latin name with a space', 'Apple Payで', 'アップルペイ で', 'Apple Pay[アップルペイ]で'],
  ])('accepts %s', (_description, ja, kana, expected) => {
    expect(formatRuby(alignFurigana(ja, kana))).toBe(expected);
  });

  it.each([
    ['different kana', '袋はいりません', 'ふくろ が いりません'],
    ['a particle spelled by sound', '袋は', 'ふくろ わ'],
    ['a truncated reading', '袋をください', 'ふくろ を'],
    ['trailing kana', '袋です', 'ふくろ です か'],
    ['kanji in the reading', '袋です', '袋 です'],
    ['digits in the reading', '3円です', '3 えん です'],
    ['no reading for a kanji', 'お水です', 'お です'],
    ['an empty reading', '袋', ''],
    ['an empty line', '', 'はい'],
  ])('rejects %s', (_description, ja, kana) => {
    expect(alignFurigana(ja, kana)).toBeNull();
  });

  it.each([
    [7, true],
    [8, true],
    [9, false],
  ])('%i kana for one character align: %s', (kanaCount, expected) => {
    expect(alignFurigana('亜', 'あ'.repeat(kanaCount)) !== null).toBe(expected);
  });

  it.each([
    ['母は歯が痛いです。', 'はは は は が いたい です。', '母は/歯が/痛いです。'],
    [
      '1ヶ月ではなく、5日間です。',
      'いっかげつ で は なく、 いつかかん です。',
      '1ヶ月では/なく、/5日間です。',
    ],
    ['次の「のぞみ」ですか。', 'つぎ の 「のぞみ」 です か。', '次の/「のぞみ」ですか。'],
    [
      'お一人様30分400円です。',
      'おひとりさま さんじゅっぷん よんひゃく えん です。',
      'お一人様30分400円です。',
    ],
    ['袋はご利用ですか。', 'ふくろはごりようですか。', '袋は/ご利用ですか。'],
  ])('keeps particles, です and punctuation with their word in %s', (ja, kana, expected) => {
    expect(listWordTexts(alignFurigana(ja, kana)).join('/')).toBe(expected);
  });
});

describe('isAmbiguousAlignment', () => {
  it.each([
    ['うえののやさい', true],
    ['うえの の やさい', false],
    ['うえの が やさい', false],
  ])('上野の野菜 read as %s: %s', (kana, expected) => {
    expect(isAmbiguousAlignment('上野の野菜', kana)).toBe(expected);
  });
});

describe('splitJapaneseWords', () => {
  it.each([
    ['次の駅で乗り換えてください。', '次の/駅で/乗り換えて/ください。'],
    ['お会計は1,200円です。', 'お会計は/1,200円です。'],
    ['はい、少々お待ちください。', 'はい、/少々/お待ちください。'],
    ['これは「のぞみ」です', 'これは/「のぞみ」です'],
    ['kore o kudasai', 'kore /o /kudasai'],
    ['', ''],
  ])('splits "%s"', (ja, expected) => {
    expect(listWordTexts(splitJapaneseWords(ja)).join('/')).toBe(expected);
  });

  it.each([
    [12, [12]],
    [13, [13]],
    [14, [10, 4]],
  ])('splits a run of %i kana into lengths %j', (length, expected) => {
    expect(
      listWordTexts(splitJapaneseWords('あ'.repeat(length))).map((text) => text.length),
    ).toEqual(expected);
  });
});

describe('furigana properties', () => {
  const createText = (characters: string, minLength: number, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength });

  /** Readings and okurigana share three kana, so most lines have many candidate alignments. */
  const wordArbitrary = fc.record({
    kanji: createText('山川𠮷3A', 1, 3),
    reading: createText('のはい', 1, 5),
    okurigana: createText('のはい', 1, 2),
  });
  const lineArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 12 }).map((words) => ({
    ja: words.map(({ kanji, okurigana }) => kanji + okurigana).join(''),
    kana: words.map(({ reading, okurigana }) => reading + okurigana).join(' '),
    ruby: words.map(({ kanji, reading, okurigana }) => `${kanji}[${reading}]${okurigana}`).join(''),
  }));

  it('recovers the readings of a line that is spaced by word', () => {
    fc.assert(
      fc.property(lineArbitrary, ({ ja, kana, ruby }) => {
        expect(formatRuby(alignFurigana(ja, kana))).toBe(ruby);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('preserves the line and the reading without spaces to guide it', () => {
    fc.assert(
      fc.property(lineArbitrary, ({ ja, kana }) => {
        const unspacedKana = kana.replaceAll(' ', '');
        const segments = (alignFurigana(ja, unspacedKana) ?? []).flatMap((word) => word.segments);
        expect(segments.map(({ text }) => text).join('')).toBe(ja);
        expect(segments.map(({ text, reading }) => reading ?? text).join('')).toBe(unspacedKana);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('splits any string into non-empty words that concatenate to it', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      createText('お山「」、ーカa1, を😀', 0, 40),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const wordTexts = listWordTexts(splitJapaneseWords(text));
        expect(wordTexts.join('')).toBe(text);
        expect(wordTexts).not.toContain('');
      }),
      PROPERTY_OPTIONS,
    );
  });

  // A backtracking search would visit more than 2^200 candidates and never return.
  it('terminates on a line with exponentially many partial alignments', () => {
    const ja = '亜あ'.repeat(200);
    expect(alignFurigana(ja, `${'あ'.repeat(800)}い`)).toBeNull();
    expect(isAmbiguousAlignment(ja, 'あ'.repeat(800))).toBe(true);
  });
});
