import type { InkPoint } from './model';

/** Stored coordinates and path data are integers in this unit. */
export const UNITS_PER_POINT = 32;

const PRESSURE_LEVEL_COUNT = 64;
const FORMAT_VERSION = 1;

// The first byte holds the format version in its high bits and this flag in its lowest.
const CONSTANT_PRESSURE_FLAG = 1;

const CONTINUATION_BIT = 0x80;
const VALUE_MASK = 0x7f;

function writeVarint(bytes: number[], value: number): void {
  let zigzag = (value << 1) ^ (value >> 31);
  while (zigzag > VALUE_MASK) {
    bytes.push((zigzag & VALUE_MASK) | CONTINUATION_BIT);
    zigzag >>>= 7;
  }
  bytes.push(zigzag);
}

/**
 * Writes a header byte, then each point's x, y and pressure as zigzag varints relative to the
 * previous point. A constant pressure is written for the first point only.
 */
export function encodePoints(points: readonly InkPoint[]): Uint8Array {
  const quantizedPoints = points.map(({ x, y, pressure }) => ({
    x: Math.round(x * UNITS_PER_POINT),
    y: Math.round(y * UNITS_PER_POINT),
    pressure: Math.round(pressure * PRESSURE_LEVEL_COUNT),
  }));
  const isConstant = quantizedPoints.every(
    ({ pressure }) => pressure === quantizedPoints[0]?.pressure,
  );
  const bytes = [(FORMAT_VERSION << 1) | (isConstant ? CONSTANT_PRESSURE_FLAG : 0)];
  let previous = { x: 0, y: 0, pressure: 0 };
  quantizedPoints.forEach((point, index) => {
    writeVarint(bytes, point.x - previous.x);
    writeVarint(bytes, point.y - previous.y);
    if (index === 0 || !isConstant) writeVarint(bytes, point.pressure - previous.pressure);
    previous = point;
  });
  return Uint8Array.from(bytes);
}

/** Returns no points for a format version that this release does not know. */
export function decodePoints(bytes: Uint8Array): InkPoint[] {
  const header = bytes[0] ?? 0;
  if (header >> 1 !== FORMAT_VERSION) return [];
  const isConstant = (header & CONSTANT_PRESSURE_FLAG) !== 0;
  let offset = 1;

  function readVarint(): number {
    let zigzag = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[offset++] ?? 0;
      zigzag |= (byte & VALUE_MASK) << shift;
      if (byte < CONTINUATION_BIT) return (zigzag >>> 1) ^ -(zigzag & 1);
    }
  }

  const points: InkPoint[] = [];
  let [x, y, pressure] = [0, 0, 0];
  while (offset < bytes.length) {
    x += readVarint() / UNITS_PER_POINT;
    y += readVarint() / UNITS_PER_POINT;
    if (!isConstant || points.length === 0) pressure += readVarint() / PRESSURE_LEVEL_COUNT;
    points.push({ x, y, pressure });
  }
  return points;
}
