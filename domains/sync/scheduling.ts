import { yieldToEventLoop } from '@/core/async';
import { throwIfAborted } from '@/core/errors';
import type { Clock } from '@/core/ports/clock';

/** Half a frame at 60 Hz. */
const MAX_STEP_MS = 8;

/** Returns a function to await between steps. It lets input through, and throws once aborted. */
export function createCheckpoint(clock: Clock, signal?: AbortSignal): () => Promise<void> {
  let stepStartMs = clock.monotonicNow();
  return async () => {
    if (clock.monotonicNow() - stepStartMs >= MAX_STEP_MS) {
      await yieldToEventLoop();
      stepStartMs = clock.monotonicNow();
    }
    throwIfAborted(signal);
  };
}

export function* splitIntoBatches<Item>(items: Item[], batchSize: number): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    yield items.slice(offset, offset + batchSize);
  }
}
