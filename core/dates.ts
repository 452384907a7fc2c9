import { addDays, format, parseISO } from 'date-fns';

/** A local calendar date, `yyyy-MM-dd`. String order is chronological order. */
export type CalendarDate = string;

/** A local time of day, `HH:mm`. String order is chronological order. */
export type TimeOfDay = string;

export function toCalendarDate(date: Date | number): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function toTimeOfDay(date: Date | number): TimeOfDay {
  return format(date, 'HH:mm');
}

export function toLocalDate(date: CalendarDate, time: TimeOfDay = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}
