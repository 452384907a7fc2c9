import { and, asc, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { addCalendarDays, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { i18n } from '@/core/i18n';

import {
  addMinutesToTime,
  getDurationMinutes,
  MIN_DATE,
  toMinuteOfDay,
  type TimeRange,
  type Validity,
} from './dateRanges';
import { periods, type Period } from './schema';
import { timeRangeShape } from './validation';

const MINUTES_PER_DAY = 24 * 60;

/** Consecutive periods, each starting when the previous one ends. */
export const schoolDaySchema = z
  .object({
    startTime: timeRangeShape.startTime,
    rows: z.array(z.object({ durationMinutes: z.int().positive(), isBreak: z.boolean() })).min(1),
  })
  .refine(
    ({ startTime, rows }) =>
      rows.reduce((minute, row) => minute + row.durationMinutes, toMinuteOfDay(startTime)) <
      MINUTES_PER_DAY,
    {
      path: ['startTime'],
      error: () => i18n.t('planner:error.dayTooLong'),
    },
  );

export type SchoolDay = z.infer<typeof schoolDaySchema>;

export type PeriodTimes = Pick<Period, 'startTime' | 'endTime' | 'isBreak'>;

export const TYPICAL_CLASS = { durationMinutes: 55, isBreak: false };
export const TYPICAL_BREAK = { durationMinutes: 30, isBreak: true };

const TYPICAL_SCHOOL_DAY: SchoolDay = {
  startTime: '08:30',
  rows: [
    TYPICAL_CLASS,
    TYPICAL_CLASS,
    TYPICAL_CLASS,
    TYPICAL_BREAK,
    TYPICAL_CLASS,
    TYPICAL_CLASS,
    TYPICAL_CLASS,
  ],
};

/** The periods of a school day from `validFrom` until the next schedule begins. */
interface BellSchedule {
  validFrom: CalendarDate | null;
  periods: PeriodTimes[];
}

function selectPeriods({ orm }: Database, yearId: string): Period[] {
  return orm
    .select()
    .from(periods)
    .where(and(eq(periods.yearId, yearId), isNull(periods.deletedAt)))
    .orderBy(asc(periods.validFrom), asc(periods.startTime))
    .all();
}

/** Chronological. */
export function listBellSchedules(database: Database, yearId: string): BellSchedule[] {
  const rows = selectPeriods(database, yearId);
  return [...new Set(rows.map(({ validFrom }) => validFrom))].map((validFrom) => ({
    validFrom,
    periods: rows
      .filter((row) => row.validFrom === validFrom)
      .map(({ startTime, endTime, isBreak }) => ({ startTime, endTime, isBreak })),
  }));
}

export function findPeriodsOn(schedules: BellSchedule[], date: CalendarDate): PeriodTimes[] {
  return schedules.findLast(({ validFrom }) => (validFrom ?? MIN_DATE) <= date)?.periods ?? [];
}

/** The periods in force on `date`, by default those that the year starts with. */
export function listPeriods(database: Database, yearId: string, date = MIN_DATE): PeriodTimes[] {
  return findPeriodsOn(listBellSchedules(database, yearId), date);
}

/** Describes the stored periods, or proposes a typical day when there are none. */
export function toSchoolDay(storedPeriods: PeriodTimes[]): SchoolDay {
  const [first] = storedPeriods;
  if (!first) return TYPICAL_SCHOOL_DAY;
  const rows = storedPeriods.map((period) => ({
    durationMinutes: getDurationMinutes(period),
    isBreak: period.isBreak,
  }));
  return { startTime: first.startTime, rows };
}

export function calculatePeriodTimes(schoolDay: SchoolDay): PeriodTimes[] {
  let endTime = schoolDay.startTime;
  return schoolDay.rows.map(({ durationMinutes, isBreak }) => {
    const startTime = endTime;
    endTime = addMinutesToTime(startTime, durationMinutes);
    return { startTime, endTime, isBreak };
  });
}

export function haveSamePeriods(first: PeriodTimes[], second: PeriodTimes[]): boolean {
  const serialize = (times: PeriodTimes[]): string =>
    times.map(({ startTime, endTime, isBreak }) => [startTime, endTime, isBreak]).join();
  return serialize(first) === serialize(second);
}

/** Puts `periodTimes` in force during `validity`, and keeps what applies before and after it. */
function replaceSchedules(
  schedules: BellSchedule[],
  periodTimes: PeriodTimes[],
  { validFrom, validUntil }: Validity,
): BellSchedule[] {
  const earlierSchedules = schedules.filter(
    (schedule) => (schedule.validFrom ?? MIN_DATE) < (validFrom ?? MIN_DATE),
  );
  const nextDate = validUntil && addCalendarDays(validUntil, 1);
  const laterSchedules = nextDate
    ? [
        { validFrom: nextDate, periods: findPeriodsOn(schedules, nextDate) },
        ...schedules.filter((schedule) => (schedule.validFrom ?? MIN_DATE) > nextDate),
      ]
    : [];
  return [
    ...earlierSchedules,
    { validFrom: earlierSchedules.length > 0 ? validFrom : null, periods: periodTimes },
    ...laterSchedules,
  ].filter(
    (schedule, index, all) => !haveSamePeriods(schedule.periods, all[index - 1]?.periods ?? []),
  );
}

export function savePeriods(
  database: Database,
  yearId: string,
  periodTimes: PeriodTimes[],
  validity: Validity = { validFrom: null, validUntil: null },
): void {
  const schedules = replaceSchedules(listBellSchedules(database, yearId), periodTimes, validity);
  const rows = schedules.flatMap(({ validFrom, periods: times }) =>
    times.map(({ startTime, endTime, isBreak }, index) => ({
      id: createDeterministicId('period', yearId, validFrom ?? '', String(index)),
      values: { yearId, startTime, endTime, isBreak, validFrom },
    })),
  );
  database.runTransaction((transaction) => {
    for (const { id } of selectPeriods(database, yearId)) {
      if (!rows.some((row) => row.id === id)) transaction.softDelete(periods, id);
    }
    for (const { id, values } of rows) transaction.upsert(periods, id, values);
  });
}

export function hasSameTimes(first: TimeRange, second: TimeRange): boolean {
  return first.startTime === second.startTime && first.endTime === second.endTime;
}

/** Moves a slot that fills the n-th class period, or the n-th break, to the new times of that period. */
export function retimeSlot<Slot extends TimeRange>(
  slot: Slot,
  oldPeriods: PeriodTimes[],
  newPeriods: PeriodTimes[],
): Slot {
  const oldPeriod = oldPeriods.find((period) => hasSameTimes(period, slot));
  if (!oldPeriod) return slot;
  const isSameKind = ({ isBreak }: PeriodTimes): boolean => isBreak === oldPeriod.isBreak;
  const newPeriod = newPeriods.filter(isSameKind)[oldPeriods.filter(isSameKind).indexOf(oldPeriod)];
  return newPeriod ? { ...slot, startTime: newPeriod.startTime, endTime: newPeriod.endTime } : slot;
}
