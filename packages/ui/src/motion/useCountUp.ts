import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../tokens/motion';

/** Returns a value that rises from 0 to `target`, or `target` itself under Reduce Motion. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startedAt = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const elapsedFraction = Math.min((performance.now() - startedAt) / MOTION.countUpMs, 1);
      setProgress(Easing.out(Easing.cubic)(elapsedFraction));
      if (elapsedFraction < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return target * progress;
}
