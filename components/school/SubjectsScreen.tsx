import IconCalendarStats from '@tabler/icons-react-native/IconCalendarStats';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, MissingState, Screen, useWindowLayout } from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { getCurrentYear } from '@/domains/school/queries';
import { getYear, listSubjects } from '@/domains/school/repository';
import type { SchoolYear } from '@/domains/school/schema';

import { ArchivedBanner } from './ArchivedBanner';
import { CardGrid } from './CardGrid';
import { NoSubjectsState } from './NoSubjectsState';
import { NoYearState } from './NoYearState';
import { SubjectCard } from './SubjectCard';
import { SubjectSheet } from './SubjectSheet';

function YearSubjects({
  year,
  hasBackButton,
}: {
  year: SchoolYear;
  hasBackButton?: boolean;
}): ReactElement {
  const { t } = useTranslation(['school', 'common']);
  const { isTablet } = useWindowLayout();
  const today = toCalendarDate(useCurrentMinute());
  const subjects = useLiveQuery(listSubjects, year.id);
  const [isCreating, setIsCreating] = useState(false);
  const yearsAction = {
    icon: IconCalendarStats,
    label: t('year.listTitle'),
    onPress: () => router.navigate('/years'),
  };
  const addAction = { icon: IconPlus, label: t('subject.new'), onPress: () => setIsCreating(true) };
  const actions = (
    <>
      {!hasBackButton &&
        (isTablet ? (
          <Button variant="secondary" {...yearsAction} />
        ) : (
          <IconButton variant="outlined" {...yearsAction} />
        ))}
      {!year.isArchived &&
        (isTablet ? <Button {...addAction} /> : <IconButton variant="primary" {...addAction} />)}
    </>
  );
  return (
    <Screen
      title={t('common:navigation.subjects')}
      context={year.name}
      hasBackButton={hasBackButton}
      actions={actions}
    >
      <ArchivedBanner year={year} />
      {subjects.length === 0 ? (
        <NoSubjectsState year={year} />
      ) : (
        <CardGrid>
          {subjects.map((subject) => (
            <SubjectCard key={subject.id} subject={subject} today={today} />
          ))}
        </CardGrid>
      )}
      {isCreating && <SubjectSheet yearId={year.id} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

/** The subjects of the current year. */
export function SubjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const year = useLiveQuery(getCurrentYear, toCalendarDate(useCurrentMinute()));
  if (year) return <YearSubjects year={year} />;
  return (
    <Screen title={t('navigation.subjects')}>
      <NoYearState />
    </Screen>
  );
}

/** The subjects of any year, opened from the list of years. */
export function YearScreen({ yearId }: { yearId: string }): ReactElement {
  const year = useLiveQuery(getYear, yearId);
  return year ? <YearSubjects year={year} hasBackButton /> : <MissingState />;
}
