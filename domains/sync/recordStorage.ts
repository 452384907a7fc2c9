import { and, count, eq, getTableColumns, gt, sql } from 'drizzle-orm';

import { compactHistory } from '@/core/db/hlc';
import type { Orm } from '@/core/db/orm';
import { purgedRecords } from '@/core/db/schema';

import type { RecordValues, SyncRecord } from './recordCodec';
import { getTable, SURFACE_TABLE_NAMES, syncedTables, type TableInfo } from './tables';

type StoredRow = RecordValues & {
  id: string;
  hlcTimestamp: string;
  baseHlcTimestamps: string | null;
};

function prepareStatements(orm: Orm, { name, table }: TableInfo) {
  const id = sql.placeholder('id');
  // Wrapped in `sql`, a placeholder skips the column's encoder, which would turn null into a value.
  const placeholders = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [key, sql`${sql.placeholder(key)}`]),
  );
  const { id: _id, ...changes } = placeholders;
  const isMarker = and(eq(purgedRecords.tableName, name), eq(purgedRecords.recordId, id));
  return {
    selectRow: orm.select().from(table).where(eq(table.id, id)).prepare(),
    selectId: orm.select({ id: table.id }).from(table).where(eq(table.id, id)).prepare(),
    selectMarker: orm.select().from(purgedRecords).where(isMarker).prepare(),
    deleteMarker: orm.delete(purgedRecords).where(isMarker).prepare(),
    upsertRow: orm
      .insert(table)
      .values(placeholders)
      .onConflictDoUpdate({ target: table.id, set: changes })
      .prepare(),
  };
}

type Statements = ReturnType<typeof prepareStatements>;

// Building a query costs more than running it, and a first sync runs these for every record.
const statementCache = new WeakMap<Orm, Record<string, Statements>>();

function getStatements(orm: Orm, tableName: string): Statements {
  const statementsByTable = statementCache.get(orm) ?? {};
  statementCache.set(orm, statementsByTable);
  return (statementsByTable[tableName] ??= prepareStatements(orm, getTable(tableName)));
}

function toRecord(tableName: string, row: StoredRow): SyncRecord {
  const { id, hlcTimestamp, baseHlcTimestamps: history, ...values } = row;
  const baseHlcTimestamps = history ? compactHistory(history.split(' '), hlcTimestamp) : [];
  return { tableName, id, hlcTimestamp, baseHlcTimestamps, values };
}

function toPurgedRecord(marker: typeof purgedRecords.$inferSelect): SyncRecord {
  const { tableName, recordId, hlcTimestamp } = marker;
  return { tableName, id: recordId, hlcTimestamp, baseHlcTimestamps: [], values: null };
}

export function hasRow(orm: Orm, tableName: string, id: string): boolean {
  return getStatements(orm, tableName).selectId.get({ id }) !== undefined;
}

/** Returns this device's version: the row, else its purge marker, else null. */
export function readRecord(orm: Orm, tableName: string, id: string): SyncRecord | null {
  const { selectRow, selectMarker } = getStatements(orm, tableName);
  const row = selectRow.get({ id });
  if (row) return toRecord(tableName, row as StoredRow);
  const marker = selectMarker.get({ id });
  return marker ? toPurgedRecord(marker) : null;
}

export function isPurged(orm: Orm, tableName: string, id: string): boolean {
  return !!getStatements(orm, tableName).selectMarker.get({ id }) && !hasRow(orm, tableName, id);
}

export function isSurfacePurged(orm: Orm, surfaceId: string): boolean {
  return SURFACE_TABLE_NAMES.some((tableName) => isPurged(orm, tableName, surfaceId));
}

/** Stores the version as it is: without a new timestamp, and without an outbox entry. */
export function writeRow(orm: Orm, record: SyncRecord, values: RecordValues): void {
  const { tableName, id, hlcTimestamp } = record;
  const baseHlcTimestamps = record.baseHlcTimestamps.join(' ') || null;
  const parameters: RecordValues = { id, hlcTimestamp, baseHlcTimestamps };
  for (const [key, column] of Object.entries(getTable(tableName).valueColumns)) {
    const value = values[key] === undefined ? (column.default ?? null) : values[key];
    parameters[key] = value === null ? null : column.mapToDriverValue(value);
  }
  const { upsertRow, deleteMarker } = getStatements(orm, tableName);
  upsertRow.run(parameters);
  deleteMarker.run({ id });
}

export function writePurgeMarker(orm: Orm, { tableName, id, hlcTimestamp }: SyncRecord): void {
  getStatements(orm, tableName).deleteMarker.run({ id });
  orm.insert(purgedRecords).values({ tableName, recordId: id, hlcTimestamp }).run();
}

/** Rows and purge markers. */
export function countRecords(orm: Orm): number {
  return [purgedRecords, ...syncedTables.map(({ table }) => table)].reduce(
    (sum, table) => sum + (orm.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0),
    0,
  );
}

/** Yields every row, parents first, and then every purge marker, at most `batchSize` at a time. */
export function* iterateRecords(orm: Orm, batchSize: number): Generator<SyncRecord[]> {
  function* iterateById(selectAfter: (lastId: string) => SyncRecord[]): Generator<SyncRecord[]> {
    for (let batch = selectAfter(''); batch.length > 0;) {
      yield batch;
      batch = selectAfter(batch.at(-1)?.id ?? '');
    }
  }

  for (const { name, table } of syncedTables) {
    yield* iterateById((lastId) =>
      orm
        .select()
        .from(table)
        .where(gt(table.id, lastId))
        .orderBy(table.id)
        .limit(batchSize)
        .all()
        .map((row) => toRecord(name, row as StoredRow)),
    );
  }
  for (const { name, table } of syncedTables) {
    const lacksRow = sql`not exists (select 1 from ${table} where ${table.id} = ${purgedRecords.recordId})`;
    yield* iterateById((lastId) =>
      orm
        .select()
        .from(purgedRecords)
        .where(and(eq(purgedRecords.tableName, name), gt(purgedRecords.recordId, lastId), lacksRow))
        .orderBy(purgedRecords.recordId)
        .limit(batchSize)
        .all()
        .map(toPurgedRecord),
    );
  }
}
