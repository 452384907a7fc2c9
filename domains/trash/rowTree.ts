import { inArray, isNull, max, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '@/core/batches';
import type { SyncedTable } from '@/core/db/columns';
import { DEVICE_ID_OFFSET } from '@/core/db/hlc';
import type { Orm } from '@/core/db/orm';
import { strokes, surfaceImages } from '@/domains/ink/schema';
import { surfaceTables } from '@/domains/units/surfaceTables';

import { relations } from './relations';

const BATCH_SIZE = 500;

interface RowBatch {
  table: SyncedTable;
  ids: string[];
}

/** A row's version, or the latest of one device's strokes on a surface. */
export interface TreeVersion {
  /** The row's id, or `<surfaceId>/ink`. */
  key: string;
  hlcTimestamp: string;
  baseHlcTimestamps: string[];
  isDeleted: boolean;
}

/** The ids of the rows of `table` whose `column` is one of `values`. */
export function listRowIds(
  orm: Orm,
  table: SyncedTable,
  column: SQLiteColumn,
  values: string[],
): string[] {
  const rows = orm.select({ id: table.id }).from(table).where(inArray(column, values)).all();
  return rows.map(({ id }) => String(id));
}

/** Yields the rows and their descendants, children first. Strokes are left out. */
export function* iterateRowTree(
  orm: Orm,
  table: SyncedTable,
  allIds: string[],
): Generator<RowBatch> {
  for (const ids of splitIntoBatches(allIds, BATCH_SIZE)) {
    for (const { childTable, parentTable, column } of relations) {
      if (parentTable !== table || !column.notNull) continue;
      yield* iterateRowTree(orm, childTable, listRowIds(orm, childTable, column, ids));
    }
    if (surfaceTables.includes(table)) {
      const imageIds = listRowIds(orm, surfaceImages, surfaceImages.surfaceId, ids);
      yield* iterateRowTree(orm, surfaceImages, imageIds);
    }
    yield { table, ids };
  }
}

function selectRowVersions(orm: Orm, { table, ids }: RowBatch) {
  return orm
    .select({
      key: table.id,
      hlcTimestamp: table.hlcTimestamp,
      history: table.baseHlcTimestamps,
      isLive: isNull(table.deletedAt),
    })
    .from(table)
    .where(inArray(table.id, ids))
    .all();
}

/** A device's strokes on a surface arrive in order, so the latest stands for all of them. */
function selectInkVersions(orm: Orm, surfaceIds: string[]) {
  const deviceId = sql`substr(${strokes.hlcTimestamp}, ${DEVICE_ID_OFFSET + 1})`;
  return orm
    .select({
      key: sql`${strokes.surfaceId} || '/ink'`,
      hlcTimestamp: max(strokes.hlcTimestamp),
      history: max(strokes.baseHlcTimestamps),
      isLive: isNull(strokes.deletedAt),
    })
    .from(strokes)
    .where(inArray(strokes.surfaceId, surfaceIds))
    .groupBy(strokes.surfaceId, deviceId, isNull(strokes.deletedAt))
    .all();
}

/** The versions of a row, of its descendants and of their ink. */
export function listTreeVersions(orm: Orm, table: SyncedTable, id: string): TreeVersion[] {
  return [...iterateRowTree(orm, table, [id])]
    .flatMap((batch) => [
      ...selectRowVersions(orm, batch),
      ...(surfaceTables.includes(batch.table) ? selectInkVersions(orm, batch.ids) : []),
    ])
    .map(({ key, hlcTimestamp, history, isLive }) => ({
      key: String(key),
      hlcTimestamp: String(hlcTimestamp),
      baseHlcTimestamps: history ? String(history).split(' ') : [],
      isDeleted: !isLive,
    }));
}
