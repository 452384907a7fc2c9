import { and, count, desc, eq, inArray, isNull, lte } from 'drizzle-orm';

import { addCalendarDays, toCalendarDate, toTimeOfDay, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { getCurrentYear, listGroups, type GroupDetails } from '@/domains/school/queries';
import { listUnits } from '@/domains/units/queries';
import { units, type Unit } from '@/domains/units/schema';

import {
  isTakingPlace,
  listGroupOccurrences,
  listOccurrences,
  type Occurrence,
} from './occurrences';
import { lessons } from './schema';
import { listUnscheduledLessons } from './shifting';

const SEARCH_STEP_DAY_COUNT = 7;

/** The first class of the current year after `today`. */
export function findNextClassAfter(database: Database, today: CalendarDate): Occurrence | null {
  const year = getCurrentYear(database, today);
  if (!year) return null;
  let startDate = today < year.startDate ? year.startDate : addCalendarDays(today, 1);
  while (startDate <= year.endDate) {
    const endDate = addCalendarDays(startDate, SEARCH_STEP_DAY_COUNT - 1);
    const occurrence = listOccurrences(database, { startDate, endDate }).find(
      ({ group }) => group.year.id === year.id,
    );
    if (occurrence) return occurrence;
    startDate = addCalendarDays(endDate, 1);
  }
  return null;
}

/** The group's classes that take place and have not ended at `nowMs`. */
export function listUpcomingClasses(
  database: Database,
  groupId: string,
  nowMs: number,
): Occurrence[] {
  const now = `${toCalendarDate(nowMs)}T${toTimeOfDay(nowMs)}`;
  return listGroupOccurrences(database, groupId).filter(
    (occurrence) => isTakingPlace(occurrence) && `${occurrence.date}T${occurrence.endTime}` > now,
  );
}

interface UnitProgress {
  /** The unit of the group's latest lesson that has one. */
  currentUnit: Unit | null;
  /** Position of `currentUnit` from 1, or 0 without one. */
  unitNumber: number;
  unitCount: number;
}

export function getUnitProgress(
  database: Database,
  groupId: string,
  date: CalendarDate,
): UnitProgress {
  const groupUnits = listUnits(database, groupId);
  const latest = database.orm
    .select({ unitId: units.id })
    .from(lessons)
    .innerJoin(units, and(eq(units.id, lessons.unitId), isNull(units.deletedAt)))
    .where(and(eq(lessons.groupId, groupId), lte(lessons.date, date), isNull(lessons.deletedAt)))
    .orderBy(desc(lessons.date), desc(lessons.startTime))
    .limit(1)
    .get();
  const unitIndex = groupUnits.findIndex(({ id }) => id === latest?.unitId);
  return {
    currentUnit: groupUnits[unitIndex] ?? null,
    unitNumber: unitIndex + 1,
    unitCount: groupUnits.length,
  };
}

export function countLessons({ orm }: Database, groupIds: string[]): number {
  const isMatch = and(inArray(lessons.groupId, groupIds), isNull(lessons.deletedAt));
  return orm.select({ rowCount: count() }).from(lessons).where(isMatch).get()?.rowCount ?? 0;
}

/** The groups that have plans for which the year has no class left. */
export function listOverflowingGroups(
  database: Database,
  yearId: string,
): { group: GroupDetails; planCount: number }[] {
  return listGroups(database, yearId)
    .map((group) => ({ group, planCount: listUnscheduledLessons(database, group.id).length }))
    .filter(({ planCount }) => planCount > 0);
}
