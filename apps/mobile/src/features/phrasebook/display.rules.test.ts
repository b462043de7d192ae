import { expect, test } from 'vitest';
import { getDisplaySize } from './display.rules';

test.each([
  { characterCount: 38, width: 390, height: 844, fontScale: 1, expected: 'display' },
  { characterCount: 12, width: 320, height: 568, fontScale: 1, expected: 'display' },
  { characterCount: 38, width: 320, height: 568, fontScale: 1, expected: 'large' },
  { characterCount: 12, width: 390, height: 844, fontScale: 2, expected: 'large' },
  { characterCount: 38, width: 390, height: 844, fontScale: 2, expected: 'regular' },
])(
  '$characterCount characters at width $width and fontScale $fontScale get the size $expected',
  ({ characterCount, expected, ...window }) => {
    expect(getDisplaySize(characterCount, window)).toBe(expected);
  },
);
