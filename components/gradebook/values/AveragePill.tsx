import IconFlag from '@tabler/icons-react-native/IconFlag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColors, Row, Text, useTheme } from '@/components/ui';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { fontFamilies, radii, spacing } from '@/tokens';

interface AveragePillProps {
  hundredths: number | null;
  /** Drops the fill, for an average that is shown beside the main one. */
  isSubtle?: boolean;
}

/** An average, flagged when it is below 5. */
export function AveragePill({ hundredths, isSubtle }: AveragePillProps): ReactElement {
  const { colors } = useTheme();
  const { text, isFailing, fraction } = useGradePresenter().presentAverage(hundredths);
  const backgroundColor = isFailing
    ? getToneColors(colors, 'error').background
    : colors.surfaceVariant;
  const passingColor = fraction === null ? 'textSecondary' : 'textPrimary';
  return (
    <Row gap="xs" style={[styles.pill, !isSubtle && { backgroundColor }]}>
      {isFailing && <IconFlag size={13} color={colors.error} />}
      <Text
        variant="mono"
        color={isFailing ? 'error' : passingColor}
        style={!isSubtle && styles.strong}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.small },
  strong: { fontFamily: fontFamilies.monoBold },
});
