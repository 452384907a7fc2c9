import { and, desc, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { definePreference } from '@/core/preferences';

import { DEFAULT_THRESHOLDS, type Thresholds } from './noiseLevel';
import { noiseSessions, noiseThresholds, type NoiseSession } from './schema';

export const MAX_SENSITIVITY_DB = 30;
export const MIN_THRESHOLD_GAP_DB = 5;

/** Offset added to the level. It depends on the microphone and the room, so it is not synced. */
export const sensitivityPreference = definePreference(
  'noiseSensitivityDb',
  z.number().min(-MAX_SENSITIVITY_DB).max(MAX_SENSITIVITY_DB),
  0,
);

export function getThresholds({ orm }: Database, groupId: string | null): Thresholds {
  if (!groupId) return DEFAULT_THRESHOLDS;
  const { amberDb, redDb } = noiseThresholds;
  return (
    orm
      .select({ amberDb, redDb })
      .from(noiseThresholds)
      .where(eq(noiseThresholds.groupId, groupId))
      .get() ?? DEFAULT_THRESHOLDS
  );
}

export function setThresholds(database: Database, groupId: string, thresholds: Thresholds): void {
  const { amberDb, redDb } = thresholds;
  if (redDb - amberDb < MIN_THRESHOLD_GAP_DB) {
    throw new RangeError(
      `redDb ${redDb} must exceed amberDb ${amberDb} by ${MIN_THRESHOLD_GAP_DB}`,
    );
  }
  const id = createDeterministicId('noiseThresholds', groupId);
  database.runTransaction((transaction) =>
    transaction.upsert(noiseThresholds, id, { groupId, amberDb, redDb }),
  );
}

/** Newest first. */
export function listNoiseSessions(
  { orm }: Database,
  groupId: string,
  maxCount = -1,
): NoiseSession[] {
  return orm
    .select()
    .from(noiseSessions)
    .where(and(eq(noiseSessions.groupId, groupId), isNull(noiseSessions.deletedAt)))
    .orderBy(desc(noiseSessions.startedAt))
    .limit(maxCount)
    .all();
}

export function deleteNoiseSession(database: Database, sessionId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(noiseSessions, sessionId));
}

export function restoreNoiseSession(database: Database, sessionId: string): void {
  database.runTransaction((transaction) => transaction.restore(noiseSessions, sessionId));
}

/** Rates a session by its share of red: under 3% is green, and 8% or more is red. */
export function rateNoiseSession({
  redSeconds,
  durationSec,
}: NoiseSession): 'green' | 'amber' | 'red' {
  const redFraction = redSeconds / durationSec;
  if (redFraction >= 0.08) return 'red';
  return redFraction >= 0.03 ? 'amber' : 'green';
}
