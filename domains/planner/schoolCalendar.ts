import { and, eq, gte, isNull, lte } from 'drizzle-orm';

import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { listTerms } from '@/domains/school/queries';
import { schoolYears, type SchoolYear, type Term } from '@/domains/school/schema';

import { containsDate, type DateRange } from './dateRanges';
import { calendarEvents, timetableSlots, type CalendarEvent, type TimetableSlot } from './schema';

/** What decides which slots take place on the dates of one range. */
export interface SchoolCalendar {
  years: { year: SchoolYear; terms: Term[]; slots: TimetableSlot[] }[];
  events: CalendarEvent[];
}

export type DayOff =
  | { reason: 'holiday'; event: CalendarEvent }
  | { reason: 'betweenTerms'; year: SchoolYear; nextTerm: Term | undefined }
  | { reason: 'outsideYear' };

export function listSlots({ orm }: Database, yearId: string): TimetableSlot[] {
  return orm
    .select()
    .from(timetableSlots)
    .where(and(eq(timetableSlots.yearId, yearId), isNull(timetableSlots.deletedAt)))
    .all();
}

export function loadSchoolCalendar(
  database: Database,
  { startDate, endDate }: DateRange,
): SchoolCalendar {
  const years = database.orm
    .select()
    .from(schoolYears)
    .where(
      and(
        gte(schoolYears.endDate, startDate),
        lte(schoolYears.startDate, endDate),
        isNull(schoolYears.deletedAt),
      ),
    )
    .all()
    .map((year) => ({
      year,
      terms: listTerms(database, year.id),
      slots: listSlots(database, year.id),
    }));
  const events = database.orm
    .select()
    .from(calendarEvents)
    .where(
      and(
        gte(calendarEvents.endDate, startDate),
        lte(calendarEvents.startDate, endDate),
        isNull(calendarEvents.deletedAt),
      ),
    )
    .all();
  return { years, events };
}

function isInTerm(terms: Term[], date: CalendarDate): boolean {
  return terms.length === 0 || terms.some((term) => containsDate(term, date));
}

/** Returns why `date` has no classes, or null when it is a school day. */
export function findDayOff({ years, events }: SchoolCalendar, date: CalendarDate): DayOff | null {
  const holiday = events.find((event) => event.kind === 'holiday' && containsDate(event, date));
  if (holiday) return { reason: 'holiday', event: holiday };
  const runningYears = years.filter(({ year }) => containsDate(year, date));
  const [entry] = runningYears;
  if (!entry) return { reason: 'outsideYear' };
  if (runningYears.some(({ terms }) => isInTerm(terms, date))) return null;
  const nextTerm = entry.terms.find(({ startDate }) => startDate > date);
  return { reason: 'betweenTerms', year: entry.year, nextTerm };
}

export function isSlotValid(slot: TimetableSlot, date: CalendarDate): boolean {
  return (slot.validFrom ?? date) <= date && date <= (slot.validUntil ?? date);
}

/** The slots that take place on `date`, whose ISO weekday is `weekday`. */
export function findSlotsOn(
  calendar: SchoolCalendar,
  date: CalendarDate,
  weekday: number,
): TimetableSlot[] {
  if (findDayOff(calendar, date)) return [];
  return calendar.years
    .filter(({ year, terms }) => containsDate(year, date) && isInTerm(terms, date))
    .flatMap(({ slots }) =>
      slots.filter((slot) => slot.weekday === weekday && isSlotValid(slot, date)),
    );
}
