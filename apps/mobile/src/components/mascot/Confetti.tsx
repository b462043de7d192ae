import { CONFETTI_ANIMATION } from '@tabimikan/art';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ClipPlayer } from './ClipPlayer';
import { useOneShot } from './useOneShot';

/** One burst over its parent, timed to the flash of a `MascotGrowth` that mounts with it. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const burst = useOneShot({ isActiveOnMount: true });
  if (isMotionReduced || !burst.isActive) return null;
  return <ClipPlayer testID="confetti" source={CONFETTI_ANIMATION} onFinish={burst.finish} />;
}
