import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui';
import { getAverage } from '@/domains/gradebook/gradebook';
import { getGradingPeriod } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Student } from '@/domains/gradebook/schema';
import { MIN_TARGET_SIZE } from '@/tokens';

import { useRecord, useStructure } from '../GradebookProvider';
import { AveragePill } from './AveragePill';
import { BreakdownSheet } from './BreakdownSheet';

interface AverageButtonProps {
  student: Student;
  periodId: string;
  isSubtle?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A student's average, which opens its calculation. */
export function AverageButton({
  student,
  periodId,
  isSubtle,
  style,
}: AverageButtonProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const [isOpen, setIsOpen] = useState(false);
  const hundredths = getAverage(useRecord(student.id), periodId);
  const { label, isFailing } = useGradePresenter().presentAverage(hundredths);
  const column = `${t('grid.average')} ${getGradingPeriod(useStructure().terms, periodId).name}`;
  const value = isFailing ? `${label}, ${t('value.failing')}` : label;
  return (
    <>
      <Touchable
        aria-label={t('grid.cell', { student: student.displayName, column, value })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
      >
        <AveragePill hundredths={hundredths} isSubtle={isSubtle} />
      </Touchable>
      {isOpen && (
        <BreakdownSheet student={student} periodId={periodId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
