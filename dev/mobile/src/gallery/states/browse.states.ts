import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { GalleryState, StackRoute } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { CHECKOUT_ID, seedPoints, seedPractice } from '../sample-data';

const LEVELS: StackRoute = { name: 'Tabs', params: { screen: 'Levels' } };
const LEVEL: StackRoute = { name: 'Level', params: { levelId: 'convenience-store' } };
const PREVIEW: StackRoute = { name: 'Preview', params: { subSceneId: CHECKOUT_ID } };

const READ_TO_END: GalleryStep[] = [
  { kind: 'wait-for-text', text: '开始练习' },
  { kind: 'scroll-to-end' },
];
const OPEN_EGG: GalleryStep[] = [
  ...READ_TO_END,
  { kind: 'tap', label: '小橘' },
  { kind: 'wait', durationMs: 2500 },
];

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

function seedRomaji({ settings }: Runtime): void {
  settings.changeSettings({ showRomaji: true });
}

export const BROWSE_STATES: GalleryState[] = [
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
  { id: 'preview-top', route: PREVIEW },
  { id: 'preview-romaji', route: PREVIEW, seedData: seedRomaji },
  {
    id: 'preview-long-lines',
    route: { name: 'Preview', params: { subSceneId: 'entertainment-karaoke' } },
    seedData: seedRomaji,
  },
  { id: 'preview-playing', route: PREVIEW, steps: [{ kind: 'tap', label: '播放整段对话' }] },
  { id: 'preview-end-first-time', route: PREVIEW, steps: READ_TO_END },
  {
    id: 'preview-end-again',
    route: PREVIEW,
    seedData(runtime) {
      seedRomaji(runtime);
      runtime.progress.recordPreview(CHECKOUT_ID);
    },
    steps: READ_TO_END,
  },
  { id: 'preview-egg-first-time', route: PREVIEW, steps: OPEN_EGG },
  {
    id: 'preview-egg-again',
    route: PREVIEW,
    seedData: ({ progress }) => progress.recordEasterEgg(),
    steps: OPEN_EGG,
  },
  {
    id: 'preview-growth',
    route: PREVIEW,
    seedData: (runtime) => seedPoints(runtime, 25),
    steps: [...READ_TO_END, { kind: 'wait', durationMs: 2500 }],
  },
];
