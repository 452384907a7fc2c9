import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import IconTable from '@tabler/icons-react-native/IconTable';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OccurrenceRow } from '@/components/lessons/OccurrenceRow';
import { openLesson } from '@/components/lessons/navigation';
import { NotebookFormSheet } from '@/components/notebooks/NotebookFormSheet';
import { openTimetableEditor } from '@/components/timetable/navigation';
import {
  Card,
  IconTile,
  ListCard,
  ListRow,
  MissingState,
  Screen,
  Section,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { Columns } from '@/components/ui/Columns';
import { GroupUnitsSection } from '@/components/units/GroupUnitsSection';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { listNotebooks } from '@/domains/notebooks/queries';
import { getPlanSummary } from '@/domains/planner/lessons';
import { listUpcomingClasses } from '@/domains/planner/overview';
import { listPlansWithoutClass } from '@/domains/planner/shifting';
import { formatCurriculumLevel } from '@/domains/school/labels';
import { getGroup, type GroupDetails } from '@/domains/school/queries';

import { ArchivedBanner } from './ArchivedBanner';
import { countActiveStudents } from './groupCounts';
import { GroupSheet } from './GroupSheet';
import { NotebookShelf } from './NotebookShelf';
import { RecordMenu } from './RecordMenu';

const NEXT_CLASS_COUNT = 4;

function GradesSection({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('school');
  const studentCount = useLiveQuery(countActiveStudents, [group.id]);
  return (
    <Section title={t('group.grades')}>
      <ListCard>
        <ListRow
          title={t('group.openGradebook')}
          subtitle={t('count.students', { count: studentCount })}
          leading={<IconTile icon={IconTable} accent={group.subject.color} />}
          onPress={() => router.dismissTo(`/grades?groupId=${group.id}`)}
        />
      </ListCard>
    </Section>
  );
}

function NextClassesSection({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('school');
  const occurrences = useLiveQuery(listUpcomingClasses, group.id, useCurrentMinute());
  return (
    <Section title={t('group.nextClasses')}>
      <ListCard>
        {occurrences.slice(0, NEXT_CLASS_COUNT).map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            onPress={() => openLesson(occurrence.key)}
          />
        ))}
        {occurrences.length === 0 && (
          <ListRow
            title={t('group.noClasses')}
            subtitle={t('group.noClassesHint')}
            leading={<IconTile icon={IconCalendarWeek} />}
            onPress={() => openTimetableEditor(group.year.id)}
          />
        )}
      </ListCard>
    </Section>
  );
}

function PlansWithoutClassSection({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('planner');
  const lessons = useLiveQuery(listPlansWithoutClass, groupId);
  if (lessons.length === 0) return null;
  return (
    <Section title={t('unscheduled.title')}>
      <ListCard>
        {lessons.map((lesson) => (
          <ListRow
            key={lesson.id}
            title={getPlanSummary(lesson) || t('unscheduled.untitled')}
            subtitle={
              lesson.date
                ? t('unscheduled.dayOff', { date: formatDate(lesson.date, 'weekdayDayMonth') })
                : t('unscheduled.overflow')
            }
            onPress={() => openLesson(lesson.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function NotebooksSection({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('school');
  const notebooks = useLiveQuery(listNotebooks).filter(({ groupId }) => groupId === group.id);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Section
      title={t('group.notebooks')}
      action={
        group.year.isArchived
          ? undefined
          : { label: t('group.newNotebook'), onPress: () => setIsCreating(true) }
      }
    >
      {notebooks.length > 0 ? (
        <NotebookShelf notebooks={notebooks} />
      ) : (
        <Card>
          <Text color="textSecondary">{t('group.noNotebooks')}</Text>
        </Card>
      )}
      {isCreating && <NotebookFormSheet groupId={group.id} onClose={() => setIsCreating(false)} />}
    </Section>
  );
}

export function GroupScreen({ groupId }: { groupId: string }): ReactElement {
  const group = useLiveQuery(getGroup, groupId);
  const { isTablet } = useWindowLayout();
  if (!group) return <MissingState />;

  const { subject, year } = group;
  const menu = !year.isArchived && (
    <RecordMenu
      kind="group"
      record={group}
      groups={[group]}
      renderEditSheet={(onClose) => (
        <GroupSheet subjectId={subject.id} group={group} onClose={onClose} />
      )}
    />
  );
  // On a phone it precedes the units and their criteria, which fill several screens.
  const summary = (
    <>
      <GradesSection group={group} />
      <PlansWithoutClassSection groupId={groupId} />
    </>
  );
  return (
    <Screen
      hasBackButton
      title={group.name}
      context={joinDetails(
        subject.name,
        formatCurriculumLevel(group.curriculumLevel),
        year.isArchived && year.name,
      )}
      actions={menu}
    >
      <ArchivedBanner year={year} />
      <Columns
        start={
          <>
            {!isTablet && summary}
            <GroupUnitsSection groupId={groupId} />
          </>
        }
        end={
          <>
            {isTablet && summary}
            {!year.isArchived && <NextClassesSection group={group} />}
            <NotebooksSection group={group} />
          </>
        }
      />
    </Screen>
  );
}
