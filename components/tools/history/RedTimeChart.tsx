import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, useTheme } from '@/components/ui';
import { rateNoiseSession } from '@/domains/tools/noiseRepository';
import type { NoiseSession } from '@/domains/tools/schema';

import { chartColors } from '../toolColors';

export const CHARTED_SESSION_COUNT = 14;

interface RedTimeChartProps {
  /** Newest first. */
  sessions: NoiseSession[];
  height: number;
  hasValues?: boolean;
}

/** One bar per session, oldest first, as tall as its seconds in red, then the unused slots. */
export function RedTimeChart({ sessions, height, hasValues }: RedTimeChartProps): ReactElement {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const charted = sessions.slice(0, CHARTED_SESSION_COUNT).reverse();
  const values = charted.map(({ redSeconds }) => redSeconds);
  const maxRedSeconds = Math.max(60, ...values);
  return (
    <Row
      role="img"
      aria-label={t('history.chartLabel', { values: values.join(', ') })}
      align="flex-end"
      style={{ minHeight: height }}
    >
      {charted.map((session) => (
        <Column key={session.id} fill align="center" gap="xs">
          {hasValues && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {session.redSeconds}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              {
                height: Math.max(4, (height * session.redSeconds) / maxRedSeconds),
                backgroundColor: chartColors[rateNoiseSession(session)],
              },
            ]}
          />
        </Column>
      ))}
      {Array.from({ length: CHARTED_SESSION_COUNT - charted.length }, (_, index) => (
        <Column key={index} fill align="center">
          <View style={[styles.bar, { height, backgroundColor: colors.background }]} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: '74%', maxWidth: 56, borderRadius: 6 } });
