import { toPoints } from '@/test/createTestCanvas';

import { getBounds, getSegments, rotatePoint, type Point } from './geometry';
import { interpolatePoint } from './model';
import { recognizeShape } from './shapes';

function addTremor(points: Point[]): Point[] {
  return points.map(({ x, y }, index) => ({
    x: x + 2 * Math.sin(index * 0.7),
    y: y + 2 * Math.cos(index * 0.45),
  }));
}

function sketchPolyline(...coordinates: number[]): Point[] {
  return addTremor(
    getSegments(toPoints(...coordinates)).flatMap(([start, end]) =>
      Array.from({ length: 20 }, (_, index) => interpolatePoint(start, end, index / 20)),
    ),
  );
}

function sketchEllipse(radiusX: number, radiusY: number, turnCount = 0.97): Point[] {
  const angles = Array.from({ length: 80 }, (_, index) => (2 * Math.PI * turnCount * index) / 79);
  return addTremor(
    angles.map((angle) => ({ x: radiusX * Math.cos(angle), y: radiusY * Math.sin(angle) })),
  );
}

const rectangle = sketchPolyline(0, 0, 160, 3, 158, 90, 2, 88, 1, 4);
const rotate = (points: Point[]) => points.map((point) => rotatePoint(point, { x: 0, y: 0 }, 30));

it.each([
  ['line', sketchPolyline(0, 0, 150, 70)],
  ['rectangle', rectangle],
  ['rectangle', rotate(rectangle)],
  ['triangle', sketchPolyline(0, 100, 70, 0, 140, 100, 4, 98)],
  ['triangle', sketchPolyline(60, 100, 0, 100, 0, 0, 150, 100, 62, 100)],
  ['ellipse', sketchEllipse(90, 45)],
  ['ellipse', rotate(sketchEllipse(90, 45, 1.05))],
])('recognizes a hand-drawn %s (%#)', (expectedType, points) => {
  expect(recognizeShape(points)?.type).toBe(expectedType);
});

it.each([
  ['an open arc', sketchEllipse(60, 60, 0.6)],
  ['a zigzag', sketchPolyline(0, 0, 30, 60, 60, 0, 90, 60)],
  ['a figure of eight', sketchPolyline(0, 0, 100, 100, 0, 100, 100, 0, 0, 0)],
  ['a dot', toPoints(5, 5)],
])('recognizes no shape in %s', (_, points) => {
  expect(recognizeShape(points)).toBeNull();
});

it('levels a line that is almost horizontal', () => {
  expect(recognizeShape(toPoints(0, 0, 200, 6))?.vertices[1]?.y).toBeCloseTo(0);
});

it('makes an almost round ellipse a circle', () => {
  const { width, height } = getBounds(recognizeShape(sketchEllipse(60, 57))!.vertices);
  expect(width).toBeCloseTo(height, 1);
});
