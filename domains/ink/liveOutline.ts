import { UNITS_PER_POINT } from './codec';
import { getDistance, getSegments } from './geometry';
import type { LiveOutline } from './liveInk';
import { getDrawnWidth, type InkPoint } from './model';
import { simplifyPoints } from './simplify';
import { createSmoother } from './smoothing';

const MAX_TAIL_POINT_COUNT = 64;

/** Every capsule winds the same way, so that overlapping ones fill as their union. */
function buildCapsule(start: InkPoint, end: InkPoint, nominalWidth: number): string {
  const length = getDistance(start, end);
  const normalX = length === 0 ? 0 : (end.y - start.y) / length;
  const normalY = length === 0 ? -1 : (start.x - end.x) / length;

  function buildCap({ x, y, pressure }: InkPoint, side: 1 | -1): string {
    const radius = (getDrawnWidth(nominalWidth, pressure) * UNITS_PER_POINT) / 2;
    const offsetX = Math.round(normalX * radius * side);
    const offsetY = Math.round(normalY * radius * side);
    const startX = Math.round(x * UNITS_PER_POINT) + offsetX;
    const startY = Math.round(y * UNITS_PER_POINT) + offsetY;
    // Radii of 1 are too small, so the renderer scales them up to an exact half circle.
    return `${startX} ${startY}a1 1 0 0 1 ${-2 * offsetX} ${-2 * offsetY}`;
  }

  return `M${buildCap(end, 1)}L${buildCap(start, -1)}z`;
}

export function buildOutlineData(points: readonly InkPoint[], nominalWidth: number): string {
  return getSegments(points)
    .map(([start, end]) => buildCapsule(start, end, nominalWidth))
    .join('');
}

/** Returns a function that extends the outline by a sample, in time independent of its length. */
export function createOutlineBuilder(nominalWidth: number): (sample: InkPoint) => LiveOutline {
  const smoother = createSmoother();
  let frozenData = '';
  let tailData = '';
  let tailPoints: InkPoint[] = [];
  return (sample) => {
    for (const point of smoother.addSample(sample)) {
      tailData += buildCapsule(tailPoints.at(-1) ?? point, point, nominalWidth);
      tailPoints.push(point);
    }
    if (tailPoints.length > MAX_TAIL_POINT_COUNT) {
      frozenData += buildOutlineData(simplifyPoints(tailPoints, nominalWidth), nominalWidth);
      tailPoints = tailPoints.slice(-1);
      tailData = '';
    }
    const pendingPoints = [...tailPoints.slice(-1), ...smoother.getPendingPoints()];
    return { frozenData, tailData: tailData + buildOutlineData(pendingPoints, nominalWidth) };
  };
}
