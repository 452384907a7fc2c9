import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';

import { groups, terms } from '../school/schema';

export const activityTypes = ['exam', 'dailyWork', 'submission', 'project'] as const;

export type ActivityType = (typeof activityTypes)[number];

export const students = sqliteTable(
  'students',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    displayName: text().notNull(),
    listNumber: integer().notNull(),
    /** A withdrawn student is hidden and out of the statistics, but keeps their grades. */
    isWithdrawn: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('students_group').on(table.groupId)],
);

export const studentNotes = sqliteTable(
  'student_notes',
  {
    ...syncedColumns,
    studentId: text()
      .notNull()
      .references(() => students.id),
    createdAt: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [index('student_notes_student').on(table.studentId)],
);

export const activities = sqliteTable(
  'activities',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    termId: text()
      .notNull()
      .references(() => terms.id),
    title: text().notNull(),
    type: text({ enum: activityTypes }).notNull(),
    date: text().notNull(),
    /** Orders the activities that share a `date`. */
    createdAt: integer().notNull(),
    guidanceOnly: integer({ mode: 'boolean' }).notNull().default(false),
    /** No foreign key: the rubrics domain depends on this one. */
    rubricId: text(),
    criterionIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('activities_group').on(table.groupId),
    index('activities_term').on(table.termId),
  ],
);

export const grades = sqliteTable(
  'grades',
  {
    ...syncedColumns,
    activityId: text()
      .notNull()
      .references(() => activities.id),
    studentId: text()
      .notNull()
      .references(() => students.id),
    /** 0 to 100. Null when the cell is empty or has a `status`. */
    valueTenths: integer(),
    status: text({ enum: ['notPresented', 'exempt'] }),
    isSubmitted: integer({ mode: 'boolean' }).notNull().default(false),
    comment: text().notNull().default(''),
  },
  (table) => [
    index('grades_activity').on(table.activityId),
    index('grades_student').on(table.studentId),
  ],
);

export const typeWeights = sqliteTable(
  'type_weights',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    type: text({ enum: activityTypes }).notNull(),
    /** Tenths of a percent, 0 to 1000. */
    weightTenths: integer().notNull(),
  },
  (table) => [index('type_weights_group').on(table.groupId)],
);

/** The teacher's official mark and comment for one student and period. */
export const assessments = sqliteTable(
  'assessments',
  {
    ...syncedColumns,
    studentId: text()
      .notNull()
      .references(() => students.id),
    /** The id of a term, or `YEAR_PERIOD`. */
    periodId: text().notNull(),
    /** Null until the teacher sets it; a proposed mark is never stored. */
    mark: text(),
    comment: text().notNull().default(''),
  },
  (table) => [index('assessments_student').on(table.studentId)],
);

export type Student = typeof students.$inferSelect;
export type StudentNote = typeof studentNotes.$inferSelect;
export type Activity = typeof activities.$inferSelect;
