import { millisecondsInMinute } from 'date-fns/constants';

import { createToolFixture } from '@/test/fixtures/classTools';

import { playAlarm, subscribeToDeadline } from './alarm';
import {
  addTimerMinute,
  formatClockDuration,
  getTimerReading,
  getTimerStatus,
  pauseTimer,
  resetTimer,
  setTimerMode,
  startTimer,
  timerPreference,
} from './timer';

let services;
const getSeconds = () =>
  getTimerReading(services.preferences.get(timerPreference), services.clock.now()).seconds;

function advanceTime(durationMs: number): void {
  services.clock.advance(durationMs);
  jest.advanceTimersByTime(durationMs);
}

beforeEach(async () => {
  jest.useRealTimers();
  ({ services } = await createToolFixture());
  jest.useFakeTimers();
});

it('computes the remaining time from the deadline, without any tick', async () => {
  await startTimer(services);
  services.clock.advance(72_000);
  expect(getSeconds()).toBe(228);
});

it('does not count the time while paused', async () => {
  await startTimer(services);
  services.clock.advance(10_000);
  await pauseTimer(services);
  services.clock.advance(millisecondsInMinute);
  await startTimer(services);
  expect(getSeconds()).toBe(290);
});

it('drops the added minutes on reset', async () => {
  await startTimer(services);
  await addTimerMinute(services);
  await resetTimer(services);
  expect(getSeconds()).toBe(300);
});

it('counts up without a limit as a stopwatch', async () => {
  await setTimerMode(services, 'stopwatch');
  await startTimer(services);
  services.clock.advance(3_725_000);
  expect(formatClockDuration(getSeconds())).toBe('1:02:05');
});

it('raises the alarm once, at the extended deadline', async () => {
  const onAlarm = jest.fn();
  subscribeToDeadline(services, onAlarm);
  await startTimer(services);
  await addTimerMinute(services);

  advanceTime(6 * millisecondsInMinute - 1);
  expect(onAlarm).not.toHaveBeenCalled();
  advanceTime(1);
  services.lifecycle.setState('active');
  expect(onAlarm).toHaveBeenCalledTimes(1);
});

it('finishes silently when the deadline passed long ago in the background', async () => {
  const onAlarm = jest.fn();
  subscribeToDeadline(services, onAlarm);
  await startTimer(services);

  services.clock.advance(60 * millisecondsInMinute);
  services.lifecycle.setState('active');

  expect(getTimerStatus(services.preferences.get(timerPreference))).toBe('finished');
  expect(onAlarm).not.toHaveBeenCalled();
});

it('runs for one more minute when extended after finishing', async () => {
  subscribeToDeadline(services, jest.fn());
  await startTimer(services);
  advanceTime(6 * millisecondsInMinute);
  await addTimerMinute(services);
  services.clock.advance(1000);
  expect(getSeconds()).toBe(59);
});

it('plays a haptic and an audible WAV file that does not clip', async () => {
  await playAlarm(services);

  const [wav] = services.soundPlayer.playedSounds;
  const peak = new Int16Array(wav.buffer, 44).reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  expect(new TextDecoder().decode(wav.subarray(0, 12))).toMatch(/^RIFF.*WAVE$/s);
  expect(peak).toBeGreaterThan(10_000);
  expect(peak).toBeLessThan(30_000);
  expect(services.haptics.play).toHaveBeenCalledWith('success');
});
