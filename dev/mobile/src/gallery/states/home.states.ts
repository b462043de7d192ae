import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { GalleryState } from '../gallery-state';
import {
  buildActiveSession,
  buildEndedSession,
  buildEntitlement,
  buildTurn,
  CHECKOUT_ID,
  seedPoints,
  seedPractice,
  seedUsedSessions,
} from '../sample-data';

const HOME_ROUTE = { name: 'Tabs' } as const;

function buildHomeState(name: string, seedData: (runtime: Runtime) => void): GalleryState {
  return { id: `home-${name}`, route: HOME_ROUTE, seedData };
}

export const HOME_STATES: GalleryState[] = [
  { id: 'home-stage-0-fresh', route: HOME_ROUTE },
  buildHomeState('stage-1-one-free-session', (runtime) => {
    runtime.progress.recordVisit(CHECKOUT_ID);
    seedPoints(runtime, 45);
    seedUsedSessions(runtime, 2);
  }),
  buildHomeState('stage-2-no-free-session', (runtime) => {
    runtime.progress.recordVisit(CHECKOUT_ID);
    seedPractice(runtime, CHECKOUT_ID, 91);
    seedPoints(runtime, 160);
    seedUsedSessions(runtime, 3);
  }),
  buildHomeState('stage-3-resume', (runtime) => {
    runtime.currentSession.saveSession(buildActiveSession({ turns: [buildTurn()] }));
    runtime.catalog.getSubScene(CHECKOUT_ID).keyPhrases.forEach(runtime.bookmarks.toggleBookmark);
    seedPoints(runtime, 245);
    seedUsedSessions(runtime, 1);
  }),
  buildHomeState('stage-4-unlimited-all-practiced', (runtime) => {
    runtime.catalog.subScenes.forEach(({ id }, index) => seedPractice(runtime, id, 100 - index));
    runtime.progress.recordVisit(CHECKOUT_ID);
    runtime.entitlement.saveEntitlement(buildEntitlement());
  }),
  {
    ...buildHomeState('shortcuts', (runtime) => {
      runtime.corrections.addSession(buildEndedSession(), null);
      runtime.progress.recordVisit(CHECKOUT_ID);
      seedPractice(runtime, CHECKOUT_ID, 91);
      seedUsedSessions(runtime, 3);
    }),
    steps: [{ kind: 'scroll-to-end' }],
  },
  {
    ...buildHomeState('mascot-phrase', (runtime) => seedPoints(runtime, 300)),
    steps: [
      { kind: 'tap', label: '和小橘打招呼' },
      { kind: 'wait-for-text', text: '请多关照' },
    ],
  },
];
