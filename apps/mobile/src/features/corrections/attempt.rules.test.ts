import { expect, test } from 'vitest';
import type { CardContent } from '../../state/corrections/card.schema';
import { isMatchingAttempt } from './attempt.rules';

function buildContent(original: string, better: string, betterKana: string | null): CardContent {
  return {
    kind: 'correction',
    contextZh: '',
    original,
    transliteratedOriginal: null,
    better,
    betterKana,
    noteZh: '',
  };
}

test.each([
  ['いいえ、持っていません。', true],
  ['いいえ もっていません', true],
  ['Iie, motte imasen.', true],
  ['ｉｉｅ ｍｏｔｔｅｉｍａｓｅｎ', true],
  ['いいえ、持ちません。', false],
  ['iie mochimasen', false],
  ['いえ、もっていません', false],
  ['。', false],
])('compares %s with いいえ、持っていません。', (attempt, isMatch) => {
  const content = buildContent(
    'いいえ、持ちません。',
    'いいえ、持っていません。',
    'いいえ、 もって いません。',
  );

  expect(isMatchingAttempt(attempt, content)).toBe(isMatch);
});

test.each([
  ['ビールをください', true],
  ['ビルをください', false],
  ['biru o kudasai', false],
])('does not overlook a corrected long vowel in %s', (attempt, isMatch) => {
  const content = buildContent('ビルをください。', 'ビールをください。', 'ビール を ください。');

  expect(isMatchingAttempt(attempt, content)).toBe(isMatch);
});

test('matches romaji against a kana answer that has no reading', () => {
  const content = buildContent('小票をください。', 'レシートをください。', null);

  expect(isMatchingAttempt('reshiito wo kudasai', content)).toBe(true);
});
