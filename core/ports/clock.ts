export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. The user can set it backwards. */
  now(): number;
  /** Milliseconds from an arbitrary origin. It never decreases, but may stop during sleep. */
  monotonicNow(): number;
}

export const systemClock: Clock = { now: () => Date.now(), monotonicNow: () => performance.now() };
