import { describe, expect, it } from 'vitest';
import cases from '../../test/japanese-text-cases.json';
import { romanizeReading, toSoundKey } from './romaji.rules';

describe('romanizeReading', () => {
  it.each(cases.alignment)('romanizes $kana', ({ kana, expectedRomaji }) => {
    expect(romanizeReading(kana)).toBe(expectedRomaji);
  });

  it.each([
    ['トイレ は どこ です か', 'toire wa doko desu ka'],
    ['それでは、 へや へ どうぞ', 'soredewa, heya e dōzo'],
    ['は は だいじょうぶ', 'ha wa daijōbu'],
    ['これ は のぞみ です', 'kore wa nozomi desu'],
    ['ビュッフェ と スパゲッティ', 'byuffe to supagetti'],
    ['おうかがい します', 'oukagai shimasu'],
    ['お|おさめ ください', 'oosame kudasai'],
  ])('romanizes %s', (kana, expected) => {
    expect(romanizeReading(kana)).toBe(expected);
  });
});

describe('toSoundKey', () => {
  it.each(cases.romajiInput)('gives $input the key of $expected', ({ input, expected }) => {
    expect(toSoundKey(input)).toBe(toSoundKey(expected));
  });

  it.each([
    ['ﾊﾟｽﾎﾟｰﾄ', 'pasupōto'],
    ['hukuro', 'フクロ'],
    ['eki e', 'えきへ'],
    ['Suica', 'スイカ'],
    ['jyuusho', 'じゅうしょ'],
    ['tiketto', 'チケット'],
  ])('gives %s the key of %s', (text, otherText) => {
    expect(toSoundKey(text)).toBe(toSoundKey(otherText));
  });

  it.each([
    ['きっぷ', 'きぷ'],
    ['かぎ', 'かき'],
    ['ください', 'くだい'],
    ['東京', '京都'],
    ['2はく', '3はく'],
  ])('distinguishes %s from %s', (text, otherText) => {
    expect(toSoundKey(text)).not.toBe(toSoundKey(otherText));
  });

  it("keeps a word's key inside the key of its sentence", () => {
    expect(toSoundKey('レシート を おねがい します。')).toContain(toSoundKey('onegaishimasu'));
  });

  it('passes kanji through and drops punctuation', () => {
    expect(toSoundKey('「東京」、𠮷！')).toBe('東京𠮷');
  });
});
