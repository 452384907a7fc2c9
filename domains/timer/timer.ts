import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { definePreference } from '@/core/preferences';
import type { Services } from '@/core/services';

export const MAX_TIMER_MINUTES = 180;
export const TIMER_PRESET_MINUTES = [1, 2, 3, 5, 10, 15, 20, 30];

const timerSchema = z.object({
  mode: z.enum(['countdown', 'stopwatch']),
  /** Length that a reset returns to. */
  presetMs: z.number(),
  /** `presetMs` plus the minutes added to this run. */
  durationMs: z.number(),
  /** Time that elapsed before `resumedAtMs`. */
  accumulatedMs: z.number(),
  /** Wall-clock time of the last start; null while stopped. */
  resumedAtMs: z.number().nullable(),
});

export type Timer = z.infer<typeof timerSchema>;
export type TimerStatus = 'idle' | 'running' | 'paused' | 'finished';
export type TimerServices = Pick<Services, 'clock' | 'preferences'>;

function createTimer(mode: Timer['mode'], presetMs: number): Timer {
  return { mode, presetMs, durationMs: presetMs, accumulatedMs: 0, resumedAtMs: null };
}

/** The app's one timer. It stores instants, not ticks, so it survives the background and a restart. */
export const timerPreference = definePreference(
  'timer',
  timerSchema,
  createTimer('countdown', 5 * millisecondsInMinute),
);

export function getElapsedMs(timer: Timer, nowMs: number): number {
  const runningMs = timer.resumedAtMs === null ? 0 : Math.max(0, nowMs - timer.resumedAtMs);
  const elapsedMs = timer.accumulatedMs + runningMs;
  return timer.mode === 'countdown' ? Math.min(elapsedMs, timer.durationMs) : elapsedMs;
}

/** Null unless a countdown is running. */
export function getDeadlineMs(timer: Timer): number | null {
  if (timer.mode !== 'countdown' || timer.resumedAtMs === null) return null;
  return timer.resumedAtMs + timer.durationMs - timer.accumulatedMs;
}

export function getTimerStatus(timer: Timer): TimerStatus {
  if (timer.resumedAtMs !== null) return 'running';
  if (timer.accumulatedMs === 0) return 'idle';
  return timer.mode === 'countdown' && timer.accumulatedMs >= timer.durationMs
    ? 'finished'
    : 'paused';
}

/** The seconds to display, and the filled fraction of the ring. A stopwatch's ring is one minute. */
export function getTimerReading(
  timer: Timer,
  nowMs: number,
): { seconds: number; fraction: number } {
  const elapsedMs = getElapsedMs(timer, nowMs);
  if (timer.mode === 'stopwatch') {
    const seconds = Math.floor(elapsedMs / 1000);
    return { seconds, fraction: (seconds % 60) / 60 };
  }
  const remainingMs = timer.durationMs - elapsedMs;
  return { seconds: Math.ceil(remainingMs / 1000), fraction: remainingMs / timer.durationMs };
}

/** `6:48`, or `1:06:48` from one hour. */
export function formatClockDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

function updateTimer(
  { clock, preferences }: TimerServices,
  getChanges: (timer: Timer, nowMs: number) => Partial<Timer>,
): Promise<void> {
  const timer = preferences.get(timerPreference);
  return preferences.set(timerPreference, { ...timer, ...getChanges(timer, clock.now()) });
}

/** Starts, resumes, or repeats a finished countdown. */
export function startTimer(services: TimerServices): Promise<void> {
  return updateTimer(services, (timer, nowMs) => ({
    ...(getTimerStatus(timer) === 'finished' && createTimer(timer.mode, timer.presetMs)),
    resumedAtMs: timer.resumedAtMs ?? nowMs,
  }));
}

export function pauseTimer(services: TimerServices): Promise<void> {
  return updateTimer(services, (timer, nowMs) => ({
    accumulatedMs: getElapsedMs(timer, nowMs),
    resumedAtMs: null,
  }));
}

export function resetTimer(services: TimerServices): Promise<void> {
  return updateTimer(services, (timer) => createTimer(timer.mode, timer.presetMs));
}

export function setTimerMode(services: TimerServices, mode: Timer['mode']): Promise<void> {
  return updateTimer(services, (timer) =>
    timer.mode === mode ? {} : createTimer(mode, timer.presetMs),
  );
}

export function setTimerMinutes(services: TimerServices, minuteCount: number): Promise<void> {
  return updateTimer(services, () => createTimer('countdown', minuteCount * millisecondsInMinute));
}

/** Extends the countdown. A finished one runs again for that minute. */
export function addTimerMinute(services: TimerServices): Promise<void> {
  return updateTimer(services, (timer, nowMs) => ({
    durationMs: timer.durationMs + millisecondsInMinute,
    resumedAtMs: getTimerStatus(timer) === 'finished' ? nowMs : timer.resumedAtMs,
  }));
}
