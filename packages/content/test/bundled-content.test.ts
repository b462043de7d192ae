import { join } from 'node:path';
import {
  contentSchema,
  getSuggestedReplies,
  isJapaneseReply,
  isSpellingVariant,
  LEVEL_ICONS,
} from '@tabimikan/core';
import { describe, expect, it } from 'vitest';
import { compileContent } from '../scripts/compile-content';
import { readBundledFonts } from '../scripts/fonts';
import { bundledContent, CONTENT_VERSION } from '../src';

const content = contentSchema.parse(bundledContent);

function listDuplicates(texts: string[]): string[] {
  return texts.filter((text, index) => texts.indexOf(text) < index);
}

describe('the bundled content', () => {
  it('matches its sources (run `npm run content` after an edit)', () => {
    expect(compileContent(join(__dirname, '..'), readBundledFonts())).toEqual({
      kind: 'valid',
      content: { ...content, version: CONTENT_VERSION },
    });
  });

  it('has the 10 Levels in trip order', () => {
    expect(content.levels.map(({ id }) => id)).toEqual(LEVEL_ICONS);
  });

  it.each(content.levels)('has 6 sub-scenes in $id', ({ id }) => {
    const subScenes = content.subScenes.filter(({ levelId }) => levelId === id);
    expect(subScenes.map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('has 15 essential sub-scenes', () => {
    expect(content.subScenes.filter(({ isEssential }) => isEssential)).toHaveLength(15);
  });

  it('has 40 travel tips', () => {
    expect(content.travelTipsZh).toHaveLength(40);
  });

  it('repeats no note or tip', () => {
    const notes = content.subScenes.flatMap(
      ({ previewLines, keyPhrases, commonMistakes, tipsZh }) => [
        ...[...previewLines, ...keyPhrases, ...commonMistakes].flatMap(
          ({ noteZh }) => noteZh ?? [],
        ),
        ...tipsZh,
      ],
    );
    expect(listDuplicates([...notes, ...content.travelTipsZh])).toEqual([]);
  });
});

describe.each(content.subScenes)('sub-scene $id', (subScene) => {
  const { tasks, previewLines, keyPhrases, commonMistakes, tipsZh, variationsEn } = subScene;

  it('reaches the minimum counts', () => {
    expect(tasks.length, 'tasks').toBeGreaterThanOrEqual(3);
    expect(previewLines.length, 'previewLines').toBeGreaterThanOrEqual(12);
    expect(previewLines.filter(({ noteZh }) => noteZh).length, 'notes').toBeGreaterThanOrEqual(5);
    expect(keyPhrases.length, 'keyPhrases').toBeGreaterThanOrEqual(5);
    expect(commonMistakes.length, 'commonMistakes').toBeGreaterThanOrEqual(2);
    expect(tipsZh.length, 'tipsZh').toBeGreaterThanOrEqual(2);
    expect(variationsEn, 'variationsEn').toHaveLength(2);
  });

  it('has two learner replies for each task', () => {
    expect(tasks.filter(({ id }) => getSuggestedReplies(subScene, id).length < 2)).toEqual([]);
  });

  it('has only lines that the reply language check accepts', () => {
    expect(previewLines.filter(({ ja }) => !isJapaneseReply(ja))).toEqual([]);
  });

  it('marks no spelling variant as a mistake', () => {
    expect(
      commonMistakes.filter(({ original, better, betterKana }) =>
        isSpellingVariant(original, better, betterKana),
      ),
    ).toEqual([]);
  });
});
