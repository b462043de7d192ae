import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReviewGrade } from '../../state/corrections/schedule.rules';

/** Both arguments are local dates. */
function formatDueDate(dueDate: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  return dayCount === 1 ? '明天' : `${dayCount} 天后`;
}

export const CORRECTIONS_STRINGS = {
  title: '错句本',
  emptyTitle: '错句本还是空的',
  emptyBody: '练习时被纠正的句子和用过的提示，都会自动收进来，小橘帮你安排复习。',
  emptyAction: '去选一个场景',
  reviewBenefit: '不用联网，不占次数',
  startReview: '开始复习',
  nothingDue: '今天没有要复习的',
  due: '待复习',
  removed: '已从错句本移除',
  undo: '撤销',
  taskLabel: '任务是',
  formatDueCount: (count: number): string => `${count} 句待复习`,
  formatNextReview: (dueDate: string, today: string): string =>
    `下次复习：${formatDueDate(dueDate, today)}`,
  formatCardDueDate: (dueDate: string, today: string): string =>
    `${formatDueDate(dueDate, today)}复习`,
  formatRemoveLabel: (ja: string): string => `移除「${ja}」`,
};

export const REVIEW_STRINGS = {
  title: '复习',
  progress: '复习进度',
  questions: { correction: '怎么说更好？', hint: '用日语怎么说？' },
  originalLabel: '上次说',
  attemptLabel: '你的回答',
  attemptCaption: '开口说，或者打字',
  check: '对答案',
  startDictation: '用语音回答',
  stopDictation: '说完了',
  listening: '正在听，请说日语…',
  reveal: '直接看答案',
  answerTitle: '参考答案',
  matchTitle: '说对了！',
  mismatchTitle: '你的说法不太一样',
  mismatchMessage: '说法不止一种，对照下面看看。',
  gradeQuestion: '这句记得怎么样？',
  grades: { again: '还不会', hard: '有点难', good: '会了' } satisfies Record<ReviewGrade, string>,
  doneTitle: '都复习完啦！',
  roundDoneTitle: '完成一组啦！',
  reviewedCount: '复习句数',
  rememberedCount: '想起来了',
  finish: '完成',
  pause: '先到这里',
  nextRound: '再来一组',
  formatDueDate,
  attemptPlaceholder: 'にほんご / romaji',
  formatContext: (zh: string): string => `对方：${zh}`,
  meaningLabel: '想表达',
  formatMeaning: (zh: string): string => `意思：${zh}`,
  formatGradeLabel: (grade: string, interval: string): string => `${grade}，${interval}再复习`,
  formatRemainingCount: (count: number): string => `还有 ${count} 句待复习`,
};
