import type { Clock } from '@/core/ports/clock';
import type { KeyValueStorage, Lifecycle, LifecycleState, Random } from '@/core/ports/device';

/** Tuesday 19 January 2027, during the third period. */
const DEFAULT_TEST_TIME = '2027-01-19T10:23:00';

export interface FakeClock extends Clock {
  /** Moves the wall clock only, as a user can. Takes local time: `2027-01-19T10:23`. */
  setTime(localDateTime: string): void;
  /** Moves both clocks. */
  advance(durationMs: number): void;
}

/** Stands still, or runs with `source` when one is given. */
export function createFakeClock(
  source: Clock = { now: () => 0, monotonicNow: () => 0 },
): FakeClock {
  let wallOffsetMs = new Date(DEFAULT_TEST_TIME).getTime() - source.now();
  let monotonicOffsetMs = 0;
  return {
    now: () => source.now() + wallOffsetMs,
    monotonicNow: () => source.monotonicNow() + monotonicOffsetMs,
    setTime(localDateTime) {
      wallOffsetMs = new Date(localDateTime).getTime() - source.now();
    },
    advance(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
  };
}

export interface FakeLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      for (const listener of [...listeners]) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export const webCryptoRandom: Random = {
  createUuid: () => crypto.randomUUID(),
  createUint32: () => new DataView(crypto.getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
};
