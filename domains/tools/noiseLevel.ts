export type NoiseZone = 'green' | 'amber' | 'red';

export interface Thresholds {
  amberDb: number;
  redDb: number;
}

export const MIN_LEVEL_DB = 30;
export const MAX_LEVEL_DB = 100;
export const DEFAULT_THRESHOLDS: Thresholds = { amberDb: 60, redDb: 75 };

/** Added to dBFS, so that a full-scale signal reads `MAX_LEVEL_DB`. */
const DBFS_OFFSET = 100;
const SMOOTHING_WINDOW_MS = 1000;
/** A zone is left only this far below its threshold. */
const HYSTERESIS_DB = 2;

export function calculateMeanSquare(samples: Float32Array): number {
  let sum = 0;
  for (const sample of samples) sum += sample * sample;
  const meanSquare = sum / samples.length;
  return Number.isFinite(meanSquare) ? meanSquare : 0;
}

/** Converts a mean square to the displayed level. Silence gives `MIN_LEVEL_DB`. */
export function calculateLevelDb(meanSquare: number, sensitivityDb: number): number {
  const levelDb = 10 * Math.log10(meanSquare) + DBFS_OFFSET + sensitivityDb;
  return Math.min(MAX_LEVEL_DB, Math.max(MIN_LEVEL_DB, levelDb));
}

export interface WindowEntry {
  meanSquare: number;
  durationMs: number;
}

/** Appends `entry` and drops the entries that are older than one second. */
export function appendToWindow(entries: readonly WindowEntry[], entry: WindowEntry): WindowEntry[] {
  const keptEntries = [entry];
  let totalMs = entry.durationMs;
  for (const olderEntry of entries) {
    if (totalMs >= SMOOTHING_WINDOW_MS) break;
    keptEntries.push(olderEntry);
    totalMs += olderEntry.durationMs;
  }
  return keptEntries;
}

export function calculateWindowMeanSquare(entries: readonly WindowEntry[]): number {
  const energy = entries.reduce((sum, entry) => sum + entry.meanSquare * entry.durationMs, 0);
  return energy / entries.reduce((sum, entry) => sum + entry.durationMs, 0);
}

export function selectZone(
  levelDb: number,
  thresholds: Thresholds,
  previousZone: NoiseZone,
): NoiseZone {
  const redMarginDb = previousZone === 'red' ? HYSTERESIS_DB : 0;
  const amberMarginDb = previousZone === 'green' ? 0 : HYSTERESIS_DB;
  if (levelDb >= thresholds.redDb - redMarginDb) return 'red';
  return levelDb >= thresholds.amberDb - amberMarginDb ? 'amber' : 'green';
}
