import { eq, getTableName, sql, type SQL } from 'drizzle-orm';

import type { SyncedTable } from './columns';
import type { Orm } from './orm';
import { outbox } from './schema';

/** SQLite allows 32,766 parameters in a statement. */
const INSERT_BATCH_SIZE = 200;

type ManagedColumn = 'id' | 'hlcTimestamp' | 'baseHlcTimestamp' | 'deletedAt';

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

type TransactionContext = Pick<Transaction, 'orm' | 'nowMs' | 'createId' | 'createHlcTimestamp'>;

/** Moves the records to the end of the outbox. */
export function enqueueRecords(orm: Orm, tableName: string, recordIds: string[]): void {
  const rows = recordIds.map((recordId) => sql`(${tableName}, ${recordId})`);
  orm.run(sql`replace into ${outbox} (table_name, record_id) values ${sql.join(rows, sql`, `)}`);
}

/** Consecutive edits that have not been synced keep the base of the first one. */
function selectBaseHlcTimestamp(table: SyncedTable, id: string): SQL {
  const isPending = sql`exists (select 1 from ${outbox}
    where ${outbox.tableName} = ${getTableName(table)} and ${outbox.recordId} = ${id})`;
  return sql`case when ${isPending} then ${table.baseHlcTimestamp} else ${table.hlcTimestamp} end`;
}

export function createTransaction(context: TransactionContext): Transaction {
  const { orm, nowMs, createId, createHlcTimestamp } = context;

  function insertMany(table: SyncedTable, rows: { id?: string }[]): string[] {
    const stampedRows = rows.map((row) => ({
      ...row,
      id: row.id ?? createId(),
      hlcTimestamp: createHlcTimestamp(),
      baseHlcTimestamp: null,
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
    const stamps = {
      hlcTimestamp: createHlcTimestamp(),
      baseHlcTimestamp: selectBaseHlcTimestamp(table, id),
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
      insertMany(table, [{ ...values, id }]);
    },
    softDelete: (table, id) => update(table, id, { deletedAt: nowMs }),
    restore: (table, id) => update(table, id, { deletedAt: null }),
  };
}
