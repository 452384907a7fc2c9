import RBush, { type BBox } from 'rbush';

import { decodePoints } from './codec';
import { getBounds, inflateRect, type Rect } from './geometry';
import { memoizeByIdentity } from './memoize';
import { getDrawnWidth, type Stroke } from './model';

/** Includes the stroke's width. */
export const getStrokeBounds = memoizeByIdentity((stroke: Stroke): Rect => {
  const points = decodePoints(stroke.points);
  const maxPressure = points.reduce((highest, { pressure }) => Math.max(highest, pressure), 0);
  return inflateRect(getBounds(points), getDrawnWidth(stroke.width, maxPressure) / 2);
});

function toBox({ x, y, width, height }: Rect): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

const getIndex = memoizeByIdentity((strokes: readonly Stroke[]) =>
  new RBush<BBox & { stroke: Stroke; index: number }>().load(
    strokes
      .map((stroke, index) => ({ ...toBox(getStrokeBounds(stroke)), stroke, index }))
      // A stroke in an unknown format has no points, and so no bounds.
      .filter(({ minX }) => Number.isFinite(minX)),
  ),
);

/** Returns the strokes whose bounds intersect `rect`, in stacking order, using an R-tree. */
export function findStrokes(strokes: readonly Stroke[], rect: Rect): Stroke[] {
  return getIndex(strokes)
    .search(toBox(rect))
    .sort((first, second) => first.index - second.index)
    .map(({ stroke }) => stroke);
}
