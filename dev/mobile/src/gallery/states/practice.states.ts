import type { GalleryState } from '../gallery-state';

export const PRACTICE_STATES: GalleryState[] = [];
