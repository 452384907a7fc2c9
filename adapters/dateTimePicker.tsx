import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/core/ports/dateTimePicker';

const MONDAY = 1;

function PickerView({
  language,
  colorScheme,
  onChange,
  ...props
}: DateTimePickerProps): ReactElement {
  const commonProps = {
    ...props,
    onValueChange: (_event: unknown, value: Date) => onChange(value),
  };
  if (Platform.OS === 'android')
    return <NativeDateTimePicker {...commonProps} is24Hour firstDayOfWeek={MONDAY} />;
  return (
    <NativeDateTimePicker
      {...commonProps}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={language === 'es' ? 'es-ES' : 'en-GB'}
      themeVariant={colorScheme}
    />
  );
}

export const dateTimePicker: DateTimePicker = {
  isDialog: Platform.OS === 'android',
  View: PickerView,
};
