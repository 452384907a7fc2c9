import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Row, TimeField } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { addMinutesToTime, getDurationMinutes, type TimeRange } from '@/domains/planner/dateRanges';

interface FormDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  fill?: boolean;
  /** Called after the form has the new `date`. */
  onChanged?: (date: CalendarDate, previousDate: CalendarDate) => void;
}

/** A `DateField` bound to a react-hook-form field. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  onChanged,
  ...props
}: FormDateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  function changeDate(date: CalendarDate): void {
    field.onChange(date);
    onChanged?.(date, field.value);
  }
  return (
    <DateField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeDate}
    />
  );
}

/** Binds `startTime` and `endTime`. Changing the start keeps the duration. */
export function FormTimeRangeFields<Values extends FieldValues & TimeRange>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation('planner');
  const start = useController({ control, name: 'startTime' as FieldPathByValue<Values, string> });
  const end = useController({ control, name: 'endTime' as FieldPathByValue<Values, string> });
  function changeStartTime(startTime: string): void {
    const durationMinutes = getDurationMinutes({
      startTime: start.field.value,
      endTime: end.field.value,
    });
    start.field.onChange(startTime);
    if (durationMinutes > 0) end.field.onChange(addMinutesToTime(startTime, durationMinutes));
  }
  return (
    <Row gap="md" align="flex-start">
      <TimeField
        fill
        label={t('field.starts')}
        value={start.field.value}
        onChange={changeStartTime}
      />
      <TimeField
        fill
        label={t('field.ends')}
        value={end.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </Row>
  );
}
