import { describe, expect, it } from 'vitest';
import type { PreviewLine, SubScene } from './content.schema';
import {
  computeResult,
  computeScore,
  findFirstUnmetTask,
  getSuggestedReplies,
  roundQuality,
} from './practice.rules';
import type { Turn } from './practice.schema';

const CORRECTION = { better: 'カードで払います。', betterKana: null, noteZh: '用「で」。' };

function createTurns(...overrides: Partial<Turn>[]): Turn[] {
  return overrides.map((override, index) => ({
    text: `turn ${index + 1}`,
    learnerTurns: index + 1,
    isFinished: false,
    tasksMet: [],
    replyJa: 'はい。',
    replyZh: '好的。',
    replyKana: null,
    inputLanguage: 'japanese',
    transliteratedInput: null,
    quality: 10,
    correction: null,
    hint: null,
    ...override,
  }));
}

function createLine(speaker: PreviewLine['speaker'], taskId: string, ja: string): PreviewLine {
  return { speaker, taskId, ja, kana: ja, zh: '好' };
}

const SUB_SCENE: SubScene = {
  id: 'checkout',
  levelId: 'store',
  order: 1,
  isEssential: false,
  titleZh: '结账',
  subtitleZh: '结账',
  summaryZh: '结账',
  descriptionZh: '结账',
  aiRoleZh: '店员',
  aiRoleJa: '店員',
  portrait: 'store-clerk',
  settingEn: 'A register.',
  variationsEn: [],
  tasks: ['bag', 'payment'].map((id) => ({ id, promptZh: '回答', criterionEn: 'Answers.' })),
  previewLines: [
    createLine('other', 'bag', 'ふくろは'),
    createLine('learner', 'bag', 'はい'),
    createLine('learner', 'bag', 'いいえ'),
    createLine('learner', 'payment', 'カードで'),
  ],
  keyPhrases: [],
  commonMistakes: [],
  tipsZh: [],
};

describe('computeScore', () => {
  it.each([
    [0, 4, 0, 0],
    [0, 4, 10, 30],
    [4, 4, 0, 70],
    [4, 4, 7, 91],
    [4, 4, 10, 100],
    [1, 3, 0, 23],
    [1, 4, 0, 18],
    [2, 3, 0, 47],
    [5, 4, 10, 100],
    [0, 4, -1, 0],
  ])('%i of %i tasks at quality %i scores %i', (metTaskCount, taskCount, quality, expected) => {
    expect(computeScore(metTaskCount, taskCount, quality)).toBe(expected);
  });
});

describe('computeResult', () => {
  it('has no score without a learner turn', () => {
    expect(computeResult([], 4)).toEqual({
      score: null,
      quality: 0,
      tasksMet: [],
      corrections: [],
    });
  });

  it('scores the tasks of the last turn and the mean grade', () => {
    const turns = createTurns(
      { quality: 5, tasksMet: ['bag'] },
      { quality: 8, tasksMet: ['bag', 'payment'] },
    );
    expect(computeResult(turns, 4)).toMatchObject({
      score: 55,
      quality: 6.5,
      tasksMet: ['bag', 'payment'],
    });
  });

  it('leaves turns in Chinese out of the quality', () => {
    const turns = createTurns({ quality: 0, inputLanguage: 'chinese' }, { quality: 8 });
    expect(computeResult(turns, 4).quality).toBe(8);
  });

  it('scores 0, not null, when every turn is in Chinese', () => {
    const turns = createTurns({ inputLanguage: 'chinese' });
    expect(computeResult(turns, 4)).toMatchObject({ score: 0, quality: 0 });
  });

  it.each([
    { grades: [6, 2], expected: ['turn 1', 'turn 2'] },
    { grades: [6, 2, 9], expected: ['turn 1', 'turn 2', 'turn 3'] },
    { grades: [6, 9, 4, 2], expected: ['turn 1', 'turn 3', 'turn 4'] },
    { grades: [5, 5, 5, 5], expected: ['turn 1', 'turn 2', 'turn 3'] },
  ])('selects up to 3 corrections of the lowest grades in $grades', ({ grades, expected }) => {
    const turns = createTurns(...grades.map((quality) => ({ quality, correction: CORRECTION })));
    expect(computeResult(turns, 4).corrections.map(({ original }) => original)).toEqual(expected);
  });

  it('gives no correction slot to an uncorrected turn', () => {
    const turns = createTurns(
      { quality: 0 },
      { quality: 0 },
      { quality: 0 },
      { correction: CORRECTION },
    );
    expect(computeResult(turns, 4).corrections).toHaveLength(1);
  });

  it("copies the learner's text and its transliteration into a correction", () => {
    const turns = createTurns({
      text: 'kaado o',
      transliteratedInput: 'カードを',
      correction: CORRECTION,
    });
    expect(computeResult(turns, 4).corrections).toEqual([
      { ...CORRECTION, original: 'kaado o', transliteratedOriginal: 'カードを' },
    ]);
  });
});

describe('roundQuality', () => {
  it.each([
    [7, 7],
    [20 / 3, 6.7],
    [9.96, 10],
  ])('rounds %d to %d', (quality, expectedQuality) => {
    expect(roundQuality(quality)).toBe(expectedQuality);
  });
});

describe('findFirstUnmetTask', () => {
  it.each([
    [[], 'bag'],
    [['payment'], 'bag'],
    [['bag'], 'payment'],
  ])('with %j met returns %s', (tasksMet, expected) => {
    expect(findFirstUnmetTask(SUB_SCENE, tasksMet)?.id).toBe(expected);
  });

  it('returns null when every task is met', () => {
    expect(findFirstUnmetTask(SUB_SCENE, ['payment', 'bag'])).toBeNull();
  });
});

describe('getSuggestedReplies', () => {
  it("returns only the task's learner lines, in order", () => {
    expect(getSuggestedReplies(SUB_SCENE, 'bag').map(({ ja }) => ja)).toEqual(['はい', 'いいえ']);
  });
});
