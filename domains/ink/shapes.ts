import {
  getAngleDegrees,
  getBounds,
  getCenter,
  getCorners,
  getDistance,
  getPolylineDistance,
  getPolylineLength,
  getSegmentDistance,
  getSegments,
  rotatePoint,
  snapAngle,
  type Point,
  type Rect,
} from './geometry';

const RESAMPLED_POINT_COUNT = 48;
const ELLIPSE_SEGMENT_COUNT = 120;
const ORIGIN: Point = { x: 0, y: 0 };

// Limits as fractions of the drawing's diagonal.
const MAX_LINE_DEVIATION = 0.08;
const MAX_CLOSING_GAP = 0.25;
const MAX_MEAN_ERROR = 0.04;

/** An ellipse whose axes differ by less than this fraction becomes a circle. */
const MAX_CIRCLE_DIFFERENCE = 0.12;

export interface Shape {
  type: 'line' | 'rectangle' | 'triangle' | 'ellipse';
  /** Joined by straight lines. A closed shape ends on its first vertex. */
  vertices: Point[];
}

/** Returns evenly spaced points, so that slow parts of a drawing weigh no more than fast ones. */
function resamplePoints(points: readonly Point[]): Point[] {
  const spacing = getPolylineLength(points) / RESAMPLED_POINT_COUNT;
  const resampled: Point[] = [];
  let offset = 0;
  for (const [start, end] of getSegments(points)) {
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing) {
      const fraction = offset / length;
      resampled.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
    offset -= length;
  }
  return resampled;
}

function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.min(...scores))];
}

/** A line that is almost horizontal or vertical becomes exactly so. */
export function createLine(start: Point, end: Point): Shape {
  const degrees = getAngleDegrees(start, end);
  const snappedEnd = rotatePoint(end, start, snapAngle(degrees, 90, 4) - degrees);
  return { type: 'line', vertices: [start, snappedEnd] };
}

interface OrientedBox {
  rect: Rect;
  degrees: number;
}

function findSmallestBox(points: readonly Point[]): OrientedBox {
  const getBoundsAt = (degrees: number): Rect =>
    getBounds(points.map((point) => rotatePoint(point, ORIGIN, -degrees)));
  const angles = Array.from({ length: 30 }, (_, index) => index * 3 - 45);
  const bestAngle = findMinimum(angles, (degrees) => {
    const { width, height } = getBoundsAt(degrees);
    return width * height;
  });
  const degrees = snapAngle(bestAngle ?? 0, 90, 10);
  return { rect: getBoundsAt(degrees), degrees };
}

function closeShape(type: Shape['type'], vertices: Point[], degrees = 0): Shape {
  const closedVertices = [...vertices, ...vertices.slice(0, 1)];
  return { type, vertices: closedVertices.map((vertex) => rotatePoint(vertex, ORIGIN, degrees)) };
}

function createEllipse({ rect, degrees }: OrientedBox): Shape {
  const center = getCenter(rect);
  const meanSize = (rect.width + rect.height) / 2;
  const isCircle = Math.abs(rect.width - rect.height) < meanSize * MAX_CIRCLE_DIFFERENCE;
  const vertices = Array.from({ length: ELLIPSE_SEGMENT_COUNT }, (_, index) => {
    const radians = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (Math.cos(radians) * (isCircle ? meanSize : rect.width)) / 2,
      y: center.y + (Math.sin(radians) * (isCircle ? meanSize : rect.height)) / 2,
    };
  });
  return closeShape('ellipse', vertices, degrees);
}

function createTriangle(points: readonly Point[]): Shape {
  const findFarthest = (from: readonly Point[]): Point =>
    findMinimum(points, (point) => -getPolylineDistance(point, from)) ?? ORIGIN;
  const first = findFarthest([getCenter(getBounds(points))]);
  const second = findFarthest([first]);
  return closeShape('triangle', [first, second, findFarthest([first, second])]);
}

/** Returns the shape that `points` outline, or null when they resemble none. */
export function recognizeShape(points: readonly Point[]): Shape | null {
  const [start, end] = [points[0], points.at(-1)];
  const { width, height } = getBounds(points);
  const diagonal = Math.hypot(width, height);
  if (!start || !end || diagonal === 0) return null;
  if (
    points.every((point) => getSegmentDistance(point, start, end) < diagonal * MAX_LINE_DEVIATION)
  ) {
    return createLine(start, end);
  }
  if (getDistance(start, end) > diagonal * MAX_CLOSING_GAP) return null;

  const samples = resamplePoints(points);
  const getMeanError = ({ vertices }: Shape): number =>
    samples.reduce((sum, sample) => sum + getPolylineDistance(sample, vertices), 0) /
    samples.length;
  const box = findSmallestBox(samples);
  const rectangle = closeShape('rectangle', getCorners(box.rect), box.degrees);
  const best = findMinimum([createEllipse(box), rectangle, createTriangle(points)], getMeanError);
  return best && getMeanError(best) < diagonal * MAX_MEAN_ERROR ? best : null;
}
