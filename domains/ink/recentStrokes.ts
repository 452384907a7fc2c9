import type { Stroke } from './model';

export const MAX_RECENT_STROKE_COUNT = 40;

/**
 * Returns the few pen strokes that `strokes` adds on top of `baseStrokes`, which can be drawn over
 * them. Returns null after any other change.
 */
export function getRecentStrokes(
  baseStrokes: readonly Stroke[],
  strokes: readonly Stroke[],
): Stroke[] | null {
  const recentStrokes = strokes.slice(baseStrokes.length);
  const canOverlay =
    recentStrokes.length <= MAX_RECENT_STROKE_COUNT &&
    recentStrokes.every(({ kind }) => kind === 'pen') &&
    baseStrokes.every((stroke, index) => stroke === strokes[index]);
  return canOverlay ? recentStrokes : null;
}
