import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { getAverage, getRecord } from '@/domains/gradebook/gradebook';
import { formatPassCount, getGradingPeriod } from '@/domains/gradebook/labels';
import { getMarkScale } from '@/domains/gradebook/marks';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { calculateStatistics } from '@/domains/gradebook/statistics';

import { useGradebook } from '../GradebookProvider';
import { DistributionChart } from './ColumnChart';

/** How many students pass the period, and the distribution of their averages. */
export function GroupSummary({ periodId }: { periodId: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { presentText } = useGradePresenter();
  const gradebook = useGradebook();
  const { students, group, terms } = gradebook.structure;
  const averages = students.map(({ id }) => getAverage(getRecord(gradebook, id), periodId));
  const statistics = calculateStatistics(averages, getMarkScale(group.curriculumLevel));
  return (
    <Card gap="sm" style={styles.card}>
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="overline" color="textSecondary">
          {t('summary.periodAverage', { period: getGradingPeriod(terms, periodId).shortName })}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {presentText(formatPassCount(statistics))}
        </Text>
      </Row>
      <DistributionChart statistics={statistics} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minHeight: 140, maxHeight: 240 } });
