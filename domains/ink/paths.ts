import { decodePoints, UNITS_PER_POINT } from './codec';
import { memoizeByIdentity } from './memoize';
import { getDrawnWidth, type InkPoint, type Stroke } from './model';
import { roundCorners } from './smoothing';

/** An unfilled SVG path with round caps and joins. Lengths are in path units. */
export interface InkPath {
  data: string;
  color: string;
  width: number;
  opacity: number;
}

/** Converts path units to points. */
export const PATH_SCALE = 1 / UNITS_PER_POINT;

/** `fine` rounds the vertices and halves the width steps, for high zoom. */
export type PathDetail = 'normal' | 'fine';

export const STROKE_OPACITY = { pen: 1, highlighter: 0.4 } as const;

const WIDTH_STEP_UNITS = { normal: 4, fine: 2 } as const;

/** Limits the number of paths of a very wide stroke. */
const MAX_WIDTH_STEP_COUNT = 32;

type PathDataByWidth = Map<number, string>;

/** Splits a centerline into polylines of constant width, wherever its width crosses a step. */
function tracePolylines(
  points: readonly InkPoint[],
  nominalWidth: number,
  detail: PathDetail,
): PathDataByWidth {
  const dataByWidth: PathDataByWidth = new Map();
  const [firstPoint] = points;
  if (!firstPoint) return dataByWidth;
  const nominalUnits = nominalWidth * UNITS_PER_POINT;
  const isConstant = points.every(({ pressure }) => pressure === firstPoint.pressure);
  const step = isConstant
    ? 1
    : Math.max(WIDTH_STEP_UNITS[detail], Math.ceil(nominalUnits / MAX_WIDTH_STEP_COUNT));

  let previous = firstPoint;
  let previousLevel = getDrawnWidth(nominalUnits, previous.pressure) / step;
  let level = Math.round(previousLevel);
  let penX = Math.round(previous.x * UNITS_PER_POINT);
  let penY = Math.round(previous.y * UNITS_PER_POINT);
  let moveData = `M${penX} ${penY}l`;
  let lineData = '';

  function addLine(x: number, y: number): void {
    const deltaX = Math.round(x * UNITS_PER_POINT) - penX;
    const deltaY = Math.round(y * UNITS_PER_POINT) - penY;
    if (deltaX === 0 && deltaY === 0) return;
    lineData += ` ${deltaX} ${deltaY}`;
    penX += deltaX;
    penY += deltaY;
  }

  function endPolyline(): void {
    const width = Math.max(1, level) * step;
    // Some renderers omit the caps of a line of zero length.
    dataByWidth.set(width, (dataByWidth.get(width) ?? '') + moveData + (lineData || ' 1 0'));
    moveData = `M${penX} ${penY}l`;
    lineData = '';
  }

  for (const point of points) {
    const pointLevel = getDrawnWidth(nominalUnits, point.pressure) / step;
    while (Math.abs(pointLevel - level) > 0.5) {
      const direction = pointLevel > level ? 1 : -1;
      const fraction = (level + direction / 2 - previousLevel) / (pointLevel - previousLevel);
      addLine(
        previous.x + (point.x - previous.x) * fraction,
        previous.y + (point.y - previous.y) * fraction,
      );
      endPolyline();
      level += direction;
    }
    addLine(point.x, point.y);
    previous = point;
    previousLevel = pointLevel;
  }
  endPolyline();
  return dataByWidth;
}

const traceStroke = {
  normal: memoizeByIdentity(({ points, width }: Stroke) =>
    tracePolylines(decodePoints(points), width, 'normal'),
  ),
  fine: memoizeByIdentity(({ points, width }: Stroke) =>
    tracePolylines(roundCorners(decodePoints(points)), width, 'fine'),
  ),
};

/**
 * Returns the paths in drawing order: highlighter, then pen. Consecutive pen strokes of one color
 * share a path per width. At most `maxMergeCount` strokes share one, so that a screen parses only
 * a short path again after a new stroke.
 */
export function buildInkPaths(
  strokes: readonly Stroke[],
  detail: PathDetail = 'normal',
  maxMergeCount = Infinity,
): InkPath[] {
  const layers: Record<Stroke['kind'], InkPath[]> = { highlighter: [], pen: [] };
  let run = { color: '', strokeCount: 0, pathsByWidth: new Map<number, InkPath>() };
  for (const stroke of strokes) {
    const { kind, color } = stroke;
    const isOpaque = kind === 'pen';
    if (isOpaque && (color !== run.color || ++run.strokeCount >= maxMergeCount)) {
      run = { color, strokeCount: 0, pathsByWidth: new Map() };
    }
    for (const [width, data] of traceStroke[detail](stroke)) {
      const sharedPath = isOpaque ? run.pathsByWidth.get(width) : undefined;
      if (sharedPath) {
        sharedPath.data += data;
        continue;
      }
      const path = { data, color, width, opacity: STROKE_OPACITY[kind] };
      layers[kind].push(path);
      if (isOpaque) run.pathsByWidth.set(width, path);
    }
  }
  return [...layers.highlighter, ...layers.pen];
}
