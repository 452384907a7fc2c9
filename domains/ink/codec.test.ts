import * as fc from 'fast-check';

import { toPoints } from '@/test/createTestCanvas';

import { decodePoints, encodePoints } from './codec';

const coordinate = fc.double({ min: -5000, max: 5000, noNaN: true });
const point = fc.record({
  x: coordinate,
  y: coordinate,
  pressure: fc.double({ min: 0, max: 1, noNaN: true }),
});

it('round-trips points within half a quantization step', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const decoded = decodePoints(encodePoints(points));
      expect(decoded).toHaveLength(points.length);
      points.forEach(({ x, y, pressure }, index) => {
        expect(Math.abs(decoded[index]!.x - x)).toBeLessThanOrEqual(1 / 64);
        expect(Math.abs(decoded[index]!.y - y)).toBeLessThanOrEqual(1 / 64);
        expect(Math.abs(decoded[index]!.pressure - pressure)).toBeLessThanOrEqual(1 / 128);
      });
    }),
    { seed: 1 },
  );
});

it('decodes the format version 1 fixture with varying pressure', () => {
  expect(decodePoints(Uint8Array.of(0x02, 0x80, 0x05, 0x80, 0x0a, 0x20, 0x20, 0x3f, 0x40))).toEqual(
    [
      { x: 10, y: 20, pressure: 0.25 },
      { x: 10.5, y: 19, pressure: 0.75 },
    ],
  );
});

it('decodes the format version 1 fixture with constant pressure', () => {
  expect(decodePoints(Uint8Array.of(0x03, 0x40, 0x40, 0x40, 0x20, 0x3f))).toEqual(
    toPoints(1, 1, 1.5, 0),
  );
});

it('decodes an unknown format version as no points', () => {
  expect(decodePoints(Uint8Array.of(0x7e, 1, 2, 3))).toEqual([]);
});
