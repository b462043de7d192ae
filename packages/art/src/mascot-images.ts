import type { MascotStage } from '@tabimikan/core';
import cheer from '../generated/mascot/pose-cheer.webp';
import offline from '../generated/mascot/pose-offline.webp';
import reading from '../generated/mascot/pose-reading.webp';
import travel from '../generated/mascot/pose-travel.webp';
import seed from '../generated/mascot/stage-0-seed.webp';
import sprout from '../generated/mascot/stage-1-sprout.webp';
import branches from '../generated/mascot/stage-2-branches.webp';
import greenFruit from '../generated/mascot/stage-3-green-fruit.webp';
import mature from '../generated/mascot/stage-4-mature.webp';

export const STAGE_IMAGES: Record<MascotStage, number> = {
  0: seed,
  1: sprout,
  2: branches,
  3: greenFruit,
  4: mature,
};

export const POSE_IMAGES: Record<'cheer' | 'offline' | 'reading' | 'travel', number> = {
  cheer,
  offline,
  reading,
  travel,
};
