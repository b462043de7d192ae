import { MASCOT_STAGES, type MascotStage } from '@tabimikan/core';
import { ARTWORK_SIZE, CANVAS_SIZE, CLIP_RANGES } from '../../src/clips';
import type { LottieAnimation } from '../../src/lottie-animation';
import { type Actor, createAnimation, type Layer } from '../lottie/composition';
import { sequenceMotions } from '../lottie/motion';
import { createConfetti } from './confetti';
import { createGrowthEffects, FLASH_FRAME } from './growth-effects';
import {
  ANTICIPATION_MOTION,
  createIdleMotion,
  createRestingMotion,
  createSpinMotion,
  createTapMotion,
  POP_MOTION,
} from './mascot-motions';
import { CHEER_RIG, createSkeleton, createSmilingEyes, readShapes, STAGE_RIGS } from './rigs';

function createMascotAnimation(name: string, actors: Actor[]): LottieAnimation<Layer> {
  const padding = (CANVAS_SIZE - ARTWORK_SIZE) / 2;
  return createAnimation({
    name,
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    origin: [padding, padding],
    frameCount: CLIP_RANGES.tap.op,
    actors,
  });
}

function createOutgoingActor(stage: MascotStage): Actor {
  const rig = STAGE_RIGS[stage];
  return {
    name: 'previous',
    outFrame: FLASH_FRAME,
    shapes: readShapes(rig),
    skeleton: createSkeleton(rig),
    motion: ANTICIPATION_MOTION,
  };
}

function createStageAnimation(stage: MascotStage): LottieAnimation<Layer> {
  const rig = STAGE_RIGS[stage];
  const previousStage = MASCOT_STAGES[stage - 1];
  const { idle, tap } = CLIP_RANGES;
  const tapMotion = createTapMotion(rig);
  const celebrationFrame = idle.ip - (tap.op - tap.ip);
  return createMascotAnimation(`stage-${stage}`, [
    ...(previousStage === undefined ? [] : [createOutgoingActor(previousStage)]),
    {
      name: 'mascot',
      inFrame: FLASH_FRAME,
      shapes: [...readShapes(rig), ...createSmilingEyes(rig)],
      skeleton: createSkeleton(rig),
      motion: sequenceMotions({
        [FLASH_FRAME]: POP_MOTION,
        [celebrationFrame]: tapMotion,
        [idle.ip]: createIdleMotion(rig),
        [tap.ip]: tapMotion,
      }),
    },
    createGrowthEffects(),
  ]);
}

function createEasterEggAnimation(): LottieAnimation<Layer> {
  return createMascotAnimation('easter-egg', [
    createConfetti({
      pieceCount: 16,
      origin: [120, 110],
      spread: 150,
      riseHeight: 140,
      fallDepth: 120,
      startFrame: 20,
      frameCount: 62,
    }),
    {
      name: 'mascot',
      shapes: readShapes(CHEER_RIG),
      skeleton: createSkeleton(CHEER_RIG),
      motion: sequenceMotions({
        [CLIP_RANGES.entrance.ip]: createSpinMotion(CHEER_RIG),
        [CLIP_RANGES.idle.ip]: createRestingMotion(CHEER_RIG),
      }),
    },
  ]);
}

/** The burst starts at the growth flash, so both animations can start together. */
function createScreenConfettiAnimation(): LottieAnimation<Layer> {
  const burstFrameCount = 110;
  return createAnimation({
    name: 'confetti',
    width: 390,
    height: 844,
    origin: [0, 0],
    frameCount: FLASH_FRAME + burstFrameCount,
    actors: [
      createConfetti({
        pieceCount: 40,
        origin: [195, 320],
        spread: 210,
        riseHeight: 290,
        fallDepth: 480,
        startFrame: FLASH_FRAME,
        frameCount: burstFrameCount,
      }),
    ],
  });
}

export function createAnimations(): LottieAnimation<Layer>[] {
  return [
    ...MASCOT_STAGES.map(createStageAnimation),
    createEasterEggAnimation(),
    createScreenConfettiAnimation(),
  ];
}
