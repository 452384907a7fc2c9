import IconSearch from '@tabler/icons-react-native/IconSearch';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { UpcomingEvents } from '@/components/calendar/UpcomingEvents';
import { useTermLabel } from '@/components/calendar/useTermLabel';
import { NoSubjectsState } from '@/components/school/NoSubjectsState';
import { NotebookShelf } from '@/components/school/NotebookShelf';
import { NoYearState } from '@/components/school/NoYearState';
import { SubjectCard } from '@/components/school/SubjectCard';
import { openArea } from '@/components/shell/areas';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { IconButton, Screen, Section, usePreference } from '@/components/ui';
import { Columns } from '@/components/ui/Columns';
import { NextYearSheet } from '@/components/units/NextYearSheet';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { listRecentNotebooks } from '@/domains/notebooks/queries';
import { listPendingTasks } from '@/domains/planner/tasks';
import { getCurrentYear, listTerms } from '@/domains/school/queries';
import { listSubjects } from '@/domains/school/repository';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { PendingTasks } from './PendingTasks';
import { TodayColumn } from './TodayColumn';

/** As many as fit in one row of the widest column. */
const RECENT_NOTEBOOK_COUNT = 6;

function RecentNotebooks(): ReactElement | null {
  const { t } = useTranslation('home');
  const notebooks = useLiveQuery(listRecentNotebooks, RECENT_NOTEBOOK_COUNT);
  if (notebooks.length === 0) return null;
  return (
    <Section
      title={t('recentNotebooks')}
      action={{ label: t('allNotebooks'), onPress: () => openArea('notebooks') }}
    >
      <NotebookShelf notebooks={notebooks} isSingleRow />
    </Section>
  );
}

/** Meetings, tasks and notebooks need no school year, so they are shown under the empty state. */
function SetupContent({ children }: { children: ReactElement }): ReactElement {
  const hasTasks = useLiveQuery(listPendingTasks).length > 0;
  return (
    <>
      {children}
      <UpcomingEvents />
      {hasTasks && <PendingTasks />}
      <RecentNotebooks />
    </>
  );
}

function Home(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const nowMs = useCurrentMinute();
  const today = toCalendarDate(nowMs);
  const year = useLiveQuery(getCurrentYear, today);
  const subjects = useLiveQuery(listSubjects, year?.id ?? '');
  const termLabel = useTermLabel(useLiveQuery(listTerms, year?.id ?? ''), today);
  /** Held here because the copy changes `year`, which replaces the card that opened the sheet. */
  const [sourceYearId, setSourceYearId] = useState<string | null>(null);

  function renderContent(): ReactElement {
    if (!year)
      return (
        <SetupContent>
          <NoYearState />
        </SetupContent>
      );
    if (subjects.length === 0)
      return (
        <SetupContent>
          <NoSubjectsState year={year} />
        </SetupContent>
      );
    const library = (
      <>
        <Section
          title={t('common:navigation.subjects')}
          action={{ label: year.name, onPress: () => router.navigate('/years') }}
        >
          {subjects.map((subject) => (
            <SubjectCard key={subject.id} subject={subject} today={today} />
          ))}
        </Section>
        <RecentNotebooks />
      </>
    );
    const todayColumn = (
      <TodayColumn year={year} nowMs={nowMs} onStartNextYear={() => setSourceYearId(year.id)} />
    );
    return <Columns start={todayColumn} end={library} />;
  }

  return (
    <Screen
      title={t('title')}
      context={joinDetails(formatDate(today, 'full'), termLabel)}
      actions={
        <>
          <SyncStatus />
          <IconButton
            variant="outlined"
            icon={IconSearch}
            label={t('common:action.search')}
            onPress={() => router.navigate('/search')}
          />
        </>
      }
    >
      <SyncBanner />
      <BackupReminder />
      {renderContent()}
      {!!sourceYearId && (
        <NextYearSheet yearId={sourceYearId} onClose={() => setSourceYearId(null)} />
      )}
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  const [isOnboarded] = usePreference(onboardingCompletedPreference);
  return isOnboarded ? <Home /> : <Redirect href="/onboarding" />;
}
