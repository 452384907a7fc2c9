import { z } from 'zod';

import { A4_LANDSCAPE, A4_PORTRAIT } from '@/core/print/pdf';

export const paperTypes = ['blank', 'lined', 'grid', 'dotted', 'music'] as const;
export const paperSpacings = ['narrow', 'wide'] as const;
export const paperColors = ['white', 'cream'] as const;
export const orientations = ['portrait', 'landscape'] as const;

export const paperSchema = z.object({
  type: z.enum(paperTypes),
  spacing: z.enum(paperSpacings),
  hasMargin: z.boolean(),
  color: z.enum(paperColors),
});

export type Paper = z.infer<typeof paperSchema>;
export type Orientation = (typeof orientations)[number];

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

export const DEFAULT_PAPER: Paper = {
  type: 'grid',
  spacing: 'narrow',
  hasMargin: false,
  color: 'white',
};

export function getPageSize(orientation: Orientation): PageSize {
  return orientation === 'portrait' ? A4_PORTRAIT : A4_LANDSCAPE;
}
