import { yieldToEventLoop } from '@/core/async';
import { throwIfAborted } from '@/core/errors';
import type { Clock } from '@/core/ports/clock';

import { liveInk } from '../ink/liveInk';

/** Half a frame at 60 Hz. */
const MAX_STEP_MS = 8;
/** Longer than the gap between two strokes of a word. */
const PEN_IDLE_MS = 500;

/**
 * Returns a function to await between steps. It lets input through, waits while the pen is moving,
 * and throws once `signal` is aborted.
 */
export function createCheckpoint(clock: Clock, signal?: AbortSignal): () => Promise<void> {
  let stepStartMs = clock.monotonicNow();
  let lastInkState = liveInk.getState();
  return async () => {
    if (clock.monotonicNow() - stepStartMs >= MAX_STEP_MS) {
      await yieldToEventLoop();
      stepStartMs = clock.monotonicNow();
    }
    while (liveInk.getState() !== lastInkState && !signal?.aborted) {
      lastInkState = liveInk.getState();
      await new Promise((resolve) => setTimeout(resolve, PEN_IDLE_MS));
    }
    throwIfAborted(signal);
  };
}
