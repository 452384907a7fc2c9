import { addCalendarDays, toLocalDate, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { getLanguage, i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import type { SchoolYear, Term } from '@/domains/school/schema';

import {
  areOverlapping,
  compareStartTimes,
  containsDate,
  getWeekday,
  isWeekend,
  listDates,
  type DateRange,
  type TimeRange,
} from './dateRanges';
import { hasPlanContent } from './lessons';
import { buildOccurrences, type Occurrence } from './occurrences';
import { listPeriods, type PeriodTimes } from './periods';
import type { CalendarEvent, TimetableSlot } from './schema';
import {
  findDayOff,
  findSlotsOn,
  loadSchoolCalendar,
  type DayOff,
  type SchoolCalendar,
} from './schoolCalendar';
import { formatSlotTitle } from './timetable';

type AgendaSource =
  | { type: 'class'; occurrence: Occurrence }
  | { type: 'slot'; slot: TimetableSlot }
  | { type: 'meeting'; event: CalendarEvent };

/** Anything with a time of day: a class, a slot without a group, or a meeting. */
export type AgendaItem = AgendaSource & TimeRange & { key: string; title: string; room: string };

/** An all-day label: the start or end of a term, or an `event` of kind `termDate`. */
interface DayMarker {
  title: string;
  event?: CalendarEvent;
}

export interface AgendaDay {
  date: CalendarDate;
  weekday: number;
  dayOff: DayOff | null;
  /** True in an archived year. */
  isReadOnly: boolean;
  markers: DayMarker[];
  /** Chronological, including cancelled classes. */
  items: AgendaItem[];
}

interface Agenda {
  days: AgendaDay[];
  /** A year that overlaps the range, preferring an unarchived one. */
  year: SchoolYear | null;
  terms: Term[];
  /** Those in force on the third day, and so on most school days of a week. */
  periods: PeriodTimes[];
  /** Classes that hold a plan although their date has become a day off. */
  displacedClasses: Occurrence[];
}

function listMarkers({ years, events }: SchoolCalendar, date: CalendarDate): DayMarker[] {
  const terms = years.flatMap((year) => year.terms);
  return [
    ...terms
      .filter((term) => term.startDate === date)
      .map(({ index }) => ({ title: i18n.t('planner:termStarts', { index }) })),
    ...terms
      .filter((term) => term.endDate === date)
      .map(({ index }) => ({ title: i18n.t('planner:termEnds', { index }) })),
    ...events
      .filter((event) => event.kind === 'termDate' && event.startDate === date)
      .map((event) => ({ title: event.title, event })),
  ];
}

function listItems(
  calendar: SchoolCalendar,
  occurrences: Occurrence[],
  date: CalendarDate,
  weekday: number,
): AgendaItem[] {
  const classItems = occurrences
    .filter((occurrence) => occurrence.date === date && !occurrence.isOnDayOff)
    .map((occurrence): AgendaItem => {
      const { key, startTime, endTime, room, group } = occurrence;
      return { type: 'class', occurrence, key, title: group.name, startTime, endTime, room };
    });
  const slotItems = findSlotsOn(calendar, date, weekday)
    .filter((slot) => slot.kind !== 'class')
    .map((slot): AgendaItem => {
      const { id, startTime, endTime, room } = slot;
      return {
        type: 'slot',
        slot,
        key: id,
        title: formatSlotTitle(slot),
        startTime,
        endTime,
        room,
      };
    });
  const meetingItems = calendar.events.flatMap((event): AgendaItem[] => {
    const { id, title, startDate, startTime, endTime, location } = event;
    return startDate === date && startTime && endTime
      ? [{ type: 'meeting', event, key: id, title, startTime, endTime, room: location }]
      : [];
  });
  return [...classItems, ...slotItems, ...meetingItems].sort(compareStartTimes);
}

export function getAgenda(database: Database, range: DateRange): Agenda {
  const calendar = loadSchoolCalendar(database, range);
  const occurrences = buildOccurrences(database, calendar, range);
  const days = listDates(range).map((date) => {
    const weekday = getWeekday(date);
    const runningYears = calendar.years.filter(({ year }) => containsDate(year, date));
    return {
      date,
      weekday,
      dayOff: findDayOff(calendar, date),
      isReadOnly: runningYears.length > 0 && runningYears.every(({ year }) => year.isArchived),
      markers: listMarkers(calendar, date),
      items: listItems(calendar, occurrences, date, weekday),
    };
  });
  const entry = calendar.years.find(({ year }) => !year.isArchived) ?? calendar.years[0];
  return {
    days,
    year: entry?.year ?? null,
    terms: entry?.terms ?? [],
    periods: entry ? listPeriods(database, entry.year.id, addCalendarDays(range.startDate, 2)) : [],
    displacedClasses: occurrences.filter(
      ({ isOnDayOff, lesson }) => isOnDayOff && hasPlanContent(lesson),
    ),
  };
}

export function isCancelledItem(item: AgendaItem): boolean {
  return item.type === 'class' && item.occurrence.isCancelled;
}

/** Whether the day has anything that the teacher added. */
export function hasOwnEntries({ items, markers, dayOff }: AgendaDay): boolean {
  return items.length > 0 || markers.some(({ event }) => event) || dayOff?.reason === 'holiday';
}

export function hasOverlap(item: AgendaItem, day: AgendaDay): boolean {
  return (
    !isCancelledItem(item) &&
    day.items.some(
      (other) => other !== item && !isCancelledItem(other) && areOverlapping(item, other),
    )
  );
}

/** A Saturday or a Sunday is shown only when it has something, or is `requiredDate`. */
export function selectVisibleDays(days: AgendaDay[], requiredDate?: CalendarDate): AgendaDay[] {
  return days.filter(
    ({ date, weekday, items, markers }) =>
      !isWeekend(weekday) || items.length + markers.length > 0 || date === requiredDate,
  );
}

/** Why a day has no classes. */
export function formatDayOff(dayOff: DayOff): string {
  if (dayOff.reason === 'holiday') return dayOff.event.title;
  if (dayOff.reason === 'outsideYear') return i18n.t('planner:dayOff.outsideYear');
  const { nextTerm } = dayOff;
  return nextTerm
    ? i18n.t('planner:dayOff.beforeTerm', {
        index: nextTerm.index,
        date: formatDate(nextTerm.startDate, 'dayMonth'),
      })
    : i18n.t('planner:dayOff.afterTerms');
}

interface DaySpan {
  firstDay: AgendaDay;
  days: AgendaDay[];
}

function getDayOffId(dayOff: DayOff): string {
  return dayOff.reason === 'holiday' ? dayOff.event.id : dayOff.reason;
}

/** Joins the consecutive days of one holiday or break. Every other day is a span of its own. */
export function joinDaysOff(days: AgendaDay[]): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const day of days) {
    const { dayOff } = day;
    const span = spans.at(-1);
    if (
      dayOff &&
      span?.firstDay.dayOff &&
      getDayOffId(span.firstDay.dayOff) === getDayOffId(dayOff)
    )
      span.days.push(day);
    else spans.push({ firstDay: day, days: [day] });
  }
  return spans;
}

/** 18–22 January, or 28 Dec – 1 Jan. */
export function formatDaysRange(days: AgendaDay[]): string {
  const [first, last] = [days[0]?.date, days.at(-1)?.date];
  if (!first || !last) return '';
  if (first.slice(0, 7) !== last.slice(0, 7))
    return `${formatDate(first, 'short')} – ${formatDate(last, 'short')}`;
  return `${Number(first.slice(-2))}–${formatDate(last, 'dayMonth')}`;
}

export function formatTimeRange({ startTime, endTime }: TimeRange): string {
  return `${startTime}–${endTime}`;
}

const REFERENCE_MONDAY = '2026-01-05';

/** Names an ISO weekday. */
export function formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort'): string {
  return formatDate(addCalendarDays(REFERENCE_MONDAY, weekday - 1), style);
}

/** Names an ISO weekday inside a sentence, where Spanish does not capitalize it. */
export function formatWeekdayInSentence(weekday: number): string {
  const name = formatWeekday(weekday, 'weekday');
  return getLanguage() === 'es' ? name.toLowerCase() : name;
}

export type ItemTiming = 'past' | 'now' | 'future';

export function getItemTiming(item: AgendaItem, { date }: AgendaDay, nowMs: number): ItemTiming {
  if (toLocalDate(date, item.endTime).getTime() <= nowMs) return 'past';
  return toLocalDate(date, item.startTime).getTime() <= nowMs ? 'now' : 'future';
}
