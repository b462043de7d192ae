import { contentSchema } from '@tabimikan/core';
import { describe, expect, it } from 'vitest';
import {
  LEARNER_LINE,
  LEVEL,
  LEVEL_FILE,
  MISTAKE,
  OTHER_LINE,
  SUB_SCENE,
  SUB_SCENE_FILE,
  TASK,
  writeSources,
} from '../test/content-fixture';
import { compileContent } from './compile-content';
import { readBundledFonts } from './fonts';

const FONTS = readBundledFonts();
const SECOND_FILE = 'levels/01-store/02-other.json';

type Overrides = Parameters<typeof writeSources>[0];

function compileValid(overrides?: Overrides) {
  const compilation = compileContent(writeSources(overrides), FONTS);
  if (compilation.kind === 'invalid') throw new Error(compilation.errors.join('\n'));
  return compilation.content;
}

function listErrors(overrides: Overrides): string[] {
  const compilation = compileContent(writeSources(overrides), FONTS);
  return compilation.kind === 'invalid' ? compilation.errors : [];
}

function replaceLearnerLine(fields: object): object {
  return { previewLines: [OTHER_LINE, { ...LEARNER_LINE, ...fields }, OTHER_LINE] };
}

function createTasks(taskCount: number): object {
  const tasks = Array.from({ length: taskCount }, (_, index) => ({ ...TASK, id: `task-${index}` }));
  const learnerLines = tasks.map(({ id }) => ({ ...LEARNER_LINE, taskId: id }));
  return { tasks, previewLines: [OTHER_LINE, ...learnerLines, OTHER_LINE], commonMistakes: [] };
}

describe('compileContent with valid sources', () => {
  it('merges the sub-scenes by Level, then order', () => {
    const content = compileValid({
      'levels/10-hotel/level.json': { ...LEVEL, id: 'hotel', order: 10 },
      'levels/10-hotel/01-a.json': { ...SUB_SCENE, id: 'hotel-a', levelId: 'hotel' },
      [SECOND_FILE]: { ...SUB_SCENE, id: 'store-other', order: 2 },
    });
    expect(contentSchema.parse(content)).toEqual(content);
    expect(content.levels.map(({ id }) => id)).toEqual(['store', 'hotel']);
    expect(content.subScenes.map(({ id }) => id)).toEqual([
      'store-checkout',
      'store-other',
      'hotel-a',
    ]);
  });

  it('gives the same content and version for a file with a BOM and CRLF', () => {
    const text = `\uFEFF${JSON.stringify(SUB_SCENE, null, 2).replaceAll('\n', '\r\n')}\r\n`;
    expect(compileValid({ [SUB_SCENE_FILE]: text })).toEqual(compileValid());
  });

  it('gives the same content and version for decomposed dakuten', () => {
    const text = JSON.stringify(SUB_SCENE).normalize('NFD');
    expect(compileValid({ [SUB_SCENE_FILE]: text })).toEqual(compileValid());
  });

  it('ignores hidden files', () => {
    expect(compileValid({ 'levels/01-store/.DS_Store': 'x' })).toEqual(compileValid());
  });

  it('changes the version when text changes', () => {
    const edited = compileValid({ [SUB_SCENE_FILE]: { ...SUB_SCENE, titleZh: '付款' } });
    expect(edited.version).not.toBe(compileValid().version);
  });

  it.each([1, 5])('accepts %i tasks', (taskCount) => {
    const content = compileValid({ [SUB_SCENE_FILE]: { ...SUB_SCENE, ...createTasks(taskCount) } });
    expect(content.subScenes[0]?.tasks).toHaveLength(taskCount);
  });
});

describe('compileContent with an invalid sub-scene', () => {
  it.each([
    ['titleZh: Invalid input: expected string', { titleZh: undefined }],
    ['Unrecognized key: "titelZh"', { titelZh: '结账' }],
    ['tasks: Too small', createTasks(0)],
    ['tasks: Too big', createTasks(6)],
    ['tasks[1].id: Duplicate task id "bag"', { tasks: [TASK, TASK] }],
    ['tasks[1].id: Task "pay" has no learner line', { tasks: [TASK, { ...TASK, id: 'pay' }] }],
    [
      'previewLines[0].taskId: Unknown task "pay"',
      { previewLines: [{ ...OTHER_LINE, taskId: 'pay' }, LEARNER_LINE, OTHER_LINE] },
    ],
    [
      'commonMistakes[0].taskId: Unknown task "pay"',
      { commonMistakes: [{ ...MISTAKE, taskId: 'pay' }] },
    ],
    ['previewLines[0].speaker: Expected "other"', { previewLines: [LEARNER_LINE, OTHER_LINE] }],
    ['previewLines[1].speaker: Expected "other"', { previewLines: [OTHER_LINE, LEARNER_LINE] }],
    ['previewLines[1].kana: Reading "いえ" does not align', replaceLearnerLine({ kana: 'いえ' })],
    [
      'keyPhrases[0].kana: Reading "いえ" does not align',
      { keyPhrases: [{ speaker: 'other', ja: 'はい', kana: 'いえ', zh: '是' }] },
    ],
    [
      'commonMistakes[0].betterKana: Reading "いえ" does not align',
      { commonMistakes: [{ ...MISTAKE, betterKana: 'いえ' }] },
    ],
    [
      'previewLines[1].kana: Reading "うえののやま" aligns with "上野の山" in more than one way',
      replaceLearnerLine({ ja: '上野の山', kana: 'うえののやま' }),
    ],
    [
      'previewLines[1].ja: Font ZenMaruGothic-Medium lacks "请" (U+8BF7)',
      replaceLearnerLine({ ja: '请', kana: 'せい' }),
    ],
    ['tipsZh[0]: Font ZenMaruGothic-Medium lacks "请" (U+8BF7)', { tipsZh: ['说「请」。'] }],
    ['titleZh: Font NotoSansSC-Regular lacks "😀" (U+1F600)', { titleZh: '结账😀' }],
    ['summaryZh: Japanese "はい" is outside 「」', { summaryZh: '回答はい就行。' }],
    ['summaryZh: Unpaired or nested 「」', { summaryZh: '回答「はい就行。' }],
    ['order: Order 2 requires the file name "02-<name>.json"', { order: 2 }],
    ['levelId: Expected "store"', { levelId: 'hotel' }],
  ])('reports %s', (expected, fields) => {
    expect(listErrors({ [SUB_SCENE_FILE]: { ...SUB_SCENE, ...fields } })).toEqual([
      expect.stringContaining(`${SUB_SCENE_FILE}: ${expected}`),
    ]);
  });
});

describe('compileContent with invalid files', () => {
  const gbkText = Buffer.from([0x5b, 0x22, 0xc4, 0xe3, 0x22, 0x5d]);

  it.each<[string, Overrides]>([
    [
      `${SUB_SCENE_FILE}: Cannot read the file as UTF-8 JSON (SyntaxError`,
      { [SUB_SCENE_FILE]: '{"id": 1,}' },
    ],
    [
      'travel-tips.json: Cannot read the file as UTF-8 JSON (TypeError',
      { 'travel-tips.json': gbkText },
    ],
    [`${LEVEL_FILE}: Cannot read the file as UTF-8 JSON (Error: ENOENT`, { [LEVEL_FILE]: null }],
    [`${LEVEL_FILE}: id: Level "store" has no sub-scene`, { [SUB_SCENE_FILE]: null }],
    [
      `${LEVEL_FILE}: order: The order and id require the directory name "02-store"`,
      { [LEVEL_FILE]: { ...LEVEL, order: 2 } },
    ],
    [
      `${LEVEL_FILE}: titleJa: Font ZenMaruGothic-Medium lacks "请"`,
      { [LEVEL_FILE]: { ...LEVEL, titleJa: '请' } },
    ],
    [
      `${SECOND_FILE}: id: Duplicate id "store-checkout", also in ${SUB_SCENE_FILE}`,
      { [SECOND_FILE]: { ...SUB_SCENE, order: 2 } },
    ],
    [
      'levels/01-store/01-other.json: order: Duplicate order 1',
      { 'levels/01-store/01-other.json': { ...SUB_SCENE, id: 'other' } },
    ],
    [
      'levels/02-store/level.json: id: Duplicate id "store"',
      {
        'levels/02-store/level.json': { ...LEVEL, order: 2 },
        'levels/02-store/01-other.json': { ...SUB_SCENE, id: 'other' },
      },
    ],
    [
      'travel-tips.json: [1]: Japanese "すみません" is outside 「」',
      { 'travel-tips.json': ['带些现金。', '先说すみません。'] },
    ],
  ])('reports %s', (expected, overrides) => {
    expect(listErrors(overrides)).toEqual([expect.stringContaining(expected)]);
  });

  it('reports the errors of every file in one run', () => {
    const errors = listErrors({
      [SUB_SCENE_FILE]: { ...SUB_SCENE, titleZh: 'はい', ...replaceLearnerLine({ kana: 'いえ' }) },
      [SECOND_FILE]: '{',
      'travel-tips.json': [],
    });
    expect(errors.map((error) => error.split(': ')[0])).toEqual([
      SUB_SCENE_FILE,
      SUB_SCENE_FILE,
      SECOND_FILE,
      'travel-tips.json',
    ]);
  });
});
