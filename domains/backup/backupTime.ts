import { differenceInCalendarDays } from 'date-fns';
import { min } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { parseHlc } from '@/core/db/hlc';

import { notebooks } from '../notebooks/schema';
import { schoolYears } from '../school/schema';
import { getSyncState } from '../sync/syncState';
import { backupState } from './schema';

const REMINDER_DAY_COUNT = 30;

export function getLastBackupTime({ orm }: Database): number | null {
  return orm.select().from(backupState).get()?.lastBackupAt ?? null;
}

/** Keeps the later of `createdAt` and the stored time. */
export function saveBackupTime(database: Database, createdAt: number): void {
  database.runTransaction(({ orm }) => {
    const lastBackupAt = Math.max(createdAt, getLastBackupTime(database) ?? 0);
    orm.delete(backupState).run();
    orm.insert(backupState).values({ lastBackupAt }).run();
  });
}

function getOldestWorkTime({ orm }: Database): number | null {
  const [oldestTimestamp] = [schoolYears, notebooks]
    .flatMap(
      (table) =>
        orm
          .select({ oldest: min(table.hlcTimestamp) })
          .from(table)
          .get()?.oldest ?? [],
    )
    .sort();
  return oldestTimestamp ? parseHlc(oldestTimestamp).timeMs : null;
}

/** True without sync, when the last backup, or else the oldest work, is over 30 days old. */
export function isBackupDue(database: Database, nowMs: number): boolean {
  if (getSyncState(database)) return false;
  const sinceMs = getLastBackupTime(database) ?? getOldestWorkTime(database);
  return sinceMs !== null && differenceInCalendarDays(nowMs, sinceMs) > REMINDER_DAY_COUNT;
}
