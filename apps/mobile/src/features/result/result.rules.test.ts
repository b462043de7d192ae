import type { InputLanguage } from '@tabimikan/core';
import { expect, test } from 'vitest';
import type { EndedSession } from '../../state/sessions/session.schema';
import { getBeatenScore, getLanguageFeedback } from './result.rules';

test.each([
  [79, 80, null],
  [80, 80, null],
  [81, 80, 80],
  [1, 0, 0],
  [81, null, null],
  [null, 80, null],
])('score %s after a best of %s beats %s', (score, previousBestScore, expectedScore) => {
  const session = { result: { score }, previousBestScore } as EndedSession;

  expect(getBeatenScore(session)).toBe(expectedScore);
});

test.each<[InputLanguage, number, string | null]>([
  ['japanese', 8.9, null],
  ['japanese', 9, 'praise'],
  ['romaji', 9.1, 'praise'],
  ['chinese', 0, 'no-japanese'],
  ['other', 0, 'no-japanese'],
])('uncorrected %s input of quality %d gets %s', (inputLanguage, quality, expectedFeedback) => {
  const result = { score: 50, quality, tasksMet: ['bag'], corrections: [] };
  const session = { turns: [{ inputLanguage }], result: result as EndedSession['result'] };

  expect(getLanguageFeedback(session as EndedSession)).toBe(expectedFeedback);
});
