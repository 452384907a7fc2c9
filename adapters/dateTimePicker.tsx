import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/core/ports/dateTimePicker';

const MONDAY = 1;

/** The library's component reopens the dialog on every render, which resets the selection. */
function AndroidDialog(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate } = props;
  const handleChange = useEffectEvent(props.onChange);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({
  language,
  colorScheme,
  onChange,
  ...props
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={language === 'es' ? 'es-ES' : 'en-GB'}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { isDialog: true, View: AndroidDialog }
    : { isDialog: false, View: IosPicker };
