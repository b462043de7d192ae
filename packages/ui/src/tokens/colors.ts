const LIGHT_ROLES = {
  background: '#F7F4EF',
  surface: '#FFFFFF',
  surfacePressed: '#F6F2EB',
  /** A surface that floats over cards, such as the tab bar. */
  surfaceRaised: '#FFFFFF',
  muted: '#F1ECE4',
  border: '#E9E2D8',
  textPrimary: '#241C16',
  textSecondary: '#574D44',
  textTertiary: '#72675D',
  brand: '#FF9A26',
  brandPressed: '#F08A14',
  onBrand: '#2E1A06',
  brandText: '#A84A00',
  brandTint: '#FFF0DB',
  brandTintPressed: '#FFE6C4',
  successText: '#1B7340',
  successTint: '#E3F5E8',
  dangerText: '#B92B1A',
  dangerTint: '#FDE9E5',
  dangerTintPressed: '#FBDDD7',
  infoText: '#35508F',
  infoTint: '#E8EEFB',
  hill: '#CDEBB8',
  cloud: '#FFFFFF',
  switchTrack: '#CFC5BB',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(28, 20, 13, 0.64)',
  shadow: 'rgba(36, 28, 22, 0.16)',
  toast: '#2B2420',
  toastPressed: '#443B35',
  onToast: '#F7F2EC',
  toastAction: '#FFB866',
};

export type ColorRole = keyof typeof LIGHT_ROLES;

export interface Colors extends Record<ColorRole, string> {
  warmGradient: readonly [string, string];
  skyGradient: readonly [string, string];
  /** One tint for each level, in level order. */
  levelTints: readonly string[];
}

export const LIGHT_COLORS: Colors = {
  ...LIGHT_ROLES,
  warmGradient: ['#FFE3B3', '#FFF4E0'],
  skyGradient: ['#BFE3FF', '#EAF6FF'],
  levelTints: [
    '#DCEEFF',
    '#DDF3EA',
    '#EFE6FB',
    '#E3F5DC',
    '#FFE5E5',
    '#FFE6F1',
    '#FFEFD6',
    '#E1E8FF',
    '#F0E2FF',
    '#FFE9DF',
  ],
};

export const DARK_COLORS: Colors = {
  background: '#141210',
  surface: '#221E1B',
  surfacePressed: '#2B2622',
  surfaceRaised: '#302B27',
  muted: '#302B27',
  border: '#38322D',
  textPrimary: '#F7F2EC',
  textSecondary: '#CFC5BB',
  textTertiary: '#A89D92',
  brand: '#FFA63D',
  brandPressed: '#F09426',
  onBrand: '#2E1A06',
  brandText: '#FFB866',
  brandTint: '#3B2913',
  brandTintPressed: '#4C3518',
  successText: '#74D69A',
  successTint: '#17301F',
  dangerText: '#FF9585',
  dangerTint: '#3D1C17',
  dangerTintPressed: '#50251E',
  infoText: '#A9BFF5',
  infoTint: '#1D2740',
  hill: '#24402C',
  cloud: '#454E70',
  switchTrack: '#574D44',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.48)',
  toast: '#443B35',
  toastPressed: '#52483F',
  onToast: '#F7F2EC',
  toastAction: '#FFB866',
  warmGradient: ['#4A3014', '#2A2017'],
  skyGradient: ['#1B2647', '#2C3A63'],
  levelTints: LIGHT_COLORS.levelTints.map(() => '#302B27'),
};

/** Text colours with the tinted background that each is paired with. */
export const TONES = {
  neutral: { text: 'textSecondary', tint: 'muted' },
  brand: { text: 'brandText', tint: 'brandTint' },
  success: { text: 'successText', tint: 'successTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
  info: { text: 'infoText', tint: 'infoTint' },
} as const satisfies Record<string, { text: ColorRole; tint: ColorRole }>;

export type Tone = keyof typeof TONES;
