import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Popover, Text, Touchable, useMenuAnchor, useTheme } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { calculateOutcomeGrade, type Outcome } from '@/domains/gradebook/attainment';
import { useGradePresenter, type PresentedValue } from '@/domains/gradebook/presenter';
import type { Student } from '@/domains/gradebook/schema';
import { applyOpacity } from '@/tokens';

import { useRecord } from '../GradebookProvider';
import { FrozenTable } from '../table/FrozenTable';
import { TableRow, type TableLayout } from '../table/TableRow';

const MIN_COLUMN_WIDTH = 66;

function OutcomeHeader({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const activities = [...new Set(outcome.activitiesByCriterion.flat())];
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={joinDetails(outcome.code, outcome.text)}
        onPress={openMenu}
        style={styles.cell}
      >
        <Text variant="labelStrong" color="primaryText" numberOfLines={1}>
          {outcome.code}
        </Text>
      </Touchable>
      {isOpen && (
        <Popover title={outcome.code} anchorRef={anchorRef} onClose={closeMenu}>
          {outcome.text !== '' && <Text>{outcome.text}</Text>}
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              t('attainment.activityCount', { count: activities.length }),
              ...activities.map(({ title }) => title),
            )}
          </Text>
        </Popover>
      )}
    </>
  );
}

interface HeatMapProps {
  outcomes: Outcome[];
  onSelectStudent: (student: Student) => void;
}

function HeatMapRow({
  student,
  layout,
  outcomes,
  onSelectStudent,
}: HeatMapProps & { student: Student; layout: TableLayout }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { accents } = useTheme();
  const { presentAverage } = useGradePresenter();
  const { grades } = useRecord(student.id);

  /** Red below 5 and green from 5, stronger with the distance from 5. */
  function getTint({ fraction, isFailing }: PresentedValue): string | undefined {
    if (fraction === null) return undefined;
    const distance = Math.abs(fraction - 0.5);
    return isFailing
      ? applyOpacity(accents.rose, 0.2 + distance * 0.5)
      : applyOpacity(accents.green, 0.06 + distance * 0.76);
  }

  function renderCell(columnIndex: number): ReactElement | null {
    const outcome = outcomes[columnIndex];
    if (!outcome) return null;
    const grade = presentAverage(calculateOutcomeGrade(outcome, grades));
    return (
      <Touchable
        aria-label={t('grid.cell', {
          student: student.displayName,
          column: outcome.code,
          value: grade.label,
        })}
        onPress={() => onSelectStudent(student)}
        style={[styles.cell, { backgroundColor: getTint(grade) }]}
      >
        <Text variant="mono" color={grade.fraction === null ? 'textSecondary' : 'textPrimary'}>
          {grade.text}
        </Text>
      </Touchable>
    );
  }

  return (
    <TableRow
      student={student}
      layout={layout}
      onPressName={() => onSelectStudent(student)}
      renderCell={renderCell}
    />
  );
}

/** Students by criteria or competences, each cell tinted by its grade. */
export function HeatMap(props: HeatMapProps): ReactElement {
  const { outcomes } = props;
  return (
    <FrozenTable
      columnCount={outcomes.length}
      minColumnWidth={MIN_COLUMN_WIDTH}
      renderHeader={(index) => outcomes[index] && <OutcomeHeader outcome={outcomes[index]} />}
      renderRow={(student, layout) => <HeatMapRow {...props} student={student} layout={layout} />}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
