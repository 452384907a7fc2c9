import {
  customType,
  integer,
  text,
  type SQLiteColumn,
  type SQLiteTable,
} from 'drizzle-orm/sqlite-core';

/** Columns of every synced table. `runTransaction` fills them. */
export const syncedColumns = {
  id: text().primaryKey(),
  hlcTimestamp: text().notNull(),
  /**
   * The `hlcTimestamp` of each version by another device that this one descends from, separated by
   * spaces. A version that is missing from this history was written concurrently.
   */
  baseHlcTimestamps: text(),
  /** Tombstone: time of deletion in milliseconds since the epoch. */
  deletedAt: integer(),
};

export type SyncedTable = SQLiteTable & Record<keyof typeof syncedColumns, SQLiteColumn>;

/** A BLOB column. Drizzle's own `blob` needs `Buffer`, which Hermes lacks. */
export const binary = customType<{ data: Uint8Array; driverData: Uint8Array }>({
  dataType: () => 'blob',
});
