import { and, between, eq, inArray, isNull, max, min, type SQL } from 'drizzle-orm';

import { toCalendarDate, toTimeOfDay, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';
import { getGroup, listGroups, type GroupDetails } from '@/domains/school/queries';

import {
  containsTime,
  createDayRange,
  getWeekday,
  listDates,
  type DateRange,
  type TimeRange,
} from './dateRanges';
import {
  lessonProgress,
  lessons,
  type Lesson,
  type LessonProgress,
  type TimetableSlot,
} from './schema';
import { findDayOff, findSlotsOn, loadSchoolCalendar, type SchoolCalendar } from './schoolCalendar';

/** One class of one group, computed from a slot or stored as a lesson row. */
export interface Occurrence extends TimeRange {
  /** Identifies the occurrence before and after its row is created. */
  key: string;
  group: GroupDetails;
  /** Null in an extra class. */
  slotId: string | null;
  date: CalendarDate;
  room: string;
  /** Null until something is written. */
  lesson: Lesson | null;
  progress: LessonProgress | null;
  status: LessonProgress['status'];
  isCancelled: boolean;
  /** True when the row was written before its date became a day without classes. */
  isOnDayOff: boolean;
}

interface LessonRow {
  lesson: Lesson;
  progress: LessonProgress | null;
}

const KEY_SEPARATOR = '_';

function createSlotKey(slotId: string, date: CalendarDate): string {
  return `${slotId}${KEY_SEPARATOR}${date}`;
}

export function createLessonId(slotId: string, date: CalendarDate): string {
  return createDeterministicId('lesson', slotId, date);
}

function selectLessonRows({ orm }: Database, condition: SQL | undefined): LessonRow[] {
  return orm
    .select({ lesson: lessons, progress: lessonProgress })
    .from(lessons)
    .leftJoin(
      lessonProgress,
      and(eq(lessonProgress.lessonId, lessons.id), isNull(lessonProgress.deletedAt)),
    )
    .where(and(condition, isNull(lessons.deletedAt)))
    .all();
}

function convertRow(
  { lesson, progress }: LessonRow,
  group: GroupDetails | null | undefined,
  calendar: SchoolCalendar,
): Occurrence | null {
  const { slotId, date, startTime, endTime, room, isCancelled } = lesson;
  if (!group || !date || !startTime || !endTime) return null;
  const status = progress?.status ?? 'planned';
  const key = slotId ? createSlotKey(slotId, date) : lesson.id;
  const isOnDayOff = !!slotId && status === 'planned' && !!findDayOff(calendar, date);
  return {
    key,
    group,
    slotId,
    date,
    startTime,
    endTime,
    room,
    lesson,
    progress,
    status,
    isCancelled,
    isOnDayOff,
  };
}

function convertSlot(slot: TimetableSlot, group: GroupDetails, date: CalendarDate): Occurrence {
  const { id: slotId, startTime, endTime, room } = slot;
  return {
    key: createSlotKey(slotId, date),
    group,
    slotId,
    date,
    startTime,
    endTime,
    room,
    lesson: null,
    progress: null,
    status: 'planned',
    isCancelled: false,
    isOnDayOff: false,
  };
}

/** String order of the result is chronological order. */
export function getStartDateTime({ date, startTime }: Occurrence): string {
  return `${date}T${startTime}`;
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return getStartDateTime(first) + first.key < getStartDateTime(second) + second.key ? -1 : 1;
}

/** A stored row replaces the computed occurrence of its slot, or of its group at the same time. */
function isStored(computed: Occurrence, stored: Occurrence[]): boolean {
  return stored.some(
    ({ key, group, date, startTime }) =>
      date === computed.date &&
      (key === computed.key ||
        (group.id === computed.group.id && startTime === computed.startTime)),
  );
}

/** Chronological. Includes cancelled classes and rows on days off. */
export function buildOccurrences(
  database: Database,
  calendar: SchoolCalendar,
  range: DateRange,
  groups = calendar.years.flatMap(({ year }) => listGroups(database, year.id)),
): Occurrence[] {
  const groupsById = new Map<string | null, GroupDetails>(groups.map((group) => [group.id, group]));
  const rows = selectLessonRows(
    database,
    and(
      inArray(
        lessons.groupId,
        groups.map(({ id }) => id),
      ),
      between(lessons.date, range.startDate, range.endDate),
    ),
  );
  const stored = rows.flatMap(
    (row) => convertRow(row, groupsById.get(row.lesson.groupId), calendar) ?? [],
  );
  const computed = listDates(range).flatMap((date) =>
    findSlotsOn(calendar, date, getWeekday(date)).flatMap((slot) => {
      const group = groupsById.get(slot.groupId);
      return group ? convertSlot(slot, group, date) : [];
    }),
  );
  return [...stored, ...computed.filter((occurrence) => !isStored(occurrence, stored))].sort(
    compareOccurrences,
  );
}

export function isTakingPlace({ isCancelled, isOnDayOff }: Occurrence): boolean {
  return !isCancelled && !isOnDayOff;
}

/** The classes that take place in `range`, in chronological order. */
export function listOccurrences(database: Database, range: DateRange): Occurrence[] {
  return buildOccurrences(database, loadSchoolCalendar(database, range), range).filter(
    isTakingPlace,
  );
}

/** Includes cancelled classes, rows on days off and rows outside the dates of the group's year. */
export function listGroupOccurrences(database: Database, groupId: string): Occurrence[] {
  const group = getGroup(database, groupId);
  if (!group) return [];
  const stored = database.orm
    .select({ firstDate: min(lessons.date), lastDate: max(lessons.date) })
    .from(lessons)
    .where(eq(lessons.groupId, groupId))
    .get();
  const { startDate, endDate } = group.year;
  const range = {
    startDate: stored?.firstDate && stored.firstDate < startDate ? stored.firstDate : startDate,
    endDate: stored?.lastDate && stored.lastDate > endDate ? stored.lastDate : endDate,
  };
  return buildOccurrences(database, loadSchoolCalendar(database, range), range, [group]);
}

/** Finds an occurrence by its `key` or by the id of its lesson row. */
export function getOccurrence(database: Database, keyOrLessonId: string): Occurrence | null {
  const [slotId = '', slotDate] = keyOrLessonId.split(KEY_SEPARATOR);
  const lessonId = slotDate ? createLessonId(slotId, slotDate) : keyOrLessonId;
  const [row] = selectLessonRows(database, eq(lessons.id, lessonId));
  if (row?.lesson.date) {
    const calendar = loadSchoolCalendar(database, createDayRange(row.lesson.date));
    return convertRow(row, getGroup(database, row.lesson.groupId), calendar);
  }
  if (!slotDate) return null;
  return (
    listOccurrences(database, createDayRange(slotDate)).find(({ key }) => key === keyOrLessonId) ??
    null
  );
}

/** Like `getOccurrence`, for writes. Sync can remove a class while its screen is open. */
export function requireOccurrence(database: Database, keyOrLessonId: string): Occurrence {
  const occurrence = getOccurrence(database, keyOrLessonId);
  if (!occurrence) throw new UserFacingError(i18n.t('planner:error.classMissing'));
  return occurrence;
}

export interface AdjacentOccurrences {
  previous: Occurrence | null;
  next: Occurrence | null;
}

/** The group's classes before and after an occurrence, skipping those that do not take place. */
export function getAdjacentOccurrences(
  database: Database,
  keyOrLessonId: string,
): AdjacentOccurrences {
  const occurrence = getOccurrence(database, keyOrLessonId);
  if (!occurrence) return { previous: null, next: null };
  const others = listGroupOccurrences(database, occurrence.group.id).filter(
    (other) => other.key !== occurrence.key && isTakingPlace(other),
  );
  return {
    previous: others.findLast((other) => compareOccurrences(other, occurrence) < 0) ?? null,
    next: others.find((other) => compareOccurrences(other, occurrence) > 0) ?? null,
  };
}

export interface CurrentLesson {
  occurrence: Occurrence;
  /** False when the class starts later today. */
  isNow: boolean;
}

/** The class under way at `nowMs`, else the next one of that day, else null. */
export function getCurrentLesson(database: Database, nowMs: number): CurrentLesson | null {
  const time = toTimeOfDay(nowMs);
  const occurrence = listOccurrences(database, createDayRange(toCalendarDate(nowMs))).find(
    ({ group, endTime }) => !group.year.isArchived && time < endTime,
  );
  return occurrence ? { occurrence, isNow: containsTime(occurrence, time) } : null;
}
