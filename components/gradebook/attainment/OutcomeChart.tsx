import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text, useTheme } from '@/components/ui';
import type { Outcome, Outcomes } from '@/domains/gradebook/attainment';
import { useGradePresenter } from '@/domains/gradebook/presenter';

import { HiddenWhileProjecting } from '../masking/HiddenWhileProjecting';

export type OutcomeKind = keyof Outcomes;

interface OutcomeChartProps {
  outcomes: Outcomes;
  kinds: readonly OutcomeKind[];
  /** Returns hundredths. */
  calculateGrade: (outcome: Outcome) => number | null;
}

function OutcomeBar({
  outcome,
  hundredths,
}: {
  outcome: Outcome;
  hundredths: number | null;
}): ReactElement {
  const { colors } = useTheme();
  const { text, fraction, isFailing } = useGradePresenter().presentAverage(hundredths);
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.text}>
          <Text variant="labelStrong">{outcome.code}</Text>
          {`  ${outcome.text}`}
        </Text>
        <Text variant="mono" color={isFailing ? 'error' : 'textPrimary'}>
          {text}
        </Text>
      </Row>
      <ProgressBar
        fraction={fraction ?? 0}
        label={outcome.code}
        color={isFailing ? colors.error : colors.primaryText}
      />
    </Column>
  );
}

/** A horizontal bar per criterion or competence. */
export function OutcomeChart({ outcomes, kinds, calculateGrade }: OutcomeChartProps): ReactElement {
  const { t } = useTranslation('gradebook');
  return (
    <HiddenWhileProjecting>
      <Column gap="xl">
        {kinds
          .filter((kind) => outcomes[kind].length > 0)
          .map((kind) => (
            <Column key={kind} gap="md">
              <Text variant="overline" color="textSecondary">
                {t(`attainment.${kind}`)}
              </Text>
              {outcomes[kind].map((outcome) => (
                <OutcomeBar
                  key={outcome.id}
                  outcome={outcome}
                  hundredths={calculateGrade(outcome)}
                />
              ))}
            </Column>
          ))}
      </Column>
    </HiddenWhileProjecting>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
