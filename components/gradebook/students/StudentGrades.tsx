import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { ListCard, ListRow, runAction, useTheme } from '@/components/ui';
import { getPeriodActivities, getRecordGrade } from '@/domains/gradebook/gradebook';
import { formatActivityDetails } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Activity, Student } from '@/domains/gradebook/schema';

import { TypeTile } from '../activities/TypeTile';
import { CellValue } from '../entry/CellValue';
import { useEntry, useEntryState } from '../entry/EntryProvider';
import { useIsReadOnly, useRecord, useStructure } from '../GradebookProvider';
import { AverageButton } from '../values/AverageButton';

function ActivityGradeRow({
  studentId,
  activity,
  selectedRowRef,
}: {
  studentId: string;
  activity: Activity;
  selectedRowRef: Ref<ViewInstance>;
}): ReactElement {
  const { colors } = useTheme();
  const entry = useEntry();
  const { weights } = useStructure();
  const isReadOnly = useIsReadOnly();
  const grade = useGradePresenter().presentGrade(getRecordGrade(useRecord(studentId), activity.id));
  const isSelected = useEntryState(({ cell }) => cell?.activityId === activity.id);
  const details = formatActivityDetails(activity, weights);
  return (
    <View
      ref={isSelected ? selectedRowRef : undefined}
      style={isSelected && { backgroundColor: colors.primaryContainer }}
    >
      <ListRow
        leading={<TypeTile {...activity} />}
        title={activity.title}
        titleColor={activity.guidanceOnly ? 'textSecondary' : 'textPrimary'}
        subtitle={`${details}\n${grade.comment}`.trim()}
        trailing={
          <CellValue grade={grade} isGuidanceOnly={activity.guidanceOnly} isSelected={isSelected} />
        }
        onPress={
          isReadOnly
            ? undefined
            : () => runAction(() => entry.selectCell({ studentId, activityId: activity.id }))
        }
      />
    </View>
  );
}

/** One student's average and cells in a period. Tapping a cell opens the keypad. */
export function StudentGrades({
  student,
  periodId,
  selectedRowRef,
}: {
  student: Student;
  periodId: string;
  selectedRowRef: Ref<ViewInstance>;
}): ReactElement {
  const { t } = useTranslation('gradebook');
  const activities = getPeriodActivities(useStructure(), periodId);
  return (
    <ListCard>
      <ListRow
        title={t('grid.average')}
        subtitle={activities.length === 0 ? t('student.noActivities') : undefined}
        trailing={<AverageButton student={student} periodId={periodId} />}
      />
      {activities.map((activity) => (
        <ActivityGradeRow
          key={activity.id}
          studentId={student.id}
          activity={activity}
          selectedRowRef={selectedRowRef}
        />
      ))}
    </ListCard>
  );
}
