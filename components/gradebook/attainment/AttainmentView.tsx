import IconTargetArrow from '@tabler/icons-react-native/IconTargetArrow';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  EmptyState,
  LoadingState,
  Sheet,
  Text,
  type Action,
} from '@/components/ui';
import { calculateOutcomeGrade, type Outcome } from '@/domains/gradebook/attainment';
import { calculateMeanOfAverages } from '@/domains/gradebook/averages';
import { getRecord } from '@/domains/gradebook/gradebook';
import { getGradingPeriod } from '@/domains/gradebook/labels';
import type { Student } from '@/domains/gradebook/schema';

import { useGradebook } from '../GradebookProvider';
import { openStudent } from '../navigation';
import { WithSidePanel } from '../WithSidePanel';
import { HeatMap } from './HeatMap';
import { OutcomeChart, type OutcomeKind } from './OutcomeChart';
import { useOutcomes } from './useOutcomes';

interface AttainmentViewProps {
  periodId: string;
  kinds: readonly OutcomeKind[];
  emptyAction?: Action;
}

/** The Criteria or the Competences tab: a heat map, the group's chart and each student's. */
export function AttainmentView({
  periodId,
  kinds,
  emptyAction,
}: AttainmentViewProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const gradebook = useGradebook();
  const { students, terms } = gradebook.structure;
  const { outcomes, isLoading } = useOutcomes(periodId);
  const [selectedStudent, setSelectedStudent] = useState<Student | null>(null);
  const columns = kinds.flatMap((kind) => outcomes[kind]);

  if (isLoading) return <LoadingState />;
  if (columns.length === 0) {
    return (
      <EmptyState
        icon={IconTargetArrow}
        accent="violet"
        title={t('attainment.emptyTitle')}
        message={t('attainment.emptyMessage')}
        action={emptyAction}
      />
    );
  }

  function calculateStudentGrade(outcome: Outcome, { id }: Student): number | null {
    return calculateOutcomeGrade(outcome, getRecord(gradebook, id).grades);
  }

  function openStudentPage({ id }: Student): void {
    setSelectedStudent(null);
    openStudent(id, periodId);
  }

  const groupChart = (
    <Card gap="lg" style={{ flexGrow: 1 }}>
      <Column>
        <Text variant="section">{t('summary.groupAverage')}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('attainment.hint')}
        </Text>
      </Column>
      <OutcomeChart
        outcomes={outcomes}
        kinds={kinds}
        calculateGrade={(outcome) =>
          calculateMeanOfAverages(
            students.map((student) => calculateStudentGrade(outcome, student)),
          )
        }
      />
    </Card>
  );

  return (
    <WithSidePanel panel={groupChart}>
      <HeatMap
        key={`${periodId}/${kinds.join()}`}
        outcomes={columns}
        onSelectStudent={setSelectedStudent}
      />
      {selectedStudent && (
        <Sheet
          title={selectedStudent.displayName}
          subtitle={getGradingPeriod(terms, periodId).name}
          footer={
            <Button
              fill
              variant="secondary"
              label={t('student.open')}
              onPress={() => openStudentPage(selectedStudent)}
            />
          }
          onClose={() => setSelectedStudent(null)}
        >
          <OutcomeChart
            outcomes={outcomes}
            kinds={kinds}
            calculateGrade={(outcome) => calculateStudentGrade(outcome, selectedStudent)}
          />
        </Sheet>
      )}
    </WithSidePanel>
  );
}
