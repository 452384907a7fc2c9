import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreezable } from '@/components/projection/freeze';
import { Text, usePreference, useTheme } from '@/components/ui';
import { useServices } from '@/core/services';
import {
  formatClockDuration,
  getElapsedMs,
  getTimerReading,
  getTimerStatus,
  timerPreference,
  type Timer,
} from '@/domains/timer/timer';

import { ProgressRing } from './ProgressRing';

const FINAL_SECONDS = 10;
const MIN_CAPTIONED_SIZE = 180;

/** Returns the current time, updated whenever the running `timer` completes a second. */
function useTickTime(timer: Timer): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    if (timer.resumedAtMs === null) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      const timeMs = clock.now();
      setNowMs(timeMs);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateTime, 1000 - (getElapsedMs(timer, timeMs) % 1000));
    }
    updateTime();
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, lifecycle, timer]);

  return nowMs;
}

/** The ring and the digits: the only component that renders on each tick. */
export function TimerDial({ size }: { size: number }): ReactElement {
  const { t } = useTranslation('timer');
  const { colors } = useTheme();
  const timer = useFreezable('timer', usePreference(timerPreference)[0]);
  const nowMs = useFreezable('timerTickTime', useTickTime(timer));
  const { seconds, fraction } = getTimerReading(timer, nowMs);
  const status = getTimerStatus(timer);
  const isEnding = timer.mode === 'countdown' && seconds <= FINAL_SECONDS;
  const digits = formatClockDuration(seconds);
  const fontSize = (size * 1.08) / Math.max(5, digits.length);
  const hasCaption = size >= MIN_CAPTIONED_SIZE && (status === 'paused' || status === 'finished');
  return (
    <ProgressRing
      size={size}
      fraction={status === 'finished' ? 1 : fraction}
      color={isEnding ? colors.error : colors.primaryText}
    >
      <Text
        role="timer"
        variant="monoLarge"
        color={isEnding ? 'error' : 'textPrimary'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {digits}
      </Text>
      {hasCaption && (
        <Text
          variant="heading"
          color="textSecondary"
          allowFontScaling={false}
          style={{
            position: 'absolute',
            top: size * 0.66,
            fontSize: size * 0.065,
            lineHeight: size * 0.09,
          }}
        >
          {t(status)}
        </Text>
      )}
    </ProgressRing>
  );
}
