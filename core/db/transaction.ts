import { and, eq, getTableName, sql, type SQL } from 'drizzle-orm';

import type { SyncedTable } from './columns';
import { parseHlc } from './hlc';
import type { Orm } from './orm';
import { outbox, purgedRecords } from './schema';

/** SQLite allows 32,766 parameters in a statement. */
const INSERT_BATCH_SIZE = 200;

type ManagedColumn = 'id' | 'hlcTimestamp' | 'baseHlcTimestamps' | 'deletedAt';

/** The columns of a row that its domain sets. */
export type RowValues<Table extends SyncedTable> = Omit<Table['$inferInsert'], ManagedColumn>;

type NewRow<Table extends SyncedTable> = RowValues<Table> & { id?: string };

/** Writes to synced tables. Each method stamps the row and adds it to the outbox. */
export interface Transaction {
  /** For reads, and for writes to local tables. */
  readonly orm: Orm;
  /** Wall-clock time at the start of the transaction. */
  readonly nowMs: number;
  createId(): string;
  /** Returns a new timestamp, later than every one that this device has issued or received. */
  createHlcTimestamp(): string;
  /** Records a timestamp of another device, so that later ones of this device follow it. */
  observeHlcTimestamp(hlcTimestamp: string): void;
  /** Returns the row's `id`, which is random unless given. */
  insert<Table extends SyncedTable>(table: Table, row: NewRow<Table>): string;
  insertMany<Table extends SyncedTable>(table: Table, rows: NewRow<Table>[]): string[];
  /** Throws when no row has `id`. */
  update<Table extends SyncedTable>(
    table: Table,
    id: string,
    changes: Partial<RowValues<Table>>,
  ): void;
  /** Inserts the row with a deterministic `id`, or updates it and clears its tombstone. */
  upsert<Table extends SyncedTable>(table: Table, id: string, values: RowValues<Table>): void;
  /** Writes the tombstone of this row only. Queries hide its descendants through it. */
  softDelete(table: SyncedTable, id: string): void;
  restore(table: SyncedTable, id: string): void;
}

type TransactionContext = Pick<
  Transaction,
  'orm' | 'nowMs' | 'createId' | 'createHlcTimestamp' | 'observeHlcTimestamp'
>;

/** Moves the records to the end of the outbox. */
export function enqueueRecords(orm: Orm, tableName: string, recordIds: string[]): void {
  const rows = recordIds.map((recordId) => sql`(${tableName}, ${recordId})`);
  orm.run(sql`replace into ${outbox} (table_name, record_id) values ${sql.join(rows, sql`, `)}`);
}

/** Adds the version being replaced to the row's history, unless the same device wrote it. */
function selectBaseHlcTimestamps(table: SyncedTable, hlcTimestamp: string): SQL {
  return sql`case when ${table.hlcTimestamp} like ${`%-${parseHlc(hlcTimestamp).deviceId}`}
    then ${table.baseHlcTimestamps}
    else coalesce(${table.baseHlcTimestamps} || ' ', '') || ${table.hlcTimestamp} end`;
}

export function createTransaction(context: TransactionContext): Transaction {
  const { orm, nowMs, createId, createHlcTimestamp } = context;

  function insertMany(table: SyncedTable, rows: { id?: string }[]): string[] {
    const stampedRows = rows.map((row) => ({
      ...row,
      id: row.id ?? createId(),
      hlcTimestamp: createHlcTimestamp(),
      baseHlcTimestamps: null,
      deletedAt: null,
    }));
    for (let offset = 0; offset < stampedRows.length; offset += INSERT_BATCH_SIZE) {
      const batch = stampedRows.slice(offset, offset + INSERT_BATCH_SIZE);
      orm.insert(table).values(batch).run();
      enqueueRecords(
        orm,
        getTableName(table),
        batch.map(({ id }) => id),
      );
    }
    return stampedRows.map(({ id }) => id);
  }

  function updateIfPresent(table: SyncedTable, id: string, changes: object): boolean {
    const hlcTimestamp = createHlcTimestamp();
    const stamps = {
      hlcTimestamp,
      baseHlcTimestamps: selectBaseHlcTimestamps(table, hlcTimestamp),
    };
    const result = orm
      .update(table)
      .set({ ...changes, ...stamps })
      .where(eq(table.id, id))
      .run();
    if (result.changes > 0) enqueueRecords(orm, getTableName(table), [id]);
    return result.changes > 0;
  }

  function update(table: SyncedTable, id: string, changes: object): void {
    if (!updateIfPresent(table, id, changes)) {
      throw new Error(`table ${getTableName(table)} has no row with id ${id}`);
    }
  }

  return {
    ...context,
    insertMany,
    update,
    insert(table, row) {
      const id = row.id ?? createId();
      insertMany(table, [{ ...row, id }]);
      return id;
    },
    upsert(table, id, values) {
      if (updateIfPresent(table, id, { ...values, deletedAt: null })) return;
      // The new row replaces the marker of a purged one with the same natural key.
      orm
        .delete(purgedRecords)
        .where(
          and(eq(purgedRecords.tableName, getTableName(table)), eq(purgedRecords.recordId, id)),
        )
        .run();
      insertMany(table, [{ ...values, id }]);
    },
    softDelete: (table, id) => update(table, id, { deletedAt: nowMs }),
    restore: (table, id) => update(table, id, { deletedAt: null }),
  };
}
