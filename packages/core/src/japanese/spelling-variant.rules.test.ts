import { describe, expect, it } from 'vitest';
import { isSpellingVariant } from './spelling-variant.rules';

const BAG = ['袋をください。', 'ふくろ を ください。'] as const;
const TICKET = [
  '東京駅まで2枚お願いします。',
  'とうきょうえき まで にまい おねがい します。',
] as const;

describe('isSpellingVariant', () => {
  it.each([
    ['ふくろをください', ...BAG],
    ['袋を　ください！', ...BAG],
    ['袋を下さい', ...BAG],
    ['とうきょうえきまで２枚おねがいします', ...TICKET],
    ['東京えきまで2まいお願いします', ...TICKET],
    ['とうきょう駅までにまいお願いします', ...TICKET],
    ['ｶｰﾄﾞで', 'カードで。', null],
    ['suicaで', 'Suicaで。', 'スイカ で。'],
    ['スイカで', 'Suicaで。', 'スイカ で。'],
    ['1200円です', '1,200円です。', null],
  ])('%s is a variant of %s', (learnerText, better, betterKana) => {
    expect(isSpellingVariant(learnerText, better, betterKana)).toBe(true);
  });

  it.each([
    ['袋ください', ...BAG],
    ['ふくろがください', ...BAG],
    ['袋をくださいです', ...BAG],
    ['东京駅まで2枚お願いします', ...TICKET],
    ['東京まで2枚お願いします', ...TICKET],
    ['東京駅まで3枚お願いします', ...TICKET],
    ['3ほんです', '3本です。', 'さんぼん です。'],
    ['小票をください', 'レシートをください。', 'レシート を ください。'],
    ['ビルをください', 'ビールをください。', 'ビール を ください。'],
    ['ふくろをください', '袋をください。', null],
    ['', ...BAG],
  ])('"%s" is not a variant of %s', (learnerText, better, betterKana) => {
    expect(isSpellingVariant(learnerText, better, betterKana)).toBe(false);
  });
});
