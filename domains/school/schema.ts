import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { accentNames } from '@/tokens';

import { curriculumLevels } from './curriculumLevels';

export const schoolYears = sqliteTable('school_years', {
  ...syncedColumns,
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  isArchived: integer({ mode: 'boolean' }).notNull().default(false),
});

export const terms = sqliteTable(
  'terms',
  {
    ...syncedColumns,
    yearId: text()
      .notNull()
      .references(() => schoolYears.id),
    /** 1, 2 or 3. */
    index: integer().notNull(),
    startDate: text().notNull(),
    endDate: text().notNull(),
  },
  (table) => [index('terms_year').on(table.yearId)],
);

export const subjects = sqliteTable(
  'subjects',
  {
    ...syncedColumns,
    yearId: text()
      .notNull()
      .references(() => schoolYears.id),
    name: text().notNull(),
    color: text({ enum: accentNames }).notNull(),
    icon: text().notNull(),
  },
  (table) => [index('subjects_year').on(table.yearId)],
);

export const groups = sqliteTable(
  'groups',
  {
    ...syncedColumns,
    subjectId: text()
      .notNull()
      .references(() => subjects.id),
    name: text().notNull(),
    curriculumLevel: text({ enum: curriculumLevels }).notNull(),
  },
  (table) => [index('groups_subject').on(table.subjectId)],
);

/** Settings that travel with sync and backup, one row per key. */
export const sharedSettings = sqliteTable('shared_settings', {
  ...syncedColumns,
  key: text().notNull(),
  value: text().notNull(),
});

export type SchoolYear = typeof schoolYears.$inferSelect;
export type Term = typeof terms.$inferSelect;
export type Subject = typeof subjects.$inferSelect;
export type Group = typeof groups.$inferSelect;
