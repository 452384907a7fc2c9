import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewInstance } from 'react-native';

import {
  Banner,
  Card,
  Column,
  IconButton,
  MenuButton,
  MissingState,
  navigateBack,
  Row,
  Screen,
  Section,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { calculateOutcomeGrade } from '@/domains/gradebook/attainment';
import { getAverage } from '@/domains/gradebook/gradebook';
import { listGradingPeriods } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Student } from '@/domains/gradebook/schema';
import { getStudent } from '@/domains/gradebook/students';

import { OutcomeChart } from '../attainment/OutcomeChart';
import { useOutcomes } from '../attainment/useOutcomes';
import { EntryProvider } from '../entry/EntryProvider';
import { KeypadFrame } from '../entry/KeypadFrame';
import { SelectionScrollView } from '../entry/SelectionScrollView';
import {
  GradebookProvider,
  useIsReadOnly,
  usePeriodId,
  useRecord,
  useStructure,
} from '../GradebookProvider';
import { useIsSpacious, useIsWide } from '../layout';
import { useReportMenus } from '../meeting/useReportMenus';
import { Notices } from '../Notices';
import { PeriodControl } from '../PeriodControl';
import { ColumnChart } from '../values/ColumnChart';
import { StudentGrades } from './StudentGrades';
import { StudentNotes } from './StudentNotes';
import { useStudentMenu } from './useStudentMenu';

function TermProgress({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { presentAverage } = useGradePresenter();
  const record = useRecord(studentId);
  const columns = listGradingPeriods(useStructure().terms).map(({ id, shortName }) => ({
    ...presentAverage(getAverage(record, id)),
    label: shortName,
  }));
  return (
    <Section title={t('student.progress')}>
      <Card style={{ height: 170 }}>
        <ColumnChart columns={columns} hasTracks />
      </Card>
    </Section>
  );
}

function StudentOutcomes({
  studentId,
  periodId,
}: {
  studentId: string;
  periodId: string;
}): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const { outcomes } = useOutcomes(periodId);
  const { grades } = useRecord(studentId);
  if (outcomes.criteria.length === 0) return null;
  return (
    <Section title={t('attainment.title')}>
      <Card>
        <OutcomeChart
          outcomes={outcomes}
          kinds={['criteria', 'specificCompetences', 'keyCompetences']}
          calculateGrade={(outcome) => calculateOutcomeGrade(outcome, grades)}
        />
      </Card>
    </Section>
  );
}

/** The props of a control that shows the student `offset` rows away in the list. */
function useStudentStep(
  student: Student,
  offset: number,
): { disabled: boolean; onPress: () => void } {
  const { students } = useStructure();
  const index = students.findIndex(({ id }) => id === student.id);
  const target = index === -1 ? undefined : students[index + offset];
  return { disabled: !target, onPress: () => router.setParams({ id: target?.id }) };
}

function StudentActions({
  student,
  periodId,
}: {
  student: Student;
  periodId: string;
}): ReactElement {
  const { t } = useTranslation(['gradebook', 'common']);
  const isSpacious = useIsSpacious();
  const isReadOnly = useIsReadOnly();
  const { items, sheet } = useStudentMenu(student, navigateBack);
  const reportItems = useReportMenus(periodId).listStudentItems(student);
  const previousStep = {
    ...useStudentStep(student, -1),
    icon: IconArrowUp,
    label: t('student.previous'),
  };
  const nextStep = { ...useStudentStep(student, 1), icon: IconArrowDown, label: t('student.next') };

  return (
    <>
      {isSpacious && <IconButton variant="outlined" {...previousStep} />}
      {isSpacious && <IconButton variant="outlined" {...nextStep} />}
      <MenuButton
        variant="outlined"
        label={t('common:action.more')}
        title={student.displayName}
        items={[!isSpacious && previousStep, ...reportItems, ...(isReadOnly ? [] : items)]}
      />
      {sheet}
    </>
  );
}

function StudentPage({
  student,
  requestedPeriodId,
}: {
  student: Student;
  requestedPeriodId?: string;
}): ReactElement {
  const { t } = useTranslation('gradebook');
  const selectedRowRef = useRef<ViewInstance>(null);
  const { group } = useStructure();
  const isWide = useIsWide();
  const periodId = usePeriodId(requestedPeriodId);
  // A phone's header leaves its width to the name.
  const nextStep = { ...useStudentStep(student, 1), label: t('student.next') };
  const hasNextLink = !useIsSpacious() && !nextStep.disabled;

  const grades = (
    <Section title={t('student.grades')} action={hasNextLink ? nextStep : undefined}>
      <PeriodControl periodId={periodId} onChange={(id) => router.setParams({ periodId: id })} />
      <StudentGrades student={student} periodId={periodId} selectedRowRef={selectedRowRef} />
    </Section>
  );
  const progress = <TermProgress studentId={student.id} />;
  const notes = <StudentNotes student={student} />;
  const outcomes = <StudentOutcomes studentId={student.id} periodId={periodId} />;

  return (
    <EntryProvider periodId={periodId} studentId={student.id}>
      <KeypadFrame>
        <Screen
          title={student.displayName}
          context={joinDetails(
            t('students.listNumber', { number: student.listNumber }),
            group.name,
            group.subject.name,
          )}
          hasBackButton
          isScrollable={false}
          actions={<StudentActions student={student} periodId={periodId} />}
        >
          <SelectionScrollView selectedRowRef={selectedRowRef}>
            <Notices />
            {student.isWithdrawn && (
              <Banner tone="neutral" message={t('students.withdrawnNotice')} />
            )}
            {isWide ? (
              <Row align="flex-start" gap="xxl">
                <Column fill gap="lg">
                  {grades}
                  {notes}
                </Column>
                <Column fill gap="lg">
                  {progress}
                  {outcomes}
                </Column>
              </Row>
            ) : (
              <>
                {grades}
                {progress}
                {notes}
                {outcomes}
              </>
            )}
          </SelectionScrollView>
        </Screen>
      </KeypadFrame>
    </EntryProvider>
  );
}

export function StudentScreen({
  studentId,
  periodId,
}: {
  studentId: string;
  periodId?: string;
}): ReactElement {
  const student = useLiveQuery(getStudent, studentId);
  if (!student) return <MissingState />;
  return (
    <GradebookProvider groupId={student.groupId}>
      <StudentPage student={student} requestedPeriodId={periodId} />
    </GradebookProvider>
  );
}
