import type { Clock } from '@/core/ports/clock';
import type { FakeLifecycle } from '@/test/fakes/device';

import { defineCommand, defineCondition } from '../previewControls';

const OFFSET_KEY = 'clockOffsetMs';

function getOffsetMs(): number {
  return Number(localStorage.getItem(OFFSET_KEY));
}

export function setPreviewTime(localDateTime: string): void {
  localStorage.setItem(OFFSET_KEY, String(new Date(localDateTime).getTime() - Date.now()));
}

/** A running clock with an offset that survives reloads. */
export function createPreviewClock(lifecycle: FakeLifecycle): Clock {
  let monotonicOffsetMs = 0;
  defineCondition({
    name: 'clock',
    label: 'Clock',
    apply(value) {
      setPreviewTime(value);
      // Screens reread the clock on a lifecycle event, as after a visit to the system settings.
      lifecycle.setState(lifecycle.getState());
    },
  });
  defineCommand('advanceClock', (durationMs: number) => {
    localStorage.setItem(OFFSET_KEY, String(getOffsetMs() + durationMs));
    monotonicOffsetMs += durationMs;
  });
  return {
    now: () => Date.now() + getOffsetMs(),
    monotonicNow: () => performance.now() + monotonicOffsetMs,
  };
}
