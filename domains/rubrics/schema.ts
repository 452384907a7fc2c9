import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { activities, students } from '@/domains/gradebook/schema';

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

/** A rubric with scores is never changed: an edit tombstones it and inserts a new version. */
export const rubrics = sqliteTable('rubrics', {
  ...syncedColumns,
  title: text().notNull(),
  levels: text({ mode: 'json' }).$type<RubricLevel[]>().notNull(),
  rows: text({ mode: 'json' }).$type<RubricRow[]>().notNull(),
});

/** The index of the level selected in each row of a rubric, or null. */
export type Selections = (number | null)[];

export const rubricScores = sqliteTable(
  'rubric_scores',
  {
    ...syncedColumns,
    activityId: text()
      .notNull()
      .references(() => activities.id),
    studentId: text()
      .notNull()
      .references(() => students.id),
    rubricId: text()
      .notNull()
      .references(() => rubrics.id),
    selections: text({ mode: 'json' }).$type<Selections>().notNull(),
  },
  (table) => [
    index('rubric_scores_activity').on(table.activityId),
    index('rubric_scores_student').on(table.studentId),
    index('rubric_scores_rubric').on(table.rubricId),
  ],
);

export type Rubric = typeof rubrics.$inferSelect;
export type RubricContent = Pick<Rubric, 'title' | 'levels' | 'rows'>;
