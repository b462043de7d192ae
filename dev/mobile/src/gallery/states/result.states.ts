import type { GalleryState } from '../gallery-state';

export const RESULT_STATES: GalleryState[] = [];
