import { millisecondsInMinute } from 'date-fns/constants';

import { reportError } from '@/core/errorReporting';
import type { Services } from '@/core/services';

import { createChimeWav } from './chime';
import { getDeadlineMs, pauseTimer, timerPreference, type TimerServices } from './timer';

/** A countdown that ended longer ago than this, in the background, finishes silently. */
const MAX_ALARM_DELAY_MS = millisecondsInMinute;

export async function playAlarm({
  files,
  haptics,
  soundPlayer,
}: Pick<Services, 'files' | 'haptics' | 'soundPlayer'>): Promise<void> {
  haptics.play('success');
  const uri = `${files.cacheDirectoryUri}chime.wav`;
  const wav = createChimeWav();
  if (files.getSize(uri) !== wav.length) await files.writeBytes(uri, wav);
  await soundPlayer.play(uri);
}

/** Finishes the countdown at its deadline and calls `onAlarm` once. Returns the unsubscribe function. */
export function subscribeToDeadline(
  services: TimerServices & Pick<Services, 'lifecycle'>,
  onAlarm: () => void,
): () => void {
  const { clock, lifecycle, preferences } = services;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkDeadline(): void {
    clearTimeout(timeoutId);
    const deadlineMs = getDeadlineMs(preferences.get(timerPreference));
    if (deadlineMs === null) return;
    const remainingMs = deadlineMs - clock.now();
    if (remainingMs > 0) {
      timeoutId = setTimeout(checkDeadline, remainingMs);
      return;
    }
    pauseTimer(services).catch(reportError);
    if (-remainingMs <= MAX_ALARM_DELAY_MS) onAlarm();
  }

  const unsubscribers = [preferences.subscribe(checkDeadline), lifecycle.subscribe(checkDeadline)];
  checkDeadline();
  return () => {
    clearTimeout(timeoutId);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
