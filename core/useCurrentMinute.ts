import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './services';

/** Returns the start of the current minute in epoch milliseconds, also after the background. */
export function useCurrentMinute(): number {
  const { clock, lifecycle } = useServices();
  const [minuteMs, setMinuteMs] = useState(
    () => clock.now() - (clock.now() % millisecondsInMinute),
  );

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateMinute(): void {
      const nowMs = clock.now();
      setMinuteMs(nowMs - (nowMs % millisecondsInMinute));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateMinute, millisecondsInMinute - (nowMs % millisecondsInMinute));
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
