import { describe, expect, it } from 'vitest';
import { type ColorRole, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_ROLES: ColorRole[] = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'brandText',
  'successText',
  'dangerText',
  'infoText',
];
const BACKGROUND_ROLES: ColorRole[] = ['background', 'surface', 'surfaceRaised', 'muted'];

const COLOR_PAIRS: [text: ColorRole, background: ColorRole][] = [
  ...TEXT_ROLES.flatMap((text) =>
    BACKGROUND_ROLES.map((background): [ColorRole, ColorRole] => [text, background]),
  ),
  ...Object.values(TONES).flatMap(({ text, tint }): [ColorRole, ColorRole][] => [
    [text, tint],
    ['textPrimary', tint],
    ['textTertiary', tint],
  ]),
  ['onBrand', 'brand'],
  ['onBrand', 'brandPressed'],
  ['brandText', 'brandTintPressed'],
  ['dangerText', 'dangerTintPressed'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
  ['toastAction', 'toastPressed'],
];

/** Relative luminance as WCAG 2.2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
