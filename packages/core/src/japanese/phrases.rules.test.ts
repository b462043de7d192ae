import { expect, it } from 'vitest';
import { isBoundPair } from './phrases.rules';

it.each([
  ['ポイント', 'カードは', true],
  ['銀聯', 'カードで', true],
  ['お願い', 'します。', true],
  ['お待ち', 'ください。', true],
  ['予約', 'して', true],
  ['入って', 'います。', true],
  ['ありがとう', 'ございます。', true],
  ['はい、', 'カードで', false],
  ['カードで', 'お願い', false],
  ['袋を', 'ください。', false],
  ['カードで', 'いただきます。', false],
  ['着いたら', '教えて', false],
])('%s and %s are bound: %s', (word, nextWord, expected) => {
  expect(isBoundPair(word, nextWord)).toBe(expected);
});
