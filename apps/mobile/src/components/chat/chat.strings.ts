export const CHAT_STRINGS = {
  showTranslation: '显示中文',
  hideTranslation: '隐藏中文',
  report: '举报这条回复',
  revealText: '点一下看原文',
  correction: '有更好的说法',
  formatTaskMet: (taskNumber: number) => `任务 ${taskNumber} 完成`,
} as const;
