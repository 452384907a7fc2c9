import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, PickerField, Row } from '@/components/ui';
import { useCriteria } from '@/domains/curriculum/hooks';

import { CriteriaPickerSheet, type CriteriaSelectionProps } from './CriteriaPickerSheet';
import { CriterionContent } from './CriterionRow';

/** A form field that summarises the linked criteria and opens the picker. */
export function CriteriaField(
  props: CriteriaSelectionProps & { disabled?: boolean },
): ReactElement {
  const { t } = useTranslation('curriculum');
  const [isOpen, setIsOpen] = useState(false);
  const { criteria, isLoading } = useCriteria(props.value);
  return (
    <Column gap="sm">
      <PickerField
        label={t('title')}
        icon={IconListCheck}
        placeholder={t('field.placeholder')}
        valueLabel={criteria.length > 0 ? t('field.linked', { count: criteria.length }) : undefined}
        disabled={props.disabled}
        onPress={() => setIsOpen(true)}
      />
      {!isLoading &&
        criteria.map((criterion) => (
          <Row key={criterion.id}>
            <CriterionContent criterion={criterion} isCompact />
          </Row>
        ))}
      {isOpen && <CriteriaPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
