import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '../tokens/motion';

interface FadeInViewProps extends ViewProps {
  delayMs?: number;
}

/** Fades and springs in when it mounts. Under Reduce Motion it only fades. */
export function FadeInView({ delayMs = 0, style, ...viewProps }: FadeInViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const offset = useSharedValue(isMotionReduced ? 0 : MOTION.enterOffset);

  useEffect(() => {
    const fade = withTiming(1, { duration: MOTION.fadeMs, reduceMotion: ReduceMotion.Never });
    opacity.set(withDelay(delayMs, fade, ReduceMotion.Never));
    offset.set(withDelay(delayMs, withSpring(0, MOTION.spring)));
  }, [delayMs, offset, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
