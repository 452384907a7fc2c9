import { toPoints } from '@/test/createTestCanvas';

import { decodePoints } from './codec';
import { getDistance, getMidpoint, getPolylineDistance, getSegments } from './geometry';
import type { InkPoint } from './model';
import { encodeStroke, type StrokeInput } from './strokeEncoding';

const CENTER = { x: 100, y: 100 };

function traceCircle(radius: number, sampleCount: number): InkPoint[] {
  return Array.from({ length: sampleCount + 1 }, (_, index) => ({
    x: CENTER.x + radius * Math.cos((2 * Math.PI * index) / sampleCount),
    y: CENTER.y + radius * Math.sin((2 * Math.PI * index) / sampleCount),
    pressure: 0.5,
  }));
}

function storePoints(points: InkPoint[], changes: Partial<StrokeInput> = {}): InkPoint[] {
  return decodePoints(
    encodeStroke({ kind: 'pen', color: '#000000', width: 2, points, ...changes }),
  );
}

it('keeps every sample within 0.15 pt of the stored centerline', () => {
  const samples = traceCircle(8, 300);
  const stored = storePoints(samples);
  expect(Math.max(...samples.map((sample) => getPolylineDistance(sample, stored)))).toBeLessThan(
    0.15,
  );
});

it('follows the samples of a thin pen more closely than those of a wide one', () => {
  const samples = traceCircle(8, 300);
  const [thin, wide] = [0.6, 3].map((width) => storePoints(samples, { width }).length);
  expect(thin).toBeGreaterThan(wide!);
});

it('stores densely sampled writing in under 1.5 bytes per sample', () => {
  const points = traceCircle(8, 250);
  expect(
    encodeStroke({ kind: 'pen', color: '#000000', width: 2, points }).length / 250,
  ).toBeLessThan(1.5);
});

it('joins sparse samples with a curve instead of chords', () => {
  // The chords of this circle pass 0.68 pt inside it. The end segments have no outer neighbor.
  const interiorSegments = getSegments(storePoints(traceCircle(20, 12))).filter(
    ([start]) => start.x < 115,
  );
  const radii = interiorSegments.map(([start, end]) =>
    getDistance(getMidpoint(start, end), CENTER),
  );
  expect(Math.min(...radii)).toBeGreaterThan(19.85);
});

it('does not shrink a small loop whose samples are 0.6 pt apart', () => {
  const radii = storePoints(traceCircle(1.5, 16)).map((point) => getDistance(point, CENTER));
  expect(Math.min(...radii)).toBeGreaterThan(1.47);
});

it('stores a diagonal with the steps of a digitizer as a straight line', () => {
  const points = Array.from({ length: 101 }, (_, index) => ({
    x: Math.ceil(index / 2) * 0.1,
    y: Math.floor(index / 2) * 0.1,
    pressure: 0.5,
  }));
  expect(storePoints(points)).toHaveLength(2);
});

it('keeps the corners of a polyline', () => {
  const corners = toPoints(0, 0, 50, 0, 50, 50);
  expect(storePoints(corners, { isPolyline: true })).toEqual(corners);
});

it('keeps a pressure peak on a straight line', () => {
  const points = [0.25, 1, 0.25].map((pressure, index) => ({ x: index * 10, y: 0, pressure }));
  expect(storePoints(points)).toEqual(points);
});

it('stores a highlighter stroke without pressure', () => {
  const points = [0.1, 0.9].map((pressure, index) => ({ x: index * 10, y: 0, pressure }));
  expect(storePoints(points, { kind: 'highlighter' })).toEqual(toPoints(0, 0, 10, 0));
});
