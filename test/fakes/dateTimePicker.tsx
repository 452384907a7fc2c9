import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/core/dates';
import type { DateTimePicker, DateTimePickerProps } from '@/core/ports/dateTimePicker';

function PickerView({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-time-picker"
      onChangeText={(text) =>
        onChange(mode === 'date' ? toLocalDate(text) : toLocalDate(toCalendarDate(value), text))
      }
    />
  );
}

/** A test picks by changing the text of `date-time-picker` to `yyyy-MM-dd` or `HH:mm`. */
export const fakeDateTimePicker: DateTimePicker = { isDialog: true, View: PickerView };
