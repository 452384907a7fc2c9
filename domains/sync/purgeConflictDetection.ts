import { eq, getTableName, sql } from 'drizzle-orm';

import { splitIntoBatches } from '@/core/batches';
import { isInHistory, parseHlc } from '@/core/db/hlc';
import type { Orm } from '@/core/db/orm';
import type { Transaction } from '@/core/db/transaction';

import { strokes } from '../ink/schema';
import { iterateRowTree, listRowIds, listTreeVersions, type TreeVersion } from '../trash/rowTree';
import { purgeConflictRecords, purgeConflicts, purges, type Purge } from '../trash/schema';
import { surfaceTables } from '../units/surfaceTables';
import { getRecordKey } from './fileNames';
import { encodeRecord, type SyncRecord } from './recordCodec';
import { listOwners, listRecordNames } from './recordOwners';
import { hasRow, readRecord } from './recordStorage';
import { findTable, getTable, PURGES_TABLE_NAME, STROKES_TABLE_NAME } from './tables';

const INSERT_BATCH_SIZE = 200;

// Each marker of a purge needs its row, which is immutable and can list thousands of versions.
const lastPurgeCache = new WeakMap<Orm, Purge>();

/** Returns null until the purge has arrived. */
export function findPurge(orm: Orm, purgeId: string): Purge | null {
  if (!hasRow(orm, PURGES_TABLE_NAME, purgeId)) return null;
  if (lastPurgeCache.get(orm)?.id !== purgeId) {
    const purge = orm.select().from(purges).where(eq(purges.id, purgeId)).get();
    if (purge) lastPurgeCache.set(orm, purge);
  }
  return lastPurgeCache.get(orm) ?? null;
}

function isUnseenChange({ key, hlcTimestamp, isDeleted }: TreeVersion, purge: Purge): boolean {
  if (isDeleted || parseHlc(hlcTimestamp).deviceId === parseHlc(purge.id).deviceId) return false;
  return !isInHistory(hlcTimestamp, purge.seenHlcTimestamps[key] ?? []);
}

/** The row, its descendants, their ink, and every row that one of them cannot exist without. */
function listTreeRecords(orm: Orm, root: SyncRecord): SyncRecord[] {
  const recordsByKey = new Map<string, SyncRecord>();
  function addRecord(record: SyncRecord | null): void {
    if (!record?.values || recordsByKey.has(getRecordKey(record.tableName, record.id))) return;
    recordsByKey.set(getRecordKey(record.tableName, record.id), record);
    listOwners(orm, record).forEach(addRecord);
  }

  for (const { table, ids } of iterateRowTree(orm, getTable(root.tableName).table, [root.id])) {
    for (const id of ids) addRecord(readRecord(orm, getTableName(table), id));
    if (!surfaceTables.includes(table)) continue;
    for (const id of listRowIds(orm, strokes, strokes.surfaceId, ids)) {
      addRecord(readRecord(orm, STROKES_TABLE_NAME, id));
    }
  }
  return [...recordsByKey.values()];
}

/** Saves a copy of the row's tree if it holds a change that the purging device had not received. */
export function saveTreeIfConflicting(
  { orm, nowMs }: Transaction,
  purge: Purge,
  tableName: string,
  recordId: string,
): void {
  const root = hasRow(orm, tableName, recordId) && readRecord(orm, tableName, recordId);
  if (!root) return;
  const versions = listTreeVersions(orm, getTable(tableName).table, recordId);
  if (!versions.some((version) => isUnseenChange(version, purge))) return;

  const purgeId = purge.id;
  orm
    .insert(purgeConflicts)
    .values({ purgeId, tableName, recordId, names: listRecordNames(orm, root), createdAt: nowMs })
    .onConflictDoNothing()
    .run();
  for (const records of splitIntoBatches(listTreeRecords(orm, root), INSERT_BATCH_SIZE)) {
    const rows = records.map((record) => ({
      purgeId,
      tableName: record.tableName,
      recordId: record.id,
      encodedRecord: encodeRecord(record),
      filePath: record.values?.filePath as string | null | undefined,
    }));
    orm
      .insert(purgeConflictRecords)
      .values(rows)
      .onConflictDoUpdate({
        target: [
          purgeConflictRecords.purgeId,
          purgeConflictRecords.tableName,
          purgeConflictRecords.recordId,
        ],
        set: { encodedRecord: sql`excluded.encoded_record`, filePath: sql`excluded.file_path` },
      })
      .run();
  }
}

/**
 * Returns a function to call before each marker is merged. Markers delete children first, so it
 * checks the whole tree of a purge before the first of them deletes a row.
 */
export function createPurgeRootChecker(): (transaction: Transaction, marker: SyncRecord) => void {
  const checkedPurgeIds = new Set<string>();
  return (transaction, { tableName, id, hlcTimestamp: purgeId }) => {
    if (checkedPurgeIds.has(purgeId)) return;
    const local = readRecord(transaction.orm, tableName, id);
    const deletesRow = !!local?.values && local.hlcTimestamp < purgeId;
    const purge = deletesRow && findPurge(transaction.orm, purgeId);
    if (!purge) return;
    checkedPurgeIds.add(purgeId);
    if (findTable(purge.rootTableName)) {
      saveTreeIfConflicting(transaction, purge, purge.rootTableName, purge.rootId);
    }
  };
}
