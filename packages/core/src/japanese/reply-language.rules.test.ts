import { describe, expect, it } from 'vitest';
import cases from '../../test/japanese-text-cases.json';
import { isJapaneseReply } from './reply-language.rules';

describe('isJapaneseReply', () => {
  it.each([
    ...cases.alignment.map(({ ja }) => ja),
    '张伟様ですね。お待ちしておりました。',
    '欧阳纪红様、こちらへどうぞ。',
    'お名前は谢丽红でよろしいですか。',
    'zhang wei 様ですね。',
    '「谢谢」は、ありがとうという意味ですね。',
    'Visit Japan WebのQRコードはありますか。',
    'au PAYとnanacoが使えます。',
    '次は、関西国際空港第一。',
    'お怪我はありませんか。我慢しないでください。',
    '合計2,400円。',
    '了解。',
    '明日元の場所に戻してください。',
    '今日元気がないですね。',
    '友好的な方ですね。',
    'ネットワーク名は sakura free wifi です。',
    '『谢谢』は中国語ですね。',
  ])('accepts %s', (text) => {
    expect(isJapaneseReply(text)).toBe(true);
  });

  it.each([
    ...cases.chineseText,
    'かしこまりました。请稍等。',
    'はい。一共三百四十日元。',
    'はい、结账在收银台。',
    'かしこまりました。一共五百円。',
    'はい。需要袋子。',
    '张伟様，您好。',
    'Certainly. One moment, please.',
    'はい。Please wait a moment.',
    'Thank you. ありがとう。',
    '「はい」',
    '……',
    '',
  ])('rejects "%s"', (text) => {
    expect(isJapaneseReply(text)).toBe(false);
  });
});
