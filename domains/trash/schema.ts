import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';

/** One permanent deletion. Its `id` is the `hlcTimestamp` of its markers in `purged_records`. */
export const purges = sqliteTable('purges', {
  ...syncedColumns,
  rootTableName: text().notNull(),
  rootId: text().notNull(),
  /** The deleted versions that other devices had written, by `TreeVersion.key`. */
  seenHlcTimestamps: text({ mode: 'json' }).$type<Record<string, string[]>>().notNull(),
});

/** A purge by another device of rows with changes that it had not received. */
export const purgeConflicts = sqliteTable('local_purge_conflicts', {
  purgeId: text().primaryKey(),
  /** The row that contains the changes. */
  tableName: text().notNull(),
  recordId: text().notNull(),
  names: text({ mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer().notNull(),
});

/** The rows that restore a purge conflict. */
export const purgeConflictRecords = sqliteTable(
  'local_purge_conflict_records',
  {
    purgeId: text()
      .notNull()
      .references(() => purgeConflicts.purgeId, { onDelete: 'cascade' }),
    tableName: text().notNull(),
    recordId: text().notNull(),
    /** The result of `encodeRecord`. */
    encodedRecord: text().notNull(),
    filePath: text(),
  },
  (table) => [primaryKey({ columns: [table.purgeId, table.tableName, table.recordId] })],
);

export type Purge = typeof purges.$inferSelect;
export type PurgeConflict = typeof purgeConflicts.$inferSelect;
