import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { GalleryState, StackRoute } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { CHECKOUT_ID, seedPoints } from '../sample-data';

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

function seedRomaji({ settings }: Runtime): void {
  settings.changeSettings({ showRomaji: true });
}

function buildLineState(name: string, subSceneId: string, ja: string): GalleryState {
  return {
    id: `preview-${name}`,
    route: { name: 'Preview', params: { subSceneId } },
    seedData: seedRomaji,
    steps: [{ kind: 'scroll-to-label', label: ja }],
  };
}

export const PREVIEW_STATES: GalleryState[] = [
  { id: 'preview-top', route: PREVIEW },
  { id: 'preview-romaji', route: PREVIEW, seedData: seedRomaji },
  buildLineState('compounds', CHECKOUT_ID, 'ポイントカードはお持ちですか。'),
  buildLineState('widest-word', 'entertainment-karaoke', 'お一人様30分400円'),
  buildLineState('price-with-tax', 'shopping-drugstore', '税込1,980円'),
  buildLineState('longest-price', 'transport-shinkansen', '14,170円'),
  buildLineState('key-phrases', CHECKOUT_ID, '現金で払います。'),
  buildLineState('mistakes', CHECKOUT_ID, 'いいえ、持っていません。'),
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
