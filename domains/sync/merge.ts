import type { Database } from '@/core/db/database';
import { compactHistory, isInHistory } from '@/core/db/hlc';
import type { Transaction } from '@/core/db/transaction';

import { deleteRowTree } from '../trash/purge';
import { forgetRecordFiles, forgetStrokeFiles } from './fileIndex';
import { findPurge, saveTreeIfConflicting } from './purgeConflictDetection';
import type { RecordValues, SyncRecord } from './recordCodec';
import {
  hasRow,
  isPurged,
  isSurfacePurged,
  readRecord,
  writePurgeMarker,
  writeRow,
} from './recordStorage';
import { lostValues } from './schema';
import { getTable, STROKES_TABLE_NAME } from './tables';

function isAncestor(earlier: SyncRecord, later: SyncRecord): boolean {
  return isInHistory(earlier.hlcTimestamp, [later.hlcTimestamp, ...later.baseHlcTimestamps]);
}

/** Returns a new version that descends from `record` only, with the same values. */
export function createSuccessor(transaction: Transaction, record: SyncRecord): SyncRecord {
  const hlcTimestamp = transaction.createHlcTimestamp();
  const history = [...record.baseHlcTimestamps, record.hlcTimestamp];
  return { ...record, hlcTimestamp, baseHlcTimestamps: compactHistory(history, hlcTimestamp) };
}

export function listChangedKeys(first: RecordValues, second: RecordValues): string[] {
  return Object.keys(first).filter(
    (key) => JSON.stringify(first[key]) !== JSON.stringify(second[key]),
  );
}

function keepLostValue({ orm, nowMs }: Transaction, loser: SyncRecord, winner: SyncRecord): void {
  const { tableName, id: recordId, hlcTimestamp, values } = loser;
  // A deletion has no content to lose, a purge has conflicts of its own, and a stroke is never edited.
  if (!values || values.deletedAt || !winner.values || tableName === STROKES_TABLE_NAME) return;
  if (isAncestor(loser, winner) || listChangedKeys(values, winner.values).length === 0) return;
  orm
    .insert(lostValues)
    .values({ hlcTimestamp, tableName, recordId, values, lostAt: nowMs })
    .onConflictDoNothing()
    .run();
}

/**
 * Returns false, and writes nothing, until the marker's row of `purges` has arrived.
 *
 * Descendants that remain get no marker: a move to another parent may still be on its way. Their
 * files are forgotten instead, so they are read again and wait for a parent.
 */
function applyPurge(transaction: Transaction, record: SyncRecord): boolean {
  const { orm } = transaction;
  const purge = findPurge(orm, record.hlcTimestamp);
  if (!purge) return false;
  saveTreeIfConflicting(transaction, purge, record.tableName, record.id);
  deleteRowTree(transaction, getTable(record.tableName).table, [record.id], (tableName, ids) =>
    forgetRecordFiles(orm, tableName, ids),
  );
  writePurgeMarker(orm, record);
  return true;
}

/** Returns false, and writes nothing, while a parent of the row is missing. */
function applyRow(transaction: Transaction, record: SyncRecord, values: RecordValues): boolean {
  const { orm } = transaction;
  const { table, parents } = getTable(record.tableName);
  if (typeof values.surfaceId === 'string' && isSurfacePurged(orm, values.surfaceId)) return false;
  const clearedKeys: Record<string, null> = {};
  for (const { columnKey, parentTableName, isRequired } of parents) {
    const parentId = values[columnKey];
    if (typeof parentId !== 'string' || hasRow(orm, parentTableName, parentId)) continue;
    if (isRequired || !isPurged(orm, parentTableName, parentId)) return false;
    clearedKeys[columnKey] = null;
  }
  writeRow(orm, record, { ...values, ...clearedKeys });
  // Clearing a reference changes the content, so it needs a version of its own.
  if (Object.keys(clearedKeys).length > 0) transaction.update(table, record.id, {});
  return true;
}

/**
 * Keeps the later of `remote` and this device's version, and saves the other one when they are
 * concurrent. Returns false when `remote` has to wait for a parent.
 */
function mergeRecord(transaction: Transaction, remote: SyncRecord): boolean {
  transaction.observeHlcTimestamp(remote.hlcTimestamp);
  const local = readRecord(transaction.orm, remote.tableName, remote.id);
  if (local && local.hlcTimestamp >= remote.hlcTimestamp) {
    keepLostValue(transaction, remote, local);
    return true;
  }

  // A version from an older app lacks the newer columns, which keep their values.
  const isApplied = remote.values
    ? applyRow(transaction, remote, { ...local?.values, ...remote.values })
    : applyPurge(transaction, remote);
  if (!isApplied) return false;

  if (local) keepLostValue(transaction, local, remote);
  if (local?.values === null) forgetStrokeFiles(transaction.orm, local.tableName, [local.id]);
  return true;
}

/** Merges the records in one transaction, and returns those that wait for a parent. */
export function mergeRecords(database: Database, records: SyncRecord[]): SyncRecord[] {
  return database.runTransaction((transaction) =>
    records.filter((record) => !mergeRecord(transaction, record)),
  );
}
