import { createHash } from 'node:crypto';

import { v4 as createRandomUuid } from 'uuid';

import type { Random } from '@/core/ports/device';

export interface SeededRandom extends Random {
  /** An integer from 0 to `limit` − 1. */
  createInteger(limit: number): number;
  createBytes(byteCount: number): Uint8Array;
  isBelow(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

/** The same `seed` gives the same sequence. Each value is the start of a hash of the seed and a counter. */
export function createSeededRandom(seed: number | string): SeededRandom {
  let counter = 0;
  const createBytes = (byteCount: number): Buffer =>
    createHash('shake128', { outputLength: byteCount }).update(`${seed}/${counter++}`).digest();
  const createUint32 = (): number => createBytes(4).readUInt32BE();
  const createInteger = (limit: number): number => createUint32() % limit;
  return {
    createUint32,
    createInteger,
    createBytes: (byteCount) => new Uint8Array(createBytes(byteCount)),
    createUuid: () => createRandomUuid({ random: createBytes(16) }),
    isBelow: (probability) => createUint32() / 2 ** 32 < probability,
    pickItem: (items) => (items.length === 0 ? undefined : items[createInteger(items.length)]),
  };
}
