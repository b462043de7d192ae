import { CallableError, type ErrorReason, type Turn } from '@tabimikan/core';
import type { CallableTransport } from '@tabimikan/mobile/src/platform/backend/backend.client';
import type { ActiveSession } from '@tabimikan/mobile/src/state/sessions/session.schema';
import type { Settings } from '@tabimikan/mobile/src/state/settings/settings.store';
import type { GalleryState } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { buildActiveSession, buildTurn, CHECKOUT_TURNS } from '../sample-data';

const TWO_TURNS = CHECKOUT_TURNS.slice(0, 2);

const CHINESE_TURN = buildTurn({
  text: '可以刷卡吗？',
  learnerTurns: 3,
  tasksMet: ['bag', 'point-card'],
  replyJa: 'すみません、もう一度よろしいですか。',
  replyKana: 'すみません、 もう いちど よろしい です か。',
  replyZh: '不好意思，能再说一遍吗？',
  inputLanguage: 'chinese',
  hint: { ja: 'カードは使えますか。', kana: 'カード は つかえます か。', zh: '可以刷卡吗？' },
});

const ELEVEN_TURNS: Turn[] = Array.from({ length: 11 }, (_, index) =>
  buildTurn({ learnerTurns: index + 1 }),
);

const SEND_STEPS: GalleryStep[] = [
  { kind: 'type', text: 'カードでお願いします。' },
  { kind: 'tap', label: '发送' },
];

interface PracticeStateOptions extends Omit<GalleryState, 'id' | 'route' | 'seedData'> {
  session?: Partial<ActiveSession>;
  settings?: Partial<Settings>;
}

function buildPracticeState(
  name: string,
  { session, settings, ...state }: PracticeStateOptions = {},
): GalleryState {
  return {
    id: `practice-${name}`,
    route: { name: 'Practice' },
    seedData(runtime) {
      runtime.settings.changeSettings({ hasSeenTypingTip: true, ...settings });
      runtime.currentSession.saveSession(
        buildActiveSession({ turns: TWO_TURNS, allowanceDate: '2027-01-01', ...session }),
      );
    },
    ...state,
  };
}

function buildTapSteps(...labels: string[]): GalleryStep[] {
  return labels.map((label) => ({ kind: 'tap', label }));
}

function createStalledTransport(replyJa: string): CallableTransport {
  return ({ onChunk }) => new Promise(() => onChunk?.({ replyJa, replyZh: '' }));
}

function buildFailureOptions(reason: ErrorReason, text: string): PracticeStateOptions {
  return {
    callables: { sendTurn: () => Promise.reject(new CallableError(reason, 'Gallery failure')) },
    steps: [...SEND_STEPS, { kind: 'wait-for-text', text }],
  };
}

export const PRACTICE_STATES: GalleryState[] = [
  buildPracticeState('opening', { session: { turns: [] } }),
  buildPracticeState('typing-tip', {
    session: { turns: [] },
    settings: { hasSeenTypingTip: false },
  }),
  buildPracticeState('waiting', {
    callables: { sendTurn: createStalledTransport('') },
    steps: SEND_STEPS,
  }),
  buildPracticeState('streaming', {
    callables: { sendTurn: createStalledTransport('かしこまりました。カードをこちらに') },
    steps: SEND_STEPS,
  }),
  buildPracticeState('translation', { steps: buildTapSteps('显示中文') }),
  buildPracticeState('checklist-toggled', { steps: buildTapSteps('任务清单') }),
  buildPracticeState('romaji', {
    session: { turns: CHECKOUT_TURNS.slice(0, 3) },
    settings: { showRomaji: true },
  }),
  buildPracticeState('hint', {
    steps: [...buildTapSteps('提示'), { kind: 'type', text: 'kaado de onegai' }],
  }),
  buildPracticeState('chinese-input', { session: { turns: [...TWO_TURNS, CHINESE_TURN] } }),
  buildPracticeState('correction', { steps: buildTapSteps('有更好的说法') }),
  buildPracticeState('too-long', {
    steps: [{ kind: 'type', text: 'カードでお願いします。'.repeat(19) }],
  }),
  buildPracticeState('listening-mode', { settings: { isListeningMode: true } }),
  buildPracticeState('dictation', { steps: buildTapSteps('语音输入') }),
  buildPracticeState('microphone-denied', {
    devSettings: { microphone: 'denied' },
    steps: buildTapSteps('语音输入'),
  }),
  buildPracticeState('recognizer-unavailable', {
    devSettings: { microphone: 'unavailable' },
    steps: buildTapSteps('语音输入'),
  }),
  buildPracticeState('voice-missing', {
    devSettings: { voice: 'missing' },
    steps: buildTapSteps('朗读'),
  }),
  buildPracticeState('hint-undo', {
    steps: [{ kind: 'type', text: 'kaado' }, ...buildTapSteps('提示', '填入')],
  }),
  buildPracticeState('report', { steps: buildTapSteps('举报这条回复') }),
  buildPracticeState('timeout', buildFailureOptions('model-timeout', '回复超时，请重试')),
  buildPracticeState('restored-turn', { session: { pendingText: 'カードでお願いします。' } }),
  buildPracticeState('aborted', {
    ...buildFailureOptions('model-timeout', '对话中断了'),
    session: { consecutiveFailureCount: 2 },
  }),
  buildPracticeState('expired', buildFailureOptions('unknown-session', '这次对话已过期')),
  buildPracticeState('leave-dialog', { steps: buildTapSteps('离开对话') }),
  buildPracticeState('end-dialog', { steps: buildTapSteps('结束') }),
  buildPracticeState('end-dialog-no-turns', {
    session: { turns: [] },
    steps: buildTapSteps('结束'),
  }),
  buildPracticeState('last-turn', { session: { turns: ELEVEN_TURNS } }),
  buildPracticeState('finished', { session: { turns: CHECKOUT_TURNS } }),
];
