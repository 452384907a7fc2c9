import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** In the database because its writes are synchronous, and a crash leaves no time to await one. */
export const crashReports = sqliteTable('local_crash_reports', {
  id: integer().primaryKey({ autoIncrement: true }),
  occurredAt: integer().notNull(),
  /** Versions, error type and stack frames. It never holds the error's message. */
  details: text().notNull(),
});

export type CrashReport = typeof crashReports.$inferSelect;
