import { and, asc, count, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { titleSchema } from '@/core/validation';
import { groups, schoolYears, subjects } from '@/domains/school/schema';

import { ensureLesson } from './lessons';
import { lessons, tasks, type Task } from './schema';

export const taskSchema = z.object({
  title: titleSchema,
  dueDate: z.iso.date().nullish(),
  /** An occurrence key or a lesson id. */
  lessonKey: z.string().nullish(),
});

export type TaskValues = z.infer<typeof taskSchema>;

export interface TaskDetails extends Task {
  /** Null without a lesson, and when the lesson is deleted, directly or through its group. */
  lesson: { date: CalendarDate | null; groupName: string } | null;
  /** `dueDate` or, without one, the date of `lesson`. */
  deadline: CalendarDate | null;
}

const NO_LIMIT = -1;
/** `schoolYears.id` is null when the lesson is deleted, directly or through an ancestor. */
const DEADLINE = sql<CalendarDate | null>`coalesce(${tasks.dueDate}, case when ${schoolYears.id} is not null then ${lessons.date} end)`;
const DEADLINE_ORDER = [
  sql`${DEADLINE} asc nulls last`,
  asc(tasks.createdAt),
  asc(sql`${tasks}.rowid`),
];

function selectTasks(
  { orm }: Database,
  condition: SQL,
  order = DEADLINE_ORDER,
  limit = NO_LIMIT,
): TaskDetails[] {
  return orm
    .select({
      task: tasks,
      deadline: DEADLINE,
      date: lessons.date,
      groupName: groups.name,
      yearId: schoolYears.id,
    })
    .from(tasks)
    .leftJoin(lessons, and(eq(lessons.id, tasks.lessonId), isNull(lessons.deletedAt)))
    .leftJoin(groups, and(eq(groups.id, lessons.groupId), isNull(groups.deletedAt)))
    .leftJoin(subjects, and(eq(subjects.id, groups.subjectId), isNull(subjects.deletedAt)))
    .leftJoin(schoolYears, and(eq(schoolYears.id, subjects.yearId), isNull(schoolYears.deletedAt)))
    .where(and(condition, isNull(tasks.deletedAt)))
    .orderBy(...order)
    .limit(limit)
    .all()
    .map(({ task, deadline, date, groupName, yearId }) => ({
      ...task,
      deadline,
      lesson: yearId && groupName ? { date, groupName } : null,
    }));
}

export function getTask(database: Database, taskId: string): TaskDetails | null {
  return selectTasks(database, eq(tasks.id, taskId))[0] ?? null;
}

/** Earliest deadline first; tasks without one last. */
export function listPendingTasks(database: Database): TaskDetails[] {
  return selectTasks(database, isNull(tasks.completedAt));
}

/** Pending and completed tasks. */
export function listLessonTasks(database: Database, lessonId: string | null): TaskDetails[] {
  return lessonId ? selectTasks(database, eq(tasks.lessonId, lessonId)) : [];
}

const taskSectionNames = ['overdue', 'today', 'upcoming', 'noDate', 'done'] as const;

export type TaskSectionName = (typeof taskSectionNames)[number];

export function getTaskSectionName(
  { deadline, completedAt }: TaskDetails,
  today: CalendarDate,
): TaskSectionName {
  if (completedAt !== null) return 'done';
  if (!deadline) return 'noDate';
  if (deadline === today) return 'today';
  return deadline < today ? 'overdue' : 'upcoming';
}

interface TaskSection {
  name: TaskSectionName;
  tasks: TaskDetails[];
  /** Greater than the length of `tasks` when completed tasks are left out. */
  taskCount: number;
}

/** The sections that have tasks, with the `maxCompletedCount` most recently completed ones. */
export function listTaskSections(
  database: Database,
  today: CalendarDate,
  maxCompletedCount = NO_LIMIT,
): TaskSection[] {
  const isCompleted = isNotNull(tasks.completedAt);
  const completedCount =
    database.orm
      .select({ rowCount: count() })
      .from(tasks)
      .where(and(isCompleted, isNull(tasks.deletedAt)))
      .get()?.rowCount ?? 0;
  const loadedTasks = [
    ...listPendingTasks(database),
    ...selectTasks(database, isCompleted, [desc(tasks.completedAt)], maxCompletedCount),
  ];
  return taskSectionNames
    .map((name) => {
      const sectionTasks = loadedTasks.filter((task) => getTaskSectionName(task, today) === name);
      return {
        name,
        tasks: sectionTasks,
        taskCount: name === 'done' ? completedCount : sectionTasks.length,
      };
    })
    .filter(({ taskCount }) => taskCount > 0);
}

function toColumns(
  database: Database,
  values: TaskValues,
): Pick<Task, 'title' | 'dueDate' | 'lessonId'> {
  const { title, dueDate = null, lessonKey } = taskSchema.parse(values);
  return { title, dueDate, lessonId: lessonKey ? ensureLesson(database, lessonKey) : null };
}

/** `id` makes a repeated request, such as a replayed voice action, detectable. */
export function createTask(database: Database, values: TaskValues, id?: string): string {
  return database.runTransaction((transaction) =>
    transaction.insert(tasks, { id, ...toColumns(database, values), createdAt: transaction.nowMs }),
  );
}

export function updateTask(database: Database, taskId: string, values: TaskValues): void {
  database.runTransaction((transaction) =>
    transaction.update(tasks, taskId, toColumns(database, values)),
  );
}

export function setTaskCompleted(database: Database, taskId: string, isCompleted: boolean): void {
  database.runTransaction((transaction) =>
    transaction.update(tasks, taskId, { completedAt: isCompleted ? transaction.nowMs : null }),
  );
}

export function deleteTask(database: Database, taskId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(tasks, taskId));
}

export function restoreTask(database: Database, taskId: string): void {
  database.runTransaction((transaction) => transaction.restore(tasks, taskId));
}
