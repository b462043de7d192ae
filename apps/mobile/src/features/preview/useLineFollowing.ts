import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps a task's heading, or the end of the previous line, visible above the followed line. */
const FOLLOW_OFFSET = 96;

interface LineFollowing {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the one view that wraps all of the scroll content. */
  contentRef: RefObject<View | null>;
  scrollToLine: (lineView: View) => void;
}

export function useLineFollowing(): LineFollowing {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToLine = useCallback(
    (lineView: View) => {
      if (contentRef.current === null) return;
      lineView.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(y - FOLLOW_OFFSET, 0),
          animated: !isMotionReduced,
        });
      });
    },
    [isMotionReduced],
  );

  return { scrollViewRef, contentRef, scrollToLine };
}
