import { decodePoints, encodePoints } from './codec';
import {
  getBounds,
  getDistance,
  getMidpoint,
  getSegmentDistance,
  getSegments,
  inflateRect,
  intersectRects,
  type Point,
} from './geometry';
import { getDrawnWidth, interpolatePoint, type InkPoint, type Stroke } from './model';
import { simplifyPoints } from './simplify';
import { findStrokes, getStrokeBounds } from './spatialIndex';
import type { EraserMode } from './tools';

const CUT_PRECISION_PT = 0.25;

/** Removes only the collinear points that cutting added. */
const FRAGMENT_TOLERANCE_PT = 0.01;

/** The area that the eraser covers between two samples. */
export interface EraserSweep {
  start: Point;
  end: Point;
  radius: number;
}

/** What one eraser gesture has done so far. */
export interface Erasure {
  removed: readonly Stroke[];
  /** The remaining fragments of partly erased strokes. */
  added: readonly Stroke[];
}

/** Returns the runs of points outside the sweep, or null when it does not touch the stroke. */
function cutStroke(stroke: Stroke, sweep: EraserSweep): InkPoint[][] | null {
  const runs: InkPoint[][] = [[]];

  function getClearance(point: Point, pressure: number): number {
    const reach = sweep.radius + getDrawnWidth(stroke.width, pressure) / 2;
    return getSegmentDistance(point, sweep.start, sweep.end) - reach;
  }

  function addPoint(point: InkPoint): void {
    if (getClearance(point, point.pressure) > 0) runs.at(-1)?.push(point);
    else runs.push([]);
  }

  getSegments(decodePoints(stroke.points)).forEach(([start, end], segmentIndex) => {
    if (segmentIndex === 0) addPoint(start);
    const length = getDistance(start, end);
    const maxPressure = Math.max(start.pressure, end.pressure);
    const isClear = getClearance(getMidpoint(start, end), maxPressure) > length / 2;
    const stepCount = isClear ? 1 : Math.ceil(length / CUT_PRECISION_PT);
    for (let step = 1; step <= stepCount; step++) {
      addPoint(interpolatePoint(start, end, step / stepCount));
    }
  });
  return runs.length === 1 ? null : runs.filter((run) => run.length > 1);
}

/** Adds one sweep over `strokes` to `erasure`, which it returns when nothing is touched. */
export function eraseStrokes(
  strokes: readonly Stroke[],
  erasure: Erasure,
  sweep: EraserSweep,
  mode: EraserMode,
  createId: () => string,
): Erasure {
  const area = inflateRect(getBounds([sweep.start, sweep.end]), sweep.radius);
  const candidates = [
    ...findStrokes(strokes, area).filter((stroke) => !erasure.removed.includes(stroke)),
    ...erasure.added.filter((fragment) => intersectRects(getStrokeBounds(fragment), area)),
  ];
  return candidates.reduce((result, stroke) => {
    const runs = mode === 'highlighter' && stroke.kind !== mode ? null : cutStroke(stroke, sweep);
    if (!runs) return result;
    const fragments = (mode === 'partial' ? runs : []).map((run) => ({
      ...stroke,
      id: createId(),
      points: encodePoints(simplifyPoints(run, stroke.width, FRAGMENT_TOLERANCE_PT)),
    }));
    return {
      removed: result.added.includes(stroke) ? result.removed : [...result.removed, stroke],
      added: [...result.added.filter((fragment) => fragment !== stroke), ...fragments],
    };
  }, erasure);
}
