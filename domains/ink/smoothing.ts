import { getDistance, getMidpoint, projectOntoSegment } from './geometry';
import { interpolatePoint, type InkPoint } from './model';

/** A sample nearer than this to the previous one adds nothing visible. */
const MIN_SAMPLE_DISTANCE_PT = 0.01;

/** A longer gap between two samples is filled with a spline. */
const MAX_STRAIGHT_GAP_PT = 1.2;

const MAX_SPLINE_STEP_COUNT = 16;

/** Between neighbors farther apart, a bend is the letter's shape, and averaging would shrink it. */
const MAX_JITTER_SPAN_PT = 1;

/** Returns the centripetal Catmull–Rom tangent at `point`, scaled for the segment to `next`. */
function getTangent(previous: InkPoint, point: InkPoint, next: InkPoint, axis: 'x' | 'y'): number {
  const before = Math.sqrt(getDistance(previous, point));
  const after = Math.sqrt(getDistance(point, next));
  const chord = next[axis] - point[axis];
  if (before === 0) return chord;
  const incomingSlope = (point[axis] - previous[axis]) / before;
  return chord + after * (incomingSlope - (next[axis] - previous[axis]) / (before + after));
}

/** Returns the points after `start`, up to and including `end`. */
function interpolateSegment(
  previous: InkPoint,
  start: InkPoint,
  end: InkPoint,
  next: InkPoint,
): InkPoint[] {
  const length = getDistance(start, end);
  if (length <= MAX_STRAIGHT_GAP_PT) return [end];

  function getCoordinate(axis: 'x' | 'y', fraction: number): number {
    const chord = end[axis] - start[axis];
    const startBend = getTangent(previous, start, end, axis) - chord;
    const endBend = getTangent(next, end, start, axis) + chord;
    const bend = (1 - fraction) * startBend + fraction * endBend;
    return start[axis] + fraction * (chord + (1 - fraction) * bend);
  }

  const stepCount = Math.min(MAX_SPLINE_STEP_COUNT, Math.ceil((2 * length) / MAX_STRAIGHT_GAP_PT));
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    const { pressure } = interpolatePoint(start, end, fraction);
    return { x: getCoordinate('x', fraction), y: getCoordinate('y', fraction), pressure };
  });
}

/** Turns samples into a curve through them, in constant time per sample. */
export interface Smoother {
  /** Returns the points that `sample` makes final. */
  addSample(sample: InkPoint): InkPoint[];
  /** Returns the provisional points from the last final one to the newest sample. */
  getPendingPoints(): InkPoint[];
}

export function createSmoother(): Smoother {
  let previous: InkPoint | undefined;
  let start: InkPoint | undefined;
  let end: InkPoint | undefined;
  return {
    addSample(sample) {
      if (!start) {
        start = sample;
        return [sample];
      }
      if (getDistance(end ?? start, sample) < MIN_SAMPLE_DISTANCE_PT) return [];
      const finalPoints = end ? interpolateSegment(previous ?? start, start, end, sample) : [];
      if (end) {
        previous = start;
        start = end;
      }
      end = sample;
      return finalPoints;
    },
    getPendingPoints: () =>
      start && end ? interpolateSegment(previous ?? start, start, end, end) : [],
  };
}

function averageNeighbors(points: readonly InkPoint[]): InkPoint[] {
  return points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next || getDistance(previous, next) > MAX_JITTER_SPAN_PT) return point;
    const nearest = interpolatePoint(previous, next, projectOntoSegment(point, previous, next));
    return { ...getMidpoint(point, nearest), pressure: point.pressure };
  });
}

/** Flattens the steps that a digitizer's grid leaves in slow strokes. */
function removeJitter(points: readonly InkPoint[], maxJitterPt: number): InkPoint[] {
  return averageNeighbors(averageNeighbors(points)).map((averaged, index) => {
    const point = points[index] ?? averaged;
    return interpolatePoint(
      point,
      averaged,
      Math.min(1, maxJitterPt / getDistance(point, averaged)),
    );
  });
}

/** Returns a curve through the samples, from which no sample is farther than `maxJitterPt`. */
export function smoothSamples(samples: readonly InkPoint[], maxJitterPt: number): InkPoint[] {
  const smoother = createSmoother();
  const finalPoints = samples.flatMap((sample) => smoother.addSample(sample));
  return removeJitter([...finalPoints, ...smoother.getPendingPoints()], maxJitterPt);
}

/** The farthest that rounding moves a vertex. */
const MAX_ROUNDING_PT = 0.05;

/** Replaces each vertex of a simplified polyline with a short parabola, for high zoom. */
export function roundCorners(points: readonly InkPoint[]): InkPoint[] {
  return points.flatMap((vertex, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return [vertex];
    const lengthBefore = getDistance(previous, vertex);
    const lengthAfter = getDistance(vertex, next);
    if (lengthBefore === 0 || lengthAfter === 0) return [vertex];
    const halfTurnSine =
      Math.hypot(
        (previous.x - vertex.x) / lengthBefore + (next.x - vertex.x) / lengthAfter,
        (previous.y - vertex.y) / lengthBefore + (next.y - vertex.y) / lengthAfter,
      ) / 2;
    const reach = (2 * MAX_ROUNDING_PT) / halfTurnSine;
    const entry = interpolatePoint(vertex, previous, Math.min(0.5, reach / lengthBefore));
    const exit = interpolatePoint(vertex, next, Math.min(0.5, reach / lengthAfter));
    return [0, 1 / 3, 2 / 3, 1].map((fraction) =>
      interpolatePoint(
        interpolatePoint(entry, vertex, fraction),
        interpolatePoint(vertex, exit, fraction),
        fraction,
      ),
    );
  });
}
