import type { GalleryState } from '../gallery-state';

export const PAYWALL_STATES: GalleryState[] = [];
