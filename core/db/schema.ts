import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// A table whose name starts with `local_` belongs to this installation and is never synced.

/** Values that must change atomically with the rows, such as the last clock timestamp. */
export const localState = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Rows changed since they were last synced, in order of their latest change. */
export const outbox = sqliteTable(
  'local_outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    tableName: text().notNull(),
    recordId: text().notNull(),
  },
  (table) => [uniqueIndex('local_outbox_record').on(table.tableName, table.recordId)],
);

/** What remains of permanently deleted rows, so that a stale device cannot bring them back. */
export const purgedRecords = sqliteTable(
  'purged_records',
  {
    tableName: text().notNull(),
    recordId: text().notNull(),
    hlcTimestamp: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.recordId] })],
);
