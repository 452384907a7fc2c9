import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { listUpcomingEvents } from '@/domains/planner/events';
import type { CalendarEvent } from '@/domains/planner/schema';

import { eventIcons } from './agendaPresentation';
import { EventSheet } from './EventSheet';

/** Lists the calendar's events while there is no school year or timetable to show them in. */
export function UpcomingEvents(): ReactElement | null {
  const { t } = useTranslation('planner');
  const events = useLiveQuery(listUpcomingEvents, toCalendarDate(useCurrentMinute()));
  const [openEvent, setOpenEvent] = useState<CalendarEvent | null>(null);
  if (events.length === 0) return null;
  return (
    <Section title={t('event.upcoming')}>
      <ListCard>
        {events.map((event) => (
          <ListRow
            key={event.id}
            title={event.title}
            subtitle={joinDetails(
              formatDate(event.startDate, 'full'),
              event.startTime,
              event.location,
            )}
            leading={<IconTile {...eventIcons[event.kind]} />}
            onPress={() => setOpenEvent(event)}
          />
        ))}
      </ListCard>
      {openEvent && <EventSheet event={openEvent} onClose={() => setOpenEvent(null)} />}
    </Section>
  );
}
