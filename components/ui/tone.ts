import { applyOpacity, type Palette } from '@/tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

const foregroundNames = {
  neutral: 'textSecondary',
  primary: 'primaryText',
  success: 'success',
  warning: 'warning',
  error: 'error',
} satisfies Record<Tone, keyof Palette>;

/** The strongest tint that keeps a 4.5:1 contrast under every tone's text on a surface. */
const TONE_BACKGROUND_OPACITY = 0.07;

export function getToneColors(
  colors: Palette,
  tone: Tone,
): { foreground: string; background: string } {
  const foreground = colors[foregroundNames[tone]];
  return { foreground, background: applyOpacity(foreground, TONE_BACKGROUND_OPACITY) };
}
