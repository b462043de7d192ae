import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 350;

/** True when the window width divided by the text scale is under `minWidth`. */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
