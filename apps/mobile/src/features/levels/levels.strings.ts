export const LEVELS_STRINGS = {
  title: '关卡',
  completed: '已完成',
  statuses: { new: '未开始', previewed: '已预习', practiced: '已练习' },
  formatTotal: (totalCount: number) => `/ ${totalCount} 个场景`,
  formatLevelNumber: (order: number) => `第 ${order} 关`,
  formatCompletion: (completedCount: number, totalCount: number) =>
    `已完成 ${completedCount} / ${totalCount}`,
  formatLevelLabel: (order: number, titleZh: string, completedCount: number, totalCount: number) =>
    `第 ${order} 关，${titleZh}，${totalCount} 个场景已完成 ${completedCount} 个`,
} as const;
