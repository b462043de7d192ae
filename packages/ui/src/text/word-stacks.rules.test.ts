import { expect, it } from 'vitest';
import { buildWordStacks, groupPhrases } from './word-stacks.rules';

it('splits kana at the edges of a highlight', () => {
  const stacks = buildWordStacks('カードを払います。', null, [{ start: 3, end: 4 }]).flat();

  expect(stacks.map(({ text }) => text).join('')).toBe('カードを払います。');
  expect(stacks.filter(({ isHighlighted }) => isHighlighted)).toMatchObject([
    { text: 'を', isHighlightStart: true, isHighlightEnd: true },
  ]);
});

it('highlights all of a segment that has a reading', () => {
  const [stack] = buildWordStacks('大丈夫です', 'だいじょうぶ です', [{ start: 1, end: 2 }]).flat();

  expect(stack).toMatchObject({ text: '大丈夫', reading: 'だいじょうぶ', isHighlighted: true });
});

it('marks the ends of a highlight that spans words only once', () => {
  const stacks = buildWordStacks('袋をください', 'ふくろ を ください', [
    { start: 0, end: 6 },
  ]).flat();

  expect(stacks.map(({ isHighlightStart }) => isHighlightStart)).toEqual([true, false, false]);
  expect(stacks.map(({ isHighlightEnd }) => isHighlightEnd)).toEqual([false, false, true]);
});

it('keeps the text without readings when kana does not align', () => {
  const stacks = buildWordStacks('袋をください', 'みず が ほしい', []).flat();

  expect(stacks.map(({ text }) => text).join('')).toBe('袋をください');
  expect(stacks.filter(({ reading }) => reading !== null)).toEqual([]);
});

it('groups a compound and a verb with its auxiliary into phrases', () => {
  const words = buildWordStacks(
    'はい、ポイントカードをお願いします。',
    'はい、 ポイント カード を おねがい します。',
    [],
  );

  const phraseTexts = groupPhrases(words).map((phrase) =>
    phrase.flat().reduce((phraseText, { text }) => phraseText + text, ''),
  );

  expect(phraseTexts).toEqual(['はい、', 'ポイントカードを', 'お願いします。']);
});
