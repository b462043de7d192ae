import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { GalleryState, StackRoute } from '../gallery-state';
import { seedPractice } from '../sample-data';

const LEVELS: StackRoute = { name: 'Tabs', params: { screen: 'Levels' } };
const LEVEL: StackRoute = { name: 'Level', params: { levelId: 'convenience-store' } };

const SAMPLE_SCORES = [92, 68, 100, 85, 74, 96];

function seedLevel(runtime: Runtime, levelId: string, completedCount: number): void {
  const subScenes = runtime.catalog.getSubScenes(levelId);
  SAMPLE_SCORES.slice(0, completedCount).forEach((score, index) => {
    const subScene = subScenes[index];
    if (subScene) seedPractice(runtime, subScene.id, score);
  });
  const nextSubScene = subScenes[completedCount];
  if (nextSubScene) runtime.progress.recordPreview(nextSubScene.id);
  runtime.progress.recordCelebration();
}

export const LEVELS_STATES: GalleryState[] = [
  { id: 'levels-untouched', route: LEVELS },
  {
    id: 'levels-partly-done',
    route: LEVELS,
    seedData(runtime) {
      seedLevel(runtime, 'arrival', 6);
      seedLevel(runtime, 'transport', 2);
      seedLevel(runtime, 'hotel', 1);
      seedLevel(runtime, 'convenience-store', 2);
    },
  },
  {
    id: 'levels-complete',
    route: LEVELS,
    seedData: (runtime) => runtime.catalog.levels.forEach(({ id }) => seedLevel(runtime, id, 6)),
    steps: [{ kind: 'scroll-to-end' }],
  },
  { id: 'level-untouched', route: { name: 'Level', params: { levelId: 'arrival' } } },
  {
    id: 'level-partly-done',
    route: LEVEL,
    seedData: (runtime) => seedLevel(runtime, 'convenience-store', 2),
  },
  {
    id: 'level-complete',
    route: { name: 'Level', params: { levelId: 'transport' } },
    seedData: (runtime) => seedLevel(runtime, 'transport', 6),
    steps: [{ kind: 'scroll-to-end' }],
  },
];
