import { decodePoints, UNITS_PER_POINT } from './codec';
import { clamp } from './geometry';
import { memoizeByIdentity } from './memoize';
import { getDrawnWidth, interpolatePoint, type InkPoint, type Stroke } from './model';
import { roundCorners } from './smoothing';

/** An unfilled SVG path with round caps and joins. Lengths are in path units. */
interface InkPath {
  data: string;
  color: string;
  width: number;
  opacity: number;
}

/** Converts path units to points. */
export const PATH_SCALE = 1 / UNITS_PER_POINT;

/** `fine` rounds the vertices and has smaller width steps, for high zoom. */
export type PathDetail = 'normal' | 'fine';

export const STROKE_OPACITY = { pen: 1, highlighter: 0.4 } as const;

/** A width step is this fraction of the nominal width, so that a wide pen needs no more paths. */
const WIDTH_STEP_FRACTION = 1 / 8;
const MIN_WIDTH_STEP_UNITS = 2;
const MAX_WIDTH_STEP_UNITS = { normal: 8, fine: 2 } as const;

/** Limits the number of paths of a very wide stroke. */
const MAX_WIDTH_STEP_COUNT = 32;

/** A polyline keeps its width until the exact one is this many steps away, which shrinks PDFs. */
const WIDTH_HYSTERESIS = 0.6;

type PathDataByWidth = Map<number, string>;

function getWidthStep(nominalUnits: number, detail: PathDetail): number {
  const proportionalStep = Math.round(nominalUnits * WIDTH_STEP_FRACTION);
  const step = clamp(proportionalStep, MIN_WIDTH_STEP_UNITS, MAX_WIDTH_STEP_UNITS[detail]);
  return Math.max(step, Math.ceil(nominalUnits / MAX_WIDTH_STEP_COUNT));
}

/** Splits a centerline into polylines whose constant widths are multiples of a step. */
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
  const step = isConstant ? 1 : getWidthStep(nominalUnits, detail);

  let penX = Math.round(firstPoint.x * UNITS_PER_POINT);
  let penY = Math.round(firstPoint.y * UNITS_PER_POINT);
  let width =
    Math.max(1, Math.round(getDrawnWidth(nominalUnits, firstPoint.pressure) / step)) * step;
  let data = '';

  function endPolyline(): void {
    if (data) dataByWidth.set(width, (dataByWidth.get(width) ?? '') + data);
  }

  function addLine({ x, y }: InkPoint, pressure: number): void {
    const deltaX = Math.round(x * UNITS_PER_POINT) - penX;
    const deltaY = Math.round(y * UNITS_PER_POINT) - penY;
    const stepError = (getDrawnWidth(nominalUnits, pressure) - width) / step;
    const stepCount = Math.ceil(Math.abs(stepError) - WIDTH_HYSTERESIS);
    if (!data || stepCount > 0) {
      endPolyline();
      width += Math.sign(stepError) * stepCount * step;
      data = `M${penX} ${penY}l`;
    }
    data += ` ${deltaX} ${deltaY}`;
    penX += deltaX;
    penY += deltaY;
  }

  let start = firstPoint;
  for (const end of points.slice(1)) {
    const pressureChange = end.pressure - start.pressure;
    const pieceCount = Math.round((Math.abs(pressureChange) * nominalUnits) / step) || 1;
    const halfPieceChange = pressureChange / pieceCount / 2;
    for (let piece = 1; piece <= pieceCount; piece++) {
      const point = piece === pieceCount ? end : interpolatePoint(start, end, piece / pieceCount);
      addLine(point, point.pressure - halfPieceChange);
    }
    start = end;
  }
  // A dot is a very short line, since some renderers omit the caps of a line of zero length.
  if (!data) addLine({ ...start, x: start.x + PATH_SCALE }, start.pressure);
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
 * share a path per width.
 */
export function buildInkPaths(
  strokes: readonly Stroke[],
  detail: PathDetail = 'normal',
): InkPath[] {
  const layers: Record<Stroke['kind'], InkPath[]> = { highlighter: [], pen: [] };
  let run = { color: '', pathsByWidth: new Map<number, InkPath>() };
  for (const stroke of strokes) {
    const { kind, color } = stroke;
    const isOpaque = kind === 'pen';
    if (isOpaque && color !== run.color) run = { color, pathsByWidth: new Map() };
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
