import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../theme/useColors';
import { RADIUS } from '../tokens/layout';
import { MOTION } from '../tokens/motion';

interface SkeletonProps {
  height: number;
  radius?: number;
}

/** A pulsing placeholder in the shape of content that is loading. */
export function Skeleton({ height, radius = RADIUS.badge }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: MOTION.pulseMs }), -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width: '100%', borderRadius: radius, backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}
