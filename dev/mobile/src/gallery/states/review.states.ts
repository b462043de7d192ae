import { getLocalDate } from '@tabimikan/mobile/src/state/allowance/allowance.rules';
import { scheduleCard } from '@tabimikan/mobile/src/state/corrections/schedule.rules';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { ClosedSession } from '@tabimikan/mobile/src/state/sessions/session.schema';
import type { GalleryState } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { buildEndedSession, buildTurn, CHECKOUT_TURNS } from '../sample-data';

const DAY_MS = 86_400_000;

const CHINESE_TURN = buildTurn({
  text: '我要一个袋子',
  inputLanguage: 'chinese',
  tasksMet: [],
  replyJa: 'すみません、レジ袋はご利用ですか。',
  replyKana: 'すみません、 レジぶくろ は ごりよう です か。',
  replyZh: '不好意思，您需要购物袋吗？',
  hint: { ja: '袋を一枚ください。', kana: 'ふくろ を いちまい ください。', zh: '请给我一个袋子。' },
});

function getPastTime(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

function seedSession({ catalog, corrections, history }: Runtime, session: ClosedSession): void {
  corrections.addSession(session, catalog.findSubScene(session.subSceneId));
  history.appendSession(session);
}

function seedTurns(turns: ClosedSession['turns']): (runtime: Runtime) => void {
  return (runtime) => seedSession(runtime, buildEndedSession({ turns }));
}

function seedSessions(runtime: Runtime): void {
  const buildOtherSession = (subSceneId: string, dayCount: number): ClosedSession => {
    const { titleZh, tasks } = runtime.catalog.getSubScene(subSceneId);
    return buildEndedSession({
      id: subSceneId,
      subSceneId,
      titleZh,
      turns: [buildTurn()],
      hintedTaskIds: tasks.slice(0, 1).map(({ id }) => id),
      endedAt: getPastTime(dayCount),
    });
  };
  const sessions: ClosedSession[] = [
    buildOtherSession('arrival-immigration', 9),
    { ...buildOtherSession('hotel-check-in', 1), state: 'aborted', isRefunded: true },
    { ...buildOtherSession('dining-ramen', 1), state: 'aborted', isRefunded: false },
    buildEndedSession({ id: 'chinese', turns: [CHINESE_TURN], endedAt: getPastTime(0.01) }),
    buildEndedSession(),
  ];
  for (const session of sessions) seedSession(runtime, session);
}

function seedReviewedCards(runtime: Runtime): void {
  const now = new Date();
  seedSessions(runtime);
  for (const card of runtime.corrections.listDueCards(getLocalDate(now), Infinity)) {
    runtime.corrections.saveCard(scheduleCard(card, 'good', now));
  }
}

const seedOneCorrection = seedTurns(CHECKOUT_TURNS.slice(0, 2));
const REVEAL_STEP: GalleryStep = { kind: 'tap', label: '直接看答案' };
const GRADE_STEP: GalleryStep = { kind: 'tap', label: '会了，3 天后再复习' };

function buildAttemptSteps(text: string): GalleryStep[] {
  return [
    { kind: 'type', text },
    { kind: 'tap', label: '对答案' },
  ];
}

export const REVIEW_STATES: GalleryState[] = [
  { id: 'corrections-empty', route: { name: 'Corrections' } },
  { id: 'corrections-due', route: { name: 'Corrections' }, seedData: seedSessions },
  { id: 'corrections-reviewed', route: { name: 'Corrections' }, seedData: seedReviewedCards },
  {
    id: 'corrections-removed',
    route: { name: 'Corrections' },
    seedData: seedSessions,
    steps: [{ kind: 'tap', label: '移除「レシートをください。」' }],
  },
  { id: 'review-correction', route: { name: 'Review' }, seedData: seedSessions },
  { id: 'review-hint', route: { name: 'Review' }, seedData: seedTurns([CHINESE_TURN]) },
  {
    id: 'review-listening',
    route: { name: 'Review' },
    seedData: seedSessions,
    steps: [{ kind: 'tap', label: '用语音回答' }],
  },
  { id: 'review-answer', route: { name: 'Review' }, seedData: seedSessions, steps: [REVEAL_STEP] },
  {
    id: 'review-match',
    route: { name: 'Review' },
    seedData: seedOneCorrection,
    steps: buildAttemptSteps('iie, motte imasen'),
  },
  {
    id: 'review-mismatch',
    route: { name: 'Review' },
    seedData: seedOneCorrection,
    steps: buildAttemptSteps('いいえ、ありません。'),
  },
  {
    id: 'review-done',
    route: { name: 'Review' },
    seedData: seedTurns(CHECKOUT_TURNS),
    steps: [REVEAL_STEP, GRADE_STEP, REVEAL_STEP, GRADE_STEP],
  },
  { id: 'history-empty', route: { name: 'History' } },
  { id: 'history-filled', route: { name: 'History' }, seedData: seedSessions },
  {
    id: 'transcript-scored',
    route: { name: 'Transcript', params: { historyIndex: 4 } },
    seedData: seedSessions,
  },
  {
    id: 'transcript-end',
    route: { name: 'Transcript', params: { historyIndex: 4 } },
    seedData: seedSessions,
    steps: [{ kind: 'scroll-to-end' }],
  },
  {
    id: 'transcript-refunded',
    route: { name: 'Transcript', params: { historyIndex: 0 } },
    seedData: (runtime) =>
      seedSession(runtime, {
        ...buildEndedSession({ turns: [CHINESE_TURN] }),
        state: 'aborted',
        isRefunded: true,
      }),
  },
  { id: 'transcript-damaged', route: { name: 'Transcript', params: { historyIndex: 0 } } },
];
