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

function buildState(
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

function tapButtons(...labels: string[]): GalleryStep[] {
  return labels.map((label) => ({ kind: 'tap', label }));
}

function stallReply(replyJa: string): CallableTransport {
  return ({ onChunk }) => new Promise(() => onChunk?.({ replyJa, replyZh: '' }));
}

function failTurn(reason: ErrorReason, text: string): PracticeStateOptions {
  return {
    callables: { sendTurn: () => Promise.reject(new CallableError(reason, 'Gallery failure')) },
    steps: [...SEND_STEPS, { kind: 'wait-for-text', text }],
  };
}

export const PRACTICE_STATES: GalleryState[] = [
  buildState('opening', { session: { turns: [] } }),
  buildState('typing-tip', { session: { turns: [] }, settings: { hasSeenTypingTip: false } }),
  buildState('waiting', { callables: { sendTurn: stallReply('') }, steps: SEND_STEPS }),
  buildState('streaming', {
    callables: { sendTurn: stallReply('かしこまりました。カードをこちらに') },
    steps: SEND_STEPS,
  }),
  buildState('translation', { steps: tapButtons('显示中文') }),
  buildState('checklist-toggled', { steps: tapButtons('任务清单') }),
  buildState('romaji', {
    session: { turns: CHECKOUT_TURNS.slice(0, 3) },
    settings: { showRomaji: true },
  }),
  buildState('hint', { steps: [...tapButtons('提示'), { kind: 'type', text: 'kaado de onegai' }] }),
  buildState('chinese-input', { session: { turns: [...TWO_TURNS, CHINESE_TURN] } }),
  buildState('correction', { steps: tapButtons('有更好的说法') }),
  buildState('too-long', { steps: [{ kind: 'type', text: 'カードでお願いします。'.repeat(19) }] }),
  buildState('listening-mode', { settings: { isListeningMode: true } }),
  buildState('dictation', { steps: tapButtons('语音输入') }),
  buildState('microphone-denied', {
    devSettings: { microphone: 'denied' },
    steps: tapButtons('语音输入'),
  }),
  buildState('report', { steps: tapButtons('举报这条回复') }),
  buildState('timeout', failTurn('model-timeout', '回复超时，请重试')),
  buildState('restored-turn', { session: { pendingText: 'カードでお願いします。' } }),
  buildState('aborted', {
    ...failTurn('model-timeout', '对话中断了'),
    session: { consecutiveFailureCount: 2 },
  }),
  buildState('expired', failTurn('unknown-session', '这次对话已过期')),
  buildState('leave-dialog', { steps: tapButtons('离开对话') }),
  buildState('end-dialog', { steps: tapButtons('结束') }),
  buildState('last-turn', { session: { turns: ELEVEN_TURNS } }),
  buildState('finished', { session: { turns: CHECKOUT_TURNS } }),
];
