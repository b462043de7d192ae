import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';
import { MIN_TOUCH_SIZE } from '../tokens/layout';
import { MOTION } from '../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_COLORS: Partial<Record<ColorRole, ColorRole>> = {
  surface: 'surfacePressed',
  muted: 'border',
  brand: 'brandPressed',
  brandTint: 'brandTintPressed',
  dangerTint: 'dangerTintPressed',
  toast: 'toastPressed',
};

export interface PressableSurfaceProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  /** The resting background; null is transparent. */
  color?: ColorRole | null;
  pressedColor?: ColorRole;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every touch target: at least 44×44, with a colour change and a scale on press. */
export function PressableSurface({
  color = null,
  pressedColor,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const colors = useColors();
  const pressedScale = useReducedMotion() ? 1 : MOTION.pressScale;
  const pressProgress = useSharedValue(0);
  const pressedBackground = colors[pressedColor ?? (color && PRESSED_COLORS[color]) ?? 'muted'];
  const restingBackground = color === null ? `${pressedBackground}00` : colors[color];

  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      pressProgress.get(),
      [0, 1],
      [restingBackground, pressedBackground],
    ),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: MOTION.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: MOTION.pressMs }))}
      style={[styles.target, style, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
