import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CriteriaField } from '@/components/curriculum/CriteriaField';
import { Card, FormTextField, IconButton, Row, Text, useWindowLayout } from '@/components/ui';
import type { RubricDraft, RubricFormValues } from '@/domains/rubrics/form';
import { spacing } from '@/tokens';

export type RubricControl = Control<RubricFormValues, unknown, RubricDraft>;

interface RubricRowFieldsProps {
  control: RubricControl;
  rowIndex: number;
  groupId: string | null;
  dragHandle: ReactNode;
  /** Undefined for the only row. */
  onRemove: (() => void) | undefined;
}

export function RubricRowFields({
  control,
  rowIndex,
  groupId,
  dragHandle,
  onRemove,
}: RubricRowFieldsProps): ReactElement {
  const { t } = useTranslation('rubrics');
  const { isTablet } = useWindowLayout();
  const levels = useWatch({ control, name: 'levels' });
  const number = rowIndex + 1;
  return (
    <Card gap="md">
      {onRemove && (
        <Row style={styles.header}>
          {dragHandle}
          <Text variant="overline" color="textSecondary" style={styles.fill}>
            {t('form.row', { number })}
          </Text>
          <IconButton icon={IconX} label={t('form.removeRow', { number })} onPress={onRemove} />
        </Row>
      )}
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name={`rows.${rowIndex}.title`}
          label={t('form.title')}
          aria-label={t('form.row', { number })}
          placeholder={t('form.rowPlaceholder')}
        />
        <View style={styles.weight}>
          <FormTextField
            control={control}
            name={`rows.${rowIndex}.weight`}
            label={t('form.weight')}
            placeholder="1"
            inputMode="decimal"
          />
        </View>
      </Row>
      <Row gap="md" align="flex-start" wrap>
        {levels.map((level, levelIndex) => (
          <View
            key={levelIndex}
            style={isTablet ? styles.tabletDescriptor : styles.phoneDescriptor}
          >
            <FormTextField
              control={control}
              name={`rows.${rowIndex}.descriptors.${levelIndex}`}
              label={level.label || t('form.level', { number: levelIndex + 1 })}
              placeholder={t('form.descriptorPlaceholder')}
              multiline
              style={!isTablet && styles.shortInput}
            />
          </View>
        ))}
      </Row>
      <Controller
        control={control}
        name={`rows.${rowIndex}.criterionId`}
        render={({ field }) => (
          <CriteriaField
            groupId={groupId}
            isSingle
            value={field.value ? [field.value] : []}
            onChange={([criterionId]) => field.onChange(criterionId ?? null)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { margin: -spacing.md },
  weight: { width: 88 },
  tabletDescriptor: { flexGrow: 1, flexBasis: 150 },
  phoneDescriptor: { width: '100%' },
  shortInput: { minHeight: 68 },
});
