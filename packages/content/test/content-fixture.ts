import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Level, PreviewLine, SubScene } from '@tabimikan/core';
import { onTestFinished } from 'vitest';

export const LEVEL_FILE = 'levels/01-store/level.json';
export const SUB_SCENE_FILE = 'levels/01-store/01-checkout.json';

export const LEVEL: Level = {
  id: 'store',
  order: 1,
  titleZh: '便利店',
  titleJa: 'コンビニ',
  icon: 'convenience-store',
};
export const TASK = {
  id: 'bag',
  promptZh: '回答要不要袋子',
  criterionEn: 'Accepts or declines a bag.',
};
export const OTHER_LINE: PreviewLine = {
  speaker: 'other',
  taskId: null,
  ja: '袋はご利用ですか。',
  kana: 'ふくろ は ごりよう です か。',
  zh: '需要袋子吗？',
};
export const LEARNER_LINE: PreviewLine = {
  speaker: 'learner',
  taskId: 'bag',
  ja: 'はい。',
  kana: 'はい。',
  zh: '要。',
};
export const MISTAKE = {
  taskId: 'bag',
  original: '袋がください。',
  better: '袋をください。',
  betterKana: 'ふくろ を ください。',
  noteZh: '这里用「を」。',
};

export const SUB_SCENE: SubScene = {
  id: 'store-checkout',
  levelId: 'store',
  order: 1,
  isEssential: true,
  titleZh: '结账',
  subtitleZh: '袋子',
  summaryZh: '你来到收银台。',
  descriptionZh: '店员会问要不要袋子。',
  aiRoleZh: '店员',
  aiRoleJa: '店員',
  portrait: 'store-clerk',
  settingEn: 'A register.',
  variationsEn: [],
  tasks: [TASK],
  previewLines: [OTHER_LINE, LEARNER_LINE, OTHER_LINE],
  keyPhrases: [],
  commonMistakes: [MISTAKE],
  tipsZh: [],
};

/**
 * Writes valid sources with `overrides` applied to a temporary directory, and returns its path.
 * A string or buffer is written as is, an object as JSON, and null omits the file.
 */
export function writeSources(overrides: Record<string, object | string | null> = {}): string {
  const sourceDirectory = mkdtempSync(join(tmpdir(), 'tabimikan-content-'));
  onTestFinished(() => rmSync(sourceDirectory, { recursive: true }));
  const files: Record<string, object | string | null> = {
    [LEVEL_FILE]: LEVEL,
    [SUB_SCENE_FILE]: SUB_SCENE,
    'travel-tips.json': ['带些现金。', '「円」是日元。'],
    ...overrides,
  };
  for (const [file, data] of Object.entries(files)) {
    if (data === null) continue;
    const path = join(sourceDirectory, file);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(
      path,
      typeof data === 'string' || Buffer.isBuffer(data) ? data : JSON.stringify(data),
    );
  }
  return sourceDirectory;
}
