import { encodePoints } from './codec';
import { NEUTRAL_PRESSURE, type InkPoint, type StrokeStyle } from './model';
import { getStorageTolerance, simplifyPoints } from './simplify';
import { smoothSamples } from './smoothing';

/** A stroke as it was drawn. */
export interface StrokeInput extends StrokeStyle {
  /** Samples, which a spline joins unless `isPolyline` is set. */
  points: readonly InkPoint[];
  /** Joins the points with straight lines, as in a rectangle. */
  isPolyline?: boolean;
}

/** Smooths, simplifies and encodes the samples. A highlighter ignores pressure. */
export function encodeStroke({ kind, width, points, isPolyline }: StrokeInput): Uint8Array {
  const samples =
    kind === 'highlighter'
      ? points.map(({ x, y }) => ({ x, y, pressure: NEUTRAL_PRESSURE }))
      : points;
  const curve = isPolyline ? samples : smoothSamples(samples, getStorageTolerance(width));
  return encodePoints(simplifyPoints(curve, width));
}
