export const SUB_SCENE_LABELS = {
  essential: '必练',
  bestScore: '最高分',
  formatBestScore: (score: number) => `最高分 ${score}`,
} as const;
