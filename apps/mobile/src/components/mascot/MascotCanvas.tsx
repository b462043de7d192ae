import { MASCOT_CANVAS_SCALE } from '@tabimikan/art';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const FADE_DURATION_MS = 300;

interface MascotCanvasProps {
  size: number;
  /** Replaces the clips under Reduce Motion. */
  stillImage: number;
  children: ReactNode;
}

/** Takes `size` in the layout, and lets its clips draw jumps and sparkles beyond that. */
export function MascotCanvas({ size, stillImage, children }: MascotCanvasProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const overflow = (size * (MASCOT_CANVAS_SCALE - 1)) / 2;

  return (
    <View style={{ width: size, height: size }}>
      {isMotionReduced ? (
        <Image
          testID="mascot-still"
          source={stillImage}
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[styles.canvas, { inset: -overflow }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
