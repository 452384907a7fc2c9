import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { notebooks } from '@/domains/notebooks/schema';
import { groups } from '@/domains/school/schema';

/** The class that this device started and has not ended: at most one row. */
export const runningClasses = sqliteTable('local_running_class', {
  lessonId: text().primaryKey(),
  startedAt: integer().notNull(),
});

/** The notebook that holds a group's blank pages. One row per group, with a deterministic id. */
export const classBoards = sqliteTable(
  'class_boards',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    notebookId: text().references(() => notebooks.id),
  },
  (table) => [
    index('class_boards_group').on(table.groupId),
    index('class_boards_notebook').on(table.notebookId),
  ],
);
