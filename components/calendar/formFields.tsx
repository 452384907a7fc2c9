import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, DateField, FormTextField, Row, TimeField } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { addMinutesToTime, getDurationMinutes, type TimeRange } from '@/domains/planner/dateRanges';

/** Window width, in units of the text size, below which two dates do not fit side by side. */
const MIN_DATE_PAIR_WIDTH = 370;

/** Two date fields in a row, or in a column when a narrow window or large text would cut them short. */
export function DatePair({ start, end }: { start: ReactElement; end: ReactElement }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_DATE_PAIR_WIDTH;
  const Container = isStacked ? Column : Row;
  return (
    <Container gap="md" align={isStacked ? 'stretch' : 'flex-start'}>
      <Column fill={!isStacked}>{start}</Column>
      <Column fill={!isStacked}>{end}</Column>
    </Container>
  );
}

interface FormDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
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

/** Binds an optional room or place. */
export function FormRoomField<Values extends FieldValues>({
  label,
  ...props
}: Pick<FormDateFieldProps<Values>, 'control' | 'name'> & { label?: string }): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <FormTextField
      {...props}
      label={label ?? t('field.room')}
      placeholder={t('field.roomPlaceholder')}
      maxLength={MAX_TITLE_LENGTH}
    />
  );
}
