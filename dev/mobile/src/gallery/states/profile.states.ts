import type { GalleryState } from '../gallery-state';

export const PROFILE_STATES: GalleryState[] = [];
