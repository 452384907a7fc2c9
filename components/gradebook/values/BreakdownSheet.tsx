import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListCard, ListRow, Row, Sheet, Text } from '@/components/ui';
import { formatDecimal } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { calculateBreakdown } from '@/domains/gradebook/averages';
import { roundToHundredths } from '@/domains/gradebook/fractions';
import { getAverage, getPeriodActivities, YEAR_PERIOD } from '@/domains/gradebook/gradebook';
import { formatWeight, getGradingPeriod } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Student } from '@/domains/gradebook/schema';

import { TypeTile } from '../activities/TypeTile';
import { useRecord, useStructure } from '../GradebookProvider';
import { HiddenWhileProjecting } from '../masking/HiddenWhileProjecting';
import { AveragePill } from './AveragePill';

interface ResultProps {
  /** The summands of the formula's numerator. */
  summands: string[];
  divisor: string;
  hundredths: number | null;
  countText: string;
  ruleText: string;
}

function Result({ summands, divisor, hundredths, countText, ruleText }: ResultProps): ReactElement {
  const { text, isFailing } = useGradePresenter().presentAverage(hundredths);
  return (
    <Column gap="sm">
      <Row gap="lg">
        <Column fill gap="xs">
          <Text variant="bodyStrong">{countText}</Text>
          {hundredths !== null && (
            <Text
              variant="mono"
              color="textSecondary"
            >{`(${summands.join(' + ')}) ÷ ${divisor}`}</Text>
          )}
        </Column>
        <Text variant="monoLarge" color={isFailing ? 'error' : 'textPrimary'}>
          {text}
        </Text>
      </Row>
      <Text variant="secondary" color="textSecondary">
        {ruleText}
      </Text>
    </Column>
  );
}

function TermBreakdown({ studentId, termId }: { studentId: string; termId: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { presentGrade, presentAverage } = useGradePresenter();
  const structure = useStructure();
  const record = useRecord(studentId);
  const types = calculateBreakdown(
    getPeriodActivities(structure, termId),
    record.grades,
    structure.weights,
  ).filter(({ activityCount }) => activityCount > 0);
  const gradedTypes = types.filter(({ mean }) => mean !== null);
  return (
    <>
      {types.length > 0 && (
        <ListCard>
          {types.map(({ type, weightTenths, valuesTenths, mean }) => (
            <ListRow
              key={type}
              leading={<TypeTile type={type} />}
              title={joinDetails(t(`type.${type}`), formatWeight(weightTenths))}
              subtitle={
                joinDetails(
                  ...valuesTenths.map((valueTenths) => presentGrade({ valueTenths }).text),
                ) || t('breakdown.notCounted')
              }
              trailing={<AveragePill hundredths={roundToHundredths(mean)} isSubtle />}
            />
          ))}
        </ListCard>
      )}
      <Result
        summands={gradedTypes.map(
          ({ weightTenths, mean }) =>
            `${formatDecimal(weightTenths / 10)} × ${presentAverage(roundToHundredths(mean)).text}`,
        )}
        divisor={formatDecimal(
          gradedTypes.reduce((sum, { weightTenths }) => sum + weightTenths, 0) / 10,
        )}
        hundredths={getAverage(record, termId)}
        countText={t('breakdown.gradedActivities', {
          gradedCount: types.reduce((sum, { valuesTenths }) => sum + valuesTenths.length, 0),
          totalCount: types.reduce((sum, { activityCount }) => sum + activityCount, 0),
        })}
        ruleText={t('breakdown.termRule')}
      />
    </>
  );
}

function YearBreakdown({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { presentAverage } = useGradePresenter();
  const { terms } = useStructure();
  const record = useRecord(studentId);
  const averages = terms
    .map(({ id }) => getAverage(record, id))
    .filter((average) => average !== null);
  return (
    <>
      <ListCard>
        {terms.map(({ id }) => (
          <ListRow
            key={id}
            title={getGradingPeriod(terms, id).name}
            trailing={<AveragePill hundredths={getAverage(record, id)} isSubtle />}
          />
        ))}
      </ListCard>
      <Result
        summands={averages.map((average) => presentAverage(average).text)}
        divisor={String(averages.length)}
        hundredths={getAverage(record, YEAR_PERIOD)}
        countText={t('breakdown.gradedTerms', {
          gradedCount: averages.length,
          totalCount: terms.length,
        })}
        ruleText={t('breakdown.yearRule')}
      />
    </>
  );
}

interface BreakdownSheetProps {
  student: Student;
  periodId: string;
  onClose: () => void;
}

export function BreakdownSheet({ student, periodId, onClose }: BreakdownSheetProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const subtitle = joinDetails(
    student.displayName,
    getGradingPeriod(useStructure().terms, periodId).name,
  );
  return (
    <Sheet title={t('breakdown.title')} subtitle={subtitle} onClose={onClose}>
      <HiddenWhileProjecting>
        {periodId === YEAR_PERIOD ? (
          <YearBreakdown studentId={student.id} />
        ) : (
          <TermBreakdown studentId={student.id} termId={periodId} />
        )}
      </HiddenWhileProjecting>
    </Sheet>
  );
}
