import {
  differenceInMinutes,
  eachDayOfInterval,
  endOfMonth,
  getISODay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
  type TimeOfDay,
} from '@/core/dates';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Inclusive dates. Null stands for the start or the end of the year. */
export interface Validity {
  validFrom: CalendarDate | null;
  validUntil: CalendarDate | null;
}

/** Dates that sort before and after every date of a year. */
export const MIN_DATE = '0000-01-01';
export const MAX_DATE = '9999-12-31';

/** `endTime` is exclusive. */
export interface TimeRange {
  startTime: TimeOfDay;
  endTime: TimeOfDay;
}

export function containsDate(range: DateRange, date: CalendarDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function containsTime(range: TimeRange, time: TimeOfDay): boolean {
  return range.startTime <= time && time < range.endTime;
}

export function areOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startTime < second.endTime && second.startTime < first.endTime;
}

export function compareStartTimes(first: TimeRange, second: TimeRange): number {
  return toMinuteOfDay(first.startTime) - toMinuteOfDay(second.startTime);
}

export function createDayRange(date: CalendarDate): DateRange {
  return { startDate: date, endDate: date };
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  return eachDayOfInterval({ start: toLocalDate(startDate), end: toLocalDate(endDate) }).map(
    toCalendarDate,
  );
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return getISODay(toLocalDate(date));
}

export function isWeekend(weekday: number): boolean {
  return weekday > 5;
}

export function getWeekRange(date: CalendarDate): DateRange {
  const startDate = toCalendarDate(startOfISOWeek(toLocalDate(date)));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}

/** The whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: CalendarDate): DateRange {
  const localDate = toLocalDate(date);
  return {
    startDate: getWeekRange(toCalendarDate(startOfMonth(localDate))).startDate,
    endDate: getWeekRange(toCalendarDate(endOfMonth(localDate))).endDate,
  };
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Stops at 23:59. */
export function addMinutesToTime(time: TimeOfDay, minuteCount: number): TimeOfDay {
  const minute = Math.min(toMinuteOfDay(time) + minuteCount, LAST_MINUTE_OF_DAY);
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function getDurationMinutes({ startTime, endTime }: TimeRange): number {
  return toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

export function countMinutesUntil(date: CalendarDate, time: TimeOfDay, nowMs: number): number {
  return differenceInMinutes(toLocalDate(date, time), nowMs, { roundingMethod: 'ceil' });
}

/** The date of `range` that is nearest to `date`. */
export function clampDate(range: DateRange, date: CalendarDate): CalendarDate {
  if (date < range.startDate) return range.startDate;
  return date > range.endDate ? range.endDate : date;
}
