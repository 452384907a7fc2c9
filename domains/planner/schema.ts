import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { groups, schoolYears } from '@/domains/school/schema';
import { units } from '@/domains/units/schema';

/** The rows of the timetable editor. A slot copies its times, so it outlives its period. */
export const periods = sqliteTable(
  'periods',
  {
    ...syncedColumns,
    yearId: text()
      .notNull()
      .references(() => schoolYears.id),
    startTime: text().notNull(),
    endTime: text().notNull(),
    isBreak: integer({ mode: 'boolean' }).notNull().default(false),
    /** Periods that share this date apply until the next such date. Null is the start of the year. */
    validFrom: text(),
  },
  (table) => [index('periods_year').on(table.yearId)],
);

export const slotKinds = ['class', 'duty', 'meeting', 'break', 'other'] as const;

export const timetableSlots = sqliteTable(
  'timetable_slots',
  {
    ...syncedColumns,
    yearId: text()
      .notNull()
      .references(() => schoolYears.id),
    kind: text({ enum: slotKinds }).notNull(),
    /** Set only when `kind` is `class`. */
    groupId: text().references(() => groups.id),
    /** Replaces the default name of a slot without a group. */
    title: text().notNull().default(''),
    /** ISO weekday: 1 is Monday. */
    weekday: integer().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    room: text().notNull().default(''),
    /** Inclusive. Null means from the start of the year. */
    validFrom: text(),
    /** Inclusive. Null means until the end of the year. */
    validUntil: text(),
  },
  (table) => [
    index('timetable_slots_year').on(table.yearId),
    index('timetable_slots_group').on(table.groupId),
  ],
);

export const eventKinds = ['meeting', 'termDate', 'holiday'] as const;

export const calendarEvents = sqliteTable(
  'calendar_events',
  {
    ...syncedColumns,
    kind: text({ enum: eventKinds }).notNull(),
    title: text().notNull(),
    startDate: text().notNull(),
    /** Inclusive. Later than `startDate` only in a holiday. */
    endDate: text().notNull(),
    /** The times are set only in a meeting. */
    startTime: text(),
    endTime: text(),
    location: text().notNull().default(''),
  },
  (table) => [index('calendar_events_end').on(table.endDate)],
);

/** A row exists only once something is written for an occurrence. */
export const lessons = sqliteTable(
  'lessons',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    /** Null in an extra class and in an unscheduled plan. */
    slotId: text().references(() => timetableSlots.id),
    /** The date and the times are null in an unscheduled plan. */
    date: text(),
    startTime: text(),
    endTime: text(),
    room: text().notNull().default(''),
    /** Order among the group's unscheduled plans. */
    sortKey: text(),
    plan: text().notNull().default(''),
    homework: text().notNull().default(''),
    unitId: text().references(() => units.id),
    /** Materials of the unit that this lesson leaves out. */
    excludedMaterialIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    isCancelled: integer({ mode: 'boolean' }).notNull().default(false),
    isPinned: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('lessons_group_date').on(table.groupId, table.date),
    index('lessons_slot').on(table.slotId),
    index('lessons_unit').on(table.unitId),
  ],
);

/** Apart from `lessons`, so that a page turn never overwrites a plan edited on another device. */
export const lessonProgress = sqliteTable(
  'lesson_progress',
  {
    ...syncedColumns,
    lessonId: text()
      .notNull()
      .references(() => lessons.id),
    status: text({ enum: ['planned', 'inProgress', 'done'] }).notNull(),
    /** No foreign key: class mode falls back to another material when this one is deleted. */
    resumeMaterialId: text(),
    /** Page number, from 1. */
    resumePage: integer(),
    note: text().notNull().default(''),
  },
  (table) => [index('lesson_progress_lesson').on(table.lessonId)],
);

export const tasks = sqliteTable(
  'tasks',
  {
    ...syncedColumns,
    title: text().notNull(),
    dueDate: text(),
    lessonId: text().references(() => lessons.id),
    createdAt: integer().notNull(),
    /** Null while the task is pending. */
    completedAt: integer(),
  },
  (table) => [
    index('tasks_lesson').on(table.lessonId),
    index('tasks_completed').on(table.completedAt),
  ],
);

export type Period = typeof periods.$inferSelect;
export type TimetableSlot = typeof timetableSlots.$inferSelect;
export type CalendarEvent = typeof calendarEvents.$inferSelect;
export type Lesson = typeof lessons.$inferSelect;
export type LessonProgress = typeof lessonProgress.$inferSelect;
export type Task = typeof tasks.$inferSelect;
