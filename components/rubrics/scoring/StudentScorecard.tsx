import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Column, Row, Text } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { getGrade, updateGrades, writeGrades, type CellAddress } from '@/domains/gradebook/grades';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { calculateRubricGrade } from '@/domains/rubrics/grading';
import type { Rubric } from '@/domains/rubrics/schema';
import { countSelections, listSelections, selectLevel } from '@/domains/rubrics/scores';
import { spacing } from '@/tokens';

import { RubricGrid } from '../RubricGrid';

interface StudentScorecardProps {
  rubric: Rubric;
  address: CellAddress;
  studentName: string;
  position: string;
  /** A button before the name. */
  leading: ReactNode;
  /** Runs an edit, which returns the function that undoes it. Undefined when read-only. */
  runEdit: ((edit: () => () => void) => void) | undefined;
}

export function StudentScorecard({
  rubric,
  address,
  studentName,
  position,
  leading,
  runEdit,
}: StudentScorecardProps): ReactElement {
  const { t } = useTranslation('rubrics');
  const { database, haptics } = useServices();
  const presenter = useGradePresenter();
  const storedSelections = useLiveQuery(listSelections, address.activityId, rubric.id)[
    address.studentId
  ];
  const selections = (!presenter.isMasked && storedSelections) || [];
  const grade = useLiveQuery(getGrade, address);
  const presentedGrade = presenter.presentGrade(grade);
  const rubricTenths = calculateRubricGrade(rubric, selections);
  const rubricGradeText = presenter.presentGrade({ valueTenths: rubricTenths }).text;
  const progress = t('scoring.progress', {
    selectedCount: countSelections(selections),
    count: rubric.rows.length,
  });

  function toggleLevel(rowIndex: number, levelIndex: number): void {
    haptics.play('selection');
    runEdit?.(() =>
      selectLevel(
        database,
        rubric,
        address,
        rowIndex,
        selections[rowIndex] === levelIndex ? null : levelIndex,
      ),
    );
  }

  function applyRubricGrade(): () => void {
    const inverseChanges = updateGrades(database, [{ ...address, valueTenths: rubricTenths }]);
    return () => writeGrades(database, inverseChanges);
  }

  return (
    <Column fill gap="md">
      <Row gap="md">
        {leading}
        <Column fill>
          <Text role="heading" variant="section" numberOfLines={2}>
            {studentName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(position, !presenter.isMasked && progress)}
          </Text>
        </Column>
        <Text
          variant="monoLarge"
          color={presentedGrade.isFailing ? 'error' : 'textPrimary'}
          aria-live="polite"
          aria-label={`${t('scoring.grade')}: ${presentedGrade.label}`}
        >
          {presentedGrade.text}
        </Text>
      </Row>
      <ScrollView key={address.studentId} contentContainerStyle={styles.content}>
        {presenter.isMasked && (
          <Banner tone="neutral" icon={IconEyeOff} message={t('scoring.masked')} />
        )}
        {rubricTenths !== null && rubricTenths !== grade.valueTenths && (
          <Banner
            message={t('scoring.differentGrade', { grade: rubricGradeText })}
            action={
              runEdit && {
                label: t('scoring.useRubricGrade', { grade: rubricGradeText }),
                onPress: () => runEdit(applyRubricGrade),
              }
            }
          />
        )}
        <RubricGrid rubric={rubric} selections={selections} onPressLevel={runEdit && toggleLevel} />
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.md } });
