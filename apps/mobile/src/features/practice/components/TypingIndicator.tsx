import { createStyles, MIN_TOUCH_SIZE, MOTION, RADIUS, SPACING } from '@tabimikan/ui';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { PRACTICE_STRINGS } from '../practice.strings';

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_SIZE = 7;

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={PRACTICE_STRINGS.messages.waiting}
      style={styles.row}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function TypingDot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);

  useEffect(() => {
    const pulse = withTiming(1, { duration: MOTION.pulseMs / 2 });
    opacity.set(withDelay(delayMs, withRepeat(pulse, -1, true)));
  }, [delayMs, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
  dot: {
    backgroundColor: colors.textTertiary,
    borderRadius: RADIUS.full,
    height: DOT_SIZE,
    width: DOT_SIZE,
  },
}));
