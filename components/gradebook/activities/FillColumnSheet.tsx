import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, ListCard, RecordSheet, SwitchRow } from '@/components/ui';
import { fillColumnFormSchema } from '@/domains/gradebook/entry';
import { useGradePresenter } from '@/domains/gradebook/presenter';

interface FillColumnSheetProps {
  subtitle: string;
  onFill: (valueTenths: number, onlyEmpty: boolean) => void;
  onClose: () => void;
}

export function FillColumnSheet({ onFill, ...props }: FillColumnSheetProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const { isMasked } = useGradePresenter();
  const form = useForm({
    resolver: zodResolver(fillColumnFormSchema),
    defaultValues: { grade: '', onlyEmpty: true },
  });
  const { control } = form;
  return (
    <RecordSheet
      {...props}
      title={t('activity.fill')}
      submitLabel={t('activity.fill')}
      width={440}
      form={form}
      onSave={({ grade, onlyEmpty }) => onFill(grade, onlyEmpty)}
    >
      <FormTextField
        control={control}
        name="grade"
        label={t('activity.fillGrade')}
        inputMode="decimal"
        secureTextEntry={isMasked}
        autoFocus
      />
      <ListCard>
        <Controller
          control={control}
          name="onlyEmpty"
          render={({ field }) => (
            <SwitchRow
              title={t('activity.fillOnlyEmpty')}
              subtitle={t('activity.fillOnlyEmptyHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
    </RecordSheet>
  );
}
