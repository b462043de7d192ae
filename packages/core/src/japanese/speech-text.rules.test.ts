import { describe, expect, it } from 'vitest';
import cases from '../../test/japanese-text-cases.json';
import { findAlignment } from './alignment.rules';
import { toSpeechText } from './speech-text.rules';

describe('toSpeechText', () => {
  // If the text admits the authored reading and not the incorrect one, an engine cannot misread it.
  it.each(cases.ambiguousReadings)(
    'excludes $incorrectReading',
    ({ ja, expectedReadings, incorrectReading }) => {
      for (const kana of expectedReadings) {
        const speechText = toSpeechText(ja, kana);
        expect(findAlignment(speechText, kana)).not.toBeNull();
        expect(findAlignment(speechText, incorrectReading)).toBeNull();
      }
    },
  );

  it.each([
    ['二人', 'ふたり'],
    ['一泊', 'いっぱく'],
    ['三本', 'さんぼん'],
    ['八百円', 'はっぴゃくえん'],
    ['二十日', 'はつか'],
    ['1,200円', 'せんにひゃくえん'],
    ['Suica', 'スイカ'],
  ])('replaces %s with %s', (ja, kana) => {
    expect(toSpeechText(ja, kana)).toBe(kana);
  });

  it('leaves unambiguous kanji and punctuation as written', () => {
    expect(toSpeechText('次の方、荷物を3階へ。', 'つぎ の かた、 にもつ を さんがい へ。')).toBe(
      '次のかた、荷物をさんがいへ。',
    );
  });

  it.each([null, 'ちがう'])('returns the line when its reading is %s', (kana) => {
    expect(toSpeechText('何泊ですか。', kana)).toBe('何泊ですか。');
  });
});
