import { EASTER_EGG_ANIMATIONS, POSE_IMAGES } from '@tabimikan/art';
import type { ReactElement } from 'react';
import { MascotEntrance } from './MascotEntrance';

export function EasterEggMascot({ size }: { size: number }): ReactElement {
  return (
    <MascotEntrance
      clips={EASTER_EGG_ANIMATIONS}
      testIDs={{ entrance: 'mascot-easter-egg', idle: 'mascot-easter-egg-idle' }}
      stillImage={POSE_IMAGES.cheer}
      size={size}
    />
  );
}
