import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { notebooks } from '@/domains/notebooks/schema';
import { groups } from '@/domains/school/schema';

export const materialKinds = [
  'pdf',
  'slides',
  'link',
  'note',
  'notebook',
  'image',
  'video',
] as const;

/** Consecutive pages of one displayed size, in points. */
export interface PageRun {
  width: number;
  height: number;
  pageCount: number;
}

export const units = sqliteTable(
  'units',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    title: text().notNull(),
    sortKey: text().notNull(),
    criterionIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** The unit that this one was copied from. It may have been purged since. */
    sourceUnitId: text(),
  },
  (table) => [index('units_group').on(table.groupId)],
);

export const materials = sqliteTable(
  'materials',
  {
    ...syncedColumns,
    unitId: text()
      .notNull()
      .references(() => units.id),
    kind: text({ enum: materialKinds }).notNull(),
    title: text().notNull(),
    sortKey: text().notNull(),
    /** Set for the kinds `pdf`, `slides`, `image` and `video`. */
    filePath: text(),
    /** Set for what can be annotated: an `image`, and a `pdf` within the size limit. */
    pageRuns: text({ mode: 'json' }).$type<PageRun[]>(),
    /** Set for a `link`. */
    url: text(),
    /** Markdown, set for a `note`. */
    body: text(),
    /** Set for a `notebook`. The material is hidden while its notebook is deleted. */
    notebookId: text().references(() => notebooks.id),
  },
  (table) => [
    index('materials_unit').on(table.unitId),
    index('materials_notebook').on(table.notebookId),
  ],
);

/** One annotated page. Its `id` is the `surfaceId` of the page's ink. */
export const annotations = sqliteTable(
  'annotations',
  {
    ...syncedColumns,
    materialId: text()
      .notNull()
      .references(() => materials.id),
    pageIndex: integer().notNull(),
  },
  (table) => [index('annotations_material').on(table.materialId)],
);

export type Unit = typeof units.$inferSelect;
export type Material = typeof materials.$inferSelect;
export type MaterialKind = Material['kind'];
export type Annotation = typeof annotations.$inferSelect;
