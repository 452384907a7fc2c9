import { getDistance, projectOntoSegment } from './geometry';
import { interpolatePoint, type InkPoint } from './model';

/** The largest displacement of a stroke's centerline or edge, in points. */
const STORAGE_TOLERANCE_PT = 0.05;

/** Douglas–Peucker simplification over position and radius. It keeps both ends. */
export function simplifyPoints(
  points: readonly InkPoint[],
  nominalWidth: number,
  tolerance = STORAGE_TOLERANCE_PT,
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
