import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { groups } from '@/domains/school/schema';
import { accentNames } from '@/tokens';

import type { Orientation, Paper } from './paper';

export const notebooks = sqliteTable(
  'notebooks',
  {
    ...syncedColumns,
    groupId: text().references(() => groups.id),
    title: text().notNull(),
    coverColor: text({ enum: accentNames }).notNull(),
    orientation: text().$type<Orientation>().notNull(),
    /** Paper chosen at creation. Each page has its own. */
    paper: text({ mode: 'json' }).$type<Paper>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('notebooks_group').on(table.groupId)],
);

/** The `id` of a page is the `surfaceId` of its strokes and images. */
export const pages = sqliteTable(
  'pages',
  {
    ...syncedColumns,
    notebookId: text()
      .notNull()
      .references(() => notebooks.id),
    sortKey: text().notNull(),
    paper: text({ mode: 'json' }).$type<Paper>().notNull(),
    isBookmarked: integer({ mode: 'boolean' }).notNull().default(false),
    /** Empty for a bookmark without a name. */
    bookmarkName: text().notNull().default(''),
  },
  (table) => [
    index('pages_notebook').on(table.notebookId, table.deletedAt, table.sortKey, table.id),
  ],
);

/** When each notebook was last opened on this device. */
export const notebookVisits = sqliteTable('local_notebook_visits', {
  notebookId: text().primaryKey(),
  openedAt: integer().notNull(),
});

export type Notebook = typeof notebooks.$inferSelect;
export type Page = typeof pages.$inferSelect;
