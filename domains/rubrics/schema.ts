import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';

export interface RubricLevel {
  label: string;
  /** Zero or more, with at most two decimals. */
  score: number;
}

export interface RubricRow {
  title: string;
  /** Positive, with at most two decimals. Null counts as 1. */
  weight: number | null;
  criterionId: string | null;
  /** One per level, in the order of the levels. */
  descriptors: string[];
}

export const rubrics = sqliteTable('rubrics', {
  ...syncedColumns,
  title: text().notNull(),
  levels: text({ mode: 'json' }).$type<RubricLevel[]>().notNull(),
  rows: text({ mode: 'json' }).$type<RubricRow[]>().notNull(),
});

export type Rubric = typeof rubrics.$inferSelect;
export type RubricContent = Pick<Rubric, 'title' | 'levels' | 'rows'>;
