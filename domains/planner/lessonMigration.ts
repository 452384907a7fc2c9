import type { Database } from '@/core/db/database';

import { insertLesson, updateLesson } from './lessons';
import type { Occurrence } from './occurrences';
import { lessons, type Lesson, type TimetableSlot } from './schema';
import { isSlotValid } from './schoolCalendar';
import {
  isAvailable,
  listOccurrencesFrom,
  listTaskIds,
  listUnscheduledLessons,
  placePlans,
  queuePlans,
  sumShiftResults,
  writePlan,
  type ShiftResult,
} from './shifting';

/** Moves a pinned plan to the group's new class of the same date, or keeps it as a class of its own. */
function carryOverPin(database: Database, lesson: Lesson, sameDayClasses: Occurrence[]): void {
  const target =
    sameDayClasses.find(({ startTime }) => startTime === lesson.startTime) ?? sameDayClasses[0];
  if (!target)
    return database.runTransaction((transaction) => transaction.restore(lessons, lesson.id));
  writePlan(
    database,
    { lesson, taskIds: listTaskIds(database, lesson.id) },
    insertLesson(database, target),
  );
  updateLesson(database, target.key, { isPinned: true, isCancelled: lesson.isCancelled });
}

function carryOverCancellation(
  database: Database,
  lesson: Lesson,
  sameDayClasses: Occurrence[],
): void {
  const target = sameDayClasses.find(({ startTime }) => startTime === lesson.startTime);
  if (target) updateLesson(database, target.key, { isCancelled: true });
}

/** Deletes the rows of the classes that the timetable no longer has, carrying over their flags. */
function removeObsoleteLessons(
  database: Database,
  oldOccurrences: Occurrence[],
  slots: TimetableSlot[],
): void {
  const obsoleteLessons = oldOccurrences.flatMap(({ lesson, slotId, date, status }) => {
    const isObsolete =
      slotId &&
      status === 'planned' &&
      !slots.some((slot) => slot.id === slotId && isSlotValid(slot, date));
    return lesson && isObsolete ? lesson : [];
  });
  database.runTransaction((transaction) =>
    obsoleteLessons.forEach(({ id }) => transaction.softDelete(lessons, id)),
  );
  for (const lesson of obsoleteLessons.filter(
    ({ isPinned, isCancelled }) => isPinned || isCancelled,
  )) {
    const sameDayClasses = listOccurrencesFrom(database, lesson.groupId, lesson.date ?? '').filter(
      (occurrence) => occurrence.date === lesson.date && !occurrence.lesson,
    );
    if (lesson.isPinned) carryOverPin(database, lesson, sameDayClasses);
    else carryOverCancellation(database, lesson, sameDayClasses);
  }
}

function listKeys(occurrences: Occurrence[]): string {
  return occurrences.map(({ key }) => key).join();
}

/** The plan of the group's n-th old class goes to its n-th new class. */
function migratePlans(
  database: Database,
  groupId: string,
  oldOccurrences: Occurrence[],
  startDateTime: string,
): ShiftResult {
  const oldClassCount = oldOccurrences.filter(isAvailable).length;
  const unscheduledPlans = listUnscheduledLessons(database, groupId).map((lesson) => ({
    lesson,
    taskIds: listTaskIds(database, lesson.id),
    minIndex: oldClassCount,
  }));
  const queue = [...queuePlans(database, oldOccurrences, 0), ...unscheduledPlans];
  return placePlans(
    database,
    groupId,
    queue,
    listOccurrencesFrom(database, groupId, startDateTime).filter(isAvailable),
  );
}

/** A group's classes from `startDateTime` on, read before its timetable changes. */
interface GroupSchedule {
  groupId: string;
  startDateTime: string;
  occurrences: Occurrence[];
}

/** Moves the lessons of `oldSchedule` onto the classes of `newSlots`, which are already stored. */
export function migrateLessons(
  database: Database,
  oldSchedule: GroupSchedule,
  newSlots: TimetableSlot[],
): ShiftResult {
  const { groupId, startDateTime, occurrences } = oldSchedule;
  removeObsoleteLessons(database, occurrences, newSlots);
  const isUnchanged =
    listKeys(occurrences) === listKeys(listOccurrencesFrom(database, groupId, startDateTime));
  return isUnchanged
    ? sumShiftResults([])
    : migratePlans(database, groupId, occurrences, startDateTime);
}
