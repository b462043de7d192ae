import { MASCOT_STAGES, MIN_POINTS_BY_STAGE } from '@tabimikan/core';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { EndedSession } from '@tabimikan/mobile/src/state/sessions/session.schema';
import type { GalleryState } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import {
  buildEndedSession,
  buildTurn,
  CHECKOUT_TURNS,
  seedPoints,
  seedUsedSessions,
} from '../sample-data';

const RESULT_ROUTE = { name: 'Result', params: { historyIndex: 0 } } as const;
const WAIT_FOR_SCORE = { kind: 'wait', durationMs: 1200 } as const;
const WAIT_FOR_GROWTH = { kind: 'wait', durationMs: 1800 } as const;
const SCROLL_STEPS: GalleryStep[] = [WAIT_FOR_SCORE, { kind: 'scroll-to-end' }];

const CORRECT_TURNS = CHECKOUT_TURNS.map((turn) => ({ ...turn, quality: 10, correction: null }));
const COUNTER_MISTAKE_TURN = buildTurn({
  text: 'はい、一個お願いします。',
  quality: 7,
  correction: {
    better: 'はい、一枚お願いします。',
    betterKana: 'はい、 いちまい おねがい します。',
    noteZh: '袋子是薄的东西，量词用「枚」。',
  },
});
const THREE_MISTAKE_TURNS = [COUNTER_MISTAKE_TURN, ...CHECKOUT_TURNS.slice(1)];

function buildResultState(
  name: string,
  session: Partial<EndedSession>,
  seedData?: (runtime: Runtime) => void,
): GalleryState {
  return {
    id: `result-${name}`,
    route: RESULT_ROUTE,
    steps: [WAIT_FOR_SCORE],
    seedData(runtime) {
      runtime.history.appendSession(buildEndedSession(session));
      seedPoints(runtime, 245);
      seedData?.(runtime);
    },
  };
}

export const RESULT_STATES: GalleryState[] = [
  buildResultState('all-tasks', {}),
  buildResultState('some-tasks', { turns: CHECKOUT_TURNS.slice(0, 2), hintedTaskIds: ['bag'] }),
  {
    ...buildResultState('one-correction-end', { turns: CHECKOUT_TURNS.slice(0, 2) }),
    steps: SCROLL_STEPS,
  },
  {
    ...buildResultState('three-corrections-end', { turns: THREE_MISTAKE_TURNS }),
    steps: SCROLL_STEPS,
  },
  buildResultState('no-tasks', {
    turns: [buildTurn({ text: '我不要袋子', inputLanguage: 'chinese', tasksMet: [] })],
  }),
  buildResultState('no-turns', { turns: [] }),
  buildResultState('new-best', {
    turns: CORRECT_TURNS,
    previousBestScore: 68,
    hintedTaskIds: ['bag', 'receipt'],
  }),
  buildResultState('retry-locked', { turns: THREE_MISTAKE_TURNS }, (runtime) =>
    seedUsedSessions(runtime, 3),
  ),
  buildResultState('last-sub-scene', {
    subSceneId: 'emergency-earthquake',
    titleZh: '地震避难',
    taskCount: 5,
    turns: [],
  }),
  { id: 'result-unavailable', route: RESULT_ROUTE },
  ...MASCOT_STAGES.slice(1).map((stage) => ({
    ...buildResultState(`growth-${stage}`, {}, (runtime) => {
      const points = MIN_POINTS_BY_STAGE[stage];
      seedPoints(runtime, points - 1);
      runtime.progress.update((progress) => ({ ...progress, points }));
    }),
    steps: [WAIT_FOR_GROWTH],
  })),
];
