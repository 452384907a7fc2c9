import { getTableName, inArray } from 'drizzle-orm';

import type { SyncedTable } from '@/core/db/columns';
import type { Database } from '@/core/db/database';
import { compactHistory } from '@/core/db/hlc';
import { purgedRecords } from '@/core/db/schema';
import { enqueueRecords, type Transaction } from '@/core/db/transaction';
import { strokes } from '@/domains/ink/schema';
import { surfaceTables } from '@/domains/units/surfaceTables';

import { relations } from './relations';
import { iterateRowTree, listRowIds, listTreeVersions, type TreeVersion } from './rowTree';
import { purges, type Purge } from './schema';

/** Deletes rows and their descendants, clears optional references, and reports each deleted batch. */
export function deleteRowTree(
  transaction: Transaction,
  rootTable: SyncedTable,
  rootIds: string[],
  onDeleted: (tableName: string, ids: string[]) => void,
): void {
  const { orm } = transaction;
  for (const { table, ids } of iterateRowTree(orm, rootTable, rootIds)) {
    for (const { childTable, parentTable, column, propertyName } of relations) {
      if (parentTable !== table || column.notNull) continue;
      for (const id of listRowIds(orm, childTable, column, ids)) {
        transaction.update(childTable, id, { [propertyName]: null });
      }
    }
    // Strokes need no marker of their own: sync drops them by the marker of their surface.
    if (surfaceTables.includes(table)) {
      orm.delete(strokes).where(inArray(strokes.surfaceId, ids)).run();
    }
    orm.delete(table).where(inArray(table.id, ids)).run();
    onDeleted(getTableName(table), ids);
  }
}

function collectSeenHlcTimestamps(
  versions: TreeVersion[],
  purgeId: string,
): Purge['seenHlcTimestamps'] {
  const seenHlcTimestamps: Purge['seenHlcTimestamps'] = {};
  for (const { key, hlcTimestamp, baseHlcTimestamps } of versions) {
    const history = [...(seenHlcTimestamps[key] ?? []), ...baseHlcTimestamps, hlcTimestamp];
    const otherDevicesHistory = compactHistory(history, purgeId);
    if (otherDevicesHistory.length > 0) seenHlcTimestamps[key] = otherDevicesHistory;
  }
  return seenHlcTimestamps;
}

/**
 * Deletes a row and its descendants for good, and clears optional references to them. Their ids stay
 * in `purged_records`, so that a stale device cannot bring them back. Their versions stay in
 * `purges`, so that another device can tell whether it holds changes that this one had not received.
 */
export function purgeRecord(database: Database, table: SyncedTable, id: string): void {
  database.runTransaction((transaction) => {
    const { orm } = transaction;
    const hlcTimestamp = transaction.createHlcTimestamp();
    transaction.insert(purges, {
      id: hlcTimestamp,
      rootTableName: getTableName(table),
      rootId: id,
      seenHlcTimestamps: collectSeenHlcTimestamps(listTreeVersions(orm, table, id), hlcTimestamp),
    });
    deleteRowTree(transaction, table, [id], (tableName, ids) => {
      orm
        .insert(purgedRecords)
        .values(ids.map((recordId) => ({ tableName, recordId, hlcTimestamp })))
        .onConflictDoUpdate({
          target: [purgedRecords.tableName, purgedRecords.recordId],
          set: { hlcTimestamp },
        })
        .run();
      enqueueRecords(orm, tableName, ids);
    });
  });
}
