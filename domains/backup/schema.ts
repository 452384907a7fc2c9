import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** One row once a backup has been made or restored. */
export const backupState = sqliteTable('local_backup_state', {
  lastBackupAt: integer().notNull(),
});
