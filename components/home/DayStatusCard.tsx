import IconBeach from '@tabler/icons-react-native/IconBeach';
import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconCoffee from '@tabler/icons-react-native/IconCoffee';
import IconSunset2 from '@tabler/icons-react-native/IconSunset2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openLesson } from '@/components/lessons/navigation';
import { getSubjectIcon } from '@/components/school/subjectIcons';
import { IconTile, ListRow } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { i18n } from '@/core/i18n';
import { formatDate, formatRelativeDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { formatDayOff, isCancelledItem, type AgendaDay } from '@/domains/planner/agenda';
import { getPlanSummary } from '@/domains/planner/lessons';
import { findNextClassAfter } from '@/domains/planner/overview';
import type { SchoolYear } from '@/domains/school/schema';

import { StatusCard, type Status } from './StatusCard';

function describeDay(day: AgendaDay, year: SchoolYear): Status {
  const classCount = day.items.filter(
    (item) => item.type === 'class' && !isCancelledItem(item),
  ).length;
  if (classCount > 0) {
    return {
      icon: IconSunset2,
      accent: 'violet',
      title: i18n.t('home:state.finishedTitle'),
      message: i18n.t('home:state.finishedMessage', { count: classCount }),
    };
  }
  const title = i18n.t('home:state.freeTitle');
  if (day.date < year.startDate) {
    return {
      icon: IconCalendarEvent,
      accent: 'blue',
      title,
      message: i18n.t('home:state.beforeYear', {
        name: year.name,
        date: formatDate(year.startDate, 'dayMonth'),
      }),
    };
  }
  if (day.dayOff)
    return { icon: IconBeach, accent: 'amber', title, message: formatDayOff(day.dayOff) };
  return { icon: IconCoffee, accent: 'cyan', title, message: i18n.t('home:state.freeMessage') };
}

/** Replaces the current class when the day has none left. */
export function DayStatusCard({
  day,
  year,
  nowMs,
  onDayOffPress,
}: {
  day: AgendaDay;
  year: SchoolYear;
  nowMs: number;
  onDayOffPress: (() => void) | undefined;
}): ReactElement {
  const { t } = useTranslation(['home', 'planner']);
  const next = useLiveQuery(findNextClassAfter, day.date);
  return (
    <StatusCard {...describeDay(day, year)}>
      {next && (
        <ListRow
          title={joinDetails(t('nextClass'), formatRelativeDate(next.date, nowMs), next.startTime)}
          subtitle={joinDetails(
            next.group.name,
            getPlanSummary(next.lesson) || t('planner:status.noPlan'),
          )}
          leading={
            <IconTile
              icon={getSubjectIcon(next.group.subject.icon)}
              accent={next.group.subject.color}
            />
          }
          onPress={() => openLesson(next.key)}
        />
      )}
      {day.dayOff?.reason === 'betweenTerms' && (
        <ListRow
          title={t('planner:dayOff.editTerms')}
          leading={<IconTile icon={IconCalendarEvent} accent="slate" />}
          onPress={onDayOffPress}
        />
      )}
    </StatusCard>
  );
}
