import { createStyles } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

export function ReadingProgressLine({ fraction }: { fraction: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  return <Animated.View aria-hidden style={[styles.line, animatedStyle]} />;
}

const useStyles = createStyles((colors) => ({
  line: { backgroundColor: colors.brand, height: 3, transformOrigin: 'left' },
}));
