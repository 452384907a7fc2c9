export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  textPrimary: string;
  textSecondary: string;
  divider: string;
  /** Border of inputs, and of dialogs and popovers. */
  border: string;
  /** Outline of controls that have no fill, such as an unchecked checkbox. */
  outline: string;
  primary: string;
  onPrimary: string;
  primaryText: string;
  primaryContainer: string;
  /** Fill of destructive buttons, under `onPrimary` text. */
  destructive: string;
  success: string;
  warning: string;
  error: string;
  paper: string;
  /** Area around the pages of a canvas. */
  canvas: string;
  scrim: string;
}

export type ColorScheme = 'light' | 'dark';

/** Returns the `#RRGGBB` color with the given opacity, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

const schemeIndependentColors = {
  primary: '#1D61E7',
  onPrimary: '#FFFFFF',
  destructive: '#D42020',
  paper: '#FFFEFB',
};

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    ...schemeIndependentColors,
    background: '#F5F6F8',
    surface: '#FFFFFF',
    surfaceVariant: '#EEF0F4',
    textPrimary: '#111827',
    textSecondary: '#5F6673',
    divider: applyOpacity('#111827', 0.08),
    border: applyOpacity('#111827', 0.16),
    outline: '#8A919E',
    primaryText: '#1D61E7',
    primaryContainer: '#EBF1FD',
    success: '#047857',
    warning: '#B45309',
    error: '#C81E1E',
    canvas: '#E4E7EE',
    scrim: applyOpacity('#09090B', 0.42),
  },
  dark: {
    ...schemeIndependentColors,
    background: '#09090B',
    surface: '#18181B',
    surfaceVariant: '#27272A',
    textPrimary: '#FAFAFA',
    textSecondary: '#A1A1AA',
    divider: applyOpacity('#FAFAFA', 0.08),
    border: applyOpacity('#FAFAFA', 0.18),
    outline: '#71717A',
    primaryText: '#6EA3FF',
    primaryContainer: '#1C2940',
    success: '#4ADE80',
    warning: '#FBBF24',
    error: '#F87171',
    canvas: '#09090B',
    scrim: applyOpacity('#000000', 0.6),
  },
};

/** Colors of subjects, notebook covers and category icons. */
export const accentColors = {
  blue: '#2563EB',
  green: '#059669',
  amber: '#D97706',
  violet: '#7C3AED',
  rose: '#E11D48',
  cyan: '#0891B2',
  indigo: '#4F46E5',
  slate: '#334155',
} as const;

export type AccentName = keyof typeof accentColors;

export const accentNames = Object.keys(accentColors) as [AccentName, ...AccentName[]];

/** Accent colors for icons, bars and tints, which need lighter values on dark surfaces. */
export const foregroundAccents: Record<ColorScheme, Record<AccentName, string>> = {
  light: accentColors,
  dark: {
    blue: '#6EA3FF',
    green: '#34D399',
    amber: '#FBBF24',
    violet: '#A78BFA',
    rose: '#FB7185',
    cyan: '#22D3EE',
    indigo: '#818CF8',
    slate: '#94A3B8',
  },
};

export const TINT_OPACITY = 0.12;
