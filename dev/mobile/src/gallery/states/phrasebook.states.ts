import type { GalleryState } from '../gallery-state';

export const PHRASEBOOK_STATES: GalleryState[] = [];
