import type {TextStyle} from 'react-native';

const lightColors = {
  background: '#FCFAF8',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EFEA',
  text: '#3D352E',
  textSecondary: '#6F645B',
  primary: '#806A5B',
  onPrimary: '#FFFFFF',
  accent: '#6A805B',
  accentText: '#566B48',
  accentSurface: '#EAF0E4',
  warning: '#D4A25F',
  warningText: '#8A5A14',
  warningSurface: '#FBF0DC',
  error: '#B95C5C',
  errorText: '#A84848',
  errorSurface: '#FAEDEB',
  border: '#E8E2DB',
  inputBorder: '#968A7F',
  scrim: 'rgba(28, 24, 21, 0.5)',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#1C1815',
  surface: '#2A2420',
  surfaceMuted: '#352E29',
  text: '#F3EEE8',
  textSecondary: '#B8ADA3',
  primary: '#C9AE99',
  onPrimary: '#1C1815',
  accent: '#9DB88A',
  accentText: '#9DB88A',
  accentSurface: '#2E3627',
  warning: '#D4A25F',
  warningText: '#E8C48E',
  warningSurface: '#46351A',
  error: '#E59A9A',
  errorText: '#E59A9A',
  errorSurface: '#412A28',
  border: '#3D352E',
  inputBorder: '#968A7F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};

/** Colours of content drawn over photos, video and map imagery, in both themes. */
export const overlayColors = {
  foreground: '#FFFFFF',
  background: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

/** Avatar backgrounds. White text has a contrast of at least 4.5 on each. */
export const avatarColors = [
  '#566B48',
  '#806A5B',
  '#3F6B7A',
  '#8A5A14',
  '#8C4A5E',
  '#5A6486',
] as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radius = {badge: 8, card: 12, sheet: 20, pill: 999};
export const sizes = {touchTarget: 44, control: 52, icon: 24};

export const shadows = {
  card: {boxShadow: '0 1px 4px rgba(40, 30, 20, 0.12)'},
  // The pale ring outlines a surface in the dark theme, where a shadow does not show.
  floating: {
    boxShadow:
      '0 0 0 1px rgba(255, 255, 255, 0.16), 0 2px 12px rgba(20, 15, 10, 0.22)',
  },
};

export const WORDMARK_FONT_FAMILY = 'EBGaramond_700Bold';

/** Limit of the system text scale for text in bars whose height is fixed. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const typography = {
  figure: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  screenTitle: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
  sheetTitle: {fontSize: 21, lineHeight: 27, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  label: {fontSize: 13, lineHeight: 18},
  labelStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
