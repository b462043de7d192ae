import type { ScaledSize } from 'react-native';

/** Larger sizes of JapaneseText, largest first, with the points that one character takes. */
const SIZES = [
  { name: 'display', characterWidth: 34, lineHeight: 66 },
  { name: 'large', characterWidth: 26, lineHeight: 52 },
] as const;
/** The gutters and card padding; the header and the button. */
const RESERVED_SPACE = { width: 72, height: 240 };
/** With fewer characters to a line, common words break. */
const MIN_COLUMN_COUNT = 6;
/** Lines break between words, which leaves part of each line empty. */
const LINE_FILL_RATIO = 0.8;

/** The largest size at which a line is estimated to fit `window` without scrolling. */
export function getDisplaySize(
  characterCount: number,
  { width, height, fontScale }: Omit<ScaledSize, 'scale'>,
): 'display' | 'large' | 'regular' {
  const size = SIZES.find(({ characterWidth, lineHeight }) => {
    const columnCount = Math.floor((width - RESERVED_SPACE.width) / (characterWidth * fontScale));
    const rowCount = Math.floor((height - RESERVED_SPACE.height) / (lineHeight * fontScale));
    const capacity = columnCount * rowCount * LINE_FILL_RATIO;
    return columnCount >= MIN_COLUMN_COUNT && characterCount <= capacity;
  });
  return size?.name ?? 'regular';
}
