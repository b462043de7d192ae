import { bundledContent } from '@tabimikan/content';
import { contentSchema } from '@tabimikan/core';
import { expect, test } from 'vitest';
import { getLearnerPhrases } from './practice.rules';

const { subScenes } = contentSchema.parse(bundledContent);
const checkout = subScenes.find(({ id }) => id === 'convenience-store-checkout');

test("the recognizer expects the first unmet task's replies first", () => {
  const phrases = getLearnerPhrases(checkout, ['bag', 'point-card']);

  expect(phrases.slice(0, 2)).toEqual(['カードでお願いします。', 'アリペイは使えますか。']);
});
