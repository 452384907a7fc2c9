import { create } from 'zustand';

import type { Random } from '@/core/ports/device';
import type { Services } from '@/core/services';

import { getWheel, recordDraw, type WheelEntry } from './wheel';

export const SPIN_DURATION_MS = 4500;
const UINT32_RANGE = 2 ** 32;
const FULL_TURN_COUNT = 5;
const MIN_TICK_INTERVAL_MS = 70;

export interface Spin {
  groupId: string;
  /** The entries when the spin started. They stay on the wheel until the result is dismissed. */
  entries: WheelEntry[];
  winner: WheelEntry;
  /** Clockwise rotation in degrees at which the wheel stops. It starts from zero. */
  rotationDeg: number;
  durationMs: number;
}

export const useSpinStore = create<{ spin: Spin | null; isSpinning: boolean }>(() => ({
  spin: null,
  isSpinning: false,
}));

/** Draws a uniform index below `count`. Rejection sampling removes the modulo bias. */
export function drawIndex(random: Pick<Random, 'createUint32'>, count: number): number {
  const limit = UINT32_RANGE - (UINT32_RANGE % count);
  let value = random.createUint32();
  while (value >= limit) value = random.createUint32();
  return value % count;
}

/**
 * Segments run clockwise from the pointer at the top. `offsetFraction`, from 0 to 1, selects where
 * the pointer stops within the middle 70% of the segment.
 */
export function calculateRotationDeg(index: number, count: number, offsetFraction: number): number {
  return 360 * (FULL_TURN_COUNT + 1 - (index + 0.15 + 0.7 * offsetFraction) / count);
}

/** The instants at which a segment border passes the pointer, under a cubic ease-out. */
export function listTickTimesMs({ entries, rotationDeg, durationMs }: Spin): number[] {
  const segmentDeg = 360 / entries.length;
  const tickTimesMs: number[] = [];
  for (let angleDeg = segmentDeg; angleDeg < rotationDeg; angleDeg += segmentDeg) {
    const timeMs = durationMs * (1 - Math.cbrt(1 - angleDeg / rotationDeg));
    if (timeMs - (tickTimesMs.at(-1) ?? 0) >= MIN_TICK_INTERVAL_MS) tickTimesMs.push(timeMs);
  }
  return tickTimesMs;
}

/** Draws an entry, then publishes the spin that lands on it. It does nothing during another spin. */
export function spinWheel(
  { database, haptics, random }: Pick<Services, 'database' | 'haptics' | 'random'>,
  groupId: string,
  durationMs: number,
): void {
  const { entries } = getWheel(database, groupId);
  if (useSpinStore.getState().isSpinning || entries.length === 0) return;
  const index = drawIndex(random, entries.length);
  const winner = entries[index];
  if (!winner) throw new RangeError(`index ${index} exceeds entry count ${entries.length}`);
  const rotationDeg = calculateRotationDeg(
    index,
    entries.length,
    random.createUint32() / UINT32_RANGE,
  );
  const spin = { groupId, entries, winner, rotationDeg, durationMs };
  recordDraw(database, groupId, winner.id);
  useSpinStore.setState({ spin, isSpinning: true });
  for (const timeMs of listTickTimesMs(spin)) setTimeout(() => haptics.play('selection'), timeMs);
  setTimeout(() => {
    haptics.play('success');
    useSpinStore.setState({ isSpinning: false });
  }, durationMs);
}

export function dismissSpin(): void {
  useSpinStore.setState({ spin: null });
}
