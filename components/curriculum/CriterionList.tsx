import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListCard, LoadingState, Row, Text } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { useCriteria } from '@/domains/curriculum/hooks';
import { spacing } from '@/tokens';

import { CriterionContent } from './CriterionRow';
import { formatBlockDetails } from './labels';

/** A card with the full text of linked criteria, above their legal sources. */
export function CriterionList({
  criterionIds,
}: {
  criterionIds: readonly string[];
}): ReactElement | null {
  const { criteria, isLoading } = useCriteria(criterionIds);
  if (criteria.length === 0) return null;
  if (isLoading) return <LoadingState />;
  const sources = new Set(
    criteria.flatMap(({ block }) =>
      block ? joinDetails(block.name, formatBlockDetails(block)) : [],
    ),
  );
  return (
    <Column gap="sm">
      <ListCard>
        {criteria.map((criterion) => (
          <Row key={criterion.id} style={styles.row}>
            <CriterionContent criterion={criterion} />
          </Row>
        ))}
      </ListCard>
      {[...sources].map((source) => (
        <Text key={source} variant="caption" color="textSecondary" style={styles.source}>
          {source}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  source: { paddingHorizontal: spacing.lg },
});
