import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface ScrollMetrics {
  offsetY: number;
  viewportHeight: number;
  /** The bottom edge of the text; null until all of it is laid out. */
  endY: number | null;
}

interface ReadingProgress {
  /** From 0 to 1. */
  fraction: SharedValue<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For the direct child of the scroll content that holds the last of the text. */
  onRemainderLayout: (event: LayoutChangeEvent) => void;
}

/** Calls `onEndReached` whenever the end of the text is in view, whether or not that took a scroll. */
export function useReadingProgress(onEndReached: () => void): ReadingProgress {
  const fraction = useSharedValue(0);
  const metricsRef = useRef<ScrollMetrics>({ offsetY: 0, viewportHeight: 0, endY: null });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offsetY, viewportHeight, endY } = metricsRef.current;
    if (endY === null || viewportHeight === 0) return;
    const endOffsetY = endY - viewportHeight;
    const isAtEnd = offsetY >= endOffsetY;
    fraction.set(isAtEnd || endOffsetY <= 0 ? 1 : Math.max(offsetY, 0) / endOffsetY);
    if (isAtEnd) onEndReached();
  }

  return {
    fraction,
    onScroll: ({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y }),
    onViewportLayout: ({ nativeEvent }) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onRemainderLayout: ({ nativeEvent: { layout } }) =>
      updateMetrics({ endY: layout.y + layout.height }),
  };
}
