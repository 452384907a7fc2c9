import type { NoiseZone } from '@/domains/tools/noiseLevel';

type Gradient = readonly [string, string];

/** Backgrounds of the noise light. White text keeps a 4.5:1 contrast on each. */
export const zoneGradients: Record<NoiseZone | 'off', Gradient> = {
  off: ['#334155', '#1E293B'],
  green: ['#047857', '#064E3B'],
  amber: ['#B45309', '#853A0B'],
  red: ['#C81E1E', '#7F1D1D'],
};

export const lampColors: Record<NoiseZone, { highlight: string; fill: string }> = {
  green: { highlight: '#BBF7D0', fill: '#22C55E' },
  amber: { highlight: '#FEF3C7', fill: '#FBBF24' },
  red: { highlight: '#FECACA', fill: '#F43F3F' },
};

export const chartColors: Record<NoiseZone, string> = {
  green: '#34D399',
  amber: '#FBBF24',
  red: '#F87171',
};

export const CASING_COLOR = '#0B1220';

/** White text keeps a 4.5:1 contrast on each. */
const WHEEL_COLORS = [
  '#2563EB',
  '#C2570C',
  '#047857',
  '#E11D48',
  '#7C3AED',
  '#0E7490',
  '#BE185D',
  '#4F46E5',
] as const;
const MARBLE_COLORS = [
  '#2563EB',
  '#0891B2',
  '#7C3AED',
  '#059669',
  '#F59E0B',
  '#E11D48',
  '#F97316',
] as const;

export function getWheelColor(index: number): string {
  return WHEEL_COLORS[index % WHEEL_COLORS.length] ?? WHEEL_COLORS[0];
}

export function getMarbleColor(index: number): string {
  return MARBLE_COLORS[(index * 3) % MARBLE_COLORS.length] ?? MARBLE_COLORS[0];
}
