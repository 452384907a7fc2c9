import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The content of an attachment, as the hashes of its consecutive chunks. */
export interface AttachmentManifest {
  filePath: string;
  byteCount: number;
  chunkHashes: string[];
}

/** Files of the sync directory whose content this database holds. They are never read twice. */
export const syncFiles = sqliteTable(
  'local_sync_files',
  {
    name: text().primaryKey(),
    /** Shared by the files that supersede each other: the versions of one record, for example. */
    key: text().notNull(),
    /** False from just before this device writes the file until it has read it back whole. */
    isVerified: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('local_sync_files_key').on(table.key)],
);

/** The attachment manifests among `syncFiles`. */
export const syncAttachments = sqliteTable('local_sync_attachments', {
  name: text()
    .primaryKey()
    .references(() => syncFiles.name, { onDelete: 'cascade' }),
  manifest: text({ mode: 'json' }).$type<AttachmentManifest>().notNull(),
  /** Distinguishes the attachment of a purged row from one whose row has not arrived yet. */
  wasReferenced: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Versions that lost to a concurrent edit. */
export const lostValues = sqliteTable('local_lost_values', {
  /** Identifies the version, because a timestamp is issued once. */
  hlcTimestamp: text().primaryKey(),
  tableName: text().notNull(),
  recordId: text().notNull(),
  values: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  lostAt: integer().notNull(),
});

/** One row while sync is on. */
export const syncState = sqliteTable('local_sync_state', {
  directoryName: text().notNull(),
  lastSyncAt: integer(),
});
