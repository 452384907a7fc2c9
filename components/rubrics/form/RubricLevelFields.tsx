import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FormTextField, IconButton, Row, Section, useWindowLayout } from '@/components/ui';
import {
  MAX_LEVEL_COUNT,
  MIN_LEVEL_COUNT,
  type RubricDraft,
  type RubricFormValues,
} from '@/domains/rubrics/form';

export function RubricLevelFields({
  form,
}: {
  form: UseFormReturn<RubricFormValues, unknown, RubricDraft>;
}): ReactElement {
  const { t } = useTranslation('rubrics');
  const { isTablet } = useWindowLayout();
  const { control, getValues, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'levels' });

  /** Every row has one descriptor per level. */
  function updateDescriptors(update: (descriptors: string[]) => string[]): void {
    getValues('rows').forEach((row, rowIndex) =>
      setValue(`rows.${rowIndex}.descriptors`, update(row.descriptors)),
    );
  }

  function addLevel(): void {
    updateDescriptors((descriptors) => [...descriptors, '']);
    append({ sourceIndex: null, label: '', score: '0' });
  }

  function removeLevel(levelIndex: number): void {
    updateDescriptors((descriptors) => descriptors.filter((_, index) => index !== levelIndex));
    remove(levelIndex);
  }

  return (
    <Section title={t('form.levels')}>
      <Row gap="md" align="flex-start" justify="space-between" wrap>
        {fields.map((field, index) => (
          <Row
            key={field.id}
            gap="sm"
            align="flex-start"
            style={{ width: isTablet ? '48%' : '100%' }}
          >
            <FormTextField
              fill
              control={control}
              name={`levels.${index}.label`}
              label={t('form.level', { number: index + 1 })}
            />
            <View style={styles.score}>
              <FormTextField
                control={control}
                name={`levels.${index}.score`}
                label={t('form.score')}
                inputMode="decimal"
              />
            </View>
            <IconButton
              icon={IconX}
              label={t('form.removeLevel', { number: index + 1 })}
              disabled={fields.length <= MIN_LEVEL_COUNT}
              onPress={() => removeLevel(index)}
              style={styles.remove}
            />
          </Row>
        ))}
      </Row>
      {fields.length < MAX_LEVEL_COUNT && (
        <Button
          variant="tonal"
          isCompact
          icon={IconPlus}
          label={t('form.addLevel')}
          onPress={addLevel}
          style={styles.add}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  score: { width: 88 },
  remove: { marginTop: 26 },
  add: { alignSelf: 'flex-start' },
});
