import { STAGE_ANIMATIONS, STAGE_IMAGES } from '@tabimikan/art';
import type { MascotStage } from '@tabimikan/core';
import type { ReactElement } from 'react';
import { MascotEntrance } from './MascotEntrance';

interface MascotGrowthProps {
  /** The stage that the mascot grows into. */
  stage: MascotStage;
  size: number;
  isPaused: boolean;
}

export function MascotGrowth({ stage, size, isPaused }: MascotGrowthProps): ReactElement {
  return (
    <MascotEntrance
      key={stage}
      clips={STAGE_ANIMATIONS[stage]}
      testIDs={{ entrance: `mascot-growth-${stage}`, idle: `mascot-idle-${stage}` }}
      stillImage={STAGE_IMAGES[stage]}
      size={size}
      isPaused={isPaused}
    />
  );
}
