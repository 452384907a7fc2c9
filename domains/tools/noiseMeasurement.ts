import type { AudioSamples } from '@/core/ports/tools';

import {
  appendToWindow,
  calculateLevelDb,
  calculateMeanSquare,
  calculateWindowMeanSquare,
  MIN_LEVEL_DB,
  selectZone,
  type NoiseZone,
  type Thresholds,
  type WindowEntry,
} from './noiseLevel';

export const QUIET_MINUTE_MS = 60_000;

/** Everything that a noise session keeps. It holds no sample, and its size is constant. */
export interface Measurement {
  windowEntries: WindowEntry[];
  levelDb: number;
  zone: NoiseZone;
  /** Duration of the audio received, so that an interruption adds nothing. */
  durationMs: number;
  redMs: number;
  /** Green time towards the next marble. */
  quietMs: number;
  quietMinuteCount: number;
}

export const INITIAL_MEASUREMENT: Measurement = {
  windowEntries: [],
  levelDb: MIN_LEVEL_DB,
  zone: 'green',
  durationMs: 0,
  redMs: 0,
  quietMs: 0,
  quietMinuteCount: 0,
};

/** Green counts towards the quiet minute, amber pauses the count and red restarts it. */
function countQuietMs(quietMs: number, zone: NoiseZone, durationMs: number): number {
  if (zone === 'red') return 0;
  return zone === 'green' ? quietMs + durationMs : quietMs;
}

export function measureBuffer(
  previous: Measurement,
  { samples, sampleRate }: AudioSamples,
  thresholds: Thresholds,
  sensitivityDb: number,
): Measurement {
  if (samples.length === 0) return previous;
  const durationMs = (samples.length * 1000) / sampleRate;
  const windowEntries = appendToWindow(previous.windowEntries, {
    meanSquare: calculateMeanSquare(samples),
    durationMs,
  });
  const levelDb = calculateLevelDb(calculateWindowMeanSquare(windowEntries), sensitivityDb);
  const zone = selectZone(levelDb, thresholds, previous.zone);
  const quietMs = countQuietMs(previous.quietMs, zone, durationMs);
  return {
    windowEntries,
    levelDb,
    zone,
    durationMs: previous.durationMs + durationMs,
    redMs: previous.redMs + (zone === 'red' ? durationMs : 0),
    quietMs: quietMs % QUIET_MINUTE_MS,
    quietMinuteCount: previous.quietMinuteCount + Math.floor(quietMs / QUIET_MINUTE_MS),
  };
}
