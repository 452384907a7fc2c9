import type { ReactElement } from 'react';

import { toCalendarDate, toLocalDate, toTimeOfDay } from '@/core/dates';
import type { DateTimePicker, DateTimePickerProps } from '@/core/ports/dateTimePicker';
import { fontFamilies } from '@/tokens';

function PickerView({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      data-testid="date-time-picker"
      aria-label={mode}
      type={mode}
      defaultValue={mode === 'date' ? toCalendarDate(value) : toTimeOfDay(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={({ target }) => {
        if (!target.value || !target.validity.valid) return;
        onChange(
          mode === 'date'
            ? toLocalDate(target.value)
            : toLocalDate(toCalendarDate(value), target.value),
        );
      }}
      style={{
        colorScheme,
        font: `24px ${fontFamilies.mono}`,
        padding: 16,
        borderRadius: 14,
        border: '1px solid #8A919E',
      }}
    />
  );
}

export const previewDateTimePicker: DateTimePicker = { isDialog: false, View: PickerView };
