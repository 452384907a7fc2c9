import { and, asc, eq, isNull } from 'drizzle-orm';
import { generateNKeysBetween } from 'fractional-indexing';

import type { Database } from '@/core/db/database';

import {
  EMPTY_CONTENT,
  getPlanContent,
  hasPlanContent,
  insertLesson,
  updateLesson,
} from './lessons';
import {
  getStartDateTime,
  isTakingPlace,
  listGroupOccurrences,
  requireOccurrence,
  type Occurrence,
} from './occurrences';
import { lessons, tasks, type Lesson } from './schema';
import { createLessonScopes, runUndoable, type Undoable } from './undo';

/** A plan to move, with the index of the earliest class that it may take. */
interface QueuedPlan {
  lesson: Lesson;
  taskIds: string[];
  minIndex: number;
}

export interface ShiftResult {
  movedCount: number;
  /** Moved plans for which the year has no class left. */
  overflowCount: number;
}

export function sumShiftResults(results: ShiftResult[]): ShiftResult {
  return {
    movedCount: results.reduce((sum, { movedCount }) => sum + movedCount, 0),
    overflowCount: results.reduce((sum, { overflowCount }) => sum + overflowCount, 0),
  };
}

/** A pinned or started lesson neither gives its plan away nor takes another. */
export function isMovable({ lesson, status }: Occurrence): boolean {
  return status === 'planned' && !lesson?.isPinned;
}

export function isAvailable(occurrence: Occurrence): boolean {
  return isMovable(occurrence) && isTakingPlace(occurrence);
}

export function listTaskIds({ orm }: Database, lessonId: string): string[] {
  return orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.lessonId, lessonId), isNull(tasks.deletedAt)))
    .all()
    .map(({ id }) => id);
}

/** The group's plans without a date, in order. */
export function listUnscheduledLessons({ orm }: Database, groupId: string): Lesson[] {
  return orm
    .select()
    .from(lessons)
    .where(and(eq(lessons.groupId, groupId), isNull(lessons.date), isNull(lessons.deletedAt)))
    .orderBy(asc(lessons.sortKey), asc(lessons.id))
    .all();
}

export function listOccurrencesFrom(
  database: Database,
  groupId: string,
  startDateTime: string,
): Occurrence[] {
  return listGroupOccurrences(database, groupId).filter(
    (occurrence) => getStartDateTime(occurrence) >= startDateTime,
  );
}

/**
 * Queues each movable plan for the available class `offset` classes after its own. A plan whose
 * class does not take place is queued for the next available one.
 */
export function queuePlans(
  database: Database,
  occurrences: Occurrence[],
  offset: number,
): QueuedPlan[] {
  const queue: QueuedPlan[] = [];
  let classIndex = 0;
  for (const occurrence of occurrences.filter(isMovable)) {
    const { lesson } = occurrence;
    const taskIds = lesson ? listTaskIds(database, lesson.id) : [];
    if (lesson && (hasPlanContent(lesson) || taskIds.length > 0)) {
      queue.push({
        lesson,
        taskIds,
        minIndex: classIndex + (isTakingPlace(occurrence) ? offset : 0),
      });
    }
    if (isTakingPlace(occurrence)) classIndex++;
  }
  return queue;
}

/** Writes the plan's content and task links into the lesson row `targetId`. */
export function writePlan(
  database: Database,
  { lesson, taskIds }: Omit<QueuedPlan, 'minIndex'>,
  targetId: string,
): void {
  database.runTransaction((transaction) => {
    transaction.update(lessons, targetId, getPlanContent(lesson));
    for (const taskId of taskIds) transaction.update(tasks, taskId, { lessonId: targetId });
  });
}

function clearSource(database: Database, lesson: Lesson): void {
  database.runTransaction((transaction) =>
    lesson.date
      ? transaction.update(lessons, lesson.id, EMPTY_CONTENT)
      : transaction.softDelete(lessons, lesson.id),
  );
}

/** Stores the plans, in order, before the group's other unscheduled plans. */
function storeOverflow(database: Database, groupId: string, plans: QueuedPlan[]): void {
  const nextSortKey = listUnscheduledLessons(database, groupId)[0]?.sortKey ?? null;
  const sortKeys = generateNKeysBetween(null, nextSortKey, plans.length);
  database.runTransaction((transaction) =>
    plans.forEach((plan, index) =>
      writePlan(database, plan, transaction.insert(lessons, { groupId, sortKey: sortKeys[index] })),
    ),
  );
}

/** Gives each plan the first of `targets` at or after its `minIndex` that follows the previous plan. */
export function placePlans(
  database: Database,
  groupId: string,
  queue: QueuedPlan[],
  targets: Occurrence[],
): ShiftResult {
  let previousIndex = -1;
  const moves = queue
    .map((plan) => {
      previousIndex = Math.max(plan.minIndex, previousIndex + 1);
      return { plan, target: targets[previousIndex] };
    })
    .filter(({ plan, target }) => target?.lesson?.id !== plan.lesson.id);
  const overflow = moves.filter(({ target }) => !target).map(({ plan }) => plan);

  database.runTransaction(() => {
    for (const { plan } of moves) clearSource(database, plan.lesson);
    for (const { plan, target } of moves) {
      if (target) writePlan(database, plan, target.lesson?.id ?? insertLesson(database, target));
    }
    storeOverflow(database, groupId, overflow);
  });
  // A plan that changes row but not date and time, as after a change of room, has not moved.
  const rescheduledMoves = moves.filter(
    ({ plan: { lesson }, target }) =>
      target?.date !== lesson.date || target.startTime !== lesson.startTime,
  );
  return { movedCount: rescheduledMoves.length, overflowCount: overflow.length };
}

/** Shifts the group's plans from `startDateTime` on. An `offset` of 0 moves only what has to move. */
export function shiftPlans(
  database: Database,
  groupId: string,
  startDateTime: string,
  offset: number,
): ShiftResult {
  const occurrences = listOccurrencesFrom(database, groupId, startDateTime);
  return placePlans(
    database,
    groupId,
    queuePlans(database, occurrences, offset),
    occurrences.filter(isAvailable),
  );
}

/** Moves the plan of this occurrence, and the group's later plans, to the next classes. */
export function movePlansForward(database: Database, key: string): Undoable<ShiftResult> {
  const occurrence = requireOccurrence(database, key);
  const groupId = occurrence.group.id;
  return runUndoable(database, createLessonScopes(database, [groupId]), () =>
    shiftPlans(database, groupId, getStartDateTime(occurrence), isTakingPlace(occurrence) ? 1 : 0),
  );
}

export function cancelClass(
  database: Database,
  key: string,
  shouldMovePlans: boolean,
): Undoable<ShiftResult> {
  const occurrence = requireOccurrence(database, key);
  const groupId = occurrence.group.id;
  return runUndoable(database, createLessonScopes(database, [groupId]), () => {
    updateLesson(database, key, { isCancelled: true, ...(shouldMovePlans && { isPinned: false }) });
    return shouldMovePlans
      ? shiftPlans(database, groupId, getStartDateTime(occurrence), 0)
      : sumShiftResults([]);
  });
}

/** Plans that overflowed the year, after those whose date has become a day off. */
export function listPlansWithoutClass(database: Database, groupId: string): Lesson[] {
  const onDaysOff = listGroupOccurrences(database, groupId).flatMap(({ lesson, isOnDayOff }) =>
    lesson && isOnDayOff && hasPlanContent(lesson) ? lesson : [],
  );
  return [...onDaysOff, ...listUnscheduledLessons(database, groupId)];
}

/** The group's classes from `startDateTime` on that take place and have no plan. */
export function listFreeClasses(
  database: Database,
  groupId: string,
  startDateTime: string,
): Occurrence[] {
  return listOccurrencesFrom(database, groupId, startDateTime).filter(
    (occurrence) =>
      occurrence.status === 'planned' &&
      isTakingPlace(occurrence) &&
      !hasPlanContent(occurrence.lesson),
  );
}

/** Moves one plan to a class without one. */
export function schedulePlan(
  database: Database,
  lesson: Lesson,
  target: Occurrence,
): Undoable<ShiftResult> {
  const plan = { lesson, taskIds: listTaskIds(database, lesson.id), minIndex: 0 };
  return runUndoable(database, createLessonScopes(database, [lesson.groupId]), () =>
    placePlans(database, lesson.groupId, [plan], [target]),
  );
}

function appendText(existingText: string | undefined, text: string): string {
  return [existingText?.trim(), text].filter(Boolean).join('\n\n');
}

/** Adds the plan and homework after the target's own. The unit belongs to one group, so it stays. */
export function copyPlan(database: Database, source: Lesson, target: Occurrence): Undoable<void> {
  return runUndoable(database, createLessonScopes(database, [target.group.id]), () =>
    updateLesson(database, target.key, {
      plan: appendText(target.lesson?.plan, source.plan),
      homework: appendText(target.lesson?.homework, source.homework),
    }),
  );
}
