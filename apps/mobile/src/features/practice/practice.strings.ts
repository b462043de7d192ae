import { MAX_LEARNER_TEXT_LENGTH, type ReportReason } from '@tabimikan/core';
import type { FailureReason } from '../../platform/backend/backend.client';

const TIMEOUT_MESSAGE = '回复超时，请重试';
const OFFLINE_MESSAGE = '需要网络';

const FAILURE_MESSAGES: Partial<Record<FailureReason, string>> = {
  timeout: TIMEOUT_MESSAGE,
  'model-timeout': TIMEOUT_MESSAGE,
  offline: OFFLINE_MESSAGE,
  'sign-in-failed': OFFLINE_MESSAGE,
  unreachable: '连不上服务器，请稍后重试',
  'rate-limit': '发得太快了，歇一分钟再试',
  'model-refusal': '对方没法回答这句，换个说法试试',
  'model-malformed': '对方的回复出了错，请重试',
};

export function getFailureMessage(reason: FailureReason): string {
  return FAILURE_MESSAGES[reason] ?? '服务暂时出了问题，请稍后重试';
}

export const PRACTICE_STRINGS = {
  viewResult: '查看成绩',
  retry: '重试',
  goBack: '返回',
  noSession: { title: '没有进行中的对话', body: '回去选一个场景，就能开始练习。' },
  header: {
    leave: '离开对话',
    end: '结束',
    formatRemainingTurns: (turnCount: number) => `还可说 ${turnCount} 轮`,
    formatLastTurns: (turnCount: number) =>
      turnCount === 1 ? '最后 1 轮' : `只剩 ${turnCount} 轮`,
    closed: '对话已结束',
    enableListeningMode: '开启盲听',
    disableListeningMode: '关闭盲听',
    listeningModeEnabled: '盲听已开启：先听，再点开看原文',
  },
  checklist: {
    allTasksMet: '任务全部完成',
    formatProgress: (metCount: number, taskCount: number) =>
      `任务清单，已完成 ${metCount}/${taskCount}`,
    statuses: { met: '已完成', current: '当前任务', upcoming: '未完成' },
  },
  announcements: {
    replied: '对方回复了',
    formatTaskMet: (prompt: string) => `任务完成：${prompt}`,
  },
  messages: {
    waiting: '对方正在回复',
    unanswered: '还没收到回复，这一轮不计数',
    restored: '上一句还没收到回复',
    edit: '修改',
  },
  typingTip: {
    title: '没有日语键盘也能练',
    message:
      '把拼音键盘切到英文，直接打罗马字，如 arigatou。想打假名，就在系统设置里添加日语键盘。',
    dismiss: '知道了',
  },
  hint: {
    formatTitle: (prompt: string) => `提示 · ${prompt}`,
    afterChinese: '对方听不懂中文。试试说：',
    whenStuck: '可以试试这样说：',
    fill: '填入',
    next: '换一句',
    close: '关闭提示',
  },
  composer: {
    label: '输入日语或罗马字',
    hint: '提示',
    send: '发送',
    startDictation: '语音输入',
    stopDictation: '停止录音',
    listening: '正在听，请说日语',
    listeningPlaceholder: '……',
    formatCounter: (length: number) => `${length}/${MAX_LEARNER_TEXT_LENGTH}`,
    tooLong: `最多 ${MAX_LEARNER_TEXT_LENGTH} 个字，删掉一些再发`,
    replaced: '已替换原来的输入',
    undo: '撤销',
  },
  correction: { title: '这样说更好', close: '知道了' },
  report: {
    title: '哪里有问题？',
    message: '选一项，这一轮对话就会发给我们核查。',
    reasons: {
      offensive: '内容冒犯或不适宜',
      'incorrect-japanese': '日语有错误',
      'off-topic': '和场景无关',
      other: '其他问题',
    } satisfies Record<ReportReason, string>,
    cancel: '取消',
    sent: '已收到，谢谢你的反馈',
    failed: '没能提交，请检查网络后再试一次',
  },
  leaveDialog: {
    title: '要离开对话吗？',
    formatMessage: (isFree: boolean) =>
      `直接离开就没有成绩和成长值。${isFree ? '\n用掉的免费次数不会退回。' : ''}`,
    stay: '继续对话',
    end: '结束并查看成绩',
    leave: '直接离开',
  },
  endDialog: {
    title: '现在结束对话？',
    formatMessage: (unmetTaskCount: number) =>
      `还差 ${unmetTaskCount} 个任务。\n现在结束，会按目前的表现打分。`,
    noTurnMessage: '你还没说完一轮。\n现在结束，没有成绩和成长值。',
    endWithoutScore: '仍然结束',
  },
  expiredDialog: {
    title: '这次对话已过期',
    message: '隔得太久，没法接着聊了。\n说过的照常计分。',
  },
  aborted: {
    title: '对话中断了',
    failures: '连续几次都没收到回复。',
    sessionLost: '这次对话已过期。',
    refunded: '免费次数已退回。',
    notScored: '这次不计成绩。',
    restart: '重新开始',
  },
} as const;
