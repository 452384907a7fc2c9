import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { formatDayOff, type AgendaDay } from '@/domains/planner/agenda';

import { eventIcons } from './agendaPresentation';
import type { AgendaNavigation } from './useAgendaNavigation';

interface DayNoticesProps {
  day: AgendaDay;
  navigation: AgendaNavigation;
  hasDayOffRow?: boolean;
}

/** The all-day entries of a day: why it has no classes, and its term and key dates. */
export function DayNotices({
  day,
  navigation,
  hasDayOffRow,
}: DayNoticesProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const dayOff = hasDayOffRow ? day.dayOff : null;
  if (!dayOff && day.markers.length === 0) return null;
  return (
    <ListCard>
      {dayOff && (
        <ListRow
          title={t('dayOff.title')}
          subtitle={formatDayOff(dayOff)}
          leading={<IconTile {...eventIcons.holiday} />}
          onPress={navigation.getDayOffHandler(day)}
        />
      )}
      {day.markers.map(({ title, event }) => (
        <ListRow
          key={event?.id ?? title}
          title={title}
          leading={<IconTile {...eventIcons.termDate} />}
          onPress={navigation.getEventHandler(event, day)}
        />
      ))}
    </ListCard>
  );
}
