import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconArchiveOff from '@tabler/icons-react-native/IconArchiveOff';
import IconCalendarStats from '@tabler/icons-react-native/IconCalendarStats';
import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  MenuButton,
  Screen,
  showToast,
  useWindowLayout,
} from '@/components/ui';
import { NextYearSheet } from '@/components/units/NextYearSheet';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { getCurrentYear } from '@/domains/school/queries';
import { listYearSummaries, setYearArchived, type YearSummary } from '@/domains/school/repository';

import { DeleteRecordSheet } from './DeleteRecordSheet';
import { NoYearState } from './NoYearState';
import { TermsSection } from './TermsSection';
import { YearSheet } from './YearSheet';

function YearRow({ year, isCurrent }: { year: YearSummary; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation(['school', 'common', 'units']);
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const [openSheet, setOpenSheet] = useState<'edit' | 'nextYear' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, name, isArchived, subjects } = year;
  const groups = subjects.flatMap((subject) => subject.groups);
  const dates = `${formatDate(year.startDate, 'medium')} – ${formatDate(year.endDate, 'medium')}`;
  const counts = joinDetails(
    t('count.subjects', { count: subjects.length }),
    t('count.groups', { count: groups.length }),
  );

  function archiveYear(): void {
    setYearArchived(database, id, true);
    showToast({
      message: t('year.archivedToast', { name }),
      onUndo: () => setYearArchived(database, id, false),
    });
  }

  const menu = (
    <MenuButton
      label={t('common:action.moreFor', { name })}
      items={[
        !isArchived && {
          label: t('year.edit'),
          icon: IconPencil,
          onPress: () => setOpenSheet('edit'),
        },
        {
          label: t('common:navigation.timetable'),
          icon: IconCalendarWeek,
          onPress: () => router.dismissTo(`/timetable?date=${year.startDate}`),
        },
        {
          label: t('units:nextYear.title'),
          icon: IconCopy,
          onPress: () => setOpenSheet('nextYear'),
        },
        isArchived
          ? {
              label: t('year.unarchive'),
              icon: IconArchiveOff,
              onPress: () => setYearArchived(database, id, false),
            }
          : {
              label: t('year.archive'),
              description: t('year.archiveHint'),
              icon: IconArchive,
              onPress: archiveYear,
            },
        {
          label: t('common:action.delete'),
          icon: IconTrash,
          isDestructive: true,
          onPress: () => setOpenSheet('delete'),
        },
      ]}
    />
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${dates}\n${counts}`}
        leading={
          isTablet && (
            <IconTile
              icon={isArchived ? IconArchive : IconCalendarStats}
              accent={isArchived ? 'slate' : 'blue'}
            />
          )
        }
        trailing={
          (isCurrent || isArchived) && (
            <Badge
              label={t(isArchived ? 'year.archived' : 'year.current')}
              tone={isArchived ? 'neutral' : 'primary'}
            />
          )
        }
        control={menu}
        onPress={() => router.navigate(`/year/${id}`)}
      />
      {openSheet === 'edit' && <YearSheet year={year} onClose={closeSheet} />}
      {openSheet === 'nextYear' && <NextYearSheet yearId={id} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteRecordSheet
          kind="year"
          record={year}
          groups={groups}
          subjectCount={subjects.length}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function YearsScreen(): ReactElement {
  const { t } = useTranslation('school');
  const years = useLiveQuery(listYearSummaries);
  const today = toCalendarDate(useCurrentMinute());
  const currentYear = useLiveQuery(getCurrentYear, today);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      hasBackButton
      isNarrow
      title={t('year.listTitle')}
      actions={
        <IconButton
          variant="primary"
          icon={IconPlus}
          label={t('year.new')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {years.length === 0 ? (
        <NoYearState />
      ) : (
        <ListCard>
          {years.map((year) => (
            <YearRow key={year.id} year={year} isCurrent={year.id === currentYear?.id} />
          ))}
        </ListCard>
      )}
      {currentYear && <TermsSection key={currentYear.id} year={currentYear} today={today} />}
      {isCreating && <YearSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
