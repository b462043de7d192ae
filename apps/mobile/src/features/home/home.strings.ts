import type { Level, MascotStage } from '@tabimikan/core';
import type { DayPeriod, StageGoal } from './home.rules';
import type { Suggestion } from './suggestion.rules';

const STAGE_NAMES: Record<MascotStage, string> = {
  0: '种子',
  1: '嫩芽',
  2: '小树',
  3: '青果',
  4: '草帽橘',
};

const GOAL_PHRASES: Record<MascotStage, string> = {
  0: '就种下',
  1: '就发芽',
  2: '长枝叶',
  3: '就结果',
  4: '戴草帽',
};

export const HOME_STRINGS = {
  greetings: {
    morning: { ja: 'おはよう', zh: '早上好' },
    daytime: { ja: 'こんにちは', zh: '你好' },
    evening: { ja: 'こんばんは', zh: '晚上好' },
  } satisfies Record<DayPeriod, { ja: string; zh: string }>,
  title: '今天去哪儿练？',
  search: '搜索常用句',
  mascot: {
    formatName: (stage: MascotStage): string => `小橘 · ${STAGE_NAMES[stage]}`,
    tapLabel: '和小橘打招呼',
    pointsUnit: '成长值',
    progressLabel: '成长进度',
    formatGoal: ({ remainingPoints, nextStage }: StageGoal): string =>
      `再得 ${remainingPoints} 成长值${GOAL_PHRASES[nextStage]}`,
    lastStage: '长大啦，一起出发吧',
    phrases: [
      { ja: 'よろしく！', zh: '请多关照' },
      { ja: 'がんばって！', zh: '加油' },
      { ja: 'いいね！', zh: '真不错' },
      { ja: 'ありがとう！', zh: '谢谢你' },
      { ja: 'たのしみ！', zh: '好期待' },
    ],
  },
  suggestions: {
    first: '从这里开始',
    active: '对话还没结束',
    last: '继续上次',
    essential: '下一个必练',
    unpracticed: '试试新场景',
    'lowest-score': '全部练完，再冲高分',
  } satisfies Record<Suggestion['kind'], string>,
  formatLevel: ({ order, titleZh }: Level): string => `第 ${order} 关 · ${titleZh}`,
  access: {
    formatFreeTitle: (sessionCount: number): string => `今日还可免费练 ${sessionCount} 次`,
    freeDetail: '每天零点恢复，预习不限次数',
    lockedTitle: '今日免费练习已用完',
    lockedDetail: '零点恢复，或开通无限练习',
    unlimitedTitle: '无限练习',
    unlimitedDetail: '想练几次就练几次',
  },
  corrections: {
    title: '错句本',
    empty: '练习后自动整理',
    reviewed: '今天都复习完了',
    formatDueCount: (dueCount: number): string => `${dueCount} 句待复习`,
  },
  phrasebook: {
    title: '常用句',
    empty: '离线也能查',
    formatBookmarkCount: (bookmarkCount: number): string => `已收藏 ${bookmarkCount} 句`,
  },
  emergency: '紧急求助用语',
  growthAction: '太好了',
};
