import type { Point } from './geometry';

/** Only movement this recent counts towards the release velocity. */
const VELOCITY_WINDOW_MS = 100;
const MIN_VELOCITY_DURATION_MS = 16;

/** The share of velocity that remains after one millisecond, as in iOS scroll views. */
const DECELERATION_RATE = 0.998;
const MIN_SPEED_DP_PER_MS = 0.03;

const SPRING_RATE = 0.985;
const MAX_OVERSCROLL_DP = 220;

export const ZERO: Point = { x: 0, y: 0 };

export interface Movement extends Point {
  timeMs: number;
}

export function keepRecentMovements(movements: readonly Movement[], nowMs: number): Movement[] {
  return movements.filter(({ timeMs }) => nowMs - timeMs <= VELOCITY_WINDOW_MS);
}

/** In dp per millisecond. It is zero when the finger rested before it lifted. */
export function getReleaseVelocity(movements: readonly Movement[], nowMs: number): Point {
  const [first, ...later] = keepRecentMovements(movements, nowMs);
  if (!first) return ZERO;
  const durationMs = Math.max(MIN_VELOCITY_DURATION_MS, nowMs - first.timeMs);
  return {
    x: later.reduce((sum, { x }) => sum + x, 0) / durationMs,
    y: later.reduce((sum, { y }) => sum + y, 0) / durationMs,
  };
}

function decayVector({ x, y }: Point, factor: number, minimum: number): Point {
  return Math.hypot(x, y) * factor < minimum ? ZERO : { x: x * factor, y: y * factor };
}

export function decayVelocity(velocity: Point, elapsedMs: number): Point {
  return decayVector(velocity, DECELERATION_RATE ** elapsedMs, MIN_SPEED_DP_PER_MS);
}

export function decayOverscroll(overscroll: Point, elapsedMs: number): Point {
  return decayVector(overscroll, SPRING_RATE ** elapsedMs, 1);
}

/** Converts a drag past the document's edge to the shorter distance that the document follows. */
export function applyResistance(distance: number): number {
  return (distance * MAX_OVERSCROLL_DP) / (Math.abs(distance) + MAX_OVERSCROLL_DP);
}
