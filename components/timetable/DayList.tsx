import IconCoffee from '@tabler/icons-react-native/IconCoffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from '@/components/calendar/AgendaRow';
import { DayNotices } from '@/components/calendar/DayNotices';
import type { AgendaNavigation } from '@/components/calendar/useAgendaNavigation';
import { EmptyState, ListCard, Section } from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { getItemTiming, type AgendaDay } from '@/domains/planner/agenda';

interface DayListProps {
  day: AgendaDay;
  nowMs: number;
  navigation: AgendaNavigation;
}

export function DayList({ day, nowMs, navigation }: DayListProps): ReactElement {
  const { t } = useTranslation('planner');
  const isEmpty = day.items.length + day.markers.length === 0 && !day.dayOff;
  return (
    <Section title={formatDate(day.date, 'full')}>
      <DayNotices day={day} navigation={navigation} hasDayOffRow />
      {day.items.length > 0 && (
        <ListCard>
          {day.items.map((item) => {
            const timing = getItemTiming(item, day, nowMs);
            return (
              <AgendaRow
                key={item.key}
                item={item}
                day={day}
                hasEndTime
                isPast={timing === 'past'}
                isNow={timing === 'now'}
                onPress={navigation.getItemHandler(item, day)}
              />
            );
          })}
        </ListCard>
      )}
      {isEmpty && (
        <EmptyState
          icon={IconCoffee}
          accent="cyan"
          title={t('view.emptyDayTitle')}
          message={t('view.emptyDayMessage')}
        />
      )}
    </Section>
  );
}
