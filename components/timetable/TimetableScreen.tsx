import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { addMonths } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/components/calendar/layout';
import { UpcomingEvents } from '@/components/calendar/UpcomingEvents';
import { useAgendaNavigation } from '@/components/calendar/useAgendaNavigation';
import { useTermLabel } from '@/components/calendar/useTermLabel';
import { NoYearState } from '@/components/school/NoYearState';
import {
  Banner,
  Button,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  useWindowLayout,
} from '@/components/ui';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import {
  formatDaysRange,
  getAgenda,
  hasOwnEntries,
  selectVisibleDays,
} from '@/domains/planner/agenda';
import { getMonthGridRange, getWeekRange } from '@/domains/planner/dateRanges';
import { getTimetable } from '@/domains/planner/timetable';
import { getCurrentYear, listYears } from '@/domains/school/queries';
import type { SchoolYear } from '@/domains/school/schema';

import { DayList } from './DayList';
import { MonthGrid } from './MonthGrid';
import { openTimetableEditor } from './navigation';
import { OverflowBanners } from './OverflowBanners';
import { TimetableMenus } from './TimetableMenus';
import { TimetableSetupState } from './TimetableSetupState';
import { WeekGrid } from './WeekGrid';
import { WeekStrip } from './WeekStrip';

const views = ['week', 'month'] as const;

interface TimetableScreenProps {
  /** The date to show. Without it the screen follows today. */
  date: CalendarDate | undefined;
  onDateChange: (date: CalendarDate | undefined) => void;
}

function Calendar({
  date: chosenDate,
  onDateChange,
  defaultYear,
}: TimetableScreenProps & { defaultYear: SchoolYear }): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { isTablet, width } = useWindowLayout();
  const nowMs = useCurrentMinute();
  const today = toCalendarDate(nowMs);
  const date = chosenDate ?? (today < defaultYear.startDate ? defaultYear.startDate : today);
  const [view, setView] = useState<(typeof views)[number]>('week');
  const isWeek = view === 'week';
  const agenda = useLiveQuery(getAgenda, isWeek ? getWeekRange(date) : getMonthGridRange(date));
  const year = agenda.year ?? defaultYear;
  const needsSetup = useLiveQuery(getTimetable, year.id).isEmpty && !year.isArchived;
  const navigation = useAgendaNavigation();

  const weekDays = selectVisibleDays(agenda.days, isTablet ? undefined : date);
  const selectedDay = agenda.days.find((day) => day.date === date);
  const termLabel = useTermLabel(agenda.terms, date);
  const isEmpty = needsSetup && isWeek && !agenda.days.some(hasOwnEntries);
  const isHeaderWide = width >= WIDE_LAYOUT_MIN_WIDTH;

  function stepDate(direction: 1 | -1): void {
    onDateChange(
      isWeek
        ? addCalendarDays(date, 7 * direction)
        : toCalendarDate(addMonths(toLocalDate(date), direction)),
    );
  }

  function selectMonthDate(selectedDate: CalendarDate): void {
    onDateChange(selectedDate);
    if (isTablet) setView('week');
  }

  const controls = (
    <Row gap="sm" justify="space-between" wrap>
      <SegmentedControl
        label={t('view.label')}
        options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Row gap={isTablet ? 'sm' : 'xs'}>
        <IconButton
          variant="outlined"
          icon={IconChevronLeft}
          label={t(isWeek ? 'view.previousWeek' : 'common:date.previousMonth')}
          onPress={() => stepDate(-1)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('common:date.today')}
          onPress={() => onDateChange(today < defaultYear.startDate ? today : undefined)}
        />
        <IconButton
          variant="outlined"
          icon={IconChevronRight}
          label={t(isWeek ? 'view.nextWeek' : 'common:date.nextMonth')}
          onPress={() => stepDate(1)}
        />
      </Row>
    </Row>
  );

  function renderView(): ReactElement {
    if (isEmpty) return <TimetableSetupState yearId={year.id} />;
    if (isWeek && isTablet)
      return (
        <WeekGrid days={weekDays} periods={agenda.periods} nowMs={nowMs} navigation={navigation} />
      );
    const picker = { selectedDate: date, today };
    return (
      <>
        {isWeek ? (
          <WeekStrip {...picker} days={weekDays} onSelect={onDateChange} />
        ) : (
          <MonthGrid {...picker} days={agenda.days} onSelect={selectMonthDate} />
        )}
        {!isTablet && selectedDay && (
          <DayList day={selectedDay} nowMs={nowMs} navigation={navigation} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('common:navigation.timetable')}
      context={joinDetails(
        isWeek ? formatDaysRange(weekDays) : formatDate(date, 'monthYear'),
        year.id !== defaultYear.id && year.name,
        termLabel,
      )}
      isScrollable={!(isTablet && isWeek)}
      actions={
        <>
          {isHeaderWide && controls}
          <TimetableMenus year={year} date={date} />
        </>
      }
    >
      {!isHeaderWide && controls}
      {needsSetup && !isEmpty && (
        <Banner
          message={t('setup.message')}
          action={{ label: t('setup.action'), onPress: () => openTimetableEditor(year.id) }}
        />
      )}
      {!year.isArchived && (
        <OverflowBanners yearId={year.id} displacedClasses={agenda.displacedClasses} />
      )}
      {renderView()}
      {navigation.sheet}
    </Screen>
  );
}

export function TimetableScreen(props: TimetableScreenProps): ReactElement {
  const { t } = useTranslation();
  const currentYear = useLiveQuery(getCurrentYear, toCalendarDate(useCurrentMinute()));
  const [latestYear] = useLiveQuery(listYears);
  const defaultYear = currentYear ?? latestYear;
  if (defaultYear) return <Calendar {...props} defaultYear={defaultYear} />;
  return (
    <Screen title={t('navigation.timetable')}>
      <NoYearState />
      <UpcomingEvents />
    </Screen>
  );
}
