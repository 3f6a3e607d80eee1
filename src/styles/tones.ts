import type {ColorToken} from './theme';

/** Tinted background and matching text colour of badges and banners. */
export const TONES = {
  neutral: {background: 'surfaceMuted', foreground: 'text'},
  accent: {background: 'accentSurface', foreground: 'accentText'},
  warning: {background: 'warningSurface', foreground: 'warningText'},
  error: {background: 'errorSurface', foreground: 'errorText'},
} satisfies Record<string, {background: ColorToken; foreground: ColorToken}>;

export type Tone = keyof typeof TONES;
