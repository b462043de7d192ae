import type { GalleryState } from './gallery-state';
import { HOME_STATES } from './states/home.states';
import { LEVELS_STATES } from './states/levels.states';
import { PAYWALL_STATES } from './states/paywall.states';
import { PHRASEBOOK_STATES } from './states/phrasebook.states';
import { PRACTICE_STATES } from './states/practice.states';
import { PREVIEW_STATES } from './states/preview.states';
import { PROFILE_STATES } from './states/profile.states';
import { RESULT_STATES } from './states/result.states';
import { REVIEW_STATES } from './states/review.states';
import { SUB_SCENE_STATES } from './states/sub-scene.states';

const CRASH_STATE: GalleryState = {
  id: 'app-crash',
  route: { name: 'Level', params: { levelId: 'unknown-level' } },
};

export const GALLERY_STATES: GalleryState[] = [
  ...HOME_STATES,
  ...LEVELS_STATES,
  ...PREVIEW_STATES,
  ...SUB_SCENE_STATES,
  ...PRACTICE_STATES,
  ...RESULT_STATES,
  ...PAYWALL_STATES,
  ...PROFILE_STATES,
  ...REVIEW_STATES,
  ...PHRASEBOOK_STATES,
  CRASH_STATE,
];
