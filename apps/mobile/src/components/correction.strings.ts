export const CORRECTION_STRINGS = {
  originalLabel: '你说的',
  betterLabel: '应该说',
  hintLabel: '可以说',
} as const;
