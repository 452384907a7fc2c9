import type { Stroke } from './model';

export const MAX_RECENT_STROKE_COUNT = 40;

export const BATCH_STACKING_RANGE = 80;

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

/**
 * Groups strokes by kind and by range of `stackingIndex`, in drawing order. A stroke's key depends on
 * no other stroke, so adding or erasing one changes a single batch.
 */
export function splitIntoBatches(strokes: readonly Stroke[]): [key: string, strokes: Stroke[]][] {
  const batches = { highlighter: new Map<string, Stroke[]>(), pen: new Map<string, Stroke[]>() };
  for (const stroke of strokes) {
    const key = `${stroke.kind}-${Math.floor(stroke.stackingIndex / BATCH_STACKING_RANGE)}`;
    const batch = batches[stroke.kind].get(key);
    if (batch) batch.push(stroke);
    else batches[stroke.kind].set(key, [stroke]);
  }
  return [...batches.highlighter, ...batches.pen];
}
