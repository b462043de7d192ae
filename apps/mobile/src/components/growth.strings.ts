import type { MascotStage } from '@tabimikan/core';

export const GROWTH_STRINGS = {
  titles: {
    0: '小橘种下啦！',
    1: '小橘发芽啦！',
    2: '小橘长出枝叶啦！',
    3: '小橘结果啦！',
    4: '小橘戴上草帽啦！',
  } satisfies Record<MascotStage, string>,
  messages: {
    0: '它在土里等你开口。',
    1: '它探出头来听你说话了。',
    2: '练过的话都长成了叶子。',
    3: '再晒晒太阳就熟了。',
    4: '它准备好和你出发了。',
  } satisfies Record<MascotStage, string>,
  formatThreshold: (points: number): string => `成长值达到 ${points}`,
  formatTrackLabel: (stageNumber: number, stageCount: number): string =>
    `成长阶段：第 ${stageNumber} 阶段，共 ${stageCount} 个阶段`,
};
