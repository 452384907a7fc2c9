import { useEffect, useState } from 'react';

import { useServices } from './services';

const MINUTE_MS = 60_000;

/** Returns the start of the current minute in epoch milliseconds, also after the background. */
export function useCurrentMinute(): number {
  const { clock, lifecycle } = useServices();
  const [minuteMs, setMinuteMs] = useState(() => clock.now() - (clock.now() % MINUTE_MS));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateMinute(): void {
      const nowMs = clock.now();
      setMinuteMs(nowMs - (nowMs % MINUTE_MS));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateMinute, MINUTE_MS - (nowMs % MINUTE_MS));
    }
    updateMinute();
    const unsubscribe = lifecycle.subscribe(updateMinute);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return minuteMs;
}
