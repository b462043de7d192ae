export const PHRASE_STRINGS = {
  addBookmark: '收藏',
  removeBookmark: '取消收藏',
  formatDisplayLabel: (meaning: string) => `全屏出示：${meaning}`,
} as const;
