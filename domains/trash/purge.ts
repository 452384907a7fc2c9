import { getTableName, inArray } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SyncedTable } from '@/core/db/columns';
import type { Database } from '@/core/db/database';
import { purgedRecords } from '@/core/db/schema';
import { enqueueRecords, type Transaction } from '@/core/db/transaction';
import { strokes, surfaceImages } from '@/domains/ink/schema';
import { pages } from '@/domains/notebooks/schema';
import { annotations } from '@/domains/units/schema';

import { listRelations, type Relation } from './relations';

const BATCH_SIZE = 500;

/** Tables whose ids are the `surfaceId` of ink, which has no foreign key. */
const surfaceTables: SyncedTable[] = [pages, annotations];

let relations: Relation[] | undefined;

/** Deletes rows and their descendants, clears optional references, and reports each deleted batch. */
export function deleteRowTree(
  transaction: Transaction,
  table: SyncedTable,
  allIds: string[],
  onDeleted: (tableName: string, ids: string[]) => void,
): void {
  const { orm } = transaction;
  relations ??= listRelations();

  for (let offset = 0; offset < allIds.length; offset += BATCH_SIZE) {
    const ids = allIds.slice(offset, offset + BATCH_SIZE);
    const listChildIds = (childTable: SyncedTable, column: SQLiteColumn): string[] =>
      orm
        .select({ id: childTable.id })
        .from(childTable)
        .where(inArray(column, ids))
        .all()
        .map(({ id }) => String(id));

    for (const { childTable, parentTable, column, propertyName } of relations) {
      if (parentTable !== table) continue;
      const childIds = listChildIds(childTable, column);
      if (column.notNull) deleteRowTree(transaction, childTable, childIds, onDeleted);
      else for (const id of childIds) transaction.update(childTable, id, { [propertyName]: null });
    }
    if (surfaceTables.includes(table)) {
      deleteRowTree(
        transaction,
        surfaceImages,
        listChildIds(surfaceImages, surfaceImages.surfaceId),
        onDeleted,
      );
      // Strokes need no marker of their own: sync drops them by the marker of their surface.
      orm.delete(strokes).where(inArray(strokes.surfaceId, ids)).run();
    }

    orm.delete(table).where(inArray(table.id, ids)).run();
    onDeleted(getTableName(table), ids);
  }
}

/**
 * Deletes a row and its descendants for good, and clears optional references to them. Their ids stay
 * in `purged_records`, so that a stale device cannot bring them back.
 */
export function purgeRecord(database: Database, table: SyncedTable, id: string): void {
  database.runTransaction((transaction) =>
    deleteRowTree(transaction, table, [id], (tableName, ids) => {
      const hlcTimestamp = transaction.createHlcTimestamp();
      transaction.orm
        .insert(purgedRecords)
        .values(ids.map((recordId) => ({ tableName, recordId, hlcTimestamp })))
        .onConflictDoNothing()
        .run();
      enqueueRecords(transaction.orm, tableName, ids);
    }),
  );
}
