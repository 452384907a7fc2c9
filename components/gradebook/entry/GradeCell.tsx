import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { runAction, Touchable } from '@/components/ui';
import type { PresentedGrade } from '@/domains/gradebook/presenter';
import type { Activity, Student } from '@/domains/gradebook/schema';

import { useIsReadOnly } from '../GradebookProvider';
import { describeGrade } from '../values/GradeText';
import { CellValue } from './CellValue';
import { useEntry } from './EntryProvider';

interface GradeCellProps {
  student: Student;
  activity: Activity;
  grade: PresentedGrade;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  /** Shown before the value. */
  children?: ReactNode;
}

/** A student's cell in an activity. Tapping it selects it for entry. */
export function GradeCell({
  student,
  activity,
  grade,
  isSelected,
  style,
  children,
}: GradeCellProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const entry = useEntry();
  const isReadOnly = useIsReadOnly();
  const selectCell = (): void =>
    entry.selectCell({ studentId: student.id, activityId: activity.id });
  return (
    <Touchable
      aria-label={t('grid.cell', {
        student: student.displayName,
        column: activity.title,
        value: describeGrade(grade),
      })}
      onPress={isReadOnly ? undefined : () => runAction(selectCell)}
      style={style}
    >
      {children}
      <CellValue grade={grade} isGuidanceOnly={activity.guidanceOnly} isSelected={isSelected} />
    </Touchable>
  );
}
