import {
  computeResult,
  getStage,
  type Entitlement,
  type JapaneseLine,
  type Turn,
} from '@tabimikan/core';
import { getLocalDate } from '@tabimikan/mobile/src/state/allowance/allowance.rules';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type {
  ActiveSession,
  EndedSession,
} from '@tabimikan/mobile/src/state/sessions/session.schema';

export const CHECKOUT_ID = 'convenience-store-checkout';

const OPENING_MESSAGE: JapaneseLine = {
  ja: 'いらっしゃいませ。レジ袋はご利用ですか。',
  kana: 'いらっしゃいませ。 レジぶくろ は ごりよう です か。',
  zh: '欢迎光临。需要购物袋吗？',
};

export function buildTurn(overrides: Partial<Turn> = {}): Turn {
  return {
    text: 'はい、一枚お願いします。',
    learnerTurns: 1,
    isFinished: false,
    tasksMet: ['bag'],
    replyJa: 'かしこまりました。ポイントカードはお持ちですか。',
    replyKana: 'かしこまりました。 ポイント カード は おもち です か。',
    replyZh: '好的。请问有积分卡吗？',
    inputLanguage: 'japanese',
    transliteratedInput: null,
    quality: 10,
    correction: null,
    hint: null,
    ...overrides,
  };
}

/** A whole checkout, with two corrections and one turn in romaji. */
export const CHECKOUT_TURNS: Turn[] = [
  buildTurn(),
  buildTurn({
    text: 'いいえ、持ちません。',
    learnerTurns: 2,
    tasksMet: ['bag', 'point-card'],
    replyJa: 'お支払いはどうなさいますか。',
    replyKana: 'おしはらい は どう なさいます か。',
    replyZh: '请问您怎么付款？',
    quality: 5,
    correction: {
      better: 'いいえ、持っていません。',
      betterKana: 'いいえ、 もって いません。',
      noteZh: '说身上“没有”某样东西，固定用「持っていません」。「持ちません」听起来像“我不拿”。',
    },
  }),
  buildTurn({
    text: 'kaado de onegai shimasu',
    learnerTurns: 3,
    tasksMet: ['bag', 'point-card', 'payment'],
    replyJa: 'お待たせしました。こちら、商品です。',
    replyKana: 'おまたせ しました。 こちら、 しょうひん です。',
    replyZh: '让您久等了，这是您的东西。',
    inputLanguage: 'romaji',
    transliteratedInput: 'カードでお願いします。',
    quality: 9,
  }),
  buildTurn({
    text: '小票をください。',
    learnerTurns: 4,
    isFinished: true,
    tasksMet: ['bag', 'point-card', 'payment', 'receipt'],
    replyJa: 'レシートですね。ありがとうございました。',
    replyKana: 'レシート です ね。 ありがとう ございました。',
    replyZh: '是要小票吧。谢谢惠顾。',
    quality: 4,
    correction: {
      better: 'レシートをください。',
      betterKana: 'レシート を ください。',
      noteZh: '“小票”是中文词，店员听不懂。日语说「レシート」。',
    },
  }),
];

export function buildActiveSession(overrides: Partial<ActiveSession> = {}): ActiveSession {
  return {
    state: 'active',
    id: '00000000-0000-4000-8000-000000000001',
    subSceneId: CHECKOUT_ID,
    titleZh: '收银台结账',
    taskCount: 4,
    startedAt: new Date().toISOString(),
    allowanceDate: null,
    openingMessage: OPENING_MESSAGE,
    turns: [],
    pendingText: null,
    consecutiveFailureCount: 0,
    hintedTaskIds: [],
    ...overrides,
  };
}

export function buildEndedSession(overrides: Partial<EndedSession> = {}): EndedSession {
  const session = buildActiveSession({ turns: overrides.turns ?? CHECKOUT_TURNS });
  return {
    ...session,
    state: 'ended',
    endedAt: session.startedAt,
    result: computeResult(session.turns, session.taskCount),
    previousBestScore: null,
    ...overrides,
  };
}

export function buildEntitlement(now = new Date()): Entitlement {
  return {
    active: true,
    productId: 'unlimited.monthly',
    expiresAt: new Date(now.getTime() + 30 * 86_400_000).toISOString(),
    lastCheckedAt: now.toISOString(),
  };
}

/** Sets the points with no growth animation pending. */
export function seedPoints({ progress }: Pick<Runtime, 'progress'>, points: number): void {
  progress.update((state) => ({ ...state, points, celebratedStage: getStage(points) }));
}

export function seedPractice({ progress }: Runtime, subSceneId: string, score: number): void {
  const endedAt = new Date().toISOString();
  progress.recordPractice({ sessionId: `${subSceneId}/${score}`, subSceneId, score, endedAt });
  progress.recordCelebration();
}

export function seedUsedSessions({ allowance }: Runtime, count: number, now = new Date()): void {
  for (let index = 0; index < count; index += 1) {
    allowance.countSession(getLocalDate(now), `used-${index}`);
  }
}
