import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createThemedStyles,
  MenuButton,
  MissingState,
  navigateBack,
  Screen,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { getActivity } from '@/domains/gradebook/activities';
import { getRecordGrade } from '@/domains/gradebook/gradebook';
import { getGradingPeriod } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Activity, Student } from '@/domains/gradebook/schema';
import { spacing } from '@/tokens';

import { EntryProvider, useEntryState } from '../entry/EntryProvider';
import { GradeCell } from '../entry/GradeCell';
import { KeypadFrame } from '../entry/KeypadFrame';
import { useUndo } from '../entry/useUndo';
import { GradebookProvider, useIsReadOnly, useRecord, useStructure } from '../GradebookProvider';
import { useSizeScale } from '../layout';
import { Notices } from '../Notices';
import { NoStudentsState } from '../students/NoStudentsState';
import { StudentList } from '../table/StudentList';
import { StudentName } from '../table/StudentName';
import { TableCard } from '../table/TableCard';
import { useActivityMenu } from './useActivityMenu';

const ROW_HEIGHT = 50;

function GradeRow({
  student,
  activity,
  height,
}: {
  student: Student;
  activity: Activity;
  height: number;
}): ReactElement {
  const styles = useStyles();
  const grade = useGradePresenter().presentGrade(
    getRecordGrade(useRecord(student.id), activity.id),
  );
  const isSelected = useEntryState(({ cell }) => cell?.studentId === student.id);
  return (
    <GradeCell
      student={student}
      activity={activity}
      grade={grade}
      isSelected={isSelected}
      style={[styles.row, { height }, isSelected && styles.selected]}
    >
      <StudentName student={student} />
    </GradeCell>
  );
}

function ActivityColumn({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { group, terms, students } = useStructure();
  const isReadOnly = useIsReadOnly();
  const rowHeight = Math.round(ROW_HEIGHT * useSizeScale());
  const selectedStudentId = useEntryState(({ cell }) => cell?.studentId);
  const { items, sheet } = useActivityMenu(activity, navigateBack);
  const { canUndo, undoEdit } = useUndo();
  const undoItem = {
    label: t('action.undo'),
    icon: IconArrowBackUp,
    disabled: !canUndo,
    onPress: undoEdit,
  };
  return (
    <KeypadFrame>
      <Screen
        title={activity.title}
        context={joinDetails(group.name, getGradingPeriod(terms, activity.termId).name)}
        hasBackButton
        isScrollable={false}
        isNarrow
        actions={
          !isReadOnly && (
            <MenuButton
              variant="outlined"
              label={t('action.more')}
              title={activity.title}
              items={[undoItem, ...items]}
            />
          )
        }
      >
        {!selectedStudentId && <Notices />}
        {students.length === 0 ? (
          <NoStudentsState />
        ) : (
          <TableCard style={styles.card}>
            <StudentList
              rowHeight={rowHeight}
              selectedStudentId={selectedStudentId}
              renderItem={({ item }) => (
                <GradeRow student={item} activity={activity} height={rowHeight} />
              )}
            />
          </TableCard>
        )}
      </Screen>
      {sheet}
    </KeypadFrame>
  );
}

/** One activity's column, which is how a phone enters grades. */
export function ActivityScreen({ activityId }: { activityId: string }): ReactElement {
  const activity = useLiveQuery(getActivity, activityId);
  if (!activity) return <MissingState />;
  return (
    <GradebookProvider groupId={activity.groupId}>
      <EntryProvider periodId={activity.termId} activityId={activityId}>
        <ActivityColumn activity={activity} />
      </EntryProvider>
    </GradebookProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
