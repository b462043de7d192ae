export const FONT_FAMILY = {
  japanese: 'ZenMaruGothic-Medium',
  chinese: { regular: 'NotoSansSC-Regular', bold: 'NotoSansSC-Bold' },
  latin: { regular: 'Nunito-SemiBold', bold: 'Nunito-ExtraBold' },
} as const;

export type FontWeight = keyof typeof FONT_FAMILY.chinese;

export const TYPOGRAPHY = {
  hero: { fontSize: 48, lineHeight: 58, weight: 'bold' },
  display: { fontSize: 28, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 31, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 25, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  label: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large type follows the system text size only this far, so that a short title keeps one line. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  display: 1.35,
  title: 1.6,
};

export const JAPANESE_TYPOGRAPHY = {
  small: { text: { fontSize: 13, lineHeight: 19 }, reading: { fontSize: 9, lineHeight: 11 } },
  medium: { text: { fontSize: 16, lineHeight: 22 }, reading: { fontSize: 10, lineHeight: 12 } },
  regular: { text: { fontSize: 18, lineHeight: 24 }, reading: { fontSize: 10, lineHeight: 12 } },
  large: { text: { fontSize: 26, lineHeight: 34 }, reading: { fontSize: 13, lineHeight: 16 } },
  display: { text: { fontSize: 34, lineHeight: 44 }, reading: { fontSize: 16, lineHeight: 20 } },
} as const;

export type JapaneseTextSize = keyof typeof JAPANESE_TYPOGRAPHY;
