import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, useWindowLayout } from '@/components/ui';
import { getAverage } from '@/domains/gradebook/gradebook';
import { formatMarkPassCount, formatPassRate } from '@/domains/gradebook/labels';
import type { Meeting } from '@/domains/gradebook/meeting';
import { useGradePresenter } from '@/domains/gradebook/presenter';

import { DistributionChart } from '../values/ColumnChart';

function Figure({
  title,
  value,
  detail,
}: {
  title: string;
  value: string;
  detail: string;
}): ReactElement {
  return (
    <Column fill>
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      <Text variant="monoLarge" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {detail}
      </Text>
    </Column>
  );
}

/** The pass rate, the group's average and the distribution of the marks. */
export function MeetingSummary({
  meeting: { statistics, groupAverage, rows, periodId },
}: {
  meeting: Meeting;
}): ReactElement {
  const { t } = useTranslation('gradebook');
  const { isTablet } = useWindowLayout();
  const { presentText, presentAverage } = useGradePresenter();
  const gradedCount = rows.filter(({ record }) => getAverage(record, periodId) !== null).length;
  const Layout = isTablet ? Row : Column;
  return (
    <Layout gap="lg">
      <Row fill={isTablet} gap="lg" align="flex-start">
        <Figure
          title={t('summary.passRate')}
          value={presentText(formatPassRate(statistics))}
          detail={presentText(formatMarkPassCount(statistics))}
        />
        <Figure
          title={t('summary.groupAverage')}
          value={presentAverage(groupAverage).text}
          detail={presentText(t('summary.gradedCount', { gradedCount, totalCount: rows.length }))}
        />
      </Row>
      <Column fill={isTablet} style={styles.chart}>
        <DistributionChart statistics={statistics} />
      </Column>
    </Layout>
  );
}

const styles = StyleSheet.create({ chart: { height: 92 } });
