import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from '@/components/calendar/AgendaRow';
import { DayNotices } from '@/components/calendar/DayNotices';
import { useAgendaNavigation } from '@/components/calendar/useAgendaNavigation';
import { openArea } from '@/components/shell/areas';
import { ListCard, Section } from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import {
  getAgenda,
  getItemTiming,
  type AgendaDay,
  type AgendaItem,
} from '@/domains/planner/agenda';
import { createDayRange } from '@/domains/planner/dateRanges';
import { getCurrentLesson } from '@/domains/planner/occurrences';
import { getTimetable } from '@/domains/planner/timetable';
import type { SchoolYear } from '@/domains/school/schema';

import { CurrentLessonCard } from './CurrentLessonCard';
import { DayStatusCard } from './DayStatusCard';
import { PendingTasks } from './PendingTasks';
import { SetupCard } from './SetupCard';
import { YearEndCard } from './YearEndCard';

interface TodayColumnProps {
  year: SchoolYear;
  nowMs: number;
  onStartNextYear: () => void;
}

/** The current class, the rest of the day and the pending tasks. */
export function TodayColumn({
  year,
  nowMs,
  onStartNextYear,
}: TodayColumnProps): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const [day] = useLiveQuery(getAgenda, createDayRange(toCalendarDate(nowMs))).days;
  const currentLesson = useLiveQuery(getCurrentLesson, nowMs);
  const hasTimetable = !useLiveQuery(getTimetable, year.id).isEmpty;
  const navigation = useAgendaNavigation();
  if (!day) return null;

  const otherItems = day.items.filter(({ key }) => key !== currentLesson?.occurrence.key);
  const laterItems = otherItems.filter((item) => getItemTiming(item, day, nowMs) !== 'past');
  const earlierItems = otherItems.filter(
    (item) => item.type === 'class' && !laterItems.includes(item),
  );

  function renderStatus(today: AgendaDay): ReactElement {
    if (currentLesson) return <CurrentLessonCard {...currentLesson} nowMs={nowMs} />;
    if (today.date > year.endDate) return <YearEndCard onStartNextYear={onStartNextYear} />;
    if (hasTimetable)
      return (
        <DayStatusCard
          day={today}
          year={year}
          nowMs={nowMs}
          onDayOffPress={navigation.getDayOffHandler(today)}
        />
      );
    return <SetupCard yearId={year.id} />;
  }

  function renderItems(today: AgendaDay, items: AgendaItem[], isPast: boolean): ReactElement {
    return (
      <ListCard>
        {items.map((item) => (
          <AgendaRow
            key={item.key}
            item={item}
            day={today}
            isPast={isPast}
            isNow={getItemTiming(item, today, nowMs) === 'now'}
            onPress={navigation.getItemHandler(item, today)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <>
      {renderStatus(day)}
      <DayNotices day={day} navigation={navigation} />
      {laterItems.length > 0 && (
        <Section
          title={t('laterToday')}
          action={{ label: t('common:navigation.timetable'), onPress: () => openArea('timetable') }}
        >
          {renderItems(day, laterItems, false)}
        </Section>
      )}
      <PendingTasks />
      {earlierItems.length > 0 && (
        <Section title={t('earlierToday')}>{renderItems(day, earlierItems, true)}</Section>
      )}
      {navigation.sheet}
    </>
  );
}
