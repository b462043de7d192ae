import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** True on a small phone or with large text, where secondary content would hide the primary. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
