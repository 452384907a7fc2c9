import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { addCalendarDays, toCalendarDate, toTimeOfDay, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { listGroups } from '@/domains/school/queries';

import { areOverlapping } from './dateRanges';
import { insertLesson, updateLesson } from './lessons';
import type { Occurrence } from './occurrences';
import { savePeriods, type PeriodTimes } from './periods';
import {
  lessons,
  periods,
  slotKinds,
  timetableSlots,
  type Lesson,
  type TimetableSlot,
} from './schema';
import { isSlotValid, listSlots } from './schoolCalendar';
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
import { createLessonScopes, runUndoable, type Undoable } from './undo';
import { timeRangeShape, validateTimeRange } from './validation';

export const slotSchema = z
  .object({
    kind: z.enum(slotKinds),
    groupId: z.string().nullable(),
    title: z.string().trim().max(MAX_TITLE_LENGTH),
    weekday: z.int().min(1).max(7),
    ...timeRangeShape,
    room: z.string().trim().max(MAX_TITLE_LENGTH),
  })
  .superRefine(validateTimeRange);

/** A weekly slot without validity dates, as the editor holds it. */
export type SlotDraft = z.infer<typeof slotSchema>;

function toDraft({
  kind,
  groupId,
  title,
  weekday,
  startTime,
  endTime,
  room,
}: SlotDraft): SlotDraft {
  return { kind, groupId, title, weekday, startTime, endTime, room };
}

function areSlotsEqual(first: SlotDraft, second: SlotDraft): boolean {
  return JSON.stringify(toDraft(first)) === JSON.stringify(toDraft(second));
}

/** The name of a slot without a group. */
export function formatSlotTitle({ kind, title }: Pick<SlotDraft, 'kind' | 'title'>): string {
  return title || i18n.t(`planner:slotKind.${kind}`);
}

export function findOverlappingSlots(slots: SlotDraft[]): SlotDraft[] {
  return slots.filter((slot) =>
    slots.some(
      (other) => other !== slot && other.weekday === slot.weekday && areOverlapping(slot, other),
    ),
  );
}

/** Leaves out the slots of deleted groups, which return when their group is restored. */
function listVisibleSlots(database: Database, yearId: string): TimetableSlot[] {
  const groupIds = listGroups(database, yearId).map(({ id }) => id);
  return listSlots(database, yearId).filter(
    ({ kind, groupId }) => kind !== 'class' || groupIds.includes(groupId ?? ''),
  );
}

export interface Timetable {
  /** The latest version of the timetable, which lasts until the end of the year. */
  slots: SlotDraft[];
  /** When that version takes effect, or null when the timetable has never changed. */
  lastChangeDate: CalendarDate | null;
  hasHistory: boolean;
}

export function getTimetable(database: Database, yearId: string): Timetable {
  const slots = listVisibleSlots(database, yearId);
  const changeDates = slots.flatMap(({ validFrom, validUntil }) =>
    validUntil ? addCalendarDays(validUntil, 1) : (validFrom ?? []),
  );
  return {
    slots: slots.filter(({ validUntil }) => validUntil === null).map(toDraft),
    lastChangeDate: changeDates.sort().at(-1) ?? null,
    hasHistory: slots.length > 0,
  };
}

/** Makes `drafts` the timetable from `fromDate` on, keeping the slots that do not change. */
function replaceSlots(
  database: Database,
  yearId: string,
  drafts: SlotDraft[],
  fromDate: CalendarDate | null,
): void {
  const newDrafts = [...drafts];
  const affectedSlots = listVisibleSlots(database, yearId).filter(
    ({ validUntil }) => !fromDate || !validUntil || validUntil >= fromDate,
  );
  database.runTransaction((transaction) => {
    for (const slot of affectedSlots) {
      const draftIndex = slot.validUntil
        ? -1
        : newDrafts.findIndex((draft) => areSlotsEqual(draft, slot));
      const startsEarlier = fromDate !== null && (slot.validFrom ?? '') < fromDate;
      if (draftIndex >= 0) {
        newDrafts.splice(draftIndex, 1);
        if (!startsEarlier && slot.validFrom !== fromDate)
          transaction.update(timetableSlots, slot.id, { validFrom: fromDate });
      } else if (startsEarlier) {
        transaction.update(timetableSlots, slot.id, { validUntil: addCalendarDays(fromDate, -1) });
      } else {
        transaction.softDelete(timetableSlots, slot.id);
      }
    }
    transaction.insertMany(
      timetableSlots,
      newDrafts.map((draft) => ({ ...slotSchema.parse(draft), yearId, validFrom: fromDate })),
    );
  });
}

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

/**
 * Replaces the timetable from `fromDate` on, or for the whole year when it is null. Lessons that
 * began before now, or before `fromDate`, stay as they are.
 */
export function saveTimetable(
  database: Database,
  yearId: string,
  draft: { slots: SlotDraft[]; periods: PeriodTimes[] },
  fromDate: CalendarDate | null,
): Undoable<ShiftResult> {
  const groupIds = listGroups(database, yearId).map(({ id }) => id);
  const scopes = [
    { table: periods, condition: eq(periods.yearId, yearId) },
    { table: timetableSlots, condition: eq(timetableSlots.yearId, yearId) },
    ...createLessonScopes(database, groupIds),
  ];
  return runUndoable(database, scopes, ({ nowMs }) => {
    const now = `${toCalendarDate(nowMs)}T${toTimeOfDay(nowMs)}`;
    const startDateTime = fromDate && fromDate > now ? fromDate : now;
    const oldSchedules = groupIds.map((groupId) => ({
      groupId,
      occurrences: listOccurrencesFrom(database, groupId, startDateTime),
    }));
    savePeriods(database, yearId, draft.periods);
    replaceSlots(database, yearId, draft.slots, fromDate);
    const slots = listSlots(database, yearId);
    const results = oldSchedules.flatMap(({ groupId, occurrences }) => {
      removeObsoleteLessons(database, occurrences, slots);
      const isUnchanged =
        listKeys(occurrences) === listKeys(listOccurrencesFrom(database, groupId, startDateTime));
      return isUnchanged ? [] : migratePlans(database, groupId, occurrences, startDateTime);
    });
    return sumShiftResults(results);
  });
}
