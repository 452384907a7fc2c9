import { clamp, getDistance, projectOntoSegment } from './geometry';
import { interpolatePoint, type InkPoint } from './model';

/** The same displacement shows more in a thin stroke, so the tolerance follows the width. */
const TOLERANCE_PER_WIDTH = 0.045;
const MIN_TOLERANCE_PT = 0.03;
const MAX_TOLERANCE_PT = 0.06;

/** The largest displacement of a stored stroke's centerline or edge, in points. */
export function getStorageTolerance(nominalWidth: number): number {
  return clamp(nominalWidth * TOLERANCE_PER_WIDTH, MIN_TOLERANCE_PT, MAX_TOLERANCE_PT);
}

/** Douglas–Peucker simplification over position and radius. It keeps both ends. */
export function simplifyPoints(
  points: readonly InkPoint[],
  nominalWidth: number,
  tolerance = getStorageTolerance(nominalWidth),
): InkPoint[] {
  const keptIndexes = new Set([0, points.length - 1]);
  const ranges: [number, number][] = [[0, points.length - 1]];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const [startIndex, endIndex] = range;
    const start = points[startIndex];
    const end = points[endIndex];
    if (!start || !end) continue;
    let largestError = tolerance;
    let splitIndex = -1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const point = points[index] ?? start;
      const nearest = interpolatePoint(start, end, projectOntoSegment(point, start, end));
      const radiusError = (Math.abs(point.pressure - nearest.pressure) * nominalWidth) / 2;
      const error = Math.max(getDistance(point, nearest), radiusError);
      if (error > largestError) {
        largestError = error;
        splitIndex = index;
      }
    }
    if (splitIndex < 0) continue;
    keptIndexes.add(splitIndex);
    ranges.push([startIndex, splitIndex], [splitIndex, endIndex]);
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
