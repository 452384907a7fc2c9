import { useState, type ReactElement } from 'react';

import { openLesson } from '@/components/lessons/navigation';
import { openTimetableEditor } from '@/components/timetable/navigation';
import type { AgendaDay, AgendaItem } from '@/domains/planner/agenda';
import type { CalendarEvent } from '@/domains/planner/schema';

import { EventSheet } from './EventSheet';

/** Each getter returns undefined when its target cannot be opened, as in an archived year. */
export interface AgendaNavigation {
  getItemHandler(item: AgendaItem, day: AgendaDay): (() => void) | undefined;
  getEventHandler(event: CalendarEvent | undefined, day: AgendaDay): (() => void) | undefined;
  /** The sheet of the open event, for the screen to render. */
  eventSheet: ReactElement | null;
}

export function useAgendaNavigation(): AgendaNavigation {
  const [openEvent, setOpenEvent] = useState<CalendarEvent | null>(null);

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
    eventSheet: openEvent && <EventSheet event={openEvent} onClose={() => setOpenEvent(null)} />,
  };
}
