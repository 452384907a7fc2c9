import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';

import { restoreRecord } from '../trash/repository';
import { purgeConflictRecords, purgeConflicts, type PurgeConflict } from '../trash/schema';
import { createSuccessor, mergeRecords } from './merge';
import { enqueueIfAbsent } from './outbox';
import { decodeRecord, type SyncRecord } from './recordCodec';
import { hasRow, readRecord } from './recordStorage';
import { getTable, syncedTables } from './tables';

/** Newest first. */
export function listPurgeConflicts({ orm }: Database): PurgeConflict[] {
  return orm.select().from(purgeConflicts).orderBy(desc(purgeConflicts.purgeId)).all();
}

export function discardPurgeConflict(database: Database, { purgeId }: PurgeConflict): void {
  database.runTransaction(({ orm }) =>
    orm.delete(purgeConflicts).where(eq(purgeConflicts.purgeId, purgeId)).run(),
  );
}

function listSavedRecords({ orm }: Transaction, purgeId: string, tableName: string): SyncRecord[] {
  return orm
    .select()
    .from(purgeConflictRecords)
    .where(
      and(eq(purgeConflictRecords.purgeId, purgeId), eq(purgeConflictRecords.tableName, tableName)),
    )
    .all()
    .flatMap(({ encodedRecord }) => decodeRecord(encodedRecord) ?? []);
}

/** Returns a new version of `saved`, without its optional references to rows that are gone. */
function recreateRecord(transaction: Transaction, saved: SyncRecord): SyncRecord {
  const values = { ...saved.values };
  for (const { columnKey, parentTableName, isRequired } of getTable(saved.tableName).parents) {
    if (isRequired || hasRow(transaction.orm, parentTableName, String(values[columnKey]))) continue;
    values[columnKey] = null;
  }
  return createSuccessor(transaction, { ...saved, values });
}

/** Brings the saved rows back on every device. A row that exists in a later version stays. */
export function restorePurgeConflict(database: Database, conflict: PurgeConflict): void {
  database.runTransaction((transaction) => {
    const { orm } = transaction;
    for (const { name } of syncedTables) {
      for (const saved of listSavedRecords(transaction, conflict.purgeId, name)) {
        const local = readRecord(orm, name, saved.id);
        const isCurrent = !!local?.values && local.hlcTimestamp >= saved.hlcTimestamp;
        mergeRecords(database, [isCurrent ? saved : recreateRecord(transaction, saved)]);
        enqueueIfAbsent(orm, name, saved.id);
      }
    }
    restoreRecord(database, getTable(conflict.tableName).table, conflict.recordId);
    discardPurgeConflict(database, conflict);
  });
}
