import { useState, type ReactElement } from 'react';

import { openLesson } from '@/components/lessons/navigation';
import { YearSheet } from '@/components/school/YearSheet';
import { openTimetableEditor } from '@/components/timetable/navigation';
import type { AgendaDay, AgendaItem } from '@/domains/planner/agenda';
import type { CalendarEvent } from '@/domains/planner/schema';
import type { SchoolYear } from '@/domains/school/schema';

import { EventSheet } from './EventSheet';

/** Each getter returns undefined when its target cannot be opened, as in an archived year. */
export interface AgendaNavigation {
  getItemHandler(item: AgendaItem, day: AgendaDay): (() => void) | undefined;
  getEventHandler(event: CalendarEvent | undefined, day: AgendaDay): (() => void) | undefined;
  /** Opens what makes the day a day off: its holiday, or the dates of the year and its terms. */
  getDayOffHandler(day: AgendaDay): (() => void) | undefined;
  /** The sheet of the open event or year, for the screen to render. */
  sheet: ReactElement;
}

export function useAgendaNavigation(): AgendaNavigation {
  const [openEvent, setOpenEvent] = useState<CalendarEvent | null>(null);
  const [openYear, setOpenYear] = useState<SchoolYear | null>(null);

  function getEventHandler(
    event: CalendarEvent | undefined,
    day: AgendaDay,
  ): (() => void) | undefined {
    return event && !day.isReadOnly ? () => setOpenEvent(event) : undefined;
  }

  return {
    getEventHandler,
    getItemHandler(item, day) {
      if (item.type === 'class') return () => openLesson(item.key);
      if (item.type === 'meeting') return getEventHandler(item.event, day);
      return day.isReadOnly ? undefined : () => openTimetableEditor(item.slot.yearId);
    },
    getDayOffHandler(day) {
      const { dayOff, isReadOnly } = day;
      if (dayOff?.reason === 'holiday') return getEventHandler(dayOff.event, day);
      return dayOff?.reason === 'betweenTerms' && !isReadOnly
        ? () => setOpenYear(dayOff.year)
        : undefined;
    },
    sheet: (
      <>
        {openEvent && <EventSheet event={openEvent} onClose={() => setOpenEvent(null)} />}
        {openYear && <YearSheet year={openYear} onClose={() => setOpenYear(null)} />}
      </>
    ),
  };
}
