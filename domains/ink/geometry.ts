export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function getDistance(first: Point, second: Point): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns how far along the segment, from 0 to 1, its nearest position to `point` lies. */
export function projectOntoSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return clamp(((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength, 0, 1);
}

export function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const fraction = projectOntoSegment(point, start, end);
  return getDistance(point, {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  });
}

/** Returns the consecutive pairs of `points`. A single point is one segment of zero length. */
export function getSegments<Item>(points: readonly Item[]): [Item, Item][] {
  const ends = points.length === 1 ? points : points.slice(1);
  return ends.map((end, index) => [points[index] ?? end, end]);
}

export function getPolylineDistance(point: Point, polyline: readonly Point[]): number {
  return getSegments(polyline).reduce(
    (distance, [start, end]) => Math.min(distance, getSegmentDistance(point, start, end)),
    Infinity,
  );
}

export function getPolylineLength(polyline: readonly Point[]): number {
  return getSegments(polyline).reduce((sum, [start, end]) => sum + getDistance(start, end), 0);
}

export function isInsidePolygon(point: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  let previous = polygon.at(-1) ?? point;
  for (const vertex of polygon) {
    if (vertex.y > point.y !== previous.y > point.y) {
      const fraction = (point.y - vertex.y) / (previous.y - vertex.y);
      if (point.x < vertex.x + (previous.x - vertex.x) * fraction) isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}

/** Rotates clockwise on the page, whose y axis points down. */
export function rotatePoint(point: Point, center: Point, degrees: number): Point {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return {
    x: center.x + deltaX * cosine - deltaY * sine,
    y: center.y + deltaX * sine + deltaY * cosine,
  };
}

export function getAngleDegrees(from: Point, to: Point): number {
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** Returns the nearest multiple of `stepDegrees` when it is within `toleranceDegrees`. */
export function snapAngle(degrees: number, stepDegrees: number, toleranceDegrees: number): number {
  const nearest = Math.round(degrees / stepDegrees) * stepDegrees;
  return Math.abs(degrees - nearest) <= toleranceDegrees ? nearest : degrees;
}

export function getBounds(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the corners clockwise from the top left. */
export function getCorners({ x, y, width, height }: Rect): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function inflateRect(rect: Rect, marginX: number, marginY = marginX): Rect {
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    width: rect.width + 2 * marginX,
    height: rect.height + 2 * marginY,
  };
}

export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function toRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}
