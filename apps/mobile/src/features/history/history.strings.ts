import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

export const HISTORY_STRINGS = {
  title: '练习记录',
  emptyTitle: '还没有练习记录',
  emptyBody: '每次的成绩和对话都会留在这里。',
  emptyAction: '去选一个场景',
  missingTitle: '这条记录打不开了',
  missingBody: '它可能已经损坏。\n其他记录和你的进度不受影响。',
  outcomes: {
    unfinished: { label: '未完成', message: '这次对话没有练完，所以没有成绩。' },
    refunded: { label: '已中断', message: '当时收不到回复，没有扣次数。' },
  },
  refundedDetail: '未扣次数',
  scoreUnit: '分',
  score: '总分',
  tasks: '完成任务',
  quality: '语言质量',
  transcriptEnd: '对话到这里结束',
  practiceAgain: '再练一次',
  formatTaskCount: (metCount: number, taskCount: number): string => `任务 ${metCount}/${taskCount}`,
  formatCorrectionCount: (count: number): string => `${count} 处纠正`,
  formatTime: (time: string): string => format(time, 'HH:mm'),
  /** `today` is a local date. */
  formatDate(time: string, today: string): string {
    const dayCount = differenceInCalendarDays(parseISO(today), time);
    if (dayCount === 0) return '今天';
    if (dayCount === 1) return '昨天';
    return format(time, isSameYear(time, parseISO(today)) ? 'M月d日' : 'yyyy年M月d日');
  },
};
