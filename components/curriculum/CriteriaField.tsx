import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, PickerField, Row, Text } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { useCriteria } from '@/domains/curriculum/hooks';

import { CriteriaPickerSheet, type CriteriaSelectionProps } from './CriteriaPickerSheet';
import { CriterionContent } from './CriterionRow';
import { formatBlockDetails } from './labels';

interface CriteriaFieldProps extends CriteriaSelectionProps {
  disabled?: boolean;
  /** Lists each criterion in full, above the legal sources. */
  showsFullText?: boolean;
}

/** A form field that summarises the linked criteria and opens the picker. */
export function CriteriaField({
  disabled,
  showsFullText,
  ...props
}: CriteriaFieldProps): ReactElement {
  const { t } = useTranslation('curriculum');
  const [isOpen, setIsOpen] = useState(false);
  const { criteria, isLoading } = useCriteria(props.value);
  const sources = new Set(
    criteria.flatMap(({ block }) =>
      block ? joinDetails(block.name, formatBlockDetails(block)) : [],
    ),
  );
  return (
    <Column gap="md">
      <PickerField
        label={t('title')}
        icon={IconListCheck}
        placeholder={t('field.placeholder')}
        valueLabel={criteria.length > 0 ? t('field.linked', { count: criteria.length }) : undefined}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {!isLoading &&
        criteria.map((criterion) => (
          <Row key={criterion.id}>
            <CriterionContent criterion={criterion} isCompact={!showsFullText} />
          </Row>
        ))}
      {showsFullText &&
        [...sources].map((source) => (
          <Text key={source} variant="caption" color="textSecondary">
            {source}
          </Text>
        ))}
      {isOpen && <CriteriaPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
