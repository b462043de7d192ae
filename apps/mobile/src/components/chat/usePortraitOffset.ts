import { SPACING } from '@tabimikan/ui';
import { useWindowDimensions } from 'react-native';

export const PORTRAIT_SIZE = 32;

/** Above this scale, a word such as いらっしゃいませ needs the full width of the screen. */
const MAX_FONT_SCALE_WITH_PORTRAIT = 1.5;

/** The distance from an AI message's left edge to its bubble; 0 when the portrait is omitted. */
export function usePortraitOffset(): number {
  const { fontScale } = useWindowDimensions();
  return fontScale > MAX_FONT_SCALE_WITH_PORTRAIT ? 0 : PORTRAIT_SIZE + SPACING.sm;
}
