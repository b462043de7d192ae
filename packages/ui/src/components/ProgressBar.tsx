import { type ReactElement, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/create-styles';
import { RADIUS } from '../tokens/layout';
import { MOTION } from '../tokens/motion';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The name that screen readers announce. */
  label: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  height = 10,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const animatedPercent = useSharedValue(percent);

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: MOTION.progressMs }));
  }, [animatedPercent, percent]);

  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <Animated.View style={[styles.fill, animatedStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { backgroundColor: colors.muted, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { backgroundColor: colors.brand, borderRadius: RADIUS.full, height: '100%' },
}));
