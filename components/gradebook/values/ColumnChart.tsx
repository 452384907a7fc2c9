import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, useTheme } from '@/components/ui';
import type { GroupStatistics } from '@/domains/gradebook/statistics';
import { applyOpacity } from '@/tokens';

import { HiddenWhileProjecting } from '../masking/HiddenWhileProjecting';

interface ChartColumn {
  label: string;
  text: string;
  /** Height from 0 to 1. */
  fraction: number | null;
  isFailing: boolean;
}

const VALUE_HEIGHT = 20;

interface ColumnChartProps {
  columns: ChartColumn[];
  /** Draws the whole scale behind each bar. */
  hasTracks?: boolean;
}

/** Vertical bars that fill the height of their parent. */
export function ColumnChart({ columns, hasTracks }: ColumnChartProps): ReactElement {
  const { colors } = useTheme();
  function getBarColor({ fraction, isFailing }: ChartColumn): string {
    if (!fraction) return colors.surfaceVariant;
    return isFailing ? applyOpacity(colors.error, 0.7) : applyOpacity(colors.primaryText, 0.5);
  }
  return (
    <HiddenWhileProjecting>
      <Row
        fill
        accessible
        role="img"
        aria-label={columns.map(({ label, text }) => `${label}: ${text}`).join(', ')}
        align="stretch"
        gap={columns.length > 5 ? 'xs' : 'sm'}
        style={styles.chart}
      >
        {columns.map((column) => (
          <Column key={column.label} fill gap="xs">
            <Column fill style={styles.plot}>
              {hasTracks && (
                <View
                  style={[styles.bar, styles.track, { backgroundColor: colors.surfaceVariant }]}
                />
              )}
              <View style={{ flex: 1 - (column.fraction ?? 0) }} />
              <Text
                variant="caption"
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.value}
              >
                {column.text}
              </Text>
              <View
                style={[
                  styles.bar,
                  { flex: column.fraction ?? 0, backgroundColor: getBarColor(column) },
                ]}
              />
            </Column>
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
              {column.label}
            </Text>
          </Column>
        ))}
      </Row>
    </HiddenWhileProjecting>
  );
}

export function DistributionChart({ statistics }: { statistics: GroupStatistics }): ReactElement {
  const highestCount = Math.max(
    1,
    ...statistics.distribution.map(({ studentCount }) => studentCount),
  );
  const columns = statistics.distribution.map(({ mark, studentCount, isFailing }) => ({
    label: mark,
    text: String(studentCount),
    fraction: studentCount / highestCount,
    isFailing,
  }));
  return <ColumnChart columns={columns} />;
}

const styles = StyleSheet.create({
  chart: { minHeight: 72 },
  plot: { alignItems: 'center' },
  value: { height: VALUE_HEIGHT },
  bar: { width: '100%', maxWidth: 64, minHeight: 3, borderRadius: 6 },
  track: { position: 'absolute', top: VALUE_HEIGHT, bottom: 0 },
});
