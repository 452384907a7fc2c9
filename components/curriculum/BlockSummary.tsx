import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row, Text } from '@/components/ui';
import type { CurriculumBlock } from '@/domains/curriculum/schema';

import { formatBlockDetails } from './labels';

interface BlockSummaryProps {
  block: CurriculumBlock;
  /** Omit it when the subject cannot be changed. */
  onChange?: () => void;
}

/** The curriculum subject in use, with its legal source. */
export function BlockSummary({ block, onChange }: BlockSummaryProps): ReactElement {
  const { t } = useTranslation('curriculum');
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {block.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatBlockDetails(block)}
        </Text>
        {block.isIncomplete && (
          <Text variant="secondary" color="warning">
            {t('subject.incomplete')}
          </Text>
        )}
      </Column>
      {onChange && (
        <Button variant="tonal" isCompact label={t('subject.change')} onPress={onChange} />
      )}
    </Row>
  );
}
