import { z } from 'zod';

import { definePreference, type Preference } from '@/core/preferences';

import type { Stroke } from './model';

export const WRITING_TOOLS = [
  'fountainPen',
  'ballpoint',
  'highlighter',
  'fineHighlighter',
] as const;

export type WritingTool = (typeof WRITING_TOOLS)[number];

export type Tool = WritingTool | 'eraser' | 'lasso' | 'laser';

export function isWritingTool(tool: Tool): tool is WritingTool {
  return WRITING_TOOLS.some((writingTool) => writingTool === tool);
}

/** The first four colors of each palette are in the toolbar. */
export const PALETTES = {
  pen: {
    black: '#1F2937',
    blue: '#1D4ED8',
    red: '#DC2626',
    green: '#047857',
    orange: '#EA580C',
    violet: '#7C3AED',
    pink: '#DB2777',
    turquoise: '#0891B2',
    brown: '#92400E',
    yellow: '#EAB308',
    grey: '#6B7280',
    white: '#FFFFFF',
  },
  highlighter: {
    yellow: '#FACC15',
    green: '#4ADE80',
    pink: '#F472B6',
    blue: '#38BDF8',
    orange: '#FB923C',
    violet: '#A78BFA',
  },
} as const;

export type ColorName = keyof typeof PALETTES.pen;

export interface ToolStyle {
  color: string;
  width: number;
}

/** Thin, medium and thick. */
export type SizePresets = readonly [number, number, number];

interface WritingToolDefinition {
  kind: Stroke['kind'];
  isPressureSensitive: boolean;
  /** In points. */
  widths: SizePresets;
  stylePreference: Preference<ToolStyle>;
}

const toolStyleSchema = z.object({
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  width: z.number().positive(),
});

function defineWritingTool(
  tool: WritingTool,
  kind: Stroke['kind'],
  color: string,
  widths: SizePresets,
): WritingToolDefinition {
  return {
    kind,
    widths,
    isPressureSensitive: tool === 'fountainPen',
    stylePreference: definePreference(`ink.${tool}`, toolStyleSchema, { color, width: widths[1] }),
  };
}

const { pen, highlighter } = PALETTES;

export const writingTools: Record<WritingTool, WritingToolDefinition> = {
  fountainPen: defineWritingTool('fountainPen', 'pen', pen.blue, [1, 1.6, 2.8]),
  ballpoint: defineWritingTool('ballpoint', 'pen', pen.black, [0.7, 1.2, 2.2]),
  highlighter: defineWritingTool('highlighter', 'highlighter', highlighter.yellow, [10, 15, 22]),
  fineHighlighter: defineWritingTool(
    'fineHighlighter',
    'highlighter',
    highlighter.green,
    [3, 4.5, 7],
  ),
};

export const ERASER_MODES = ['stroke', 'partial', 'highlighter'] as const;

export type EraserMode = (typeof ERASER_MODES)[number];

/** In dp, so that zooming in erases more precisely. */
export const ERASER_RADII: SizePresets = [5, 12, 26];

export const eraserPreference = definePreference(
  'ink.eraser',
  z.object({
    mode: z.enum(ERASER_MODES),
    radius: z.number().positive(),
    returnsToPreviousTool: z.boolean(),
  }),
  { mode: 'stroke', radius: ERASER_RADII[1], returnsToPreviousTool: false },
);

export const lastWritingToolPreference = definePreference(
  'ink.lastWritingTool',
  z.enum(WRITING_TOOLS),
  'fountainPen',
);

/** Null until a stylus is seen or the teacher chooses; fingers draw meanwhile. */
export const fingerDrawingPreference = definePreference(
  'ink.fingerDrawing',
  z.boolean().nullable(),
  null,
);

export const shapeSnappingPreference = definePreference('ink.shapeSnapping', z.boolean(), true);
