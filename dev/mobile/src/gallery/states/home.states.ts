import type { GalleryState } from '../gallery-state';

export const HOME_STATES: GalleryState[] = [];
