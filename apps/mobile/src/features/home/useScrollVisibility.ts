import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollVisibility {
  isVisible: boolean;
  /** For a direct child of the scroll content. */
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** `isVisible` is false while the top `height` points of the child are above the viewport. */
export function useScrollVisibility(height: number): ScrollVisibility {
  const topRef = useRef(0);
  const [isVisible, setIsVisible] = useState(true);

  return {
    isVisible,
    onLayout({ nativeEvent }) {
      topRef.current = nativeEvent.layout.y;
    },
    onScroll: ({ nativeEvent }) =>
      setIsVisible(nativeEvent.contentOffset.y < topRef.current + height),
  };
}
