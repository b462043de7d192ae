import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const END_TOLERANCE = 24;

interface ScrollToEndProps extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns ScrollView props that keep the end visible as the content grows. Scrolling up suspends
 * that until `messageCount` changes or the viewport resizes, as it does for the keyboard.
 */
export function useScrollToEnd(messageCount: number): ScrollToEndProps {
  const ref = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);

  useEffect(() => {
    isFollowingRef.current = true;
    ref.current?.scrollToEnd();
  }, [messageCount]);

  return {
    ref,
    scrollEventThrottle: 32,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= END_TOLERANCE) isFollowingRef.current = true;
      else if (contentOffset.y < lastOffsetRef.current) isFollowingRef.current = false;
      lastOffsetRef.current = contentOffset.y;
    },
    onContentSizeChange() {
      if (isFollowingRef.current) ref.current?.scrollToEnd();
    },
    onLayout: () => ref.current?.scrollToEnd({ animated: false }),
  };
}
