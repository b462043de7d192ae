import type { MascotStage } from '@tabimikan/core';
import confetti from '../generated/animations/confetti.json';
import easterEgg from '../generated/animations/easter-egg.json';
import stage0 from '../generated/animations/stage-0.json';
import stage1 from '../generated/animations/stage-1.json';
import stage2 from '../generated/animations/stage-2.json';
import stage3 from '../generated/animations/stage-3.json';
import stage4 from '../generated/animations/stage-4.json';
import { ARTWORK_SIZE, CANVAS_SIZE, CLIP_RANGES } from './clips';
import type { LottieAnimation } from './lottie-animation';

type MascotClips = Record<keyof typeof CLIP_RANGES, LottieAnimation>;

function splitClips(animation: LottieAnimation): MascotClips {
  return {
    entrance: { ...animation, ...CLIP_RANGES.entrance },
    idle: { ...animation, ...CLIP_RANGES.idle },
    tap: { ...animation, ...CLIP_RANGES.tap },
  };
}

/** A stage's `entrance` is the growth from the previous stage. */
export const STAGE_ANIMATIONS: Record<MascotStage, MascotClips> = {
  0: splitClips(stage0),
  1: splitClips(stage1),
  2: splitClips(stage2),
  3: splitClips(stage3),
  4: splitClips(stage4),
};

export const EASTER_EGG_ANIMATIONS: Omit<MascotClips, 'tap'> = splitClips(easterEgg);

export const CONFETTI_ANIMATION: LottieAnimation = confetti;

/** Scale at which a mascot animation lines up with the still image of the same mascot. */
export const MASCOT_CANVAS_SCALE = CANVAS_SIZE / ARTWORK_SIZE;
