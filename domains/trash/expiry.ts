import { millisecondsInDay } from 'date-fns/constants';
import { lt } from 'drizzle-orm';

import type { SyncedTable } from '@/core/db/columns';
import type { Database } from '@/core/db/database';
import { formatHlc } from '@/core/db/hlc';
import { getLocalState, setLocalState } from '@/core/db/localState';
import { examQuestions } from '@/domains/exams/schema';
import { surfaceImages } from '@/domains/ink/schema';
import { calendarEvents, tasks } from '@/domains/planner/schema';
import { ideas } from '@/domains/tools/schema';
import { materials } from '@/domains/units/schema';

import { purgeRecord } from './purge';
import { RETENTION_DAY_COUNT, trashTables } from './repository';
import { listTreeVersions } from './rowTree';
import { purgeConflicts } from './schema';

const RETENTION_MS = RETENTION_DAY_COUNT * millisecondsInDay;
/** A longer gap between two checks cannot be told apart from a clock that was set forward. */
const MAX_CHECK_GAP_MS = 7 * millisecondsInDay;

const LAST_CHECK_KEY = 'purgeLastCheckMs';
const STABLE_SINCE_KEY = 'purgeClockStableSinceMs';

/** Rows with a deterministic id are never listed here: they can be created again. */
const expiringTables: SyncedTable[] = [
  ...Object.values(trashTables),
  materials,
  surfaceImages,
  examQuestions,
  calendarEvents,
  tasks,
  ideas,
];

/** Records this check, and returns since when the clock has run without a jump. */
function updateClockStableSince({ orm }: Database, nowMs: number): number {
  const gapMs = nowMs - Number(getLocalState(orm, LAST_CHECK_KEY));
  if (gapMs < 0 || gapMs > MAX_CHECK_GAP_MS) setLocalState(orm, STABLE_SINCE_KEY, String(nowMs));
  setLocalState(orm, LAST_CHECK_KEY, String(nowMs));
  return Number(getLocalState(orm, STABLE_SINCE_KEY));
}

/**
 * Purges what was deleted over 30 days ago, unless something inside it has changed in the last 30
 * days. After a jump of the clock it waits 30 days.
 */
export function purgeExpiredRecords(database: Database): void {
  database.runTransaction(({ orm, nowMs }) => {
    const cutoffMs = nowMs - RETENTION_MS;
    if (updateClockStableSince(database, nowMs) > cutoffMs) return;
    orm.delete(purgeConflicts).where(lt(purgeConflicts.createdAt, cutoffMs)).run();
    // `deletedAt` comes from the deleting device's clock, which may be behind; its HLC catches up on sync.
    const cutoffHlc = formatHlc({ timeMs: cutoffMs, counter: 0, deviceId: '' });
    for (const table of expiringTables) {
      const expiredRows = orm
        .select({ id: table.id })
        .from(table)
        .where(lt(table.deletedAt, cutoffMs))
        .all();
      for (const id of expiredRows.map((row) => String(row.id))) {
        const versions = listTreeVersions(orm, table, id);
        const isExpired = versions.every(({ hlcTimestamp }) => hlcTimestamp < cutoffHlc);
        if (isExpired) purgeRecord(database, table, id);
      }
    }
  });
}
