import type { LevelIcon } from '@tabimikan/core';
import arrivalBanner from '../generated/levels/arrival-banner.webp';
import arrivalIcon from '../generated/levels/arrival-icon.webp';
import convenienceStoreBanner from '../generated/levels/convenience-store-banner.webp';
import convenienceStoreIcon from '../generated/levels/convenience-store-icon.webp';
import departureBanner from '../generated/levels/departure-banner.webp';
import departureIcon from '../generated/levels/departure-icon.webp';
import diningBanner from '../generated/levels/dining-banner.webp';
import diningIcon from '../generated/levels/dining-icon.webp';
import emergencyBanner from '../generated/levels/emergency-banner.webp';
import emergencyIcon from '../generated/levels/emergency-icon.webp';
import entertainmentBanner from '../generated/levels/entertainment-banner.webp';
import entertainmentIcon from '../generated/levels/entertainment-icon.webp';
import hotelBanner from '../generated/levels/hotel-banner.webp';
import hotelIcon from '../generated/levels/hotel-icon.webp';
import shoppingBanner from '../generated/levels/shopping-banner.webp';
import shoppingIcon from '../generated/levels/shopping-icon.webp';
import sightseeingBanner from '../generated/levels/sightseeing-banner.webp';
import sightseeingIcon from '../generated/levels/sightseeing-icon.webp';
import transportBanner from '../generated/levels/transport-banner.webp';
import transportIcon from '../generated/levels/transport-icon.webp';

export const LEVEL_BANNERS: Record<LevelIcon, number> = {
  arrival: arrivalBanner,
  'convenience-store': convenienceStoreBanner,
  departure: departureBanner,
  dining: diningBanner,
  emergency: emergencyBanner,
  entertainment: entertainmentBanner,
  hotel: hotelBanner,
  shopping: shoppingBanner,
  sightseeing: sightseeingBanner,
  transport: transportBanner,
};

export const LEVEL_ICON_IMAGES: Record<LevelIcon, number> = {
  arrival: arrivalIcon,
  'convenience-store': convenienceStoreIcon,
  departure: departureIcon,
  dining: diningIcon,
  emergency: emergencyIcon,
  entertainment: entertainmentIcon,
  hotel: hotelIcon,
  shopping: shoppingIcon,
  sightseeing: sightseeingIcon,
  transport: transportIcon,
};
