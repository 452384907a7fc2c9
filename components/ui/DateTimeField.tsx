import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconClock from '@tabler/icons-react-native/IconClock';
import { clamp } from 'date-fns';
import { maxTime, minTime } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  toCalendarDate,
  toLocalDate,
  toTimeOfDay,
  type CalendarDate,
  type TimeOfDay,
} from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import type { DateTimePickerProps } from '@/core/ports/dateTimePicker';
import { useServices } from '@/core/services';

import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { Sheet } from './Sheet';
import { useTheme } from './theme';

interface DateTimeDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

/** The system's date or time picker. */
export function DateTimeDialog({
  title,
  value,
  onConfirm,
  onClose,
  ...props
}: DateTimeDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { View: PickerView, isDialog } = useServices().dateTimePicker;
  // An inline picker shows the nearest allowed date without reporting a change.
  const [draft, setDraft] = useState(() =>
    clamp(value, { start: props.minimumDate ?? minTime, end: props.maximumDate ?? maxTime }),
  );
  const pickerProps = {
    ...props,
    value: draft,
    language: i18n.language,
    colorScheme: useTheme().scheme,
    onDismiss: onClose,
  };

  function confirmValue(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  if (isDialog) return <PickerView {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet
      title={title}
      width={400}
      onClose={onClose}
      footer={<Button fill label={t('action.done')} onPress={() => confirmValue(draft)} />}
    >
      <PickerView {...pickerProps} onChange={setDraft} />
    </Sheet>
  );
}

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={IconCalendar}
        valueLabel={value ? formatDate(value, 'medium') : undefined}
        placeholder={placeholder ?? t('form.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={field.label}
          value={toLocalDate(value ?? toCalendarDate(clock.now()), '12:00')}
          minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
          maximumDate={maximumDate ? toLocalDate(maximumDate, '23:59') : undefined}
          onConfirm={(date) => onChange(toCalendarDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  disabled?: boolean;
}

/** Any date without a daylight saving change; only the time of day is read back. */
const REFERENCE_DATE = '2026-01-15';

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={IconClock}
        valueLabel={value}
        placeholder={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={field.label}
          value={toLocalDate(REFERENCE_DATE, value)}
          onConfirm={(date) => onChange(toTimeOfDay(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
