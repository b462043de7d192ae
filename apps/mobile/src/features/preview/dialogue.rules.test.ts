import type { PreviewLine } from '@tabimikan/core';
import { expect, test } from 'vitest';
import { buildDialogueSections } from './dialogue.rules';

function buildLine(speaker: PreviewLine['speaker'], taskId: string | null): PreviewLine {
  return { speaker, taskId, ja: 'はい。', kana: 'はい。', zh: '好。' };
}

const sections = buildDialogueSections({
  tasks: [
    { id: 'bag', promptZh: '要袋子', criterionEn: 'Accepts a bag.' },
    { id: 'receipt', promptZh: '要小票', criterionEn: 'Asks for the receipt.' },
  ],
  previewLines: [
    buildLine('other', 'bag'),
    buildLine('learner', 'bag'),
    buildLine('learner', 'bag'),
    buildLine('learner', 'receipt'),
    buildLine('other', 'receipt'),
    buildLine('other', null),
  ],
});

test('groups consecutive lines under their numbered task', () => {
  expect(sections.map(({ task }) => task?.number ?? null)).toEqual([1, 2, null]);
  expect(sections.map(({ entries }) => entries.map(({ lineIndex }) => lineIndex))).toEqual([
    [0, 1, 2],
    [3, 4],
    [5],
  ]);
});

test('marks a learner line as an alternative only after a learner line of the same task', () => {
  const alternatives = sections
    .flatMap(({ entries }) => entries)
    .filter(({ isAlternative }) => isAlternative);

  expect(alternatives.map(({ lineIndex }) => lineIndex)).toEqual([2]);
});
