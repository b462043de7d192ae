import type { GalleryState } from '../gallery-state';

export const BROWSE_STATES: GalleryState[] = [];
