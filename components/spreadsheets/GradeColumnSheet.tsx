import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  Field,
  FormTextField,
  RecordSheet,
  SegmentedControl,
  SelectField,
} from '@/components/ui';
import { formatDecimal } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { getPeriodActivities, YEAR_PERIOD } from '@/domains/gradebook/gradebook';
import { getGradingPeriod } from '@/domains/gradebook/labels';
import { activityTypes } from '@/domains/gradebook/schema';
import { gradeColumnFormSchema } from '@/domains/spreadsheets/gradeColumnForm';
import type { ColumnTarget, ImportPlan } from '@/domains/spreadsheets/importPlan';
import type { GradeColumn } from '@/domains/spreadsheets/mapping';

interface GradeColumnSheetProps {
  target: ColumnTarget;
  plan: ImportPlan;
  onSave: (changes: Partial<GradeColumn>) => void;
  onClose: () => void;
}

export function GradeColumnSheet({
  target,
  plan,
  onSave,
  onClose,
}: GradeColumnSheetProps): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'gradebook']);
  const { column } = target;
  const { terms } = plan.structure;
  const form = useForm({
    resolver: zodResolver(gradeColumnFormSchema),
    defaultValues: {
      activityId: target.activity?.id ?? null,
      title: column.title,
      type: column.type,
      termIndex: terms.find(({ id }) => id === target.termId)?.index ?? null,
      maximumScore: formatDecimal(column.maximumScore),
    },
  });
  const { control } = form;
  const { field: activityId } = useController({ control, name: 'activityId' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: termIndex } = useController({ control, name: 'termIndex' });
  const activityOptions = getPeriodActivities(plan.structure, YEAR_PERIOD)
    .filter(
      (activity) =>
        activity.id === target.activity?.id ||
        !plan.targets.some((other) => other.activity?.id === activity.id),
    )
    .map(({ id, title, termId }) => ({
      value: id,
      label: joinDetails(title, getGradingPeriod(terms, termId).name),
    }));

  return (
    <RecordSheet
      title={column.title}
      form={form}
      onSave={(values) => onSave({ ...values, isMaximumConfirmed: true })}
      onClose={onClose}
    >
      <SelectField<string | null>
        label={t('mapping.activity')}
        value={activityId.value}
        options={[{ value: null, label: t('mapping.newActivity') }, ...activityOptions]}
        onChange={activityId.onChange}
      />
      {activityId.value === null && (
        <>
          <FormTextField control={control} name="title" label={t('mapping.activityTitle')} />
          <Field label={t('mapping.type')}>
            <ChipGroup
              label={t('mapping.type')}
              value={type.value}
              options={activityTypes.map((value) => ({
                value,
                label: t(`gradebook:type.${value}`),
              }))}
              onChange={type.onChange}
            />
          </Field>
          <Field label={t('mapping.term')}>
            <SegmentedControl
              label={t('mapping.term')}
              value={termIndex.value}
              options={terms.map(({ index }) => ({
                value: index,
                label: t('gradebook:period.termShort', { index }),
              }))}
              onChange={termIndex.onChange}
            />
          </Field>
        </>
      )}
      <FormTextField
        control={control}
        name="maximumScore"
        inputMode="decimal"
        selectTextOnFocus
        label={t('mapping.maximumScore')}
        hint={t('mapping.maximumHint')}
      />
    </RecordSheet>
  );
}
