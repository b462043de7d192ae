import type { GalleryState } from '../gallery-state';

export const REVIEW_STATES: GalleryState[] = [];
